import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { CorrectionFields, CorrectionState } from '@domain/moderation/correction';
import type { FlagReasonCounts } from '@domain/moderation/flag';
import type { StationValues } from '@domain/moderation/stationWrite';
import { getCollection } from '@functions/core/documents';
import type { ReportDocument, UserDocument } from '@functions/core/documents';

export interface ModeratedReportDocument extends ReportDocument {
  flagReasonCounts?: FlagReasonCounts;
}

export interface SuspensionDetails {
  id: string;
  reportId?: string;
  createdAt: Timestamp;
}

interface ModeratedUserDocument extends UserDocument {
  /** Present while `isSuspended` is true. */
  suspension?: SuspensionDetails;
}

type CorrectionDocument = CorrectionFields & {
  /** Removed by account deletion. */
  userId?: string;
  state: CorrectionState;
  createdAt: Timestamp;
};

/** Only prevents a second flag from the same driver; the report holds the counts. */
interface FlagDocument {
  userId: string;
  createdAt: Timestamp;
}

export interface ModerationAction {
  type:
    | 'hide_report'
    | 'restore_report'
    | 'dismiss_flags'
    | 'suspend_reporter'
    | 'reinstate_reporter'
    | 'approve_correction'
    | 'reject_correction'
    | 'create_station'
    | 'update_station';
  target: `${'report' | 'suspension' | 'correction' | 'station'}/${string}`;
  reportId?: string;
  values?: StationValues;
  previousValues?: StationValues;
}

interface ActionDocument extends ModerationAction {
  /** Removed by account deletion. */
  moderatorId?: string;
  createdAt: Timestamp;
}

export interface ModerationCollections {
  reports: CollectionReference<ModeratedReportDocument>;
  users: CollectionReference<ModeratedUserDocument>;
  corrections: CollectionReference<CorrectionDocument>;
  flags: CollectionReference<FlagDocument>;
  actions: CollectionReference<ActionDocument>;
}

export function getModerationCollections(firestore: Firestore): ModerationCollections {
  return {
    reports: getCollection(firestore, 'waitReports'),
    users: getCollection(firestore, 'users'),
    corrections: getCollection(firestore, 'corrections'),
    flags: getCollection(firestore, 'reportFlags'),
    actions: getCollection(firestore, 'moderationActions'),
  };
}

/** Throws `not-found` if the document of `snapshot` does not exist. */
export function requireData<Document>(snapshot: DocumentSnapshot<Document>): Document {
  const document = snapshot.data();
  if (!document) throw new HttpsError('not-found', `"${snapshot.ref.path}" does not exist.`);
  return document;
}
