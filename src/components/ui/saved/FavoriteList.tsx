import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, Text } from '@/components/ui/primitives';
import { OfflineBanner } from '@/components/ui/wait/OfflineBanner';
import { StationCard } from '@/components/ui/wait/StationCard';
import { useFavoriteStations } from '@/hooks/useFavoriteStations';
import { useWaitPolling } from '@/hooks/useWaitPolling';

export function FavoriteList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stations, bounds } = useFavoriteStations();
  useWaitPolling(bounds);

  if (stations.length === 0) {
    const openMapTab = (): void => navigation.navigate('Tabs', { screen: 'Map' });
    return (
      <EmptyState
        illustration="pump"
        title={t('saved.favorites.emptyTitle')}
        message={t('saved.favorites.emptyMessage')}
        action={{ label: t('saved.favorites.openMap'), onPress: openMapTab }}
      />
    );
  }
  return (
    <Column gap="sm">
      <OfflineBanner />
      {stations.map(({ id }) => (
        <StationCard key={id} stationId={id} />
      ))}
      <Text variant="caption" color="textMuted" align="center">
        {t('common.wait.disclaimer')}
      </Text>
    </Column>
  );
}
