import { randomUUID } from 'node:crypto';

import { buildStation, offsetNorth } from '@test/builders/station';
import { NOW } from '@test/builders/time';
import { createTestServer } from '@test/server/support/testServer';

/** A valid `submitReport` request, made `distanceM` north of `station`. */
export function buildSubmission({ station = buildStation(), distanceM = 50, ...overrides } = {}) {
  const { lat, lng } = offsetNorth(station, distanceM);
  return {
    reportId: randomUUID(),
    stationId: station.id,
    waitMinutes: 15,
    vehicleCount: 6,
    reportLat: lat,
    reportLng: lng,
    accuracyM: 20,
    ageMs: 0,
    ...overrides,
  };
}

/** A function instance whose clock stays at `startTime` until it is advanced. */
export function createReportServer(startTime = NOW) {
  let time = startTime;
  const { callFunction } = createTestServer({ getCurrentTime: () => time });
  return {
    callFunction,
    advanceClock(durationMs) {
      time += durationMs;
    },
    submitReport: (caller, fields) => callFunction('submitReport', buildSubmission(fields), caller),
    getDetail: (caller) => callFunction('getStationDetail', { stationId: 'ashram-road' }, caller),
    getEstimates: async (bounds) => (await callFunction('getWaitEstimates', { bounds })).estimates,
  };
}
