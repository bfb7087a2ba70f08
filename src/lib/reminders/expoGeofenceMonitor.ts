import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { PermissionStatus } from '@/lib/location/locationProvider';
import { toPermissionStatus } from '@/lib/location/toPermissionStatus';
import { logError } from '@/lib/logError';
import type { ReminderRegion } from '@domain/reminders/regions';

import type { GeofenceMonitor } from './geofenceMonitor';

const TASK_NAME = 'arrival-reminders';

interface GeofenceEvent {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

export function createExpoGeofenceMonitor(): GeofenceMonitor {
  /** `null` while the regions that the system holds are unknown. */
  let registeredKey: string | null = null;

  return {
    getPermissionStatus: () => Location.getBackgroundPermissionsAsync().then(requirePrecision),
    requestPermission: () => Location.requestBackgroundPermissionsAsync().then(requirePrecision),

    async setRegions(regions) {
      // Every registration repeats the entry event of a region that the phone is already in.
      const key = getRegionSetKey(regions);
      if (key === registeredKey) return;
      registeredKey = null;
      await (regions.length > 0 ? startMonitoring(regions) : stopMonitoring());
      registeredKey = key;
    },

    setEntryHandler(handler) {
      TaskManager.defineTask<GeofenceEvent>(TASK_NAME, async ({ data, error }) => {
        if (error) {
          // Android reports an error, and drops every region, when location is switched off.
          registeredKey = null;
          logError('Geofence monitoring', error);
          return;
        }
        const isEntry = data.eventType === Location.GeofencingEventType.Enter;
        if (isEntry && data.region.identifier) await handler(data.region.identifier);
      });
    },
  };
}

/** Approximate location counts as granted, but the system monitors no region with it. */
async function requirePrecision(response: Location.PermissionResponse): Promise<PermissionStatus> {
  if (!response.granted) return toPermissionStatus(response);
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'denied' : 'granted';
}

function getRegionSetKey(regions: readonly ReminderRegion[]): string {
  const regionKeys = regions.map((region) => JSON.stringify(region));
  return regionKeys.sort().join();
}

function startMonitoring(regions: readonly ReminderRegion[]): Promise<void> {
  return Location.startGeofencingAsync(
    TASK_NAME,
    regions.map(({ stationId, lat, lng, radiusM }) => ({
      identifier: stationId,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
      // On iOS, expo-location drops an entry unless it has seen the exit after the previous one.
      notifyOnExit: Platform.OS === 'ios',
    })),
  );
}

/** `Location.stopGeofencingAsync` throws on Android once the permission has been revoked. */
async function stopMonitoring(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
    await TaskManager.unregisterTaskAsync(TASK_NAME);
  }
}
