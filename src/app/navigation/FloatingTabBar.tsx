import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '@/components/ui/primitives';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyleHook } from '@/hooks/useTheme';

const TABS = [
  { routeName: 'Map', icon: 'map-marker-radius', labelKey: 'common.tabs.map' },
  { routeName: 'Trip', icon: 'road-variant', labelKey: 'common.tabs.trip' },
  { routeName: 'Saved', icon: 'bookmark-outline', labelKey: 'common.tabs.saved' },
  { routeName: 'Settings', icon: 'cog-outline', labelKey: 'common.tabs.settings' },
] as const;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <Row role="tablist" align="stretch" style={[styles.bar, { bottom }]}>
      {TABS.map(({ routeName, icon, labelKey }) => {
        const isActive = state.routes[state.index].name === routeName;
        const color = isActive ? 'onPrimary' : 'onTabBar';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <Icon name={icon} color={color} />
            <Text variant="captionBold" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    height: TAB_BAR_HEIGHT,
    padding: 5,
    borderWidth: 1,
    borderColor: colors.tabBarBorder,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.raised,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tabBar,
  },
  activeTab: { backgroundColor: colors.primary },
}));
