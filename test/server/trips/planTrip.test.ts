import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { buildRoadData } from '@scripts/roads/buildRoadData';
import { getStopIds, VEHICLE } from '@test/builders/planScenario';
import { buildRoad, buildRoadsText, getGridPoint } from '@test/builders/roads';
import { clearEmulators, insertReport, insertStation } from '@test/server/support/database';
import { createTestServer } from '@test/server/support/testServer';

const REQUEST = {
  origin: getGridPoint(0),
  destination: getGridPoint(400),
  vehicle: VEHICLE,
  startFillPct: 50,
};

let dataDirectory;

function planTrip(overrides = {}) {
  return createTestServer({ dataDirectory }).callFunction('planTrip', { ...REQUEST, ...overrides });
}

beforeAll(async () => {
  dataDirectory = await mkdtemp(join(tmpdir(), 'vaaro-plan-'));
  const roadsFile = join(dataDirectory, 'roads.geojson');
  await writeFile(roadsFile, buildRoadsText([buildRoad('0,0 400,0')]));
  await buildRoadData({ roadsFile, outputDirectory: dataDirectory });
});

afterAll(() => rm(dataDirectory, { recursive: true }));

beforeEach(async () => {
  await clearEmulators();
  for (const km of [35, 70, 75, 150, 230, 315]) {
    await insertStation({ id: `km-${km}`, ...getGridPoint(km) });
  }
});

describe('planTrip for a guest', () => {
  it('acceptance check 7: 400 km at 50% with 10 kg, 20 km/kg and 10% reserve has stops', async () => {
    expect(getStopIds(await planTrip())).toEqual(['km-75', 'km-230']);
  });

  it('acceptance check 7: the same trip with 5 kg has more stops', async () => {
    const plan = await planTrip({ vehicle: { ...VEHICLE, capacityKg: 5 } });
    expect(getStopIds(plan)).toEqual(['km-35', 'km-75', 'km-150', 'km-230', 'km-315']);
  });

  it('moves a stop to the neighbouring station after a report of 45 min', async () => {
    await insertReport({ stationId: 'km-75', waitMinutes: 45 });
    expect(getStopIds(await planTrip())).toEqual(['km-70', 'km-230']);
  });

  it('ignores a hidden report', async () => {
    await insertReport({ stationId: 'km-75', waitMinutes: 45, state: 'hidden' });
    expect(getStopIds(await planTrip())).toEqual(['km-75', 'km-230']);
  });

  it.each(['origin', 'destination'])(
    'rejects the %s 26 km from the road with out-of-range',
    async (field) => {
      await expect(planTrip({ [field]: getGridPoint(200, 26) })).rejects.toMatchObject({
        code: 'out-of-range',
        details: { field },
      });
    },
  );

  it.each([
    ['startFillPct', { startFillPct: 101 }],
    ['vehicle.capacityKg', { vehicle: { ...VEHICLE, capacityKg: 60 } }],
    ['destination.lat', { destination: { lat: 91, lng: 72 } }],
    ['strategy', { strategy: 'cheapest' }],
  ])('rejects an invalid %s with invalid-argument', async (fieldPath, overrides) => {
    await expect(planTrip(overrides)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(fieldPath),
    });
  });
});

it('returns the whole route as the gap on an empty database', async () => {
  await clearEmulators();
  const plan = await planTrip();
  expect(plan).toMatchObject({
    status: 'infeasible',
    gap: { fromKm: 0, toKm: plan.routeDistanceKm },
    nearestToOrigin: null,
  });
});
