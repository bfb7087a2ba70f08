import { AutoPlayModules, HybridAutoPlay } from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';

import type { AppVisibility } from '@/lib/device/appVisibility';
import type { Coordinates } from '@domain/geo/coordinates';

import { pushStation, showList } from './autoPlayScreens';
import type { CarBridge } from './carBridge';
import type { CarDisplay } from './carDisplay';

/** With the CarPlay scenes installed, `AppState` does not follow the phone's own scene. */
export const phoneSceneVisibility: AppVisibility = {
  subscribe(listener) {
    HybridAutoPlay.addListenerRenderState(AutoPlayModules.App, (state) =>
      listener(state === 'didAppear'),
    );
  },
};

export function createAutoPlayDisplay(bridge: CarBridge): CarDisplay {
  return {
    showList,
    pushStation,

    subscribeToConnection(listener) {
      HybridAutoPlay.addListener('didConnect', () => listener(true));
      HybridAutoPlay.addListener('didDisconnect', () => listener(false));
    },

    async startNavigation(destination) {
      for (const url of getNavigationUrls(destination)) {
        if (await bridge.openNavigationUrl(url)) return;
      }
      throw new Error('No app on the car display accepted a navigation URL');
    },

    startTimer(onTick, intervalMs) {
      const subscription = bridge.addListener('onTimerTick', onTick);
      bridge.startTimer(intervalMs);
      return () => {
        subscription.remove();
        bridge.stopTimer();
      };
    },
  };
}

/** In order of preference. Android Auto passes its URL to the driver's navigation app. */
function getNavigationUrls({ lat, lng }: Coordinates): string[] {
  if (Platform.OS === 'android') return [`geo:${lat},${lng}`];
  return [
    `comgooglemaps://?daddr=${lat},${lng}&directionsmode=driving`,
    `maps://?daddr=${lat},${lng}&dirflg=d`,
  ];
}
