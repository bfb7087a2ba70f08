import { useTranslation } from 'react-i18next';

import { getLocalizedName } from '@domain/language';

import { useLanguage } from './useLanguage';
import { useStation } from './useStation';

/** The station's name in the app's language, or a general name while it is not in the cache. */
export function useStationName(stationId: string): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const station = useStation(stationId);
  return station ? getLocalizedName(station, language) : t('common.station.fallbackName');
}
