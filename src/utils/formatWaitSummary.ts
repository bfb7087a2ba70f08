import type { TFunction } from 'i18next';

import { getWaitLevel } from '@domain/estimates/estimate';
import type { WaitEstimate } from '@domain/estimates/estimate';

import { formatWait, joinParts } from './format';

/** The warning that the newest reports give about a station, or `null`. */
export function formatPumpWarning(t: TFunction, estimate: WaitEstimate | undefined): string | null {
  if (getWaitLevel(estimate) === 'no_gas') return t('common.wait.noGas');
  if (estimate?.latestPumpStatus === 'no_gas') return t('common.wait.maybeNoGas');
  if (estimate?.latestPumpStatus === 'closed') return t('common.wait.reportedClosed');
  if (estimate?.latestPressure === 'low') return t('common.wait.lowPressure');
  return null;
}

/** A wait in words, for screen readers, shared text and the car display: "Estimate 15 min". */
export function formatWaitSummary(t: TFunction, estimate: WaitEstimate | undefined): string {
  if (getWaitLevel(estimate) === 'no_gas') return t('common.wait.noGas');
  if (!estimate || estimate.minutes === null) return t('common.wait.noRecentUpdate');
  const wait = t('common.wait.estimateOf', { wait: formatWait(t, estimate.minutes) });
  return joinParts(wait, formatPumpWarning(t, estimate));
}

/** The caption of a station without a live estimate: "Usually 15 min", or "No recent update". */
export function formatTypicalWait(t: TFunction, typicalMinutes: number | undefined): string {
  if (typicalMinutes === undefined) return t('common.wait.noRecentUpdate');
  return t('common.wait.usually', { wait: formatWait(t, typicalMinutes) });
}
