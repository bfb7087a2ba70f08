// Runs index.ts with the real adapters and the real Firebase SDK. Only native modules are mocked.
import { flushPromises } from '@test/app/support/startRuntime';

const mockLoadNitro = jest.fn();
let mockCarBridge;

jest.mock('@assets/pins', () => ({ MARKER_ASSETS: new Map() }));
// jest-expo has no mock of the native module for Android's notification channels.
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-modules', () => mockLoadNitro());
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
  requireOptionalNativeModule: (name) =>
    name === 'CarBridge'
      ? mockCarBridge
      : jest.requireActual('expo').requireOptionalNativeModule(name),
}));

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-vaaro',
  EXPO_PUBLIC_SIGN_IN_URL: 'https://sign-in.example/',
};

function loadEntryModule({ hasCarDisplay = false, settings = {} } = {}) {
  jest.resetModules();
  Object.assign(process.env, SETTINGS, settings);
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));

  const carModules = jest.requireActual('@test/fakes/fakeCarNativeModules');
  mockLoadNitro.mockReset().mockReturnValue(carModules);
  mockCarBridge = hasCarDisplay ? carModules.createFakeCarBridge() : null;
  jest.requireActual(`${process.cwd()}/index.ts`);
  return carModules;
}

afterEach(() => flushPromises());

describe.each([true, false])('with hasCarDisplay %s', (hasCarDisplay) => {
  it('registers the root component and the geofence task before the entry module returns', () => {
    loadEntryModule({ hasCarDisplay });
    expect(jest.requireMock('expo').registerRootComponent).toHaveBeenCalledWith(
      expect.any(Function),
    );
    expect(jest.requireActual('expo-task-manager').isTaskDefined('arrival-reminders')).toBe(true);
  });
});

it('never loads the car library in a build without its native code', async () => {
  loadEntryModule({ hasCarDisplay: false });
  await flushPromises();
  expect(mockLoadNitro).not.toHaveBeenCalled();
});

it('shows the list and starts the native timer when a car connects with no UI mounted', async () => {
  const { emitCarEvent, getHybridObject } = loadEntryModule({ hasCarDisplay: true });
  emitCarEvent('didConnect');
  await flushPromises();
  expect(getHybridObject('AutoPlay').setRootTemplate).toHaveBeenCalledTimes(1);
  expect(mockCarBridge.startTimer).toHaveBeenCalledWith(60_000);
});

it('names every missing setting', () => {
  const settings = { EXPO_PUBLIC_FIREBASE_API_KEY: '', EXPO_PUBLIC_SIGN_IN_URL: '' };
  expect(() => loadEntryModule({ settings })).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_SIGN_IN_URL.',
  );
});
