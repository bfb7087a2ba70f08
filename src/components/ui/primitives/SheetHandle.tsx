import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

export function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBorder,
    opacity: 0.6,
  },
}));
