import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl, TabHeader } from '@/components/ui/primitives';
import { FavoriteList } from '@/components/ui/saved/FavoriteList';
import { SavedTripList } from '@/components/ui/saved/SavedTripList';
import { VehicleList } from '@/components/ui/saved/VehicleList';
import { useFavoriteStations } from '@/hooks/useFavoriteStations';
import { useStores } from '@/hooks/useRuntime';
import { refreshWaits } from '@/store/coreStores';

const SECTIONS = ['trips', 'vehicles', 'favorites'] as const;

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const favoriteBounds = useFavoriteStations().bounds;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('trips');

  async function refreshSection(): Promise<void> {
    if (section === 'trips') await stores.savedTrips.getState().refreshDocuments();
    else if (section === 'vehicles') await stores.vehicles.getState().refreshDocuments();
    else if (favoriteBounds) await refreshWaits(stores, favoriteBounds);
  }

  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.saved')} />} onRefresh={refreshSection}>
      <SegmentedControl
        accessibilityLabel={t('common.tabs.saved')}
        options={SECTIONS.map((value) => ({ value, label: t(`saved.${value}.title`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'trips' && <SavedTripList />}
      {section === 'vehicles' && <VehicleList />}
      {section === 'favorites' && <FavoriteList />}
    </Screen>
  );
}
