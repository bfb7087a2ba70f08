import { flushPromises } from '@test/app/support/startRuntime';
import { offsetNorth } from '@test/builders/station';
import { buildStationLine, LINE_ORIGIN } from '@test/builders/stationLine';

import { ALL_GRANTED, launchApp, launchWithReminders } from './reminderRuntime';

const PROMPT_ORDER = ['notifier', 'location', 'geofences'];

function getPromptedServices(app) {
  const getCallOrder = (name) => app[name].requestPermission.mock.invocationCallOrder[0];
  return PROMPT_ORDER.filter(getCallOrder).sort(
    (first, second) => getCallOrder(first) - getCallOrder(second),
  );
}

describe('permissions', () => {
  it('prompts for notifications, then location, then background location', async () => {
    const app = await launchWithReminders({ permission: 'undetermined' });
    expect(getPromptedServices(app)).toEqual(PROMPT_ORDER);
    expect(app.getStatus()).toBe('on');
  });

  it('shows no prompt when everything is already granted', async () => {
    const app = await launchWithReminders(ALL_GRANTED);
    expect(getPromptedServices(app)).toEqual([]);
  });

  it('shows each prompt once after a double tap', async () => {
    const app = launchApp();
    await flushPromises();
    const { enableReminders } = app.stores.reminders.getState();
    await Promise.all([enableReminders('Channel'), enableReminders('Channel')]);
    expect(app.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it.each(PROMPT_ORDER)(
    'a refusal at the %s prompt ends the prompts as unavailable',
    async (name) => {
      const app = launchApp({ permission: 'undetermined' });
      app[name].promptResult = 'denied';
      await app.enableReminders();
      expect(getPromptedServices(app).at(-1)).toBe(name);
      expect(app.getStatus()).toBe('unavailable');
    },
  );

  it('is unavailable when a prompt throws', async () => {
    const app = launchApp();
    app.geofences.requestPermission.mockRejectedValue(new Error('No activity'));
    await app.enableReminders();
    expect(app.getStatus()).toBe('unavailable');
  });

  it.each(PROMPT_ORDER)(
    'revoking the %s permission removes the regions on foreground',
    async (name) => {
      const app = await launchWithReminders();
      app[name].permission = 'undetermined';
      await app.returnToForeground();
      expect(app.getStatus()).toBe('unavailable');
      expect(app.geofences.regions).toEqual([]);
    },
  );

  it('starts monitoring when a refused permission is granted in the system settings', async () => {
    const app = launchApp();
    app.geofences.promptResult = 'denied';
    await app.enableReminders();
    app.geofences.permission = 'granted';
    await app.returnToForeground();
    expect(app.getStatus()).toBe('on');
    expect(app.geofences.regions).toHaveLength(20);
  });
});

describe('regions', () => {
  it('monitors 150 m around the nearest 20 of 30 stations', async () => {
    const { geofences } = await launchWithReminders();
    expect(geofences.regions).toEqual(
      buildStationLine(20).map(({ id, lat, lng }) => ({ stationId: id, lat, lng, radiusM: 150 })),
    );
  });

  it('moves to the new nearest stations on foreground', async () => {
    const app = await launchWithReminders();
    app.location.position = offsetNorth(LINE_ORIGIN, 31_000);
    await app.returnToForeground();
    expect(app.geofences.regions[0].stationId).toBe('pump-30');
  });

  it('registers again after a restart', async () => {
    const { storage } = await launchWithReminders();
    const { geofences } = launchApp({ ...ALL_GRANTED, storage });
    await flushPromises();
    expect(geofences.regions).toHaveLength(20);
    expect(geofences.setRegions).not.toHaveBeenCalledWith([]);
  });

  it('keeps the earlier regions when a launch gets no fix', async () => {
    const { storage } = await launchWithReminders();
    const { geofences } = launchApp({
      ...ALL_GRANTED,
      storage,
      position: null,
      permission: 'granted',
    });
    await flushPromises();
    expect(geofences.setRegions).not.toHaveBeenCalled();
  });

  it('registers once the stations arrive after an offline start', async () => {
    const { geofences, network } = await launchWithReminders({ isOnline: false });
    expect(geofences.regions).toEqual([]);
    network.setValue(true);
    await flushPromises();
    expect(geofences.regions).toHaveLength(20);
  });

  it('removes the regions when reminders are switched off', async () => {
    const app = await launchWithReminders();
    await app.disableReminders();
    expect(app.geofences.regions).toEqual([]);
  });

  it('registers nothing when a fix arrives after reminders were switched off', async () => {
    const app = launchApp();
    let resolveFix;
    app.location.getCurrentFix.mockReturnValue(new Promise((resolve) => (resolveFix = resolve)));
    await app.enableReminders();
    await app.disableReminders();
    resolveFix(LINE_ORIGIN);
    await flushPromises();
    expect(app.geofences.regions).toEqual([]);
  });

  it('is unavailable while the system refuses the regions', async () => {
    const app = launchApp();
    app.geofences.setRegions.mockRejectedValue(new Error('Geofencing is not available'));
    await app.enableReminders();
    expect(app.getStatus()).toBe('unavailable');

    app.geofences.setRegions.mockResolvedValue(undefined);
    await app.returnToForeground();
    expect(app.getStatus()).toBe('on');
  });
});

describe('user document', () => {
  it('receives each change of the choice', async () => {
    const app = await launchWithReminders();
    await app.disableReminders();
    expect(getSavedChoices(app)).toEqual([true, false]);
  });

  it('receives a choice made offline after a restart, once', async () => {
    const { storage } = await launchWithReminders({ isOnline: false });
    const app = launchApp({ ...ALL_GRANTED, storage });
    await flushPromises();
    await app.returnToForeground();
    expect(getSavedChoices(app)).toEqual([true]);
  });

  function getSavedChoices({ backend }) {
    const { calls } = backend.account.savePreferences.mock;
    return calls.flatMap(([, preferences]) => preferences.remindersEnabled ?? []);
  }
});
