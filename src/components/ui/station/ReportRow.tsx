import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportActionButton } from '@/components/ui/corrections/ReportActionButton';
import { Column, Row, Text } from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import { useAgeText } from '@/hooks/useAgeText';
import { createStyleHook } from '@/hooks/useTheme';
import { formatWait, joinParts } from '@/utils/format';
import type { PublicReport } from '@domain/reports/report';

interface ReportRowProps {
  report: PublicReport;
  stationId: string;
}

export function ReportRow({ report, stationId }: ReportRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOwnReport, pressure, pumpStatus, note } = report;
  const details = joinParts(
    useAgeText(report.createdAt),
    isOwnReport && t('station.reports.own'),
    pumpStatus === 'open' && t('station.reports.pumpStatus.open'),
    pressure && t(`station.reports.pressure.${pressure}`),
    note && `“${note}”`,
  );
  return (
    <Row role="listitem" gap="sm" style={styles.row}>
      <Column fill accessible style={styles.text}>
        <Text variant="label">{formatSummary(t, report)}</Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </Column>
      <ReportActionButton report={report} stationId={stationId} />
    </Row>
  );
}

/** A pump that is not serving leads with that fact, and omits an empty queue. */
function formatSummary(t: TFunction, report: PublicReport): string {
  const { waitMinutes, vehicleCount: count, pumpStatus } = report;
  const queue = joinParts(formatWait(t, waitMinutes), t('common.units.vehicles', { count }));
  if (!pumpStatus || pumpStatus === 'open') return queue;
  const hasQueue = waitMinutes > 0 || count > 0;
  return joinParts(t(`station.reports.pumpStatus.${pumpStatus}`), hasQueue && queue);
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  text: { paddingVertical: SPACING.sm },
}));
