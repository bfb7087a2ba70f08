import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/primitives';
import { useHasFlaggedReport } from '@/hooks/corrections/useFlagReport';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useIsModerator } from '@/hooks/useSession';
import type { PublicReport } from '@domain/reports/report';

interface ReportActionButtonProps {
  report: PublicReport;
  stationId: string;
}

export function ReportActionButton({ report, stationId }: ReportActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useIsModerator();
  const hasFlagged = useHasFlaggedReport(report.id);
  const requireSignIn = useRequireSignIn();

  if (isModerator) {
    return (
      <IconButton
        icon="shield-edit-outline"
        accessibilityLabel={t('moderation.report.moderate')}
        onPress={() => navigation.navigate('ModerateReport', { report, stationId })}
      />
    );
  }
  if (report.isOwnReport) return null;
  return (
    <IconButton
      icon={hasFlagged ? 'flag' : 'flag-outline'}
      accessibilityLabel={t(hasFlagged ? 'corrections.flag.flagged' : 'corrections.flag.title')}
      isDisabled={hasFlagged}
      onPress={() =>
        requireSignIn(() => navigation.navigate('FlagReport', { reportId: report.id, stationId }))
      }
    />
  );
}
