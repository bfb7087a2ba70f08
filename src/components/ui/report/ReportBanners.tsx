import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { useStationName } from '@/hooks/useStationName';
import { joinParts } from '@/utils/format';
import { formatReportFailure } from '@/utils/formatReportFailure';
import type { QueuedReport } from '@domain/reports/queuedReport';
import { MAX_REPORT_AGE_MS } from '@domain/reports/report';
import type { ReportResult } from '@domain/reports/reportResult';

import { StatusBanner } from './StatusBanner';

const OUTCOME_STYLES = {
  sent: { tone: 'success', icon: 'check-circle' },
  expired: { tone: 'warning', icon: 'clock-alert-outline' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

export function QueuedReportsBanner({ reports }: { reports: QueuedReport[] }): ReactNode {
  const { t } = useTranslation();
  const isSending = useAppStore('reportQueue', (state) => state.isSending);
  const isOverdue = reports.every(({ ageMs }) => ageMs > MAX_REPORT_AGE_MS);
  const count = reports.length;
  return (
    <StatusBanner
      tone="info"
      icon="cloud-upload-outline"
      title={isSending ? t('report.queue.sending') : t('report.queue.queued', { count })}
      message={t(isOverdue ? 'report.queue.overdueHint' : 'report.queue.queuedHint')}
    />
  );
}

export function ReportResultBanner({ result }: { result: ReportResult }): ReactNode {
  const { t } = useTranslation();
  const { reportId, stationId, failure } = result;
  const stationName = useStationName(stationId);
  const dismissResult = useAppStore('reportQueue', (state) => state.dismissResult);
  const message = useAppStore('clock', ({ now }) =>
    failure ? formatReportFailure(t, failure, now) : t('report.queue.thanks'),
  );
  const outcome = getOutcome(result);
  return (
    <StatusBanner
      {...OUTCOME_STYLES[outcome]}
      title={joinParts(t(`report.queue.${outcome}`), stationName)}
      message={message}
    >
      <IconButton
        icon="close"
        accessibilityLabel={t('report.queue.dismiss')}
        onPress={() => dismissResult(reportId)}
      />
    </StatusBanner>
  );
}

function getOutcome({ failure }: ReportResult): keyof typeof OUTCOME_STYLES {
  if (!failure) return 'sent';
  return failure.reason === 'expired' ? 'expired' : 'rejected';
}
