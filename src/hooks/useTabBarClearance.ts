import { SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';

import { useBottomInset } from './useBottomInset';

/** The height at the bottom of a tab screen that the floating tab bar covers, plus a gap. */
export function useTabBarClearance(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + SPACING.md;
}
