import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { ModeratedReport, Page, PageRequest, Suspension } from '@domain/moderation/callables';
import type { PendingCorrection } from '@domain/moderation/correction';
import { QUEUE_FLAG_COUNT } from '@domain/moderation/flag';
import { reportContentSchema } from '@domain/reports/report';

import { requireData } from './documents';
import type {
  ModeratedReportDocument,
  ModerationCollections,
  SuspensionDetails,
} from './documents';
import { readPage } from './readPage';

export function listFlaggedReports(
  { reports }: ModerationCollections,
  request: PageRequest,
): Promise<Page<ModeratedReport>> {
  return readPage(request, {
    query: reports.where('state', '==', 'accepted').where('flags', '>=', QUEUE_FLAG_COUNT),
    sortField: 'flags',
    direction: 'desc',
    toItem: toModeratedReport,
  });
}

export function listHiddenReports(
  { reports }: ModerationCollections,
  request: PageRequest,
): Promise<Page<ModeratedReport>> {
  return readPage(request, {
    query: reports.where('state', '==', 'hidden'),
    sortField: 'createdAt',
    direction: 'desc',
    toItem: toModeratedReport,
  });
}

export function listPendingCorrections(
  { corrections }: ModerationCollections,
  request: PageRequest,
): Promise<Page<PendingCorrection>> {
  return readPage(request, {
    query: corrections.where('state', '==', 'pending'),
    sortField: 'createdAt',
    direction: 'asc',
    toItem(snapshot) {
      const { userId, state, createdAt, ...fields } = snapshot.data();
      return { ...fields, id: snapshot.id, createdAt: createdAt.toMillis() };
    },
  });
}

export function listSuspensions(
  { users, reports }: ModerationCollections,
  request: PageRequest,
): Promise<Page<Suspension>> {
  return readPage(request, {
    query: users,
    sortField: 'suspension.createdAt',
    direction: 'desc',
    idField: 'suspension.id',
    async toItem(user) {
      const { id, reportId, createdAt }: SuspensionDetails = user.get('suspension');
      const report = reportId ? toModeratedReport(await reports.doc(reportId).get()) : null;
      return { id, createdAt: createdAt.toMillis(), report };
    },
  });
}

function toModeratedReport(snapshot: DocumentSnapshot<ModeratedReportDocument>): ModeratedReport {
  const report = requireData(snapshot);
  return {
    // Parsing keeps only the content fields, which drops the user id and the coordinates.
    ...reportContentSchema.parse(report),
    id: snapshot.id,
    stationId: report.stationId,
    createdAt: report.createdAt.toMillis(),
    flagCount: report.flags,
    flagReasonCounts: report.flagReasonCounts ?? {},
  };
}
