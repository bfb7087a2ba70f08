import * as z from 'zod';

import { MAX_REPORT_AGE_MS, reportSubmissionSchema } from './report';

/** A submission that the server has not answered yet. `capturedAt` is on the phone's clock. */
export const queuedReportSchema = reportSubmissionSchema.extend({
  userId: z.string(),
  capturedAt: z.number(),
});

export type QueuedReport = z.infer<typeof queuedReportSchema>;

/**
 * Returns `report` with its `ageMs` at `deviceTime`. A smaller age than before means that the clock
 * moved backwards; the true age is then unknown, so it is set over the limit and stays there.
 */
export function ageQueuedReport(report: QueuedReport, deviceTime: number): QueuedReport {
  const elapsedMs = deviceTime - report.capturedAt;
  return { ...report, ageMs: elapsedMs < report.ageMs ? MAX_REPORT_AGE_MS + 1 : elapsedMs };
}
