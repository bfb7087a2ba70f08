import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ErrorBanner } from '@/components/ui/primitives';
import { useModerationAction } from '@/hooks/moderation/useModerationAction';
import { useReportStateAction } from '@/hooks/moderation/useReportStateAction';
import type { ModeratedReport } from '@domain/moderation/callables';

import { ReportCard } from './ReportCard';

export function FlaggedReportCard({ item }: { item: ModeratedReport }): ReactNode {
  const { t } = useTranslation();
  const { id: reportId, stationId } = item;
  const hideAction = useReportStateAction(stationId, {
    reportId,
    state: 'hidden',
    onlyIfQueued: true,
  });
  const dismissAction = useModerationAction({
    sendRequest: (backend) => backend.callFunction('dismissFlags', { reportId }),
    successMessage: t('moderation.report.dismissed'),
    itemId: reportId,
  });
  return (
    <ReportCard report={item}>
      <ErrorBanner error={hideAction.error ?? dismissAction.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('moderation.report.dismiss')}
          isLoading={dismissAction.isPending}
          isDisabled={hideAction.isPending}
          onPress={dismissAction.runAction}
        />
        <Button
          icon="eye-off-outline"
          label={t('moderation.report.hide')}
          isLoading={hideAction.isPending}
          isDisabled={dismissAction.isPending}
          onPress={hideAction.runAction}
        />
      </ButtonRow>
    </ReportCard>
  );
}
