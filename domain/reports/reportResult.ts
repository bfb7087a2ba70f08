import * as z from 'zod';

import { REJECTION_REASONS } from './report';

/** The server's rejection reasons, then the app's own. A reason added later reads as `refused`. */
const failureReasonSchema = z
  .enum([
    ...REJECTION_REASONS,
    'location_unavailable',
    'mocked_location',
    'storage_failed',
    'refused',
  ])
  .catch('refused');

export const reportFailureSchema = z.object({
  reason: failureReasonSchema,
  retryAt: z.number().optional(),
});

export type ReportFailure = z.infer<typeof reportFailureSchema>;

/** The final outcome of a report. `failure` is `null` when the server accepted it. */
export const reportResultSchema = z.object({
  reportId: z.string(),
  stationId: z.string(),
  userId: z.string(),
  failure: reportFailureSchema.nullable(),
});

export type ReportResult = z.infer<typeof reportResultSchema>;
