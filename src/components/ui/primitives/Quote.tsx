import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { Text } from './Text';

/** Text that a driver wrote. Renders nothing without `text`. */
export function Quote({ text }: { text: string | undefined }): ReactNode {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.quote}>
      <Text variant="bodySmall">{`“${text}”`}</Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  quote: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.fill,
  },
}));
