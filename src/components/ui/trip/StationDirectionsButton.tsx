import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/primitives';
import { useLinks } from '@/hooks/useLinks';
import { useStation } from '@/hooks/useStation';
import { useStationName } from '@/hooks/useStationName';

interface StationDirectionsButtonProps {
  stationId: string;
  avoidsMotorways: boolean;
}

/** Directions from the phone's location. Renders nothing for a closed or unsynced station. */
export function StationDirectionsButton({
  stationId,
  avoidsMotorways,
}: StationDirectionsButtonProps): ReactNode {
  const { t } = useTranslation();
  const { openDirections } = useLinks();
  const station = useStation(stationId);
  const name = useStationName(stationId);
  if (!station || station.status === 'closed') return null;
  return (
    <IconButton
      icon="directions"
      color="primaryText"
      accessibilityLabel={t('trip.stop.directions', { name })}
      onPress={() => openDirections({ destination: station, avoidsMotorways })}
    />
  );
}
