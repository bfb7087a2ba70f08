import type { PermissionStatus } from '@/lib/location/locationProvider';
import type { Services } from '@/lib/services';

/** In the order of their prompts: both platforms grant background location only after foreground. */
export const PERMISSION_NAMES = ['notifications', 'location', 'backgroundLocation'] as const;

type PermissionName = (typeof PERMISSION_NAMES)[number];

export type ReminderPermissions = Record<PermissionName, PermissionStatus>;

export async function readPermissions(services: Services): Promise<ReminderPermissions> {
  const [notifications, location, backgroundLocation] = await Promise.all([
    services.notifier.getPermissionStatus(),
    services.location.getPermissionStatus(),
    services.geofences.getPermissionStatus(),
  ]);
  return { notifications, location, backgroundLocation };
}

/** Stops at the first refusal, since a later permission is useless without it. */
export async function requestMissingPermissions(
  services: Services,
  channelName: string,
): Promise<void> {
  const requests = {
    notifications: () => services.notifier.requestPermission(channelName),
    location: () => services.location.requestPermission(),
    backgroundLocation: () => services.geofences.requestPermission(),
  };
  const permissions = await readPermissions(services);
  for (const name of PERMISSION_NAMES) {
    if (permissions[name] === 'granted') continue;
    if ((await requests[name]()) !== 'granted') return;
  }
}

export function areAllGranted(permissions: ReminderPermissions): boolean {
  return PERMISSION_NAMES.every((name) => permissions[name] === 'granted');
}

/** True when a permission can be granted only in the system settings. */
export function isAnyDenied(permissions: ReminderPermissions | null): boolean {
  return PERMISSION_NAMES.some((name) => permissions?.[name] === 'denied');
}

/** True when the system can still show the prompt of the first missing permission. */
export function canPromptAgain(permissions: ReminderPermissions | null): boolean {
  const statuses = PERMISSION_NAMES.map((name) => permissions?.[name]);
  return statuses.find((status) => status !== 'granted') === 'undetermined';
}
