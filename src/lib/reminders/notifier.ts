import type { PermissionStatus } from '@/lib/location/locationProvider';

export interface StationNotification {
  stationId: string;
  title: string;
  body: string;
}

/** Local notifications. `channelName` is their label in Android's notification settings. */
export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(channelName: string): Promise<PermissionStatus>;
  /** Delivers at once, replacing an earlier notification for the same station. */
  scheduleNotification(notification: StationNotification, channelName: string): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (stationId: string) => void): () => void;
}
