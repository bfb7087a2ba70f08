import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from '@/lib/reminders/expoNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => Object.values(Notifications).forEach((member) => member.mockReset?.()));

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function subscribeToTaps() {
  const listener = jest.fn();
  createExpoNotifier().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await createExpoNotifier().getPermissionStatus()).toBe(expectedStatus);
});

it('creates the channel before the prompt on Android, and none on iOS', async () => {
  let channelNamesAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    const { calls } = Notifications.setNotificationChannelAsync.mock;
    channelNamesAtPrompt = calls.map(([, { name }]) => name);
    return { granted: true };
  });
  await createExpoNotifier().requestPermission('Reminders');
  expect(channelNamesAtPrompt).toEqual(Platform.select({ android: ['Reminders'], ios: [] }));
});

it('schedules an immediate notification that carries its station id', async () => {
  const notification = { stationId: 'pump-1', title: 'Title', body: 'Body' };
  await createExpoNotifier().scheduleNotification(notification, 'Reminders');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'pump-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { stationId: 'pump-1' } },
    trigger: { channelId: 'arrival-reminders' },
  });
});

it('shows a notification that arrives in the foreground', async () => {
  createExpoNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ stationId: 'pump-1' }));
  expect(subscribeToTaps().listener.mock.calls).toEqual([['pump-1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap in the running app', () => {
  const { listener, emitResponse } = subscribeToTaps();
  emitResponse(buildResponse({ stationId: 'pump-2' }));
  expect(listener.mock.calls).toEqual([['pump-2']]);
});

it.each([undefined, {}, { stationId: 7 }])('ignores a tap whose data is %j', (data) => {
  const { listener, emitResponse } = subscribeToTaps();
  emitResponse(buildResponse(data));
  expect(listener).not.toHaveBeenCalled();
});
