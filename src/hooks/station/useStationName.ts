import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useStation } from '@/hooks/useStation';
import { getLocalizedName } from '@domain/language';

/** The station's name in the app's language, or a general name while it is not in the cache. */
export function useStationName(stationId: string): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const station = useStation(stationId);
  return station ? getLocalizedName(station, language) : t('common.station.fallbackName');
}
