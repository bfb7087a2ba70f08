import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/moderation/ActionButton';
import { ReportSummary } from '@/components/ui/moderation/ReportSummary';
import { SuspendReporterDialog } from '@/components/ui/moderation/SuspendReporterDialog';
import { Card, ListRow, Sheet } from '@/components/ui/primitives';
import { useReportStateAction } from '@/hooks/moderation/useReportStateAction';
import type { PublicReport } from '@domain/reports/report';

export function ModerateReportScreen({
  route,
}: StaticScreenProps<{ report: PublicReport; stationId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { report, stationId } = route.params;
  const [isSuspending, setIsSuspending] = useState(false);
  const hideAction = useReportStateAction(stationId, { reportId: report.id, state: 'hidden' });
  useEffect(() => {
    if (hideAction.isDecided) navigation.goBack();
  }, [hideAction.isDecided, navigation]);

  const footer = (
    <ActionButton action={hideAction} icon="eye-off-outline" label={t('moderation.report.hide')} />
  );
  return (
    <Sheet
      title={t('moderation.report.moderate')}
      subtitle={t('moderation.report.hideEffect')}
      footer={footer}
    >
      <Card>
        <ReportSummary report={{ ...report, stationId }} />
      </Card>
      {!report.isOwnReport && (
        <ListRow
          tone="error"
          icon="account-cancel-outline"
          title={t('moderation.suspension.suspend')}
          description={t('moderation.suspension.description')}
          onPress={() => setIsSuspending(true)}
        />
      )}
      {isSuspending && (
        <SuspendReporterDialog reportId={report.id} onClose={() => setIsSuspending(false)} />
      )}
    </Sheet>
  );
}
