import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

import { BackButton } from './BackButton';
import { Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
}

/** The header of a pushed screen: a back button and a centred title. */
export function ScreenHeader({ title }: HeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <BackButton variant="filled" />
      <Text
        variant="heading"
        align="center"
        role="heading"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.spacer} />
    </Row>
  );
}

/** The header of a tab: a large title. */
export function TabHeader({ title }: HeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <Text variant="display" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  spacer: { minWidth: MIN_TOUCH_SIZE },
});
