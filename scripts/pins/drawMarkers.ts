import { CLUSTER_COUNTS } from '@/lib/map/markerImage';
import type { MarkerImage } from '@/lib/map/markerImage';
import { MAX_WAIT_MINUTES } from '@domain/reports/report';
import { MAX_STOP_COUNT } from '@domain/trips/plan';

import {
  drawCluster,
  drawEndpoint,
  drawNoGasPin,
  drawStop,
  drawUnknownPin,
  drawUserPosition,
  drawWaitPin,
} from './shapes';

/** The SVG source of every marker that the app can show. */
export function drawMarkers(): Map<MarkerImage, string> {
  const svgByImage = new Map<MarkerImage, string>([
    ['unknown', drawUnknownPin()],
    ['no-gas', drawNoGasPin()],
    ['endpoint', drawEndpoint()],
    ['user', drawUserPosition()],
  ]);
  for (let minutes = 0; minutes <= MAX_WAIT_MINUTES; minutes++) {
    svgByImage.set(`wait-${minutes}`, drawWaitPin(minutes, false));
    svgByImage.set(`wait-${minutes}-warning`, drawWaitPin(minutes, true));
  }
  for (let order = 1; order <= MAX_STOP_COUNT; order++) {
    svgByImage.set(`stop-${order}`, drawStop(order));
  }
  for (const count of CLUSTER_COUNTS) svgByImage.set(`cluster-${count}`, drawCluster(count));
  return svgByImage;
}
