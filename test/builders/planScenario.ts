import { planTrip } from '@functions/trips/planTrip';

import { buildEstimate } from './report';
import { buildGraph, buildRoad, getGridPoint } from './roads';
import { buildStation } from './station';
import { NOW } from './time';

/** 200 km on a full cylinder, of which 180 km are usable. */
export const VEHICLE = { capacityKg: 10, mileageKmPerKg: 20, reservePct: 10 };

/**
 * Plans a trip of `lengthKm` due east, by default on one trunk road (70 km/h). Each of `stations`
 * is `{km, offsetKm?, estimate?, typicalWaits?}` and any station fields; its id is `km-<km>`.
 */
export function planScenario({
  lengthKm = 300,
  roads = [buildRoad(`0,0 ${lengthKm},0`)],
  stations = [],
  ...requestOverrides
}) {
  const snapshot = {
    stations: [],
    estimatesByStationId: new Map(),
    typicalWaitsByStationId: new Map(),
    now: NOW,
  };
  for (const { km, offsetKm, id = `km-${km}`, estimate, typicalWaits, ...fields } of stations) {
    snapshot.stations.push(buildStation({ id, ...getGridPoint(km, offsetKm), ...fields }));
    if (estimate)
      snapshot.estimatesByStationId.set(id, buildEstimate({ stationId: id, ...estimate }));
    if (typicalWaits) snapshot.typicalWaitsByStationId.set(id, typicalWaits);
  }
  const request = {
    origin: getGridPoint(0),
    destination: getGridPoint(lengthKm),
    vehicle: VEHICLE,
    startFillPct: 100,
    ...requestOverrides,
  };
  return planTrip(request, buildGraph(roads), snapshot);
}

export function getStopIds(plan) {
  return plan.stops.map((stop) => stop.stationId);
}
