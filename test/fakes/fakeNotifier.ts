/** A `Notifier` that records its calls. `launchTapStationId` is the tap that launched the app. */
export function createFakeNotifier({ notificationPermission, launchTapStationId } = {}) {
  let tapListener = null;
  let pendingStationId = launchTapStationId;
  const notifier = {
    permission: notificationPermission ?? 'undetermined',
    promptResult: 'granted',
    notifications: [],
    getPermissionStatus: async () => notifier.permission,
    requestPermission: jest.fn(async () => (notifier.permission = notifier.promptResult)),
    scheduleNotification: jest.fn(async (content) => void notifier.notifications.push(content)),
    dismissNotifications: async () => void (notifier.notifications = []),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingStationId) listener(pendingStationId);
      pendingStationId = undefined;
      return () => (tapListener = null);
    },
    tapNotification: (stationId) => tapListener(stationId),
  };
  return notifier;
}
