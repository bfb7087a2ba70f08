import { StackActions } from '@react-navigation/native';
import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useRuntime';

type Navigation = NavigationContainerRef<ParamListBase>;

/** Opens the report sheet of a tapped reminder. A tap that launched the app waits for `isReady`. */
export function useReminderTaps(navigation: Navigation, isReady: boolean): void {
  const { notifier } = useServices();
  useEffect(() => {
    if (!isReady) return undefined;
    return notifier.subscribeToTaps((stationId) => {
      if (isReportOpen(navigation, stationId)) return;
      // `navigate` would reuse another station's open sheet, with the values entered there.
      navigation.dispatch(StackActions.push('ReportWait', { stationId }));
    });
  }, [isReady, navigation, notifier]);
}

function isReportOpen(navigation: Navigation, stationId: string): boolean {
  const { name, params = {} } = navigation.getCurrentRoute() ?? {};
  return name === 'ReportWait' && 'stationId' in params && params.stationId === stationId;
}
