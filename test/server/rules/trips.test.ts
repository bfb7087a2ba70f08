import { describe, expect, it } from 'vitest';

import { buildStops, buildTripDocument } from './ownedDocuments';
import { getAccess, setUpRulesClients } from './rulesEnvironment';

const clients = setUpRulesClients();
const saveTrip = (trip) => getAccess(clients.owner.doc('trips/first').set(trip));

const REQUIRED_KEYS = [
  'createdAt',
  'destLat',
  'destLng',
  'destName',
  'originLat',
  'originLng',
  'routeDistanceKm',
  'startFillPct',
  'status',
  'stops',
  'userId',
  'vehicleId',
];

/** The values that the app only displays. The rules do not check their ranges. */
const DISPLAY_ONLY_PATH =
  /^(driveMinutes|leastTimeSavingMinutes|arrival|nearestToOrigin|stops\.0\.(?!stationId|order|kmFromStart))/;

const buildGap = () => ({ fromKm: 484, toKm: 684, shortfallKm: 20 });

/** A trip in which every nullable field has a value. */
const buildCompleteTrip = () =>
  buildTripDocument({
    stops: buildStops(1),
    gap: buildGap(),
    nearestToOrigin: { stationId: 'surat', distanceKm: 4 },
  });

/** Returns `[parent, key, path]` for every field of `value`, at any depth. */
function listFields(value, prefix = '') {
  if (![Object, Array].includes(value?.constructor)) return [];
  return Object.keys(value).flatMap((key) => [
    [value, key, prefix + key],
    ...listFields(value[key], `${prefix}${key}.`),
  ]);
}

/** Replaces one checked field at a time, and returns the paths at which the rules allow that. */
async function findAllowedReplacements(replaceValue, isSelected = () => true) {
  const trip = buildCompleteTrip();
  const allowedPaths = [];
  for (const [parent, key, path] of listFields(trip)) {
    const value = parent[key];
    if (DISPLAY_ONLY_PATH.test(path) || !isSelected(value)) continue;
    parent[key] = replaceValue(value);
    if ((await saveTrip(trip)) === 'allowed') allowedPaths.push(path);
    parent[key] = value;
  }
  return allowedPaths.sort();
}

describe('the trip rules', () => {
  it.each([
    ['8 stops and an arrival', {}],
    ['8 stops and a gap', { status: 'infeasible', arrival: null, gap: buildGap() }],
    ['no stops, vehicle id or origin name', { stops: [], vehicleId: null, originName: null }],
    ['a value in every nullable field', buildCompleteTrip()],
    ['a polyline of 40,000 characters', { routePolyline: '~'.repeat(40_000) }],
    ['names of 120 characters', { originName: 'ક'.repeat(120), destName: 'क'.repeat(120) }],
  ])('allow a trip with %s, and its retry', async (_name, fields) => {
    const trip = buildTripDocument(fields);
    expect([await saveTrip(trip), await saveTrip(trip)]).toEqual(['allowed', 'allowed']);
  });

  it('allow a trip and a stop with only the required fields', async () => {
    const trip = buildTripDocument({ stops: [{ stationId: 'surat', order: 1, kmFromStart: 80 }] });
    const requiredFields = Object.fromEntries(REQUIRED_KEYS.map((key) => [key, trip[key]]));
    expect(await saveTrip(requiredFields)).toBe('allowed');
  });

  it.each(REQUIRED_KEYS)('deny a trip without %s', async (key) => {
    const trip = buildTripDocument();
    delete trip[key];
    expect(await saveTrip(trip)).toBe('denied');
  });

  it.each([
    ['9 stops', { stops: buildStops(9), arrival: null }],
    ['stops out of order', { stops: buildStops(2).reverse() }],
    ['an invalid eighth stop', { stops: [...buildStops(7), { order: 8 }] }],
    ['a destination name of 121 characters', { destName: 'a'.repeat(121) }],
    ['an empty destination name', { destName: '' }],
    ['a start fill of 101%', { startFillPct: 101 }],
    ['a start fill of 50.5%', { startFillPct: 50.5 }],
    ['a creation time from the client', { createdAt: new Date(0) }],
    ['an unknown field', { isPremium: true }],
    ['an unknown field in arrival', { arrival: { extra: 1 } }],
    ['an unknown field in nearestToOrigin', { nearestToOrigin: { extra: 1 } }],
    ['a drive time written as a string', { driveMinutes: '90' }],
    ['a negative time saving', { leastTimeSavingMinutes: -1 }],
  ])('deny a trip with %s', async (_name, fields) => {
    expect(await saveTrip(buildTripDocument(fields))).toBe('denied');
  });

  it.each([
    ['a string of 40,001 characters', 'a'.repeat(40_001)],
    ['the number 10,001', 10_001],
    ['the number -181', -181],
    ['NaN', NaN],
    ['an empty map', {}],
  ])('deny %s in every checked field', async (_name, replacement) => {
    expect(await findAllowedReplacements(() => replacement)).toEqual([]);
  });

  it('deny every checked number written as a string', async () => {
    expect(await findAllowedReplacements(String, Number.isFinite)).toEqual([]);
  });

  it('deny an unknown field in every checked map', async () => {
    const isMap = (value) => value.constructor === Object;
    expect(await findAllowedReplacements((map) => ({ ...map, extra: 1 }), isMap)).toEqual([]);
  });

  it('allow null only in the nullable fields', async () => {
    expect(await findAllowedReplacements(() => null)).toEqual(['gap', 'originName', 'vehicleId']);
  });
});
