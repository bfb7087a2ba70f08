import * as z from 'zod';

import { documentIdSchema } from '@domain/documentId';
import type { WaitEstimate } from '@domain/estimates/estimate';
import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import { boundsSchema } from '@domain/geo/bounds';

import type { PublicReport, RejectionReason, ReportSubmission } from './report';

export const boundsRequestSchema = z.object({ bounds: boundsSchema.optional() });
export const stationRequestSchema = z.object({ stationId: documentIdSchema });

export type BoundsRequest = z.infer<typeof boundsRequestSchema>;
export type StationRequest = z.infer<typeof stationRequestSchema>;

export interface ResponseTimes {
  serverTime: number;
  /** When the data behind the response was read from Firestore. */
  readAt: number;
}

export interface WaitEstimatesResponse extends ResponseTimes {
  /** Only stations with a report in the estimate window or a no-gas state. */
  estimates: WaitEstimate[];
}

export interface TypicalWaitsResponse {
  /** The end of the Asia/Kolkata hour that `minutesByStationId` describes. */
  validUntil: number;
  minutesByStationId: Record<string, number>;
}

export interface StationDetailResponse extends ResponseTimes {
  estimate: WaitEstimate;
  /** The newest accepted reports, newest first. */
  reports: PublicReport[];
  typicalWaits: TypicalWaits | null;
}

interface ReportAcceptance extends ResponseTimes {
  accepted: true;
  estimate: WaitEstimate;
}

export interface ReportRejection {
  accepted: false;
  rejectionReason: RejectionReason;
  retryAt?: number;
}

export type SubmitReportResponse = ReportAcceptance | ReportRejection;

export interface ReportCallables {
  getWaitEstimates: { request: BoundsRequest; response: WaitEstimatesResponse };
  getTypicalWaits: { request: object; response: TypicalWaitsResponse };
  getStationDetail: { request: StationRequest; response: StationDetailResponse };
  submitReport: { request: ReportSubmission; response: SubmitReportResponse };
}
