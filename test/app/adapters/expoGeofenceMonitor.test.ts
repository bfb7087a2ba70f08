import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createExpoGeofenceMonitor } from '@/lib/reminders/expoGeofenceMonitor';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const { Enter, Exit } = Location.GeofencingEventType;
const FIRST_REGION = { stationId: 'pump-1', lat: 23, lng: 72.5, radiusM: 150 };
const SECOND_REGION = { ...FIRST_REGION, stationId: 'pump-2', lat: 23.1 };

beforeEach(() => jest.clearAllMocks());

function createMonitor() {
  const monitor = createExpoGeofenceMonitor();
  const handler = jest.fn(async () => undefined);
  monitor.setEntryHandler(handler);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { ...monitor, handler, taskName, runTask };
}

describe('registration', () => {
  it('uses the defined task, and asks for exit events only on iOS', async () => {
    const { setRegions, taskName } = createMonitor();
    await setRegions([FIRST_REGION]);
    expect(Location.startGeofencingAsync).toHaveBeenCalledWith(taskName, [
      {
        identifier: 'pump-1',
        latitude: 23,
        longitude: 72.5,
        radius: 150,
        notifyOnExit: Platform.OS === 'ios',
      },
    ]);
  });

  it('starts no location updates', async () => {
    await createMonitor().setRegions([FIRST_REGION]);
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['is skipped for the same regions in another order', [SECOND_REGION, FIRST_REGION], 1],
    ['is repeated when a station has moved', [FIRST_REGION, { ...SECOND_REGION, lat: 24 }], 2],
  ])('%s', async (_, nextRegions, expectedCallCount) => {
    const { setRegions } = createMonitor();
    await setRegions([FIRST_REGION, SECOND_REGION]);
    await setRegions(nextRegions);
    expect(Location.startGeofencingAsync).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('is repeated after it was rejected', async () => {
    const { setRegions } = createMonitor();
    Location.startGeofencingAsync.mockRejectedValueOnce(new Error('Not authorized'));
    await expect(setRegions([FIRST_REGION])).rejects.toThrow('Not authorized');
    await setRegions([FIRST_REGION]);
    expect(Location.startGeofencingAsync).toHaveBeenCalledTimes(2);
  });

  it('is repeated after the task reports an error', async () => {
    const { setRegions, runTask } = createMonitor();
    await setRegions([FIRST_REGION]);
    await runTask({ data: null, error: { message: 'Geofencing not available.' } });
    await setRegions([FIRST_REGION]);
    expect(Location.startGeofencingAsync).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['unregisters a registered task', true, 1],
    ['does nothing without a registered task', false, 0],
  ])('of no regions %s', async (_, isRegistered, expectedCallCount) => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);
    await createMonitor().setRegions([]);
    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledTimes(expectedCallCount);
    expect(Location.startGeofencingAsync).not.toHaveBeenCalled();
  });
});

it.each([
  ['passes an entry to the handler', Enter, [['pump-1']]],
  ['ignores an exit', Exit, []],
])('%s', async (_, eventType, expectedCalls) => {
  const { handler, runTask } = createMonitor();
  await runTask({ data: { eventType, region: { identifier: 'pump-1' } }, error: null });
  expect(handler.mock.calls).toEqual(expectedCalls);
});

it.each([
  [{ granted: true }, { android: { accuracy: 'fine' } }, 'granted'],
  [{ granted: true }, { ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true }, { android: { accuracy: 'coarse' } }, 'denied'],
  [{ granted: true }, { ios: { accuracy: 'reduced' } }, 'denied'],
  [{ granted: false, canAskAgain: true }, {}, 'undetermined'],
  [{ granted: false, canAskAgain: false }, {}, 'denied'],
])(
  'reads background permission %j with %j as %s',
  async (background, foreground, expectedStatus) => {
    Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
    Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    expect(await createMonitor().getPermissionStatus()).toBe(expectedStatus);
  },
);
