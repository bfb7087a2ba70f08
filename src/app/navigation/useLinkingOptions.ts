import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useAppStore, useServices } from '@/hooks/useRuntime';
import type { DeepLinkSource } from '@/lib/device/deepLinks';
import { logError } from '@/lib/logError';

type Options = Omit<LinkingOptions<ParamListBase>, 'config'>;

const URL_PREFIX = 'vaaro://';

/**
 * Links start to open once `isReady` and the phone's screen has been shown. A car or a geofence
 * can start the app earlier, and iOS sets the launch URL only when the phone's scene connects.
 */
export function useLinkingOptions(isReady: boolean): Options | undefined {
  const { deepLinks } = useServices();
  const isForeground = useAppStore('device', (state) => state.isForeground);
  const [hasBeenForeground, setHasBeenForeground] = useState(isForeground);
  if (isForeground && !hasBeenForeground) setHasBeenForeground(true);

  return useMemo(
    () => (deepLinks && isReady && hasBeenForeground ? createOptions(deepLinks) : undefined),
    [deepLinks, isReady, hasBeenForeground],
  );
}

function createOptions(deepLinks: DeepLinkSource): Options {
  return {
    prefixes: [URL_PREFIX],
    // Leaves the sign-in redirect to expo-auth-session.
    filter: (url) => url.startsWith(`${URL_PREFIX}stations/`),
    subscribe(listener) {
      deepLinks.getLaunchUrl().then(
        (url) => url && listener(url),
        (error: unknown) => logError('Reading the launch URL', error),
      );
      return deepLinks.subscribe(listener);
    },
  };
}
