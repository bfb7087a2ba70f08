import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

/** The distance from the screen's bottom edge that keeps a control clear of the system bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
}
