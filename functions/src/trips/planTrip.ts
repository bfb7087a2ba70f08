import { HttpsError } from 'firebase-functions/https';

import { createTripPlan } from '@domain/planner/createTripPlan';
import { toPosition } from '@domain/planner/line';
import type { StationSnapshot } from '@domain/planner/stationSnapshot';
import { planRequestSchema } from '@domain/trips/plan';
import type { PlanRequest, TripPlan } from '@domain/trips/plan';
import { createPublicCallable } from '@functions/core/callable';
import type { Callable } from '@functions/core/callable';
import type { ServerContext } from '@functions/core/context';
import { findRoute } from '@functions/routing/findRoute';
import type { RoadGraph } from '@functions/routing/roadGraph';
import { readRoadGraph } from '@functions/routing/roadGraphFile';
import { MAX_SNAP_DISTANCE_KM, snapToRoad } from '@functions/routing/snapToRoad';
import type { StationData } from '@functions/stations/stationData';

export function createPlanTrip(
  context: ServerContext,
  stationData: StationData,
  dataDirectory: string,
): Callable<TripPlan> {
  let graph: RoadGraph | undefined;
  return createPublicCallable({
    schema: planRequestSchema,
    handle: async (request) => {
      graph ??= readRoadGraph(dataDirectory);
      return planTrip(request, graph, await readSnapshot(context, stationData));
    },
  });
}

export function planTrip(
  request: PlanRequest,
  graph: RoadGraph,
  snapshot: StationSnapshot,
): TripPlan {
  const { origin, destination } = request;
  const fastestRoute = findRoute(graph, { origin, destination, avoidsMotorways: false });
  // The graph is strongly connected, so only an end far from every road has no route.
  if (!fastestRoute) throw createCoverageError(graph, request);
  return createTripPlan({
    request,
    snapshot,
    fastestRoute,
    findRouteWithoutMotorways: () =>
      findRoute(graph, { origin, destination, avoidsMotorways: true }),
  });
}

async function readSnapshot(
  context: ServerContext,
  stationData: StationData,
): Promise<StationSnapshot> {
  const [stations, estimatesByStationId, typicalWaitsByStationId] = await Promise.all([
    stationData.getStations(),
    stationData.getEstimatesByStationId(),
    stationData.getTypicalWaitsByStationId(),
  ]);
  return { stations, estimatesByStationId, typicalWaitsByStationId, now: context.getCurrentTime() };
}

function createCoverageError(graph: RoadGraph, { origin }: PlanRequest): HttpsError {
  const field = snapToRoad(graph, toPosition(origin), false) ? 'destination' : 'origin';
  return new HttpsError(
    'out-of-range',
    `${field}: expected a point within ${MAX_SNAP_DISTANCE_KM} km of the road graph`,
    { field },
  );
}
