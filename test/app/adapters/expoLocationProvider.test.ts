import * as Location from 'expo-location';

import { expoLocationProvider } from '@/lib/location/expoLocationProvider';
import { HOUR_MS } from '@domain/time';
import { NOW } from '@test/builders/time';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
}));

function mockPosition({ accuracy = 12, ...fields } = {}) {
  const coords = { latitude: 23.03, longitude: 72.57, accuracy };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp: NOW, ...fields });
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j to "%s"', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await expoLocationProvider.getPermissionStatus()).toBe(expected);
});

it('requests a high-accuracy fix', async () => {
  mockPosition();
  await expoLocationProvider.getCurrentFix();
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ accuracy: Location.Accuracy.High }),
  );
});

it('passes on the coordinates, accuracy and mocked flag', async () => {
  mockPosition({ mocked: true });
  expect(await expoLocationProvider.getCurrentFix()).toEqual({
    lat: 23.03,
    lng: 72.57,
    accuracyM: 12,
    isMocked: true,
  });
});

it.each([null, 0, -1])('treats an accuracy of %s as unknown', async (accuracy) => {
  mockPosition({ accuracy });
  expect((await expoLocationProvider.getCurrentFix()).accuracyM).toBeNull();
});

it('rejects a fix that is an hour old', async () => {
  mockPosition({ timestamp: NOW - HOUR_MS });
  await expect(expoLocationProvider.getCurrentFix()).rejects.toThrow('3600000 ms old');
});

it('rejects after 15 s when the library never answers', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const fix = expoLocationProvider.getCurrentFix();
  jest.advanceTimersByTime(15_000);
  await expect(fix).rejects.toThrow('timed out');
});

describe('requestPermission', () => {
  function mockDevice({ granted = true, accuracy = 'fine', hasServices = true } = {}) {
    const response = { granted, android: { accuracy } };
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
    Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  }

  beforeEach(() => jest.clearAllMocks());

  it('shows no prompt with a precise permission and location switched on', async () => {
    mockDevice();
    await expoLocationProvider.requestPermission();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Location.enableNetworkProviderAsync).not.toHaveBeenCalled();
  });

  it('prompts again with an approximate permission', async () => {
    mockDevice({ accuracy: 'coarse' });
    await expoLocationProvider.requestPermission();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('offers to switch location on when it is off', async () => {
    mockDevice({ hasServices: false });
    await expoLocationProvider.requestPermission();
    expect(Location.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
  });

  it('returns "granted" when that offer is declined', async () => {
    mockDevice({ hasServices: false });
    Location.enableNetworkProviderAsync.mockRejectedValueOnce(new Error('Unsatisfied settings'));
    expect(await expoLocationProvider.requestPermission()).toBe('granted');
  });

  it('makes no such offer when the permission is refused', async () => {
    mockDevice({ granted: false, hasServices: false });
    await expoLocationProvider.requestPermission();
    expect(Location.enableNetworkProviderAsync).not.toHaveBeenCalled();
  });
});
