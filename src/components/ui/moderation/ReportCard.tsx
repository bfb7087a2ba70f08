import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, IconButton, Row } from '@/components/ui/primitives';
import type { ModeratedReport } from '@domain/moderation/callables';
import { FLAG_REASONS } from '@domain/moderation/flag';

import { ReportSummary } from './ReportSummary';
import { SuspendReporterDialog } from './SuspendReporterDialog';

interface ReportCardProps {
  report: ModeratedReport;
  /** The decisions that the report's list offers. */
  children: ReactNode;
}

export function ReportCard({ report, children }: ReportCardProps): ReactNode {
  const { t } = useTranslation();
  const [isSuspending, setIsSuspending] = useState(false);
  const suspendButton = (
    <IconButton
      icon="account-cancel-outline"
      variant="filled"
      accessibilityLabel={t('moderation.suspension.suspend')}
      onPress={() => setIsSuspending(true)}
    />
  );
  return (
    <Card>
      <ReportSummary report={report} trailing={suspendButton} />
      {report.flagCount > 0 && <FlagBadges report={report} />}
      {children}
      {isSuspending && (
        <SuspendReporterDialog reportId={report.id} onClose={() => setIsSuspending(false)} />
      )}
    </Card>
  );
}

function FlagBadges({ report }: { report: ModeratedReport }): ReactNode {
  const { t } = useTranslation();
  const { flagCount, flagReasonCounts } = report;
  return (
    <Row gap="xs" wrap>
      <Badge tone="error" icon="flag" label={t('moderation.report.flags', { count: flagCount })} />
      {FLAG_REASONS.filter((reason) => flagReasonCounts[reason]).map((reason) => (
        <Badge
          key={reason}
          label={`${t(`corrections.flag.reasons.${reason}`)} × ${flagReasonCounts[reason]}`}
        />
      ))}
    </Row>
  );
}
