import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ErrorBanner, ListRow, Text } from '@/components/ui/primitives';
import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import type { StationDetailQuery } from '@/hooks/station/useStationDetail';

import { ReportRow } from './ReportRow';

interface RecentReportsProps {
  stationId: string;
  query: StationDetailQuery;
}

export function RecentReports(props: RecentReportsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="subheading" role="heading">
        {t('station.reports.title')}
      </Text>
      <ReportList {...props} />
    </Column>
  );
}

function ReportList({ stationId, query }: RecentReportsProps): ReactNode {
  const { t } = useTranslation();
  const { detail, error, refresh } = query;
  if (!detail && error) return <ErrorBanner error={error} onRetry={refresh} />;
  if (!detail) return <SkeletonList rowCount={3} rowHeight={52} />;
  if (detail.reports.length === 0) {
    return (
      <ListRow
        icon="message-text-clock-outline"
        title={t('station.reports.emptyTitle')}
        description={t('station.reports.emptyMessage')}
      />
    );
  }
  return (
    <Column role="list">
      {detail.reports.map((report) => (
        <ReportRow key={report.id} report={report} stationId={stationId} />
      ))}
    </Column>
  );
}
