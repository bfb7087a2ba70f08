import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnCorrectionCard } from '@/components/ui/corrections/OwnCorrectionCard';
import { EmptyState, QueryList, Screen, ScreenHeader } from '@/components/ui/primitives';
import { useOwnCorrections } from '@/hooks/corrections/useOwnCorrections';
import { useStationSync } from '@/hooks/useStationSync';

export function OwnCorrectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnCorrections();
  // A driver who reads "Approved" here expects to find the change on the map.
  useStationSync();
  const emptyState = (
    <EmptyState
      illustration="pump"
      title={t('corrections.own.emptyTitle')}
      message={t('corrections.own.emptyMessage')}
      action={{
        label: t('corrections.add.title'),
        onPress: () => navigation.navigate('AddStation', {}),
      }}
    />
  );
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('corrections.own.title')} />}>
      <QueryList query={query} ItemCard={OwnCorrectionCard} emptyState={emptyState} />
    </Screen>
  );
}
