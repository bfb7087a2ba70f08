import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { SignInScreen } from '@/app/account/SignInScreen';
import { SECOND_MS } from '@domain/time';
import { actAndFlush, pressControl, renderApp } from '@test/app/support/renderApp';

import {
  advanceMinutes,
  buildPastReport,
  createScenario,
  getPosition,
  NO_GAS_REPORTS,
  renderDetail,
  renderSheet,
  sendUsualReport,
} from './stationScenario';

const getRadio = (name) => screen.getByRole('radio', { name });

function completeSignIn({ services }) {
  return actAndFlush(() => services.backend.userId.setValue('driver-1'));
}

async function openConfirmation(report) {
  const app = await renderDetail({ reports: [buildPastReport(4, report)] });
  await pressControl(/^Still \d+ min\?$/);
  return app;
}

describe('sending', () => {
  it('acceptance check 3: 15 min and 6 vehicles from 250 m show as a fresh estimate', async () => {
    await renderDetail({ position: getPosition(250, { accuracyM: 50 }) });
    await pressControl('Report wait');
    await pressControl('15 min', 'radio');
    await pressControl('5 vehicles', 'radio');
    await pressControl('One vehicle more');
    await pressControl('Send report');
    for (const text of ['Report sent. Thank you!', '15', 'Fresh', '15 min · 6 vehicles']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('sends the optional details, with the note trimmed', async () => {
    const { server } = await renderSheet();
    await pressControl(/Add details/);
    await pressControl('Low', 'radio');
    await pressControl('Open', 'radio');
    fireEvent.changeText(screen.getByLabelText('Note'), ' બે નોઝલ ');
    await sendUsualReport();
    expect(server.reports).toMatchObject([{ pressure: 'low', pumpStatus: 'open', note: 'બે નોઝલ' }]);
  });

  it('sends once for a double tap', async () => {
    const { server } = await renderSheet();
    await pressControl('0 min', 'radio');
    fireEvent.press(screen.getByText('Send report'));
    fireEvent.press(screen.getByText('Send report'));
    await actAndFlush();
    expect(server.callables.submitReport).toHaveBeenCalledTimes(1);
  });

  it('asks for the vehicle count when the stepper is untouched', async () => {
    const { server } = await renderSheet();
    await pressControl('15 min', 'radio');
    await pressControl('Send report');
    expect(screen.getByText('Say how many vehicles are in the queue.')).toBeOnTheScreen();
    expect(server.reports).toEqual([]);
  });

  it('puts a field error in a live region', async () => {
    await renderSheet();
    await pressControl('15 min', 'radio');
    await pressControl('Send report');
    const error = screen.getByText('Say how many vehicles are in the queue.');
    expect(error).toHaveProp('accessibilityLiveRegion', 'polite');
  });

  it('dismisses the keyboard when it asks about a typed note', async () => {
    await renderSheet();
    await pressControl(/Add details/);
    fireEvent.changeText(screen.getByLabelText('Note'), 'One nozzle');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await pressControl('Close');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('shows the system prompts on "Check again"', async () => {
    const { services } = await renderSheet({ position: getPosition(50, { accuracyM: 2000 }) });
    await pressControl('Check again');
    expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('asks before closing with a typed note', async () => {
    await renderSheet();
    await pressControl(/Add details/);
    fireEvent.changeText(screen.getByLabelText('Note'), 'One nozzle');
    await pressControl('Close');
    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });
});

describe('stepper', () => {
  async function holdIncrease(durationMs) {
    const button = screen.getByRole('button', { name: 'One vehicle more' });
    fireEvent(button, 'longPress');
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      await actAndFlush(() => jest.advanceTimersByTime(100));
    }
    fireEvent(button, 'pressOut');
  }

  it('repeats while held and stops on release', async () => {
    await renderSheet();
    await holdIncrease(700);
    await actAndFlush(() => jest.advanceTimersByTime(SECOND_MS));
    expect(screen.getByLabelText('7 vehicles')).toBeOnTheScreen();
  });

  it('stops at 100', async () => {
    await openConfirmation({ vehicleCount: 98 });
    await holdIncrease(500);
    expect(screen.getByLabelText('100 vehicles')).toBeOnTheScreen();
  });

  it('stops at 0', async () => {
    await renderSheet();
    await pressControl('One vehicle fewer');
    await pressControl('One vehicle fewer');
    expect(screen.getByLabelText('0 vehicles')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it.each([
    [{}, 'You are at the pump · 40 m away'],
    [{ position: getPosition(1000) }, 'You are 1.0 km away. Report within 300 m.'],
    [{ position: null, permission: 'granted' }, 'Cannot find you. Is location switched on?'],
    [{ permission: 'denied' }, 'A report needs your location.'],
  ])('describes %j as "%s"', async (options, message) => {
    await renderSheet(options);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('acceptance check 4: a forced submission from 1 km says to move closer', async () => {
    await renderSheet({ position: getPosition(1000) });
    await sendUsualReport();
    expect(screen.getByText('Move closer to the pump to report.')).toBeOnTheScreen();
  });

  it.each([
    ['301 m away', getPosition(301), 'Move closer to the pump to report.'],
    ['inaccurate', getPosition(40, { accuracyM: 101 }), /^Move closer.*precise location/],
    ['mocked', getPosition(40, { isMocked: true }), 'Turn off the fake location app to report.'],
    ['unavailable', null, /^Could not get your location/],
  ])('sends nothing when the new fix on submit is %s', async (_, position, message) => {
    const { services, server } = await renderSheet();
    services.location.position = position;
    await sendUsualReport();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.callables.submitReport).not.toHaveBeenCalled();
  });
});

describe('rejections', () => {
  function renderWithRejection(rejection) {
    return renderSheet({ callables: { submitReport: () => ({ accepted: false, ...rejection }) } });
  }

  it('acceptance check 5: a repeat after 5 min is rejected with the wait-until time', async () => {
    await renderDetail();
    await pressControl('Report wait');
    await sendUsualReport();
    await advanceMinutes(5);
    await pressControl('Report wait');
    await sendUsualReport();
    expect(screen.getByText(/You can report again at 09:50\.$/)).toBeOnTheScreen();
  });

  it.each([
    ['station_rate_limited', '2027-01-12T09:45:10+05:30', /a short while ago.* at 09:46\.$/],
    ['daily_rate_limited', '2027-01-13T00:00:00+05:30', /for one day.* at 13\/01 00:00\.$/],
    ['station_closed', undefined, /has closed down/],
    ['account_suspended', undefined, /stopped from sending reports/],
  ])('explains %s', async (rejectionReason, retryTime, message) => {
    await renderWithRejection({ rejectionReason, retryAt: retryTime && Date.parse(retryTime) });
    await sendUsualReport();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keeps the input', async () => {
    await renderWithRejection({ rejectionReason: 'distance_exceeded' });
    await sendUsualReport();
    expect(getRadio('15 min')).toBeChecked();
    expect(getRadio('10 vehicles')).toBeChecked();
  });
});

describe('guests', () => {
  it('acceptance check 2: Report wait offers sign-in to a guest at any distance', async () => {
    await renderDetail({ userId: null, position: getPosition(5000) });
    await pressControl('Report wait');
    expect(screen.UNSAFE_queryByType(SignInScreen)).not.toBeNull();
  });

  it('opens the sheet after the guest signs in', async () => {
    const app = await renderDetail({ userId: null });
    await pressControl('Report wait');
    await completeSignIn(app);
    expect(screen.getByText('How long is the wait?')).toBeOnTheScreen();
  });

  it('sends what a guest entered in the sheet once they sign in', async () => {
    const app = await renderSheet({ userId: null });
    await pressControl('0 min', 'radio');
    await pressControl('Sign in and send');
    await completeSignIn(app);
    expect(app.server.reports).toMatchObject([{ waitMinutes: 0, vehicleCount: 0 }]);
  });
});

describe('at a no-gas station', () => {
  beforeEach(async () => {
    await renderDetail({ reports: NO_GAS_REPORTS });
    await pressControl('Report wait');
  });

  it('requires the pump status', async () => {
    await sendUsualReport();
    expect(screen.getByText('Choose the pump status.')).toBeOnTheScreen();
  });

  it('clears the state with a report that says open', async () => {
    await pressControl('Open', 'radio');
    await sendUsualReport();
    expect(screen.getByText('Wait estimate')).toBeOnTheScreen();
  });

  it('accepts "No gas" without a wait', async () => {
    await pressControl('No gas', 'radio');
    await pressControl('Send report');
    expect(screen.getByText('Last reported just now')).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  it('preselects the chip of a 15 min estimate', async () => {
    await openConfirmation({ waitMinutes: 15 });
    expect(getRadio('15 min')).toBeChecked();
  });

  it("is not offered for 20 min after the driver's own report", async () => {
    await openConfirmation({ waitMinutes: 15 });
    await pressControl('Send report');
    await advanceMinutes(19);
    expect(screen.queryByText('Still 15 min?')).toBeNull();
    await advanceMinutes(1);
    expect(screen.getByText('Still 15 min?')).toBeOnTheScreen();
  });

  it('sends a 12 min estimate unrounded, in one tap', async () => {
    const { server } = await openConfirmation({ waitMinutes: 12 });
    expect(getRadio('12 min, as estimated')).toBeChecked();
    await pressControl('Send report');
    expect(server.reports.at(-1)).toMatchObject({
      userId: 'driver-1',
      waitMinutes: 12,
      vehicleCount: 6,
    });
  });
});

it.each([
  [{ params: { stationId: 'no-such-station' } }, 'Pump not found'],
  [{ isOnline: false }, 'Could not load this pump'],
  [{ station: { status: 'closed' } }, 'Closed down'],
])('replaces the form when opened with %j', async (options, title) => {
  await renderSheet(options);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByText('Send report')).toBeNull();
});

describe('taps from opening the app at a pump', () => {
  async function getReportAfterTaps(taps, reports) {
    const scenario = createScenario({ reports });
    await renderApp(scenario);
    for (const [name, role] of taps) await pressControl(name, role);
    return scenario.server.reports.find(({ userId }) => userId === 'driver-1');
  }

  it('sends a confirmation in two taps', async () => {
    const taps = [['Still 15 min?'], ['Send report']];
    const report = await getReportAfterTaps(taps, [buildPastReport(4)]);
    expect(report).toMatchObject({ waitMinutes: 15, vehicleCount: 6 });
  });

  it.each([
    ['Report wait', []],
    ['Still 15 min?', [buildPastReport(4)]],
  ])('sends a new report in four taps, starting with "%s"', async (firstTap, reports) => {
    const taps = [[firstTap], ['30 min', 'radio'], ['20 vehicles', 'radio'], ['Send report']];
    const report = await getReportAfterTaps(taps, reports);
    expect(report).toMatchObject({ waitMinutes: 30, vehicleCount: 20 });
  });
});
