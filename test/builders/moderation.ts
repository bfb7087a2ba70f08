import { createStationUpdate } from '@domain/moderation/stationWrite';

import { buildStation, offsetNorth } from './station';
import { NOW } from './time';

const CORRECTION_FIELDS = {
  closed: { stationId: 'ashram-road', text: '' },
  other: { stationId: 'ashram-road', text: 'Closes at 22:00' },
  wrong_location: { stationId: 'ashram-road', text: '', ...offsetNorth(buildStation(), 200) },
  new_station: { text: 'Riverfront CNG', ...offsetNorth(buildStation(), 2000) },
};

export function buildCorrection({ kind = 'closed', ...overrides } = {}) {
  return { id: 'correction-1', kind, ...CORRECTION_FIELDS[kind], createdAt: NOW, ...overrides };
}

export function buildModeratedReport(overrides = {}) {
  return {
    id: 'report-1',
    stationId: 'ashram-road',
    waitMinutes: 45,
    vehicleCount: 2,
    createdAt: NOW,
    flagCount: 3,
    flagReasonCounts: { wrong_wait: 2, spam: 1 },
    ...overrides,
  };
}

export function buildStationCreation(values = {}) {
  return {
    operation: 'create',
    stationId: crypto.randomUUID(),
    values: { name: 'New CNG', addressText: '', status: 'active', lat: 23, lng: 72, ...values },
  };
}

/** An edit of `values` by a moderator who saw the station of `buildStation`. */
export function buildStationUpdate(values) {
  return createStationUpdate('ashram-road', buildStation(), values);
}
