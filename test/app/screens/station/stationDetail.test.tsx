import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { BackendError } from '@/lib/backend/backendError';
import { MINUTE_MS } from '@domain/time';
import { actAndFlush, pressControl } from '@test/app/support/renderApp';
import { NOW } from '@test/builders/time';

import {
  advanceMinutes,
  buildPastReport,
  getPosition,
  NO_GAS_REPORTS,
  renderDetail,
} from './stationScenario';

const TYPICAL_WAITS = {
  weekday: Object.assign(Array(24).fill(null), { 9: 20, 13: 5 }),
  weekend: Array(24).fill(null),
};

const getPinImage = () => screen.getByTestId('marker-ashram-road').props.image;
const getReportButton = () => screen.getByRole('button', { name: 'Report wait' });
const rejectWithTimeout = () => Promise.reject(new BackendError('deadline-exceeded'));

describe('station facts', () => {
  it('shows the name, operator, distance, hours and address', async () => {
    await renderDetail();
    expect(screen.getByRole('heading', { name: 'Ashram Road CNG' })).toBeOnTheScreen();
    expect(
      screen.getByText('Sample Gas · 40 m · Open 24 hours Ashram Road, Ahmedabad'),
    ).toBeOnTheScreen();
  });

  it.each([
    [{ hours: '06:00-22:00' }, 'Open now'],
    [{ hours: '06:00-22:00; Tu off' }, 'Closed now'],
    [{ status: 'unverified' }, 'Not verified'],
    [{ status: 'closed' }, 'Closed down'],
  ])('labels a station with %j as "%s"', async (station, label) => {
    await renderDetail({ station });
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('claims neither open nor closed for hours that are not parsed', async () => {
    await renderDetail({ station: { hours: 'sunrise to late' } });
    expect(screen.getByText(/sunrise to late/)).toBeOnTheScreen();
    expect(screen.queryByText(/(Open|Closed) now/)).toBeNull();
  });

  it('offers no wait or report for a station that closed down', async () => {
    await renderDetail({ station: { status: 'closed' }, reports: [buildPastReport(4)] });
    expect(screen.queryByText(/Wait estimate|Report wait/)).toBeNull();
  });
});

describe('estimate', () => {
  it('shows a 4 min old report as fresh, with its counts and the disclaimer', async () => {
    await renderDetail({ reports: [buildPastReport(4), buildPastReport(9)] });
    for (const text of ['15', 'Fresh', '6 vehicles', '2 reports · latest 4 min ago']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText('Queues change. Estimates are not guaranteed.')).toBeOnTheScreen();
  });

  it('shows a 40 min old report as stale', async () => {
    await renderDetail({ reports: [buildPastReport(40)] });
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('acceptance check 6: a 70 min old report gives a grey pin and "No recent update"', async () => {
    await renderDetail({ reports: [buildPastReport(70)] });
    expect(screen.getByText('No recent update')).toBeOnTheScreen();
    expect(getPinImage()).toBe('unknown');
  });

  it('shows the no-gas state with its age', async () => {
    await renderDetail({ reports: NO_GAS_REPORTS });
    expect(screen.getByText('No gas reported')).toBeOnTheScreen();
    expect(screen.getByText('Last reported 2 hours ago')).toBeOnTheScreen();
  });

  it('warns beside the wait after a single no-gas report', async () => {
    await renderDetail({ reports: [buildPastReport(4, { pumpStatus: 'no_gas', waitMinutes: 0 })] });
    expect(screen.getByText('May be out of gas')).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  it('updates the pin after 60 s', async () => {
    const { server } = await renderDetail();
    server.reports.push(buildPastReport(0, { waitMinutes: 45 }));
    await advanceMinutes(1);
    expect(getPinImage()).toBe('wait-45');
  });

  it('lists a new report after a pull', async () => {
    const { server } = await renderDetail();
    server.reports.push(buildPastReport(0));
    await actAndFlush(screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh);
    expect(screen.getByText('15 min · 6 vehicles')).toBeOnTheScreen();
  });

  it('regression: cached values appear with their age when the calls time out', async () => {
    const { services } = await renderDetail({ reports: [buildPastReport(4)] });
    screen.unmount();
    jest.setSystemTime(NOW + 8 * MINUTE_MS);

    const callables = { getStationDetail: rejectWithTimeout, getWaitEstimates: rejectWithTimeout };
    await renderDetail({ storage: services.storage, callables });
    expect(screen.getByText('15')).toBeOnTheScreen();
    expect(screen.getByText('1 report · 12 min ago')).toBeOnTheScreen();
  });

  it('keeps the reports and shows the time of the last update when offline', async () => {
    const { services } = await renderDetail({ reports: [buildPastReport(4)] });
    await actAndFlush(() => services.network.setValue(false));
    await advanceMinutes(3);
    expect(screen.getByText('Offline, last updated 09:30')).toBeOnTheScreen();
    expect(screen.getByText('15 min · 6 vehicles')).toBeOnTheScreen();
  });
});

describe('recent reports', () => {
  it('shows the age, pressure and note of a report', async () => {
    await renderDetail({ reports: [buildPastReport(18, { pressure: 'low', note: 'One nozzle' })] });
    expect(screen.getByText('18 min ago · Low pressure · “One nozzle”')).toBeOnTheScreen();
  });

  it('shows a skeleton while the request is pending', async () => {
    await renderDetail({ callables: { getStationDetail: () => new Promise(() => undefined) } });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('loads the empty list on retry after a timeout', async () => {
    const { services, server } = await renderDetail({
      callables: { getStationDetail: rejectWithTimeout },
    });
    Object.assign(services.backend.callables, server.callables);
    await pressControl('Try again');
    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  });
});

describe('typical waits', () => {
  it('labels the chart as typical and names the best time', async () => {
    await renderDetail({ typicalWaits: TYPICAL_WAITS });
    expect(screen.getByText('Typical wait, weekdays')).toBeOnTheScreen();
    expect(screen.getByText('Shortest around 13:00')).toBeOnTheScreen();
  });

  it("states the current hour's wait in words", async () => {
    await renderDetail({ typicalWaits: TYPICAL_WAITS });
    expect(screen.getByText(/Usually 20 min at this hour/)).toBeOnTheScreen();
  });

  it('gives a screen reader every hour that has a value', async () => {
    await renderDetail({ typicalWaits: TYPICAL_WAITS });
    const name = 'Typical wait by hour: 09:00 20 min, 13:00 5 min';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });
});

describe('Report wait', () => {
  it('is enabled for a driver at exactly 300 m', async () => {
    await renderDetail({ position: getPosition(300) });
    expect(getReportButton()).toBeEnabled();
  });

  it('acceptance check 4: is disabled for a driver 1 km away, with the reason', async () => {
    await renderDetail({ position: getPosition(1000) });
    expect(getReportButton()).toBeDisabled();
    expect(screen.getByText('You can report within 300 m of the pump.')).toBeOnTheScreen();
  });

  it('becomes enabled once the driver allows location', async () => {
    await renderDetail({ permission: 'undetermined' });
    expect(getReportButton()).toBeDisabled();
    await pressControl('Allow location');
    expect(getReportButton()).toBeEnabled();
  });

  it('offers the system settings when location is blocked', async () => {
    const { services } = await renderDetail({ permission: 'denied' });
    await pressControl('Open settings');
    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('other actions', () => {
  const DIRECTIONS_URL =
    'https://www.google.com/maps/dir/?api=1&destination=23.03%2C72.57&travelmode=driving';

  it('hands Directions to Google Maps', async () => {
    const { services } = await renderDetail();
    await pressControl('Directions');
    expect(services.links.openUrl).toHaveBeenCalledWith(DIRECTIONS_URL);
  });

  it('shares the name, address, timed estimate and link', async () => {
    const { services } = await renderDetail({ reports: [buildPastReport(4)] });
    await pressControl('Share');
    expect(services.links.shareText.mock.lastCall[0].split('\n')).toEqual([
      'Ashram Road CNG',
      'Ashram Road, Ahmedabad',
      'Estimate 15 min (reported at 09:26 on Vaaro)',
      DIRECTIONS_URL,
    ]);
  });

  it("adds the station to a guest's favourites", async () => {
    const { stores } = await renderDetail({ userId: null });
    await pressControl('Add to favourites');
    expect(stores.favorites.getState().stationIds).toEqual(['ashram-road']);
    expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  });
});

describe('a station that is not in the cache', () => {
  it('appears on retry after the first sync failed', async () => {
    const { services } = await renderDetail({ isOnline: false });
    services.backend.fetchStations.mockResolvedValue(services.backend.data.stations);
    await pressControl('Try again');
    expect(screen.getByRole('heading', { name: 'Ashram Road CNG' })).toBeOnTheScreen();
  });

  it('leads back to the map when the id is unknown', async () => {
    await renderDetail({ params: { stationId: 'no-such-station' } });
    expect(screen.getByText('Pump not found')).toBeOnTheScreen();
    await pressControl('Open the map');
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });
});
