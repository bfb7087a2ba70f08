import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { MAP_COLORS } from '@/lib/map/mapStyle';

/** Fades the map behind the header, so that pins do not obscure the status bar. */
export function HeaderScrim(): ReactNode {
  const { land } = MAP_COLORS[useTheme().scheme];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="headerScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.25" stopColor={land} stopOpacity={0.92} />
            <Stop offset="0.75" stopColor={land} stopOpacity={0.7} />
            <Stop offset="1" stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#headerScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: 'none' },
});
