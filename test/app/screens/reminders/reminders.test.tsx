import { screen } from '@testing-library/react-native';

import { ReportWaitScreen } from '@/app/station/ReportWaitScreen';
import { StationDetailScreen } from '@/app/station/StationDetailScreen';
import { SignInScreen } from '@/app/account/SignInScreen';
import { SIGNED_IN_DRIVER } from '@test/app/reminders/reminderRuntime';
import { actAndFlush, pressControl, renderApp, renderTab } from '@test/app/support/renderApp';
import { createFakeStorage } from '@test/fakes/fakeStorage';

const TOGGLE_NAME = /Arrival reminders/;
const UNAVAILABLE = 'Unavailable — check settings';

const getToggle = () => screen.getByRole('switch', { name: TOGGLE_NAME });

function getOpenStationIds(Screen) {
  return screen.UNSAFE_queryAllByType(Screen).map(({ props }) => props.route.params.stationId);
}

async function openExplanation(options = {}) {
  const { services } = await renderTab('Settings', { ...SIGNED_IN_DRIVER, ...options });
  await pressControl(TOGGLE_NAME, 'switch');
  return services;
}

async function turnOnReminders() {
  const services = await openExplanation();
  await pressControl('Turn on reminders');
  await pressControl('Done');
  return services;
}

async function refuseBackgroundLocation(promptResult) {
  const services = await openExplanation();
  services.geofences.promptResult = promptResult;
  await pressControl('Turn on reminders');
  return services;
}

async function returnToForeground({ appVisibility }) {
  await actAndFlush(() => appVisibility.setValue(false));
  await actAndFlush(() => appVisibility.setValue(true));
}

describe('the toggle', () => {
  it('offers sign-in to a guest', async () => {
    await openExplanation({ userId: null });
    expect(screen.UNSAFE_queryAllByType(SignInScreen)).toHaveLength(1);
  });

  it('discloses background location before any prompt', async () => {
    const { geofences, notifier } = await openExplanation();
    expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
    expect(notifier.requestPermission).not.toHaveBeenCalled();
    expect(geofences.requestPermission).not.toHaveBeenCalled();
  });

  it('stays off after "Not now"', async () => {
    await openExplanation();
    await pressControl('Not now');
    expect(getToggle()).not.toBeChecked();
  });

  it('is on after every permission is granted', async () => {
    await turnOnReminders();
    expect(getToggle()).toBeChecked();
  });

  it('switches off with one tap', async () => {
    await turnOnReminders();
    await pressControl(TOGGLE_NAME, 'switch');
    expect(getToggle()).not.toBeChecked();
  });

  it('reads unavailable when notifications are denied', async () => {
    await renderTab('Settings', { ...SIGNED_IN_DRIVER, notificationPermission: 'denied' });
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('reads unavailable after background location is revoked', async () => {
    const services = await turnOnReminders();
    services.geofences.permission = 'denied';
    await returnToForeground(services);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(getToggle()).not.toBeChecked();
  });
});

describe('after a refusal', () => {
  it('shows the status of each permission', async () => {
    await refuseBackgroundLocation('denied');
    const badges = screen.getAllByText(/^(Allowed|Needed|Blocked)$/);
    expect(badges.map(({ props }) => props.children)).toEqual(['Allowed', 'Allowed', 'Blocked']);
  });

  it('opens the system settings for a blocked permission', async () => {
    const { links } = await refuseBackgroundLocation('denied');
    await pressControl('Open settings');
    expect(links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('prompts again while the system allows it', async () => {
    const { geofences } = await refuseBackgroundLocation('undetermined');
    geofences.promptResult = 'granted';
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('lets the driver opt out, so that a later grant starts nothing', async () => {
    const services = await refuseBackgroundLocation('denied');
    await pressControl('Turn off reminders');
    services.geofences.permission = 'granted';
    await returnToForeground(services);
    expect(services.geofences.regions).toEqual([]);
  });
});

describe('tapping a reminder', () => {
  it('opens the report sheet over the tabs on a cold start', async () => {
    await renderApp({ ...SIGNED_IN_DRIVER, launchTapStationId: 'pump-2' });
    await actAndFlush();
    expect(getOpenStationIds(ReportWaitScreen)).toEqual(['pump-2']);
    expect(
      screen.getByRole('tab', { selected: true, includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['the same station keeps one sheet', 'pump-1', ['pump-1']],
    ['another station opens its own sheet', 'pump-2', ['pump-1', 'pump-2']],
  ])('with a sheet open, for %s', async (_, stationId, expectedIds) => {
    const { services } = await renderApp(SIGNED_IN_DRIVER);
    await actAndFlush(() => services.notifier.tapNotification('pump-1'));
    await actAndFlush(() => services.notifier.tapNotification(stationId));
    await actAndFlush();
    expect(getOpenStationIds(ReportWaitScreen)).toEqual(expectedIds);
  });
});

describe('a link', () => {
  const STATION_URL = 'vaaro://stations/pump-3';

  async function launchFromLink(options = {}) {
    const runtime = await renderApp({ ...SIGNED_IN_DRIVER, launchUrl: STATION_URL, ...options });
    await actAndFlush();
    return runtime;
  }

  it('that launched the app opens the station, and Back leads to the map', async () => {
    await launchFromLink();
    expect(getOpenStationIds(StationDetailScreen)).toEqual(['pump-3']);
    await pressControl('Back');
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('that launched the app does not open again on the next foreground', async () => {
    const { services } = await launchFromLink();
    await pressControl('Back');
    await returnToForeground(services);
    expect(getOpenStationIds(StationDetailScreen)).toEqual([]);
  });

  it('opens the station in a running app', async () => {
    const { services } = await renderApp(SIGNED_IN_DRIVER);
    await actAndFlush(() => services.deepLinks.openUrl(STATION_URL));
    await actAndFlush();
    expect(getOpenStationIds(StationDetailScreen)).toEqual(['pump-3']);
  });

  it("opens the station when it connects the phone's scene after a car-only launch", async () => {
    const { services } = await renderApp({ ...SIGNED_IN_DRIVER, isForeground: false });
    services.deepLinks.launchUrl = STATION_URL;
    await returnToForeground(services);
    await actAndFlush();
    expect(getOpenStationIds(StationDetailScreen)).toEqual(['pump-3']);
  });

  it('opens the station after onboarding on a fresh install', async () => {
    const { stores } = await launchFromLink({ storage: createFakeStorage() });
    await actAndFlush(stores.settings.getState().completeOnboarding);
    await actAndFlush();
    expect(getOpenStationIds(StationDetailScreen)).toEqual(['pump-3']);
  });

  it.each(['vaaro://sign-in?code=abc&state=xyz', 'vaaro://Reminders', 'vaaro://stations/a/b/c'])(
    'to %s leaves the current screen in place',
    async (url) => {
      const { services } = await renderApp(SIGNED_IN_DRIVER);
      await pressControl('Settings', 'tab');
      await actAndFlush(() => services.deepLinks.openUrl(url));
      expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
    },
  );
});
