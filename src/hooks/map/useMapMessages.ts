import { useTranslation } from 'react-i18next';

import type { LabelledAction } from '@/components/ui/primitives/Banner';
import { useAppStore, useStores } from '@/hooks/useRuntime';
import { refreshNearby } from '@/store/map/refreshNearby';
import { NEARBY_RADIUS_KM } from '@domain/nearby/nearestStations';

import { useAddStationAction } from './useAddStationAction';

type MessageName =
  | 'loadFailed'
  | 'noStations'
  | 'noneNearby'
  | 'noneAvailable'
  | 'noMatch'
  | 'noFavorites'
  | 'noResults';

interface MapMessage {
  title: string;
  message: string;
  action: LabelledAction;
}

/** The text and the action of each state in which the card or the list has no station to show. */
export function useMapMessages(): Record<MessageName, MapMessage> {
  const { t } = useTranslation();
  const addStation = useAddStationAction();
  const stores = useStores();
  const openList = useAppStore('map', (state) => state.openList);
  const clearFilters = useAppStore('map', (state) => state.clearFilters);

  function createMessage(name: MessageName, action: LabelledAction): MapMessage {
    const values = { radiusKm: NEARBY_RADIUS_KM };
    return {
      title: t(`map.${name}.title`, values),
      message: t(`map.${name}.message`, values),
      action,
    };
  }

  const retry = { label: t('common.actions.retry'), onPress: () => void refreshNearby(stores) };
  const showAll = { label: t('map.noMatch.clear'), onPress: clearFilters };
  return {
    loadFailed: createMessage('loadFailed', retry),
    noStations: createMessage('noStations', addStation),
    noneNearby: createMessage('noneNearby', addStation),
    noneAvailable: createMessage('noneAvailable', { label: t('map.showList'), onPress: openList }),
    noMatch: createMessage('noMatch', showAll),
    noFavorites: createMessage('noFavorites', showAll),
    noResults: createMessage('noResults', addStation),
  };
}
