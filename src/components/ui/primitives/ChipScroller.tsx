import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

/** One line of chips that scrolls sideways, across the gutter of its parent. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
