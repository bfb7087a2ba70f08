import { createRuler } from '@domain/planner/line';
import { buildRoadGraph } from '@scripts/roads/buildRoadGraph';
import { parseRoads } from '@scripts/roads/parseRoads';

const GRID_ORIGIN = [70, 22];
const ruler = createRuler(GRID_ORIGIN);

/** A point of a kilometre grid in Gujarat. */
export function getGridPoint(eastKm, northKm = 0) {
  const [lng, lat] = ruler.offset(GRID_ORIGIN, eastKm, northKm);
  return { lat, lng };
}

/** A GeoJSON road through grid points, which `path` lists as in SVG: `'0,0 10,0 10,5'`. */
export function buildRoad(path, tags = {}) {
  const coordinates = path
    .split(' ')
    .map((point) => ruler.offset(GRID_ORIGIN, ...point.split(',').map(Number)));
  return {
    type: 'Feature',
    properties: { highway: 'trunk', ...tags },
    geometry: { type: 'LineString', coordinates },
  };
}

export function buildGraph(roads) {
  return buildRoadGraph(roads.flatMap(parseRoads));
}

export function buildRoadsText(roads) {
  return JSON.stringify({ type: 'FeatureCollection', features: roads });
}
