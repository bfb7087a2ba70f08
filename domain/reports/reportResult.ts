import * as z from 'zod';

/** The server's rejection reasons, then the app's own. A reason added later reads as `refused`. */
const failureReasonSchema = z
  .enum([
    'distance_exceeded',
    'low_accuracy',
    'station_rate_limited',
    'daily_rate_limited',
    'expired',
    'station_closed',
    'account_suspended',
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
