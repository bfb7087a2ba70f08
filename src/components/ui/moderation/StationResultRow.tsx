import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/primitives';
import { useLanguage } from '@/hooks/useLanguage';
import { joinParts } from '@/utils/format';
import { getLocalizedName } from '@domain/language';
import type { Station } from '@domain/stations/station';

export function StationResultRow({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { id: stationId, status, addressText } = station;
  return (
    <ListRow
      icon={status === 'closed' ? 'store-off-outline' : 'gas-station'}
      tone={status === 'active' ? 'primary' : 'neutral'}
      title={getLocalizedName(station, language)}
      description={joinParts(
        status !== 'active' && t(`moderation.station.statuses.${status}`),
        addressText,
      )}
      onPress={() => navigation.navigate('StationForm', { stationId })}
    />
  );
}
