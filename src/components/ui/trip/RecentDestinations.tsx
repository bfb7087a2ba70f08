import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Section, Text } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import type { Destination } from '@domain/trips/callables';

import { DestinationRows } from './DestinationRows';

interface RecentDestinationsProps {
  onSelect: (destination: Destination) => void;
}

export function RecentDestinations({ onSelect }: RecentDestinationsProps): ReactNode {
  const { t } = useTranslation();
  const destinations = useAppStore('tripDraft', (state) => state.recentDestinations);
  const clearDestinations = useAppStore('tripDraft', (state) => state.clearRecentDestinations);
  if (destinations.length === 0) {
    return (
      <Text variant="bodySmall" color="textMuted" align="center">
        {t('trip.search.hint')}
      </Text>
    );
  }
  return (
    <Section title={t('trip.search.recent')}>
      <DestinationRows destinations={destinations} icon="history" onSelect={onSelect} />
      <Button variant="text" label={t('trip.search.clearRecent')} onPress={clearDestinations} />
    </Section>
  );
}
