import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ComponentProps, ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function ThemedNavigation(props: ComponentProps<typeof Navigation>): ReactNode {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, ...colors },
    }),
    [colors, scheme],
  );
  return <Navigation {...props} theme={navigationTheme} />;
}
