import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useStation } from '@/hooks/useStation';
import { getLocalizedName } from '@domain/language';

/** A plan can name a station that this phone has not synced yet; that one gets a generic name. */
export function useStationName(stationId: string): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const station = useStation(stationId);
  return station ? getLocalizedName(station, language) : t('common.station.fallbackName');
}
