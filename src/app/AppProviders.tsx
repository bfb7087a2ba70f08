import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from '@/constants/fonts';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Runtime } from '@/store/runtime';

import { CrashScreen } from './CrashScreen';
import { ThemeProvider } from './ThemeProvider';
import { ToastHost } from './ToastHost';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  const isReady = useIsReady(runtime);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <QueryClientProvider client={runtime.queryClient}>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** True once the stores are hydrated and the fonts have loaded or failed to load. */
function useIsReady(runtime: Runtime): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isHydrated, setIsHydrated] = useState(false);
  useEffect(() => {
    void runtime.ready.then(() => setIsHydrated(true));
  }, [runtime]);
  return isHydrated && (areFontsLoaded || fontError !== null);
}
