import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StationForm } from '@/components/ui/moderation/StationForm';
import { ErrorState, Screen, ScreenHeader } from '@/components/ui/primitives';
import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import { useAppStore } from '@/hooks/useRuntime';
import { useStation } from '@/hooks/useStation';
import { BackendError } from '@/lib/backend/backendError';
import type { PendingCorrection } from '@domain/moderation/correction';

/** Edits `stationId`, or creates a station without it. Saving also approves `correction`. */
export function StationFormScreen({
  route,
}: StaticScreenProps<{ stationId?: string; correction?: PendingCorrection }>): ReactNode {
  const { t } = useTranslation();
  const { stationId = '', correction } = route.params;
  const station = useStation(stationId);
  const formTitle = t(stationId ? 'moderation.station.editTitle' : 'moderation.station.newTitle');
  const header = <ScreenHeader title={correction ? t('moderation.correction.title') : formTitle} />;

  if (stationId && !station) {
    return (
      <Screen header={header}>
        <StationSyncState />
      </Screen>
    );
  }
  return <StationForm header={header} station={station} correction={correction} />;
}

function StationSyncState(): ReactNode {
  const syncStatus = useAppStore('stations', (state) => state.syncStatus);
  const syncStations = useAppStore('stations', (state) => state.syncStations);
  if (syncStatus === 'loading') return <SkeletonList />;
  const error = new BackendError(syncStatus === 'failed' ? 'unavailable' : 'not-found');
  return <ErrorState error={error} onRetry={syncStations} />;
}
