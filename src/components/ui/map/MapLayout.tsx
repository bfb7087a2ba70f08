import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { createStyleHook } from '@/hooks/useTheme';
import { MAP_COLORS } from '@/lib/map/mapStyle';
import type { MapViewProps } from '@/lib/map/mapView';

import { HeaderScrim } from './HeaderScrim';

/** Google Maps throws if its padding leaves no area, as enlarged text on a small phone could. */
const MAX_PADDING_RATIO = 0.45;

interface MapLayoutProps {
  renderMap: (padding: MapViewProps['padding']) => ReactNode;
  header: ReactNode;
  banners: ReactNode;
  buttons: ReactNode;
  card: ReactNode;
  /** Covers everything below `header`. */
  sheet: ReactNode;
}

/** Stacks the controls over the map in one column, so that none overlaps another. */
export function MapLayout(props: MapLayoutProps): ReactNode {
  const { renderMap, header, banners, buttons, card, sheet } = props;
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const tabBarClearance = useTabBarClearance();
  const maxPadding = useWindowDimensions().height * MAX_PADDING_RATIO;
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [bannersHeight, measureBanners] = useMeasuredHeight();
  const [cardHeight, measureCard] = useMeasuredHeight();
  const isCovered = Boolean(sheet);

  return (
    <View style={styles.screen}>
      {/* Flattening this view as `aria-hidden` changes would re-attach the native map. */}
      <View collapsable={false} aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
        {renderMap({
          top: Math.min(headerHeight + bannersHeight, maxPadding),
          bottom: Math.min(cardHeight + tabBarClearance, maxPadding),
        })}
      </View>
      <View onLayout={measureHeader} style={[styles.overlay, { paddingTop }]}>
        <HeaderScrim />
        {header}
      </View>
      <Column fill style={styles.overlay}>
        <Column
          fill
          aria-hidden={isCovered}
          style={[styles.overlay, { paddingBottom: tabBarClearance }]}
        >
          <View onLayout={measureBanners} style={styles.banners}>
            {banners}
          </View>
          <View style={[styles.overlay, styles.buttons]}>{buttons}</View>
          <View onLayout={measureCard}>{card}</View>
        </Column>
        {sheet}
      </Column>
    </View>
  );
}

function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has no size. Ignoring that keeps the map still when the screen returns.
    if (layout.width > 0) setHeight(Math.round(layout.height));
  }
  return [height, handleLayout];
}

const useStyles = createStyleHook(({ scheme }) => ({
  screen: { flex: 1, backgroundColor: MAP_COLORS[scheme].land },
  overlay: { pointerEvents: 'box-none' },
  banners: { flexShrink: 1 },
  buttons: { flexGrow: 1, justifyContent: 'flex-end' },
}));
