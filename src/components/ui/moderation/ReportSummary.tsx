import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Quote, Row, Text } from '@/components/ui/primitives';
import { useAgeText } from '@/hooks/useAgeText';
import { useStationName } from '@/hooks/useStationName';
import { formatWait, joinParts } from '@/utils/format';
import type { ReportContent } from '@domain/reports/report';

interface ReportSummaryProps {
  report: ReportContent & { stationId: string; createdAt: number };
  trailing?: ReactNode;
}

export function ReportSummary({ report, trailing }: ReportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { waitMinutes, vehicleCount, pumpStatus, pressure } = report;
  const stationName = useStationName(report.stationId);
  const age = useAgeText(report.createdAt);
  return (
    <>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <Text variant="label" color="textMuted">
            {stationName}
          </Text>
          <Text variant="heading">
            {joinParts(
              formatWait(t, waitMinutes),
              t('common.units.vehicles', { count: vehicleCount }),
            )}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinParts(
              age,
              pumpStatus && t(`station.reports.pumpStatus.${pumpStatus}`),
              pressure && t(`station.reports.pressure.${pressure}`),
            )}
          </Text>
        </Column>
        {trailing}
      </Row>
      <Quote text={report.note} />
    </>
  );
}
