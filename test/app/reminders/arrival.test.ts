import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { flushPromises } from '@test/app/support/startRuntime';
import { NOW } from '@test/builders/time';

import { launchWithReminders, relaunchHeadless } from './reminderRuntime';

describe('cooldown', () => {
  it('acceptance check 10: entering a geofence sends one notification, and re-entering within 1 h none', async () => {
    const { geofences, notifier } = await launchWithReminders();
    await geofences.enterRegion('pump-1');
    expect(notifier.notifications).toEqual([
      {
        stationId: 'pump-1',
        title: 'At the pump? Share the wait.',
        body: expect.stringContaining('Pump 1'),
      },
    ]);

    jest.setSystemTime(NOW + 59 * MINUTE_MS);
    await geofences.enterRegion('pump-1');
    expect(notifier.notifications).toHaveLength(1);
  });

  it.each([
    ['1 ms short of 2 h later', 1, 2 * HOUR_MS - 1],
    ['exactly 2 h later', 2, 2 * HOUR_MS],
    ['after the clock is set back a minute', 1, -MINUTE_MS],
    ['after the clock is set back a day', 2, -DAY_MS],
  ])('a second entry %s makes %i notifications', async (_, expectedCount, elapsedMs) => {
    const { geofences, notifier } = await launchWithReminders();
    await geofences.enterRegion('pump-1');
    jest.setSystemTime(NOW + elapsedMs);
    await geofences.enterRegion('pump-1');
    expect(notifier.notifications).toHaveLength(expectedCount);
  });

  it('sends one notification for each station when duplicate events arrive together', async () => {
    const { geofences, notifier } = relaunchHeadless(await launchWithReminders());
    await Promise.all(['pump-1', 'pump-2', 'pump-1', 'pump-2'].map(geofences.enterRegion));
    expect(notifier.notifications.map(({ stationId }) => stationId)).toEqual(['pump-1', 'pump-2']);
  });

  it('sends nothing for a second entry after a restart', async () => {
    const app = await launchWithReminders();
    await app.geofences.enterRegion('pump-1');
    const { geofences, notifier } = relaunchHeadless(app);
    await geofences.enterRegion('pump-1');
    expect(notifier.notifications).toEqual([]);
  });

  it('sends nothing for a second entry after switching reminders off and on', async () => {
    const app = await launchWithReminders();
    await app.geofences.enterRegion('pump-1');
    await app.disableReminders();
    await app.enableReminders();
    await app.geofences.enterRegion('pump-1');
    expect(app.notifier.notifications).toHaveLength(1);
  });

  it('sends nothing when the cooldown cannot be stored', async () => {
    const { geofences, notifier, storage } = await launchWithReminders();
    storage.setItem = () => Promise.reject(new Error('Disk full'));
    await geofences.enterRegion('pump-1');
    expect(notifier.notifications).toEqual([]);
  });

  it('erases an expired entry from storage on the next foreground', async () => {
    const app = await launchWithReminders();
    await app.geofences.enterRegion('pump-1');
    expect(app.storage.values.get('vaaro/reminders')).toContain('pump-1');
    jest.setSystemTime(NOW + 2 * HOUR_MS);
    await app.returnToForeground();
    expect(app.storage.values.get('vaaro/reminders')).not.toContain('pump-1');
  });
});

describe('headless launch', () => {
  it.each([
    ['gu', 'પંપ પર છો? રાહ કેટલી છે તે જણાવો.', 'પંપ 1'],
    ['hi', 'पंप पर हैं? इंतज़ार कितना है, बताएँ।', 'पंप 1'],
  ])(
    'an entry before hydration notifies in the stored language %s',
    async (language, title, name) => {
      const { geofences, notifier } = relaunchHeadless(await launchWithReminders({ language }));
      await geofences.enterRegion('pump-1');
      expect(notifier.notifications).toMatchObject([
        { title, body: expect.stringContaining(name) },
      ]);
    },
  );

  it('neither takes a fix nor changes the regions', async () => {
    const { geofences, location } = relaunchHeadless(await launchWithReminders());
    await geofences.enterRegion('pump-1');
    await flushPromises();
    expect(location.getCurrentFix).not.toHaveBeenCalled();
    expect(geofences.setRegions).not.toHaveBeenCalled();
  });
});

describe('a late event sends nothing', () => {
  it('after reminders are switched off', async () => {
    const app = await launchWithReminders();
    await app.disableReminders();
    await app.geofences.enterRegion('pump-1');
    expect(app.notifier.notifications).toEqual([]);
  });

  it('after the session ended while the app was closed', async () => {
    const { geofences, notifier } = relaunchHeadless(await launchWithReminders(), { userId: null });
    await geofences.enterRegion('pump-1');
    expect(notifier.notifications).toEqual([]);
  });

  it('for a station that has closed down', async () => {
    const { backend, geofences, notifier, stores } = await launchWithReminders();
    backend.data.stations = [{ ...backend.data.stations[0], status: 'closed' }];
    await stores.stations.getState().syncStations();
    await geofences.enterRegion('pump-1');
    expect(notifier.notifications).toEqual([]);
  });

  it('for an unknown station', async () => {
    const { geofences, notifier } = await launchWithReminders();
    await geofences.enterRegion('unknown');
    expect(notifier.notifications).toEqual([]);
  });
});

describe('signing out', () => {
  async function signOutAfterReminder() {
    const app = await launchWithReminders();
    await app.geofences.enterRegion('pump-1');
    await app.backend.account.signOut();
    await flushPromises();
    return app;
  }

  it('removes the regions', async () => {
    const { geofences } = await signOutAfterReminder();
    expect(geofences.regions).toEqual([]);
  });

  it('erases the stored history and the delivered notifications', async () => {
    const { notifier, storage } = await signOutAfterReminder();
    expect(storage.values.get('vaaro/reminders')).not.toContain('pump-1');
    expect(notifier.notifications).toEqual([]);
  });

  it('leaves reminders off for the next driver', async () => {
    const app = await signOutAfterReminder();
    await app.backend.account.signInWithToken('driver-2');
    expect(app.getStatus()).toBe('off');
  });
});

it('deleting the account removes the regions and the stored history', async () => {
  const callables = { deleteAccount: () => ({}) };
  const { geofences, storage, stores } = await launchWithReminders({ callables });
  await geofences.enterRegion('pump-1');
  await stores.session.getState().deleteAccount();
  await flushPromises();
  expect(geofences.regions).toEqual([]);
  expect(storage.values.get('vaaro/reminders')).not.toContain('pump-1');
});
