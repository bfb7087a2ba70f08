import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/primitives';
import { useFormPosition } from '@/hooks/corrections/useFormPosition';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppStore } from '@/hooks/useRuntime';
import { formatDistance } from '@/utils/format';
import { getLocalizedName } from '@domain/language';
import { findDuplicateStation } from '@domain/moderation/duplicateStation';

interface DuplicateStationBannerProps {
  radiusKm: number;
  excludedStationId?: string;
}

/** Names an existing station near the position of the enclosing form. */
export function DuplicateStationBanner({
  radiusKm,
  excludedStationId,
}: DuplicateStationBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const stations = useAppStore('stations', (state) => state.stations);
  const { position } = useFormPosition();
  const duplicate = useMemo(
    () => position && findDuplicateStation(stations, position, radiusKm, excludedStationId),
    [stations, position, radiusKm, excludedStationId],
  );
  if (!duplicate) return null;

  const { station, distanceKm } = duplicate;
  const message = t(
    station.status === 'closed' ? 'corrections.duplicate.closed' : 'corrections.duplicate.listed',
    { name: getLocalizedName(station, language), distance: formatDistance(t, distanceKm) },
  );
  const openStation = (): void => navigation.navigate('StationDetail', { stationId: station.id });
  return (
    <Banner
      tone="warning"
      icon="map-marker-alert-outline"
      message={message}
      action={{ label: t('corrections.duplicate.view'), onPress: openStation }}
    />
  );
}
