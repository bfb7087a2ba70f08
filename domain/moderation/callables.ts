import * as z from 'zod';

import { documentIdSchema } from '@domain/documentId';
import type { ReportContent } from '@domain/reports/report';

import type { PendingCorrection } from './correction';
import { FLAG_REASONS } from './flag';
import type { FlagReasonCounts } from './flag';
import { stationWriteSchema } from './stationWrite';
import type { StationWrite } from './stationWrite';

const timestampSchema = z.object({
  seconds: z.uint32(),
  nanoseconds: z.int().min(0).max(999_999_999),
});

/** The sort key of a page's last item. A time keeps Firestore's full precision. */
const cursorSchema = z.object({
  sortValue: z.union([z.int(), timestampSchema]),
  id: documentIdSchema,
});

export const pageRequestSchema = z.object({ cursor: cursorSchema.nullish() });
export const reportRequestSchema = z.object({ reportId: documentIdSchema });
export const suspensionRequestSchema = z.object({ suspensionId: z.uuid() });
export const correctionRequestSchema = z.object({ correctionId: documentIdSchema });

export const flagRequestSchema = reportRequestSchema.extend({
  flagReason: z.enum(FLAG_REASONS).optional(),
});

export const reportStateRequestSchema = reportRequestSchema.extend({
  state: z.enum(['accepted', 'hidden']),
  /** Refuses the change if another moderator has taken the report out of the flag queue. */
  onlyIfQueued: z.boolean().optional(),
});

export const approvalRequestSchema = correctionRequestSchema.extend({
  stationWrite: stationWriteSchema,
});

export type Cursor = z.infer<typeof cursorSchema>;
export type PageRequest = z.infer<typeof pageRequestSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type SuspensionRequest = z.infer<typeof suspensionRequestSchema>;
export type CorrectionRequest = z.infer<typeof correctionRequestSchema>;
export type FlagRequest = z.infer<typeof flagRequestSchema>;
export type ReportStateRequest = z.infer<typeof reportStateRequestSchema>;
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export interface Page<Item> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: Cursor | null;
}

/** A report as moderators see it: no user id and no coordinates. */
export interface ModeratedReport extends ReportContent {
  id: string;
  stationId: string;
  createdAt: number;
  flagCount: number;
  flagReasonCounts: FlagReasonCounts;
}

export interface Suspension {
  /** Random, and unrelated to the user id. */
  id: string;
  createdAt: number;
  /** The report that led to it; `null` if it was carried over from a deleted account. */
  report: ModeratedReport | null;
}

/** The item type of each paged callable. */
export interface ModerationListItems {
  listFlaggedReports: ModeratedReport;
  listHiddenReports: ModeratedReport;
  listPendingCorrections: PendingCorrection;
  listSuspensions: Suspension;
}

export type ModerationListName = keyof ModerationListItems;

type ListCallables = {
  [Name in ModerationListName]: { request: PageRequest; response: Page<ModerationListItems[Name]> };
};

export interface ModerationCallables extends ListCallables {
  flagReport: { request: FlagRequest; response: object };
  setReportState: { request: ReportStateRequest; response: object };
  dismissFlags: { request: ReportRequest; response: object };
  suspendReporter: { request: ReportRequest; response: object };
  reinstateReporter: { request: SuspensionRequest; response: object };
  approveCorrection: { request: ApprovalRequest; response: object };
  rejectCorrection: { request: CorrectionRequest; response: object };
  saveStation: { request: StationWrite; response: object };
}
