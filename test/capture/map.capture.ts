import { test, type Page } from '@playwright/test';

import { ASHRAM_ROAD_STATION } from '@dev/sample/generateStations';
import { offsetNorth } from '@test/builders/station';
import { openApp, pressControl, setDeviceState } from '@test/e2e/support/previewApp';

import { captureState } from './captureState';

const STATIONS_URL = '**/documents:runQuery*';
const SHARED_FORECOURT = { lat: 23.006, lng: 72.597 };
const RANN_OF_KUTCH = { lat: 24.1, lng: 69.6 };

function toggleChip(page: Page, name: string) {
  return pressControl(page, name, 'checkbox');
}

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).last().waitFor();
  await captureState(page, name);
}

function replaceResult(page: Page, callableName: string, fields: object) {
  return page.route(`**/${callableName}`, async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, ...fields } } });
  });
}

test('map and nearby list', async ({ page }) => {
  await openApp(page);
  await captureWithText(page, /fastest.*near you/i, 'map-home');
  await toggleChip(page, 'Near me');
  await captureState(page, 'map-list-nearest');
  await pressControl(page, 'Fastest', 'radio');
  await captureState(page, 'map-list-fastest');
  await toggleChip(page, 'Favourites');
  await captureState(page, 'map-list-no-favourites');
  await toggleChip(page, 'Near me');
  await captureState(page, 'map-filter-empty');
  await pressControl(page, 'Show all');
  await toggleChip(page, 'Under 10 min');
  await setDeviceState(page, { isOnline: false });
  await captureState(page, 'map-filter-offline');
  await toggleChip(page, 'Near me');
  await captureState(page, 'map-list-offline');
});

test('search', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Search pump or town');
  await captureState(page, 'map-search-start');
  await page.getByRole('textbox').fill('raj');
  await page.getByRole('button', { name: 'Rajkot', exact: true }).waitFor();
  await captureState(page, 'map-search-results');
  await page.getByRole('textbox').fill('qqqxxx');
  await captureWithText(page, 'Nothing found', 'map-search-empty');
  await setDeviceState(page, { isOnline: false });
  await page.getByRole('textbox').fill('kankaria');
  await captureWithText(page, /Could not search towns/, 'map-search-offline');
});

test('at a pump', async ({ page }) => {
  await openApp(page, { position: offsetNorth(ASHRAM_ROAD_STATION, -150) });
  await captureWithText(page, /^Still/, 'map-at-pump');
});

test('stations that share coordinates', async ({ page }) => {
  await openApp(page, { position: SHARED_FORECOURT });
  await page.evaluate(() =>
    window.preview.runtime.stores.favorites.setState({
      stationIds: ['kankaria-car', 'kankaria-auto'],
    }),
  );
  await toggleChip(page, 'Favourites');
  await pressControl(page, '2 pumps here');
  await captureState(page, 'map-station-choice');
});

test('location denied', async ({ page }) => {
  await openApp(page, { locationPermission: 'denied' });
  await page
    .getByRole('button', { name: /pumps here/ })
    .first()
    .waitFor();
  await captureState(page, 'map-location-denied');
  await toggleChip(page, 'Near me');
  await captureState(page, 'map-list-location-denied');
});

test('no station nearby', async ({ page }) => {
  await openApp(page, { position: RANN_OF_KUTCH });
  await captureWithText(page, 'No stations within 25 km', 'map-none-nearby');
  await toggleChip(page, 'Near me');
  await captureState(page, 'map-list-none-nearby');
});

test('no wait data', async ({ page }) => {
  await replaceResult(page, 'getWaitEstimates', { estimates: [] });
  await replaceResult(page, 'getTypicalWaits', { minutesByStationId: {} });
  await openApp(page);
  await captureWithText(page, 'Nearest pump', 'map-no-wait-data');
});

test('first load', async ({ page }) => {
  await page.route(STATIONS_URL, () => undefined);
  await openApp(page);
  await captureState(page, 'map-loading');
  await toggleChip(page, 'Near me');
  await captureState(page, 'map-list-loading');
});

test('first launch without network or location', async ({ page }) => {
  await openApp(page, { isOnline: false, locationPermission: 'undetermined' });
  await captureWithText(page, 'Could not load the pumps', 'map-load-failed');
});

test('empty database', async ({ page }) => {
  await page.route(STATIONS_URL, (route) => route.fulfill({ json: [] }));
  await openApp(page);
  await captureWithText(page, 'No pumps on the map yet', 'map-no-stations');
});
