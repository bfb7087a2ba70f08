import { startReminders } from '@/reminders/startReminders';
import { getReminderStatus } from '@/store/reminder/reminderStore';
import { createRuntime } from '@/store/runtime';
import { flushPromises } from '@test/app/support/startRuntime';
import { buildStationLine, LINE_ORIGIN } from '@test/builders/stationLine';
import { createFakeServices } from '@test/fakes/fakeServices';

export const SIGNED_IN_DRIVER = {
  userId: 'driver-1',
  position: LINE_ORIGIN,
  stations: buildStationLine(30),
};

export const ALL_GRANTED = {
  notificationPermission: 'granted',
  backgroundLocationPermission: 'granted',
};

/** Returns before the stores are hydrated, as the entry module does. */
export function launchApp(options = {}) {
  const runtime = createRuntime(createFakeServices({ ...SIGNED_IN_DRIVER, ...options }));
  startReminders(runtime);
  const { reminders } = runtime.stores;
  return {
    ...runtime.services,
    stores: runtime.stores,
    getStatus: () => getReminderStatus(reminders.getState()),
    async enableReminders() {
      await flushPromises();
      await reminders.getState().enableReminders('Arrival reminders');
      await flushPromises();
    },
    disableReminders() {
      reminders.getState().disableReminders();
      return flushPromises();
    },
    returnToForeground() {
      runtime.services.appVisibility.setValue(false);
      runtime.services.appVisibility.setValue(true);
      return flushPromises();
    },
  };
}

export async function launchWithReminders(options = {}) {
  const app = launchApp(options);
  await app.enableReminders();
  return app;
}

/** A new process on the storage of `app`, started by the system with no UI and no network. */
export function relaunchHeadless({ storage }, options = {}) {
  return launchApp({ ...ALL_GRANTED, storage, isForeground: false, isOnline: false, ...options });
}
