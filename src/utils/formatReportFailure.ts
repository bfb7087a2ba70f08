import type { TFunction } from 'i18next';

import type { ReportFailure } from '@domain/reports/reportResult';
import { MINUTE_MS } from '@domain/time';

import { formatTime } from './format';

export function formatReportFailure(t: TFunction, failure: ReportFailure, now: number): string {
  const message = t(`report.failures.${failure.reason}`);
  if (failure.retryAt === undefined) return message;
  // Rounded up, so that a report at the minute shown is accepted.
  const time = formatTime(Math.ceil(failure.retryAt / MINUTE_MS) * MINUTE_MS, now);
  return `${message} ${t('report.retryAt', { time })}`;
}
