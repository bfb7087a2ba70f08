import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { generateReports } from '@dev/sample/generateReports';
import { ASHRAM_ROAD_STATION } from '@dev/sample/generateStations';
import { seedDatabase } from '@dev/sample/seedDatabase';
import { refreshReports, seedReports } from '@dev/sample/seedReports';
import { getWaitLevel } from '@domain/estimates/estimate';
import { getBoundsAround } from '@domain/geo/bounds';
import { MINUTE_MS } from '@domain/time';
import { NOW } from '@test/builders/time';
import {
  auth,
  clearEmulators,
  collections,
  firestore,
  insertReport,
} from '@test/server/support/database';
import { createTestServer } from '@test/server/support/testServer';

describe('the seeded sample', () => {
  const { callFunction } = createTestServer();
  const getAshramRoadDetail = () => callFunction('getStationDetail', { stationId: 'ashram-road' });

  beforeAll(async () => {
    await clearEmulators();
    const refresher = await seedDatabase({ auth, firestore });
    await refresher.stop();
  });

  it('gives the test moderator a phone number and the role claim', async () => {
    expect(await auth.getUser('test-moderator')).toMatchObject({
      phoneNumber: '+919000000003',
      customClaims: { role: 'moderator' },
    });
  });

  it('shows a fresh 15 min from three reports at Ashram Road', async () => {
    const { estimate } = await getAshramRoadDetail();
    expect(estimate).toMatchObject({ minutes: 15, reportCount: 3, freshness: 'fresh' });
  });

  it('has typical waits at Ashram Road', async () => {
    const { typicalWaits } = await getAshramRoadDetail();
    expect(typicalWaits.weekday[19]).toBeGreaterThan(typicalWaits.weekday[13]);
  });

  it.each([
    ...['short', 'medium', 'long', 'no_gas'].map((level) => [
      level,
      (estimate) => getWaitLevel(estimate) === level,
    ]),
    ['60+', ({ minutes }) => minutes === 60],
    ['stale', ({ freshness }) => freshness === 'stale'],
    ['reported closed', ({ latestPumpStatus }) => latestPumpStatus === 'closed'],
    ['low pressure', ({ latestPressure }) => latestPressure === 'low'],
  ])('has a %s estimate within 2 km of Ashram Road', async (_state, hasState) => {
    const { estimates } = await callFunction('getWaitEstimates', {
      bounds: getBoundsAround(ASHRAM_ROAD_STATION, 2),
    });
    expect(estimates.some(hasState)).toBe(true);
  });
});

it('seeds imported stations without sample stations or reports', async () => {
  await clearEmulators();
  await seedDatabase({ auth, firestore }, [{ lat: 23.03, lng: 72.57 }]);
  expect((await collections.stations.get()).size).toBe(1);
  expect((await collections.waitReports.get()).size).toBe(0);
});

describe('a refresh 10 min after seeding', () => {
  const reports = generateReports([ASHRAM_ROAD_STATION]);
  const reportReference = collections.waitReports.doc(reports[0].id);
  const createContext = (now) => ({ auth, firestore, collections, getCurrentTime: () => now });
  const readCreatedAt = async () => (await reportReference.get()).data().createdAt.toMillis();

  async function measureRefreshShiftMinutes() {
    const seededCreatedAt = await readCreatedAt();
    await refreshReports(createContext(NOW + 10 * MINUTE_MS), reports);
    return ((await readCreatedAt()) - seededCreatedAt) / MINUTE_MS;
  }

  beforeEach(async () => {
    await clearEmulators();
    await seedReports(createContext(NOW), reports);
  });

  it('moves a sample report forward by 10 min', async () => {
    expect(await measureRefreshShiftMinutes()).toBe(10);
  });

  it('leaves a hidden report as it is', async () => {
    await reportReference.update({ state: 'hidden' });
    expect(await measureRefreshShiftMinutes()).toBe(0);
  });

  it("leaves a station with a driver's recent report as it is", async () => {
    await insertReport({ createdAt: NOW });
    expect(await measureRefreshShiftMinutes()).toBe(0);
  });
});
