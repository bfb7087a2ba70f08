import { expect, it } from 'vitest';

import { checkReportFix } from '@domain/reports/reportFix';
import { buildStation, offsetNorth } from '@test/builders/station';

const station = buildStation();
const fix = { ...offsetNorth(station, 300), accuracyM: 100, isMocked: false };

it('passes a fix at exactly 300 m with exactly 100 m accuracy', () => {
  expect(checkReportFix(fix, station)).toEqual({
    isValid: true,
    location: { reportLat: fix.lat, reportLng: fix.lng, accuracyM: 100 },
  });
});

it('treats an unknown accuracy as low', () => {
  expect(checkReportFix({ ...fix, accuracyM: null }, station).reason).toBe('low_accuracy');
});
