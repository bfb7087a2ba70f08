import { describe, expect, it } from 'vitest';

import {
  ageEstimate,
  createEmptyEstimate,
  getWaitLevel,
  isReportedUnavailable,
} from '@domain/estimates/estimate';
import { MINUTE_MS } from '@domain/time';
import { buildEstimate } from '@test/builders/report';
import { NOW } from '@test/builders/time';

describe('ageEstimate', () => {
  it('returns the same object after 29 min', () => {
    const estimate = buildEstimate();
    expect(ageEstimate(estimate, NOW + 29 * MINUTE_MS)).toBe(estimate);
  });

  it('marks the estimate stale after 30 min', () => {
    expect(ageEstimate(buildEstimate(), NOW + 30 * MINUTE_MS)).toEqual(
      buildEstimate({ freshness: 'stale' }),
    );
  });

  it('keeps only the no-gas state after 60 min', () => {
    expect(ageEstimate(buildEstimate({ noGasReportedAt: NOW }), NOW + 60 * MINUTE_MS)).toEqual(
      createEmptyEstimate('ashram-road', NOW),
    );
  });
});

describe('getWaitLevel', () => {
  it.each([
    [0, 'short'],
    [9, 'short'],
    [10, 'medium'],
    [30, 'medium'],
    [31, 'long'],
    [null, 'unknown'],
  ])('classifies %s minutes as %s', (minutes, level) => {
    expect(getWaitLevel(buildEstimate({ minutes }))).toBe(level);
  });

  it('classifies a station in the no-gas state as no_gas whatever its wait', () => {
    expect(getWaitLevel(buildEstimate({ minutes: 0, noGasReportedAt: NOW }))).toBe('no_gas');
  });
});

describe('isReportedUnavailable', () => {
  it.each([
    ['closed', true],
    ['no_gas', true],
    ['open', false],
    [null, false],
  ])('for the latest pump status %s is %s', (latestPumpStatus, expected) => {
    expect(isReportedUnavailable(buildEstimate({ latestPumpStatus }))).toBe(expected);
  });
});
