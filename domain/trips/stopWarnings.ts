import { isReportedUnavailable } from '@domain/estimates/estimate';
import type { WaitEstimate } from '@domain/estimates/estimate';
import { getOpenState } from '@domain/stations/openingHours';
import type { Station } from '@domain/stations/station';

import type { StopWarning } from './plan';

export function getStopWarnings(
  station: Station,
  estimate: WaitEstimate | undefined,
  arrivalTime: number,
): StopWarning[] {
  const warnings: StopWarning[] = [];
  if (isReportedUnavailable(estimate)) warnings.push('reported_unavailable');
  if (estimate && estimate.noGasReportedAt !== null) warnings.push('earlier_no_gas');
  if (estimate?.latestPressure === 'low') warnings.push('low_pressure');
  if (getOpenState(station.hours, arrivalTime) === 'closed') warnings.push('closed_on_arrival');
  if (station.status === 'unverified') warnings.push('unverified');
  return warnings;
}

export function mayPreventFilling(warning: StopWarning): boolean {
  return warning !== 'low_pressure' && warning !== 'unverified';
}
