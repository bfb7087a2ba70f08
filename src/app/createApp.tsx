import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { startCarDisplay } from '@/car/startCarDisplay';
import type { Services } from '@/lib/services';
import { startReminders } from '@/reminders/startReminders';
import { createRuntime, type Runtime } from '@/store/runtime';

import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';

interface App {
  RootComponent: ComponentType;
  runtime: Runtime;
}

/** Call at the entry module's top level: a headless launch runs that module and mounts nothing. */
export function createApp(services: Services): App {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(services);
  startReminders(runtime);
  startCarDisplay(runtime);

  function RootComponent(): ReactNode {
    return (
      <AppProviders runtime={runtime}>
        <AppNavigation />
      </AppProviders>
    );
  }
  return { RootComponent, runtime };
}
