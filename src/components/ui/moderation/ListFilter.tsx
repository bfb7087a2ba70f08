import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import type { ModerationListName } from '@domain/moderation/callables';

interface ListFilterProps {
  value: ModerationListName;
  onChange: (name: ModerationListName) => void;
}

const LIST_NAMES: ModerationListName[] = [
  'listFlaggedReports',
  'listPendingCorrections',
  'listHiddenReports',
  'listSuspensions',
];

export function ListFilter({ value, onChange }: ListFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('moderation.title')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {LIST_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`moderation.lists.${name}.label`)}
            isSelected={name === value}
            onPress={() => onChange(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
