import type { PermissionStatus } from '@/lib/location/locationProvider';
import type { ReminderRegion } from '@domain/reminders/regions';

/** Region monitoring by the operating system. The app receives entries, never positions. */
export interface GeofenceMonitor {
  /** The permission for precise location in the background. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Call only once the foreground location permission is granted. */
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces the monitored regions. An empty array stops monitoring. */
  setRegions(regions: readonly ReminderRegion[]): Promise<void>;
  /** Call while the entry module loads. The system keeps the app running until `handler` settles. */
  setEntryHandler(handler: (stationId: string) => Promise<void>): void;
}
