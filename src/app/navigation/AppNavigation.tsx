import { useNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useReminderTaps } from '@/hooks/reminders/useReminderTaps';
import { useAppStore } from '@/hooks/useRuntime';

import { ThemedNavigation } from './ThemedNavigation';
import { useLinkingOptions } from './useLinkingOptions';

/** The navigator, connected to links and reminder taps. Both open their screen over the tabs. */
export function AppNavigation(): ReactNode {
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [isMounted, setIsMounted] = useState(false);
  const isOnboarded = useAppStore('settings', (state) => state.isOnboarded);
  const isReady = isMounted && isOnboarded;
  const linking = useLinkingOptions(isReady);
  useReminderTaps(navigation, isReady);
  return <ThemedNavigation ref={navigation} linking={linking} onReady={() => setIsMounted(true)} />;
}
