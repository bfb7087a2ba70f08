import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { createStyleHook } from '@/hooks/useTheme';

import { Footer } from './Footer';
import { ScrollBody } from './ScrollBody';
import { Column } from './Stack';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays above the keyboard and the system bar. Not for a tab. */
  footer?: ReactNode;
  /** Keeps the content clear of the floating tab bar. */
  isTab?: boolean;
  /** Pass false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  children,
  header,
  footer,
  isTab = false,
  isScrollable = true,
  onRefresh,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const tabBarClearance = useTabBarClearance();
  const bottomInset = useBottomInset();
  const coveredHeight = isTab ? tabBarClearance : bottomInset;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop }]}>
      {header}
      {isScrollable ? (
        <ScrollBody paddingBottom={footer ? SPACING.lg : coveredHeight} onRefresh={onRefresh}>
          {children}
        </ScrollBody>
      ) : (
        <Column fill>{children}</Column>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
