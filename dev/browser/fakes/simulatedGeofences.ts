import { createStore, type StoreApi } from 'zustand';

import type { GeofenceMonitor } from '@/lib/reminders/geofenceMonitor';
import { getDistanceM } from '@domain/geo/coordinates';
import type { ReminderRegion } from '@domain/reminders/regions';

import { createSimulatedPermission, type SimulatedDevice } from './simulatedDevice';

export interface SimulatedGeofences extends GeofenceMonitor {
  store: StoreApi<{ regions: readonly ReminderRegion[] }>;
}

/** Reports an entry each time the simulated device is placed inside a monitored region. */
export function createSimulatedGeofences(device: SimulatedDevice): SimulatedGeofences {
  const store = createStore<{ regions: readonly ReminderRegion[] }>(() => ({ regions: [] }));
  return {
    ...createSimulatedPermission(device, 'backgroundLocationPermission'),
    store,
    setRegions: async (regions) => store.setState({ regions }),
    setEntryHandler(handler) {
      device.subscribe(({ fix }, previous) => {
        if (fix === previous.fix) return;
        for (const region of store.getState().regions) {
          if (getDistanceM(fix, region) <= region.radiusM) void handler(region.stationId);
        }
      });
    },
  };
}
