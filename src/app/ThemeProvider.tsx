import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES } from '@/constants/theme';
import { useAppStore } from '@/hooks/useRuntime';
import { ThemeContext } from '@/hooks/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppStore('settings', (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
