// Compares routed distances on real roads with published ones.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Papa from 'papaparse';

import { findRoute } from '@functions/routing/findRoute';
import { buildRoadGraph } from '@scripts/roads/buildRoadGraph';
import { readRoads } from '@scripts/roads/readRoads';
import { runCommand } from '@scripts/runCommand';

const MAX_MEAN_ERROR_PCT = 5;

function comparePair(graph, row) {
  const pair = `${row.origin} to ${row.destination}`;
  const route = findRoute(graph, {
    origin: { lat: row.origin_lat, lng: row.origin_lng },
    destination: { lat: row.destination_lat, lng: row.destination_lng },
    avoidsMotorways: false,
  });
  if (!route) throw new Error(`${pair} has no route.`);
  const errorPct = (100 * (route.distanceKm - row.km)) / row.km;
  console.log(
    `${pair}: ${route.distanceKm.toFixed(1)} km, expected ${row.km} km (${errorPct.toFixed(1)}%)`,
  );
  return Math.abs(errorPct);
}

runCommand(async () => {
  const directory = process.argv[2];
  if (!directory) throw new Error('Usage: npm run check:distances -- DIRECTORY');
  const graph = buildRoadGraph(await readRoads(join(directory, 'gujarat-roads.geojson')));
  const csv = await readFile(join(directory, 'reference-distances.csv'), 'utf8');
  const rows = Papa.parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;

  const errorsPct = rows.map((row) => comparePair(graph, row));
  const meanErrorPct = errorsPct.reduce((sum, errorPct) => sum + errorPct, 0) / rows.length;
  console.log(`Mean absolute error over ${rows.length} pairs: ${meanErrorPct.toFixed(2)}%`);
  if (Number.isNaN(meanErrorPct) || meanErrorPct > MAX_MEAN_ERROR_PCT) {
    throw new Error(`Expected a mean absolute error of at most ${MAX_MEAN_ERROR_PCT}%.`);
  }
});
