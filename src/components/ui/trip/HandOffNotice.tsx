import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/primitives';
import { useHandOff } from '@/hooks/trip/useHandOff';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppStore } from '@/hooks/useRuntime';
import { getLocalizedName } from '@domain/language';
import type { PlannedTrip } from '@domain/trips/plannedTrip';

/** Explains a stop that keeps the plan from opening in Google Maps. */
export function HandOffNotice({ trip }: { trip: PlannedTrip }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const handOff = useHandOff(trip);
  const isSyncing = useAppStore('stations', (state) => state.syncStatus === 'loading');
  const syncStations = useAppStore('stations', (state) => state.syncStations);

  if (handOff.status === 'stop_closed') {
    const name = getLocalizedName(handOff.station, language);
    return <Banner tone="error" icon="alert" message={t('trip.notices.stopClosed', { name })} />;
  }
  if (handOff.status !== 'stop_not_synced') return null;
  if (isSyncing) return <Banner tone="info" icon="sync" message={t('trip.notices.stopSyncing')} />;
  return (
    <Banner
      tone="warning"
      icon="sync-alert"
      message={t('trip.notices.stopNotSynced')}
      action={{ label: t('common.actions.retry'), onPress: syncStations }}
    />
  );
}
