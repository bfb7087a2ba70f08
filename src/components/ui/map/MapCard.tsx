import type { ReactNode } from 'react';

import { Column, Icon, Row, Text, type IconName } from '@/components/ui/primitives';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

/** A larger card would hide a small phone's map. The list shows the same text at any size. */
export const CARD_FONT_SCALE_LIMIT = 1.4;

/** The surface that floats above the tab bar. */
export function MapCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.card}>
      {children}
    </Column>
  );
}

export function MapCardHeading({ icon, title }: { icon: IconName; title: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color="primaryText" />
      <Column fill>
        <Text
          variant="label"
          color="primaryText"
          role="heading"
          maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
        >
          {title}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: RADIUS.xl - SPACING.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
