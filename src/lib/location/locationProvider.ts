import type { Coordinates } from '@domain/geo/coordinates';

/** `undetermined`: the system can show its prompt. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocationFix extends Coordinates {
  /** `null` when the platform gives no usable accuracy. */
  accuracyM: number | null;
  isMocked: boolean;
}

export interface LocationProvider {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** On Android it also offers to make an approximate permission precise, and to switch location on. */
  requestPermission(): Promise<PermissionStatus>;
  /** A fix from the last few minutes, without waiting for the receiver. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /** A new high-accuracy fix. Rejects after a timeout, or when location services are off. */
  getCurrentFix(): Promise<LocationFix>;
}
