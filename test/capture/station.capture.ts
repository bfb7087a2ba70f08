import { test, type Page } from '@playwright/test';

import { ASHRAM_ROAD_STATION as STATION } from '@dev/sample/generateStations';
import { computeEstimate } from '@domain/estimates/computeEstimate';
import { computeNoGasReportedAt } from '@domain/estimates/noGas';
import { MINUTE_MS } from '@domain/time';
import { buildReport } from '@test/builders/report';
import { offsetNorth } from '@test/builders/station';
import {
  openApp,
  pressControl,
  setDeviceState,
  setPosition,
  signInAsNewUser,
} from '@test/e2e/support/previewApp';
import { openStation, sendReport } from '@test/e2e/support/stationPages';

import { captureState } from './captureState';

const NO_GAS = { pumpStatus: 'no_gas', waitMinutes: 0, vehicleCount: 0 };

/** `reportsByAge` maps an age in minutes to the fields of a report. */
function buildDetail(reportsByAge) {
  const now = Date.now();
  const reports = Object.entries(reportsByAge).map(([age, fields]) =>
    buildReport({ id: age, createdAt: now - age * MINUTE_MS, ...fields }),
  );
  const estimate = computeEstimate(STATION.id, reports, computeNoGasReportedAt(reports), now);
  return { serverTime: now, readAt: now, estimate, reports, typicalWaits: null };
}

/** Stubs keep the shared sample unchanged for the other captures. */
function stubCallable(page: Page, name: string, getResult) {
  return page.route(`**/${name}`, (route) => route.fulfill({ json: { result: getResult() } }));
}

function reloadDetail(page: Page) {
  return page.evaluate(() => void window.preview.runtime.queryClient.resetQueries());
}

async function showReports(page: Page, reportsByAge) {
  await stubCallable(page, 'getStationDetail', () => buildDetail(reportsByAge));
  await reloadDetail(page);
}

function replaceStations(page: Page, stations) {
  return page.evaluate((values) => {
    const stationsById = new Map(values.map((station) => [station.id, station]));
    window.preview.runtime.stores.stations.setState({ stationsById });
  }, stations);
}

async function captureOnText(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureState(page, name);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { position: offsetNorth(STATION, 40) });
  await signInAsNewUser(page);
  await openStation(page, STATION);
  await page.getByText(/^Typical wait/).waitFor();
});

test('station detail', async ({ page }) => {
  await captureState(page, 'station-fresh');
  await page.getByText('Suggest correction').scrollIntoViewIfNeeded();
  await captureState(page, 'station-reports');
  await page.getByRole('heading', { name: STATION.name }).scrollIntoViewIfNeeded();

  await setPosition(page, offsetNorth(STATION, 2400));
  await showReports(page, { 42: { waitMinutes: 60, vehicleCount: 40, pressure: 'low' } });
  await captureOnText(page, 'Stale', 'station-stale');
  await showReports(page, { 22: { ...NO_GAS, note: 'Truck expected at 5' }, 35: NO_GAS });
  await captureOnText(page, /^Last reported/, 'station-no-gas');
  await showReports(page, { 8: { ...NO_GAS, pumpStatus: 'closed', note: 'Power cut' } });
  await captureOnText(page, 'Reported closed', 'station-reported-closed');

  await replaceStations(page, [{ ...STATION, status: 'unverified', hours: '06:00-22:00' }]);
  await setDeviceState(page, { locationPermission: 'undetermined' });
  await showReports(page, {});
  await captureOnText(page, 'No reports yet', 'station-no-reports');
  await replaceStations(page, [{ ...STATION, status: 'closed' }]);
  await captureState(page, 'station-closed-down');
});

test('station detail on a weak network', async ({ page }) => {
  await page.route('**/getStationDetail', () => undefined);
  await reloadDetail(page);
  await captureState(page, 'station-loading');
  await setDeviceState(page, { isOnline: false });
  await reloadDetail(page);
  await captureOnText(page, 'Try again', 'station-offline');
  await replaceStations(page, []);
  await captureOnText(page, 'Could not load this pump', 'station-sync-failed');
  await page.route('**/documents:runQuery*', (route) => route.fulfill({ json: [] }));
  await setDeviceState(page, { isOnline: true });
  await pressControl(page, 'Try again');
  await captureOnText(page, 'Pump not found', 'station-not-found');
});

test('report sheet', async ({ page }) => {
  await stubCallable(page, 'submitReport', () => ({
    accepted: false,
    rejectionReason: 'station_rate_limited',
    retryAt: Date.now() + 15 * MINUTE_MS,
  }));
  await pressControl(page, 'Report wait');
  await captureState(page, 'report-empty');
  await pressControl(page, '15 min', 'radio');
  await pressControl(page, 'Send report');
  await captureState(page, 'report-incomplete');
  await pressControl(page, '5 vehicles', 'radio');
  await pressControl(page, 'One vehicle more');
  await captureState(page, 'report-filled');
  await pressControl(page, 'Send report');
  await captureOnText(page, /report again/, 'report-rate-limited');
  await setPosition(page, offsetNorth(STATION, 1000));
  await pressControl(page, 'Send report');
  await captureOnText(page, /^Move closer/, 'report-too-far');
  await pressControl(page, /Add details/);
  await pressControl(page, 'Low', 'radio');
  await page.getByRole('textbox', { name: 'Note' }).fill('Only two nozzles working');
  await captureState(page, 'report-details');
});

test('report sheet variants', async ({ page }) => {
  await showReports(page, { 4: { waitMinutes: 12 } });
  await page.getByText('12 min · 6 vehicles').waitFor();
  await pressControl(page, 'Still 12 min?');
  await captureState(page, 'report-confirmation');
  await pressControl(page, 'Close');
  await showReports(page, { 22: NO_GAS, 35: NO_GAS });
  await page.getByText(/^Last reported/).waitFor();
  await pressControl(page, 'Report wait');
  await captureState(page, 'report-no-gas');
  await replaceStations(page, [{ ...STATION, status: 'closed' }]);
  await captureState(page, 'report-closed-down');
});

test('queue timer and queued reports', async ({ page }) => {
  await page.evaluate((timer) => window.preview.runtime.stores.queueTimer.setState({ timer }), {
    stationId: STATION.id,
    startedAt: Date.now() - 23.5 * MINUTE_MS,
  });
  await captureState(page, 'station-timer');
  await pressControl(page, 'Back');
  await captureState(page, 'queue-timer');
  await pressControl(page, 'My turn');
  await captureState(page, 'report-timer');
  await setDeviceState(page, { isOnline: false });
  await sendReport(page, 20, 10);
  await captureOnText(page, /waiting to be sent/, 'queue-waiting');
});

const QUEUE_RESPONSES = {
  sent: () => ({ accepted: true, ...buildDetail({ 0: {} }) }),
  expired: () => ({ accepted: false, rejectionReason: 'expired' }),
  rejected: () => ({ accepted: false, rejectionReason: 'distance_exceeded' }),
};

test('queue results', async ({ page }) => {
  for (const [outcome, getResponse] of Object.entries(QUEUE_RESPONSES)) {
    await stubCallable(page, 'submitReport', getResponse);
    await setDeviceState(page, { isOnline: false });
    await pressControl(page, 'Report wait');
    await sendReport(page, 15, 5);
    await page.getByText('Send report').waitFor({ state: 'hidden' });
    await page.getByText(/^Report saved/).waitFor({ state: 'hidden' });
    await setDeviceState(page, { isOnline: true });
    await captureOnText(page, `· ${STATION.name}`, `queue-${outcome}`);
    await pressControl(page, 'Dismiss');
  }
});
