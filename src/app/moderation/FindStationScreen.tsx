import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StationResultRow } from '@/components/ui/moderation/StationResultRow';
import { Button, Column, EmptyState, Screen, SearchHeader } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { searchStations } from '@domain/nearby/searchStations';

export function FindStationScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stations = useAppStore('stations', (state) => state.stations);
  const position = useAppStore('location', (state) => state.position);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const results = useMemo(
    () => searchStations(stations, query, position),
    [stations, query, position],
  );

  const header = (
    <SearchHeader
      placeholder={t('moderation.find.placeholder')}
      value={text}
      onChangeText={setText}
    />
  );
  const footer = (
    <Button
      icon="plus"
      label={t('moderation.station.newTitle')}
      onPress={() => navigation.navigate('StationForm', {})}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {results.length > 0 ? (
        <Column gap="sm">
          {results.map((station) => (
            <StationResultRow key={station.id} station={station} />
          ))}
        </Column>
      ) : (
        <EmptyState
          illustration="search"
          title={t(query ? 'moderation.find.emptyTitle' : 'moderation.find.promptTitle')}
          message={t(query ? 'moderation.find.emptyMessage' : 'moderation.find.promptMessage')}
        />
      )}
    </Screen>
  );
}
