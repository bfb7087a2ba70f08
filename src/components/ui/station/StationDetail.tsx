import type { ReactNode } from 'react';

import { StationEditLinks } from '@/components/ui/corrections/StationEditLinks';
import { Column, MapPanelScreen } from '@/components/ui/primitives';
import { QueueStatus } from '@/components/ui/report/QueueStatus';
import { OfflineBanner } from '@/components/ui/wait/OfflineBanner';
import { useProximity } from '@/hooks/station/useProximity';
import { useStationDetail } from '@/hooks/station/useStationDetail';
import { useStationMap } from '@/hooks/station/useStationMap';
import { useEstimate } from '@/hooks/useStation';
import type { Station } from '@domain/stations/station';

import { ClosedStation } from './ClosedStation';
import { EstimateCard } from './EstimateCard';
import { QuickReportActions } from './QuickReportActions';
import { RecentReports } from './RecentReports';
import { FavoriteButton, ShareButton } from './StationButtons';
import { StationFooter } from './StationFooter';
import { StationHeading } from './StationHeading';
import { TypicalWaitSection } from './TypicalWaitSection';

export function StationDetail({ station }: { station: Station }): ReactNode {
  const stationId = station.id;
  const isClosed = station.status === 'closed';
  const estimate = useEstimate(stationId);
  const map = useStationMap(station, isClosed ? undefined : estimate);
  const proximity = useProximity(station);
  const query = useStationDetail(stationId);
  const typicalWaits = query.detail?.typicalWaits;
  return (
    <MapPanelScreen
      map={map}
      mapHeightRatio={0.12}
      actions={
        <>
          <ShareButton station={station} />
          <FavoriteButton stationId={stationId} />
        </>
      }
      footer={!isClosed && <StationFooter station={station} proximity={proximity} />}
      onRefresh={query.refresh}
    >
      <StationHeading station={station} distanceM={proximity.distanceM} />
      {isClosed ? (
        <ClosedStation />
      ) : (
        <>
          <Column gap="sm">
            <OfflineBanner hasFailed={Boolean(query.error)} updatedAt={query.detail?.serverTime} />
            <EstimateCard stationId={stationId} />
            <QueueStatus stationId={stationId} />
            <QuickReportActions stationId={stationId} proximity={proximity} />
          </Column>
          {typicalWaits && (
            <TypicalWaitSection typicalWaits={typicalWaits} openingHours={station.hours} />
          )}
          <RecentReports stationId={stationId} query={query} />
        </>
      )}
      <StationEditLinks stationId={stationId} />
    </MapPanelScreen>
  );
}
