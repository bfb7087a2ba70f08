import type { WaitReport } from '@domain/reports/report';
import { MINUTE_MS } from '@domain/time';

const CONFIRMATION_WINDOW_MS = 60 * MINUTE_MS;

/**
 * Returns the time of the newest `no_gas` report if the station is in the no-gas state, else `null`.
 * `reports` are those of one station, in any order and of any age: the state does not expire.
 */
export function computeNoGasReportedAt(reports: readonly WaitReport[]): number | null {
  const [latestOpenAt = -Infinity] = getStatusTimes(reports, 'open');
  const noGasTimes = getStatusTimes(reports, 'no_gas').filter((time) => time > latestOpenAt);
  const isConfirmed = noGasTimes.some(
    (time, index) => index > 0 && noGasTimes[index - 1] - time <= CONFIRMATION_WINDOW_MS,
  );
  return isConfirmed ? noGasTimes[0] : null;
}

/** The times of the accepted reports with `pumpStatus`, newest first. */
function getStatusTimes(reports: readonly WaitReport[], pumpStatus: 'open' | 'no_gas'): number[] {
  return reports
    .filter((report) => report.state === 'accepted' && report.pumpStatus === pumpStatus)
    .map((report) => report.createdAt)
    .sort((first, second) => second - first);
}
