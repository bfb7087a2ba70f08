import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, type IconName } from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useRuntime';
import { STATION_FILTERS, type StationFilter } from '@domain/nearby/filters';

const FILTER_ICONS: Partial<Record<StationFilter, IconName>> = { favorite: 'heart-outline' };

export function MapChips(): ReactNode {
  const { t } = useTranslation();
  const { filters, toggleFilter, isListOpen, openList, closeList } = useAppStore(
    'map',
    (state) => state,
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      <Chip
        isFloating
        role="checkbox"
        icon="format-list-bulleted"
        label={t('map.nearMe')}
        isSelected={isListOpen}
        onPress={isListOpen ? closeList : openList}
      />
      {STATION_FILTERS.map((filter) => (
        <Chip
          key={filter}
          isFloating
          role="checkbox"
          icon={FILTER_ICONS[filter]}
          label={t(`map.filters.${filter}`)}
          isSelected={filters.includes(filter)}
          onPress={() => toggleFilter(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
