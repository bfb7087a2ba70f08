import type { TFunction } from 'i18next';

import type { RouteGap, TripPlan } from '@domain/trips/plan';
import { isAtReserve, type VehicleSpec } from '@domain/trips/vehicle';

import { formatDistance, joinParts } from './format';

export function formatTripTitle(t: TFunction, origin: string | null, destination: string): string {
  if (origin === null) return t('trip.plan.titleWithoutOrigin', { destination });
  return t('trip.plan.title', { origin, destination });
}

/** "447 km · 2 stops". An infeasible plan has no stop count, since its stops do not suffice. */
export function formatPlanSummary(t: TFunction, plan: TripPlan): string {
  const count = plan.stops.length;
  const distance = formatDistance(t, plan.routeDistanceKm);
  if (plan.status === 'infeasible') return distance;
  if (plan.isTruncated) return joinParts(distance, t('trip.plan.firstStops', { count }));
  return joinParts(
    distance,
    count === 0 ? t('trip.plan.noStops') : t('trip.plan.stops', { count }),
  );
}

/** "20 km short". A start at the reserve has no usable range to compare the gap with. */
export function formatGap(
  t: TFunction,
  gap: RouteGap,
  vehicle: VehicleSpec,
  startFillPct: number,
): string {
  if (isAtReserve(vehicle, startFillPct)) return t('trip.gap.atReserve');
  return t('trip.gap.shortfall', { distance: formatDistance(t, gap.shortfallKm) });
}

export function formatVehicleSpec(t: TFunction, vehicle: VehicleSpec): string {
  const { capacityKg, mileageKmPerKg, reservePct } = vehicle;
  return t('saved.vehicles.spec', { capacityKg, mileageKmPerKg, reservePct });
}
