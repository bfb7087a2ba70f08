import { useDeferredValue, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchResults } from '@/components/ui/map/SearchResults';
import { SearchSuggestions } from '@/components/ui/map/SearchSuggestions';
import { Screen, SearchHeader } from '@/components/ui/primitives';

export function MapSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // Typing stays responsive while a slow phone renders the results.
  const query = useDeferredValue(text.trim());
  return (
    <Screen
      header={
        <SearchHeader
          placeholder={t('map.search.placeholder')}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {query === '' ? <SearchSuggestions /> : <SearchResults query={query} />}
    </Screen>
  );
}
