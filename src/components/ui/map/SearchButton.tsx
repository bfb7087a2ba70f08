import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '@/components/ui/primitives';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

/** Looks like a search box, and opens the search screen. */
export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('MapSearch')} style={styles.box}>
      <Icon name="magnify" size={24} color="textMuted" />
      <Text color="textMuted" numberOfLines={1} style={styles.placeholder}>
        {t('map.search.placeholder')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  placeholder: { flex: 1 },
}));
