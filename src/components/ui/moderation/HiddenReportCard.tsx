import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportStateAction } from '@/hooks/moderation/useReportStateAction';
import type { ModeratedReport } from '@domain/moderation/callables';

import { ActionButton } from './ActionButton';
import { ReportCard } from './ReportCard';

export function HiddenReportCard({ item }: { item: ModeratedReport }): ReactNode {
  const { t } = useTranslation();
  const action = useReportStateAction(item.stationId, { reportId: item.id, state: 'accepted' });
  return (
    <ReportCard report={item}>
      <ActionButton
        action={action}
        variant="secondary"
        icon="eye-outline"
        label={t('moderation.report.restore')}
      />
    </ReportCard>
  );
}
