import type { WaitReport } from '@domain/reports/report';
import { DAY_MS, HOUR_MS, toKolkataTime } from '@domain/time';

import { getDayType } from './typicalWaits';
import type { TypicalWaits } from './typicalWaits';

export const HISTORY_WINDOW_MS = 28 * DAY_MS;
const MIN_REPORT_COUNT = 5;
const MIN_DRIVER_COUNT = 3;

/** `userId` only tells drivers apart. A report without one counts as a report but not a driver. */
export type HistoricalReport = Pick<WaitReport, 'waitMinutes' | 'createdAt' | 'state' | 'userId'>;

/** `reports` are those of one station. Each hour is the median over itself and its neighbours. */
export function computeTypicalWaits(
  reports: readonly HistoricalReport[],
  now: number,
): TypicalWaits {
  const reportsByHour = { weekday: createHourlyLists(), weekend: createHourlyLists() };
  for (const report of reports) {
    const { state, createdAt } = report;
    if (state !== 'accepted' || now - createdAt >= HISTORY_WINDOW_MS) continue;
    for (const time of [createdAt - HOUR_MS, createdAt, createdAt + HOUR_MS]) {
      reportsByHour[getDayType(time)][toKolkataTime(time).hour].push(report);
    }
  }
  return {
    weekday: reportsByHour.weekday.map(computeTypicalMinutes),
    weekend: reportsByHour.weekend.map(computeTypicalMinutes),
  };
}

function createHourlyLists(): HistoricalReport[][] {
  return Array.from({ length: DAY_MS / HOUR_MS }, () => []);
}

function computeTypicalMinutes(reports: readonly HistoricalReport[]): number | null {
  if (reports.length < MIN_REPORT_COUNT) return null;
  const userIds = new Set(reports.map((report) => report.userId));
  userIds.delete(undefined);
  if (userIds.size < MIN_DRIVER_COUNT) return null;
  return Math.round(computeMedian(reports.map((report) => report.waitMinutes)));
}

function computeMedian(values: readonly number[]): number {
  const sortedValues = Float64Array.from(values).sort();
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}
