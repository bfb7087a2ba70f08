import type { ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyleHook } from '@/hooks/useTheme';

import { Column } from './Stack';

/** Holds the main action below the scrolling content of a screen or sheet. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom }]}>
      {children}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  footer: {
    paddingTop: 10,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
