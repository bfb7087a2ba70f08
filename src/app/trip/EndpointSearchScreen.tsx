import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Screen, SearchHeader } from '@/components/ui/primitives';
import { DestinationResults } from '@/components/ui/trip/DestinationResults';
import { RecentDestinations } from '@/components/ui/trip/RecentDestinations';
import { useDestinationSearch } from '@/hooks/useDestinationSearch';
import { useAppStore } from '@/hooks/useRuntime';
import type { Endpoint, EndpointField } from '@/store/trip/tripDraftStore';

export function EndpointSearchScreen({
  route,
}: StaticScreenProps<{ field: EndpointField }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field } = route.params;
  const [text, setText] = useState('');
  const search = useDestinationSearch(text);
  const setEndpoint = useAppStore('tripDraft', (state) => state.setEndpoint);

  function selectEndpoint(endpoint: Endpoint): void {
    setEndpoint(field, endpoint);
    navigation.goBack();
  }

  const isIdle = search.status === 'idle';
  const placeholder = t(`trip.form.${field}.placeholder`);
  return (
    <Screen header={<SearchHeader placeholder={placeholder} value={text} onChangeText={setText} />}>
      {isIdle && field === 'origin' && (
        <ListRow
          icon="crosshairs-gps"
          title={t('trip.currentLocation')}
          onPress={() => selectEndpoint('current_location')}
        />
      )}
      {isIdle ? (
        <RecentDestinations onSelect={selectEndpoint} />
      ) : (
        <DestinationResults search={search} onSelect={selectEndpoint} />
      )}
    </Screen>
  );
}
