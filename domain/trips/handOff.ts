import type { Coordinates } from '@domain/geo/coordinates';
import type { Station } from '@domain/stations/station';

import type { TripPlan } from './plan';
import type { PlannedTrip } from './plannedTrip';

type StationsById = ReadonlyMap<string, Station>;

interface TripDirections {
  origin: Coordinates;
  destination: Coordinates;
  waypoints: Coordinates[];
  avoidsMotorways: boolean;
}

/** The directions for a navigation app, or the reason that they could strand the driver. */
export type HandOff =
  | { status: 'ready'; directions: TripDirections; stations: Station[] }
  | { status: 'stop_closed'; station: Station }
  | { status: 'stop_not_synced' }
  | { status: 'infeasible' };

export function getHandOff({ input, plan }: PlannedTrip, stationsById: StationsById): HandOff {
  const closedStation = findClosedStop(plan, stationsById);
  if (closedStation) return { status: 'stop_closed', station: closedStation };
  if (plan.status === 'infeasible') return { status: 'infeasible' };

  const stations = getStopStations(plan, stationsById);
  if (stations.length < plan.stops.length) return { status: 'stop_not_synced' };

  const points = plan.isTruncated ? stations : [...stations, input.destination];
  const directions = {
    origin: input.origin,
    destination: points[points.length - 1],
    waypoints: points.slice(0, -1),
    avoidsMotorways: plan.avoidsMotorways,
  };
  return { status: 'ready', directions, stations };
}

export function findClosedStop(plan: TripPlan, stationsById: StationsById): Station | undefined {
  return getStopStations(plan, stationsById).find(({ status }) => status === 'closed');
}

function getStopStations({ stops }: TripPlan, stationsById: StationsById): Station[] {
  return stops.flatMap(({ stationId }) => stationsById.get(stationId) ?? []);
}
