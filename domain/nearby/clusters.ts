import Supercluster from 'supercluster';

import type { Bounds } from '@domain/geo/bounds';
import type { Coordinates } from '@domain/geo/coordinates';
import { memoizeByReference } from '@domain/memoize';
import type { Station } from '@domain/stations/station';

import { getMarkerBounds, getZoom, scaleBounds, TILE_SIZE_DP } from './viewport';

export const MAX_MARKER_COUNT = 150;

const CLUSTER_RADIUS_DP = 44;

/** Stations still clustered at this zoom are within about 50 m, and are listed instead. */
const MAX_CLUSTER_ZOOM = 17;

export interface StationCluster extends Coordinates {
  clusterId: number;
  stationCount: number;
}

export type MapItem = Station | StationCluster;

const getClusterIndex = memoizeByReference((stations: readonly Station[]) =>
  new Supercluster<{ station: Station }, object>({
    radius: CLUSTER_RADIUS_DP,
    extent: TILE_SIZE_DP,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    stations
      .filter(({ status }) => status !== 'closed')
      .map((station) => ({
        type: 'Feature',
        properties: { station },
        geometry: { type: 'Point', coordinates: [station.lng, station.lat] },
      })),
  ),
);

export function isCluster(item: MapItem): item is StationCluster {
  return 'clusterId' in item;
}

/** The stations and clusters to draw for `viewport`. One marker is left for the user's position. */
export function getMapItems(
  stations: readonly Station[],
  viewport: Bounds,
  widthDp: number,
): MapItem[] {
  const bounds = getMarkerBounds(viewport);
  let zoom = Math.min(Math.round(getZoom(viewport, widthDp)), MAX_CLUSTER_ZOOM);
  let items = queryItems(stations, bounds, zoom);
  while (items.length >= MAX_MARKER_COUNT) items = queryItems(stations, bounds, --zoom);
  return items;
}

/** A viewport in which `cluster` has split, or `null` if no zoom separates its stations. */
export function getExpansionBounds(
  stations: readonly Station[],
  cluster: StationCluster,
  viewport: Bounds,
  widthDp: number,
): Bounds | null {
  const expansionZoom = getClusterIndex(stations).getClusterExpansionZoom(cluster.clusterId);
  if (expansionZoom > MAX_CLUSTER_ZOOM) return null;
  // One level beyond the first split halves the taps from the state view to a street.
  const zoomIncrease = expansionZoom + 1 - getZoom(viewport, widthDp);
  return scaleBounds(viewport, 2 ** -Math.max(1, zoomIncrease), cluster);
}

export function getClusterStations(
  stations: readonly Station[],
  { clusterId }: StationCluster,
): Station[] {
  const leaves = getClusterIndex(stations).getLeaves(clusterId, Infinity);
  return leaves.map(({ properties }) => properties.station);
}

function queryItems(stations: readonly Station[], bounds: Bounds, zoom: number): MapItem[] {
  const { west, south, east, north } = bounds;
  const features = getClusterIndex(stations).getClusters([west, south, east, north], zoom);
  return features.map(({ properties, geometry }) => {
    if ('station' in properties) return properties.station;
    const [lng, lat] = geometry.coordinates;
    return { lat, lng, clusterId: properties.cluster_id, stationCount: properties.point_count };
  });
}
