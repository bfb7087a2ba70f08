import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@domain/time';
import { actAndFlush, pressControl } from '@test/app/support/renderApp';
import { NOW } from '@test/builders/time';

import {
  advanceMinutes,
  buildPastReport,
  getPosition,
  renderDetail,
  sendUsualReport,
} from './stationScenario';

function setOnline({ services }, isOnline) {
  return actAndFlush(() => services.network.setValue(isOnline));
}

function restartApp({ services, server }, elapsedMinutes) {
  screen.unmount();
  jest.clearAllTimers();
  jest.setSystemTime(NOW + elapsedMinutes * MINUTE_MS);
  return renderDetail({ storage: services.storage, server });
}

describe('queued reports', () => {
  async function reportOffline(options) {
    const app = await renderDetail(options);
    await setOnline(app, false);
    await pressControl('Report wait');
    await sendUsualReport();
    return app;
  }

  it('shows an offline report as waiting', async () => {
    await reportOffline();
    expect(screen.getByText('1 report waiting to be sent')).toBeOnTheScreen();
  });

  it('shows it as sent, and lists it, on reconnect', async () => {
    await setOnline(await reportOffline(), true);
    expect(screen.getByText('Report sent · Ashram Road CNG')).toBeOnTheScreen();
    expect(screen.getByText('15 min · 10 vehicles')).toBeOnTheScreen();
  });

  it('warns that it may not count after 11 min offline', async () => {
    await reportOffline();
    await advanceMinutes(11);
    expect(screen.getByText(/it may not count/)).toBeOnTheScreen();
  });

  it('shows it as expired when the app is next online 11 min later', async () => {
    await restartApp(await reportOffline(), 11);
    expect(screen.getByText('Report expired · Ashram Road CNG')).toBeOnTheScreen();
  });

  it("shows the server's rejection on reconnect", async () => {
    const app = await reportOffline({ reports: [buildPastReport(5, { userId: 'driver-1' })] });
    await setOnline(app, true);
    expect(screen.getByText('Report not accepted · Ashram Road CNG')).toBeOnTheScreen();
    expect(screen.getByText(/You can report again at 09:45/)).toBeOnTheScreen();
  });

  it('removes a dismissed result', async () => {
    await setOnline(await reportOffline(), true);
    await pressControl('Dismiss');
    expect(screen.queryByText('Report sent · Ashram Road CNG')).toBeNull();
  });

  it('hides a queued report from another account', async () => {
    const { services } = await reportOffline();
    await actAndFlush(() => services.backend.userId.setValue('driver-3'));
    expect(screen.queryByText(/waiting to be sent/)).toBeNull();
  });

  it('shows a rejection that arrives after the sheet was closed', async () => {
    let respond;
    const submitReport = () => new Promise((resolve) => (respond = resolve));
    await renderDetail({ callables: { submitReport } });
    await pressControl('Report wait');
    await sendUsualReport();
    await pressControl('Close');
    expect(screen.getByText('Sending your report…')).toBeOnTheScreen();

    await actAndFlush(() => respond({ accepted: false, rejectionReason: 'distance_exceeded' }));
    expect(screen.getByText('Move closer to the pump to report.')).toBeOnTheScreen();
  });

  it('regression: a lost response and a restart store one report, shown as sent', async () => {
    const app = await renderDetail();
    app.server.faults.push('lost_response');
    await pressControl('Report wait');
    await sendUsualReport();

    await restartApp(app, 2);
    expect(app.server.reports).toHaveLength(1);
    expect(screen.getByText('Report sent · Ashram Road CNG')).toBeOnTheScreen();
  });
});

describe('queue timer', () => {
  const queryTimer = () => screen.queryByText(/^In the queue/);

  async function joinQueue(options) {
    const app = await renderDetail(options);
    await pressControl('I joined the queue');
    return app;
  }

  it('starts exactly 1.5 km from the pump', async () => {
    await joinQueue({ position: getPosition(1500) });
    expect(queryTimer()).toHaveTextContent('In the queue · 0 min');
  });

  it('is not offered beyond 1.5 km', async () => {
    await renderDetail({ position: getPosition(1501) });
    expect(screen.queryByText('I joined the queue')).toBeNull();
  });

  it('keeps counting across a restart', async () => {
    await restartApp(await joinQueue(), 23);
    expect(queryTimer()).toHaveTextContent('In the queue · 23 min');
  });

  it('expires after 2 h', async () => {
    await restartApp(await joinQueue(), 120);
    expect(queryTimer()).toBeNull();
  });

  it('can be cancelled', async () => {
    await joinQueue();
    await pressControl('Cancel the timer');
    expect(queryTimer()).toBeNull();
  });

  it('is erased with the account', async () => {
    const { stores } = await joinQueue();
    await actAndFlush(() => stores.session.setState({ deletedUserId: 'driver-1' }));
    expect(queryTimer()).toBeNull();
  });

  it('stores no position', async () => {
    const { services } = await joinQueue();
    const { state } = JSON.parse(await services.storage.getItem('vaaro/queueTimer'));
    expect(state).toEqual({ timer: { stationId: 'ashram-road', startedAt: NOW } });
  });

  it('fills in the measured wait and stops once it is sent', async () => {
    const { server } = await joinQueue();
    await advanceMinutes(23);
    await pressControl('My turn');
    await pressControl('10 vehicles', 'radio');
    await pressControl('Send report');
    expect(server.reports).toMatchObject([{ waitMinutes: 23 }]);
    expect(queryTimer()).toBeNull();
  });

  it('keeps running after a rejection', async () => {
    await joinQueue({ position: getPosition(600) });
    await pressControl('My turn');
    await sendUsualReport();
    await pressControl('Close');
    expect(queryTimer()).toBeOnTheScreen();
  });
});
