import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyleHook } from '@/hooks/useTheme';

import { BackButton } from './BackButton';
import { Footer } from './Footer';
import { ScrollBody } from './ScrollBody';
import { Row } from './Stack';
import { ThemedMap, type ThemedMapProps } from './ThemedMap';

interface MapPanelScreenProps {
  children: ReactNode;
  map: ThemedMapProps;
  /** The share of the window's height that the map takes below the status bar. */
  mapHeightRatio: number;
  /** Floating buttons opposite the back button. */
  actions?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A map with a rounded, scrolling panel over its lower edge. */
export function MapPanelScreen({
  children,
  map,
  mapHeightRatio,
  actions,
  footer,
  onRefresh,
}: MapPanelScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const mapHeight = top + useWindowDimensions().height * mapHeightRatio + RADIUS.xl;
  return (
    <View style={styles.screen}>
      <View style={{ height: mapHeight }}>
        <ThemedMap padding={{ top, bottom: RADIUS.xl }} {...map} />
      </View>
      <Row justify="space-between" style={[styles.buttons, { top: top + SPACING.sm }]}>
        <BackButton variant="floating" />
        <Row gap="sm">{actions}</Row>
      </Row>
      <View style={styles.panel}>
        <ScrollBody paddingBottom={footer ? SPACING.lg : bottomInset} onRefresh={onRefresh}>
          {children}
        </ScrollBody>
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  buttons: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  panel: {
    flex: 1,
    marginTop: -RADIUS.xl,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
  },
}));
