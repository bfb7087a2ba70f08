import pLimit from 'p-limit';

import { logError } from '@/lib/logError';
import type { Services } from '@/lib/services';
import type { CoreStores } from '@/store/coreStores';
import { subscribeToForeground } from '@/store/deviceStore';
import { selectRegions, type ReminderRegion } from '@domain/reminders/regions';

import { areAllGranted } from './permissions';
import type { ReminderStore } from './reminderStore';

/** Keeps the monitored regions on the nearest stations while reminders are on, and empty otherwise. */
export function startRegionSync(
  { geofences }: Services,
  { device, location, stations }: CoreStores,
  reminders: ReminderStore,
): void {
  const runInOrder = pLimit(1);

  function shouldMonitor(): boolean {
    const { isEnabled, permissions } = reminders.getState();
    return isEnabled && permissions !== null && areAllGranted(permissions);
  }

  /** `null` when the nearest stations are unknown; the earlier regions then stay in place. */
  function getExpectedRegions(): ReminderRegion[] | null {
    if (!shouldMonitor()) return [];
    const { position } = location.getState();
    const allStations = stations.getState().stations;
    return position && allStations.length > 0 ? selectRegions(allStations, position) : null;
  }

  async function registerRegions(): Promise<void> {
    const regions = getExpectedRegions();
    if (!regions) return;
    try {
      await geofences.setRegions(regions);
      if (reminders.getState().hasMonitoringFailed)
        reminders.setState({ hasMonitoringFailed: false });
    } catch (error) {
      logError('Registering geofence regions', error);
      reminders.setState({ hasMonitoringFailed: true });
    }
  }

  async function refreshRegions(): Promise<void> {
    if (shouldMonitor()) await location.getState().refreshPosition();
    await runInOrder(registerRegions);
  }

  reminders.subscribe(({ isEnabled, permissions }, previous) => {
    // A headless launch never reads the permissions, and must leave the regions as they are.
    if (permissions === null) return;
    if (isEnabled !== previous.isEnabled || permissions !== previous.permissions) {
      void refreshRegions();
    }
  });
  subscribeToForeground(device, () => {
    if (shouldMonitor()) void refreshRegions();
  });
  location.subscribe(({ position }, previous) => {
    if (position !== previous.position && shouldMonitor()) void runInOrder(registerRegions);
  });
  stations.subscribe((state, previous) => {
    if (state.stations !== previous.stations && shouldMonitor()) void runInOrder(registerRegions);
  });
}
