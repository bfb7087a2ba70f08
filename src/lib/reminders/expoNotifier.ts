import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toPermissionStatus } from '@/lib/location/toPermissionStatus';

import type { Notifier } from './notifier';

const CHANNEL_ID = 'arrival-reminders';

export function createExpoNotifier(): Notifier {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus: () => Notifications.getPermissionsAsync().then(toPermissionStatus),

    async requestPermission(channelName) {
      // Android 13 shows its prompt only once a channel exists.
      await saveChannel(channelName);
      const ios = { allowAlert: true, allowSound: true };
      return toPermissionStatus(await Notifications.requestPermissionsAsync({ ios }));
    },

    async scheduleNotification({ stationId, title, body }, channelName) {
      await saveChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: stationId,
        content: { title, body, sound: true, data: { stationId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}

/** Creates the Android channel, or renames it after a change of language. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

function subscribeToTaps(listener: (stationId: string) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const stationId = notification.request.content.data?.stationId;
    if (typeof stationId === 'string') listener(stationId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
