import { createStore, type StoreApi } from 'zustand';

import type { Notifier, StationNotification } from '@/lib/reminders/notifier';

import { createSimulatedPermission, type SimulatedDevice } from './simulatedDevice';

export interface SimulatedNotifier extends Notifier {
  store: StoreApi<{ notifications: StationNotification[] }>;
  tapNotification(stationId: string): void;
}

export function createSimulatedNotifier(device: SimulatedDevice): SimulatedNotifier {
  const store = createStore<{ notifications: StationNotification[] }>(() => ({
    notifications: [],
  }));
  let tapListener: ((stationId: string) => void) | null = null;

  function getOtherNotifications(stationId: string): StationNotification[] {
    return store.getState().notifications.filter((other) => other.stationId !== stationId);
  }

  return {
    ...createSimulatedPermission(device, 'notificationPermission'),
    store,
    async scheduleNotification(notification) {
      const others = getOtherNotifications(notification.stationId);
      store.setState({ notifications: [notification, ...others] });
    },
    dismissNotifications: async () => store.setState({ notifications: [] }),
    subscribeToTaps(listener) {
      tapListener = listener;
      return () => (tapListener = null);
    },
    tapNotification(stationId) {
      store.setState({ notifications: getOtherNotifications(stationId) });
      tapListener?.(stationId);
    },
  };
}
