import { mkdtemp, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { generateRoads } from '@dev/sample/generateRoads';
import { getGazetteerPath } from '@functions/destinations/gazetteer';
import { findRoute } from '@functions/routing/findRoute';
import { getRoadGraphPath, readRoadGraph } from '@functions/routing/roadGraphFile';
import { assertDeployableData } from '@scripts/roads/assertDeployableData';
import { buildRoadData } from '@scripts/roads/buildRoadData';
import { buildGraph, buildRoad, buildRoadsText, getGridPoint } from '@test/builders/roads';

const ROADS = [buildRoad('0,0 10,0 20,0'), buildRoad('10,0 10,5', { name: 'આશ્રમ રોડ' })];
const ROADS_TEXT = buildRoadsText(ROADS);

let directory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'vaaro-roads-'));
});

afterEach(() => rm(directory, { recursive: true }));

async function buildFromText(text) {
  const roadsFile = join(directory, 'roads.geojson');
  await writeFile(roadsFile, text);
  return buildRoadData({ roadsFile, outputDirectory: directory });
}

function buildTextWithGeometry(geometry) {
  return buildRoadsText([ROADS[0], { ...ROADS[1], geometry }]);
}

describe('buildRoadData', () => {
  it('writes a file that gives the same route as the graph in memory', async () => {
    await buildFromText(ROADS_TEXT);
    const query = { origin: getGridPoint(2, 1), destination: getGridPoint(10, 4) };
    expect(findRoute(readRoadGraph(directory), query).segments).toEqual(
      findRoute(buildGraph(ROADS), query).segments,
    );
  });

  it('reports 25 of 28 km when a 3 km fragment is dropped', async () => {
    const summary = await buildFromText(buildRoadsText([...ROADS, buildRoad('0,9 3,9')]));
    expect([summary.graphLengthKm, summary.inputLengthKm].map(Math.round)).toEqual([25, 28]);
  });

  it('reads a file with a byte order mark and CRLF line ends', async () => {
    const summary = await buildFromText(`\uFEFF${ROADS_TEXT.replaceAll('},', '},\r\n')}\r\n`);
    expect(summary.edgeCount).toBe(3);
  });

  it('reads a MultiLineString with elevations', async () => {
    const line = ROADS[1].geometry.coordinates.map((position) => [...position, 55]);
    const text = buildTextWithGeometry({ type: 'MultiLineString', coordinates: [line] });
    expect((await buildFromText(text)).edgeCount).toBe(3);
  });

  it.each([null, { type: 'Point', coordinates: [70, 22] }])(
    'skips a feature with geometry %j',
    async (geometry) => {
      expect((await buildFromText(buildTextWithGeometry(geometry))).edgeCount).toBe(1);
    },
  );

  it('rejects projected coordinates and names the feature', async () => {
    const coordinates = ROADS[1].geometry.coordinates.map(([lng, lat]) => [lng * 1e5, lat * 1e5]);
    const text = buildTextWithGeometry({ type: 'LineString', coordinates });
    await expect(buildFromText(text)).rejects.toThrow(/feature 2 .*EPSG:4326/);
  });

  it.each([
    ['a truncated file', ROADS_TEXT.slice(0, -2)],
    ['an XML file', '<?xml version="1.0"?><osm/>'],
  ])('rejects %s and names it', async (_description, text) => {
    await expect(buildFromText(text)).rejects.toThrow(/Cannot read GeoJSON .*roads\.geojson/);
  });

  it('rejects a file without roads and lists the routable classes', async () => {
    await expect(buildFromText(buildRoadsText([]))).rejects.toThrow(/no connected roads.*motorway/);
  });
});

describe('assertDeployableData', () => {
  beforeEach(() => writeFile(getGazetteerPath(directory), '[]'));

  it('accepts a graph built from other roads than the sample', async () => {
    await buildFromText(ROADS_TEXT);
    expect(() => assertDeployableData(directory)).not.toThrow();
  });

  it('rejects a directory without a graph', () => {
    expect(() => assertDeployableData(directory)).toThrow(/does not exist.*build:data/);
  });

  it('rejects a directory without a gazetteer', async () => {
    await buildFromText(ROADS_TEXT);
    await rm(getGazetteerPath(directory));
    expect(() => assertDeployableData(directory)).toThrow(/gazetteer.* does not exist/);
  });

  it('rejects a graph built from the sample network', async () => {
    await buildFromText(JSON.stringify(generateRoads()));
    expect(() => assertDeployableData(directory)).toThrow(/sample network.*build:data/);
  });

  it('rejects a truncated graph', async () => {
    await buildFromText(ROADS_TEXT);
    const path = getRoadGraphPath(directory);
    await truncate(path, (await stat(path)).size - 1);
    expect(() => assertDeployableData(directory)).toThrow(/data bytes.*build:data/);
  });
});
