import { getWaitLevel, isReportedUnavailable } from '@domain/estimates/estimate';
import type { WaitEstimate } from '@domain/estimates/estimate';

/** The name of a pre-rendered marker picture. */
export type MarkerImage =
  | `wait-${number}`
  | `wait-${number}-warning`
  | 'unknown'
  | 'no-gas'
  | `cluster-${number}`
  | `stop-${number}`
  | 'endpoint'
  | 'user';

/** In density-independent pixels. The point (`width` / 2, `anchorY`) lies on the coordinates. */
export interface MarkerLayout {
  width: number;
  height: number;
  anchorY: number;
}

export const PIN_LAYOUT: MarkerLayout = { width: 56, height: 60, anchorY: 54 };
export const DISC_LAYOUT: MarkerLayout = { width: 52, height: 52, anchorY: 26 };

/** The counts that have a picture. From 10 on, a picture reads "10+", "20+" and so on. */
export const CLUSTER_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 30, 40, 50, 100, 200, 500];

/** Pictures that other markers may cover, lowest first. */
const BACKGROUND_IMAGES: MarkerImage[] = ['user', 'endpoint', 'unknown'];

export function getStationMarkerImage(estimate: WaitEstimate | undefined): MarkerImage {
  if (getWaitLevel(estimate) === 'no_gas') return 'no-gas';
  if (!estimate || estimate.minutes === null) return 'unknown';
  const { minutes } = estimate;
  return isReportedUnavailable(estimate) ? `wait-${minutes}-warning` : `wait-${minutes}`;
}

export function getClusterMarkerImage(stationCount: number): MarkerImage {
  return `cluster-${Math.max(...CLUSTER_COUNTS.filter((count) => count <= stationCount))}`;
}

export function getMarkerLayout(image: MarkerImage): MarkerLayout {
  const isPin = image.startsWith('wait-') || image === 'unknown' || image === 'no-gas';
  return isPin ? PIN_LAYOUT : DISC_LAYOUT;
}

export function getMarkerZIndex(image: MarkerImage): number {
  const index = BACKGROUND_IMAGES.indexOf(image);
  return index === -1 ? BACKGROUND_IMAGES.length : index;
}
