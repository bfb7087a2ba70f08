import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, type IconName } from '@/components/ui/primitives';
import type { Destination } from '@domain/trips/callables';

interface DestinationRowsProps {
  destinations: readonly Destination[];
  icon: IconName;
  onSelect: (destination: Destination) => void;
}

export function DestinationRows({ destinations, icon, onSelect }: DestinationRowsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {destinations.map((destination) => {
        const { name, lat, lng, nearestTown } = destination;
        return (
          <ListRow
            key={`${name} ${lat} ${lng}`}
            icon={icon}
            tone="neutral"
            title={name}
            description={nearestTown && t('trip.search.nearestTown', nearestTown)}
            onPress={() => onSelect(destination)}
          />
        );
      })}
    </Column>
  );
}
