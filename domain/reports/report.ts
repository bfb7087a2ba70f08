import * as z from 'zod';

import { documentIdSchema } from '@domain/documentId';
import { latitudeSchema, longitudeSchema } from '@domain/geo/coordinates';
import { MINUTE_MS } from '@domain/time';

/** The largest wait; it means "60 or more". */
export const MAX_WAIT_MINUTES = 60;
export const MAX_VEHICLE_COUNT = 100;
export const MAX_NOTE_LENGTH = 140;
/** A submission with a larger `ageMs` is rejected as `expired`. */
export const MAX_REPORT_AGE_MS = 10 * MINUTE_MS;

export const PRESSURES = ['normal', 'low'] as const;
export const PUMP_STATUSES = ['open', 'closed', 'no_gas'] as const;

export type Pressure = (typeof PRESSURES)[number];
export type PumpStatus = (typeof PUMP_STATUSES)[number];
export type ReportState = 'accepted' | 'hidden';

/** What the driver enters in the report sheet. */
export const reportContentSchema = z.object({
  waitMinutes: z.int().min(0).max(MAX_WAIT_MINUTES),
  vehicleCount: z.int().min(0).max(MAX_VEHICLE_COUNT),
  pressure: z.enum(PRESSURES).optional(),
  pumpStatus: z.enum(PUMP_STATUSES).optional(),
  note: z.string().trim().max(MAX_NOTE_LENGTH).optional(),
});

export type ReportContent = z.infer<typeof reportContentSchema>;

export const reportSubmissionSchema = reportContentSchema.extend({
  reportId: z.uuid(),
  stationId: documentIdSchema,
  reportLat: latitudeSchema,
  reportLng: longitudeSchema,
  accuracyM: z.number().positive(),
  /** Time from capture to send, measured on the phone. */
  ageMs: z.number().min(0),
});

export type ReportSubmission = z.infer<typeof reportSubmissionSchema>;

export const REJECTION_REASONS = [
  'distance_exceeded',
  'low_accuracy',
  'station_rate_limited',
  'daily_rate_limited',
  'expired',
  'station_closed',
  'account_suspended',
] as const;

export type RejectionReason = (typeof REJECTION_REASONS)[number];

/** A stored report without its coordinates. `userId` is absent after anonymisation. */
export interface WaitReport extends ReportContent {
  id: string;
  stationId: string;
  userId?: string;
  state: ReportState;
  createdAt: number;
}

/** A report as other drivers see it: no user id and no coordinates. */
export interface PublicReport extends ReportContent {
  id: string;
  createdAt: number;
  isOwnReport: boolean;
}
