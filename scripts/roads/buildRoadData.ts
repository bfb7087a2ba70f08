import { mkdir, writeFile } from 'node:fs/promises';

import { getLineLengthKm } from '@domain/planner/line';
import { getEdgeLine } from '@functions/routing/roadGraph';
import { getRoadGraphPath, serializeRoadGraph } from '@functions/routing/roadGraphFile';

import { buildRoadGraph } from './buildRoadGraph';
import { readRoads } from './readRoads';

interface RoadDataOptions {
  roadsFile: string;
  outputDirectory: string;
}

interface RoadDataSummary {
  nodeCount: number;
  edgeCount: number;
  /** The length of the drivable roads in the file, and of those that remain in the graph. */
  inputLengthKm: number;
  graphLengthKm: number;
  byteLength: number;
}

/** Compiles OpenStreetMap GeoJSON into the road graph that `planTrip` loads. */
export async function buildRoadData(options: RoadDataOptions): Promise<RoadDataSummary> {
  const roads = await readRoads(options.roadsFile);
  const graph = buildRoadGraph(roads);
  const file = serializeRoadGraph(graph);
  await mkdir(options.outputDirectory, { recursive: true });
  await writeFile(getRoadGraphPath(options.outputDirectory), file);
  return {
    nodeCount: graph.nodeLats.length,
    edgeCount: graph.edgeMinutes.length,
    inputLengthKm: roads.reduce((sum, { line }) => sum + getLineLengthKm(line), 0),
    graphLengthKm: graph.edgeMinutes.reduce(
      (sum, _, edge) => sum + getLineLengthKm(getEdgeLine(graph, edge)),
      0,
    ),
    byteLength: file.length,
  };
}
