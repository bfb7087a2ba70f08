import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeEstimate } from '@domain/estimates/computeEstimate';
import { createEmptyEstimate } from '@domain/estimates/estimate';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { buildReport } from '@test/builders/report';
import { NOW } from '@test/builders/time';

const buildAgedReport = (ageMinutes, fields = {}) =>
  buildReport({ createdAt: NOW - ageMinutes * MINUTE_MS, ...fields });
const getEstimate = (reports) => computeEstimate('ashram-road', reports, null, NOW);

describe('computeEstimate', () => {
  it('returns an empty estimate for no reports', () => {
    expect(getEstimate([])).toEqual(createEmptyEstimate('ashram-road'));
  });

  it('weights a 30 min old report half as much as a new one', () => {
    const reports = [
      buildAgedReport(30, { waitMinutes: 45, vehicleCount: 30 }),
      buildAgedReport(0, { waitMinutes: 15, vehicleCount: 6 }),
    ];
    expect(getEstimate(reports)).toMatchObject({ minutes: 25, vehicles: 14, reportCount: 2 });
  });

  it('rounds a mean of 12.5 to 13', () => {
    const reports = [10, 15].map((waitMinutes) => buildAgedReport(7, { waitMinutes }));
    expect(getEstimate(reports).minutes).toBe(13);
  });

  it.each([
    [29.99, 'fresh'],
    [30, 'stale'],
    [59.99, 'stale'],
    [60, 'none'],
  ])('gives a newest report of %d min the freshness %s', (ageMinutes, freshness) => {
    expect(getEstimate([buildAgedReport(ageMinutes)]).freshness).toBe(freshness);
  });

  it('excludes a report that is exactly 60 min old', () => {
    expect(getEstimate([buildAgedReport(60), buildAgedReport(1)]).reportCount).toBe(1);
  });

  it('excludes a hidden report', () => {
    const reports = [buildReport({ waitMinutes: 60, state: 'hidden' }), buildReport()];
    expect(getEstimate(reports)).toMatchObject({ minutes: 15, reportCount: 1 });
  });

  it('weights a report with a future time like a new one', () => {
    const reports = [buildAgedReport(-30, { waitMinutes: 45 }), buildAgedReport(0)];
    expect(getEstimate(reports).minutes).toBe(30);
  });

  it.each([
    ['pumpStatus', 'open', 'closed', 'latestPumpStatus'],
    ['pressure', 'normal', 'low', 'latestPressure'],
  ])('takes %s from the newest report that has it', (field, older, newer, estimateField) => {
    const reports = [
      buildAgedReport(20, { [field]: older }),
      buildAgedReport(10, { [field]: newer }),
      buildAgedReport(0),
    ];
    expect(getEstimate(reports)[estimateField]).toBe(newer);
  });

  it('has no latestPressure key when no report gives a pressure', () => {
    expect(getEstimate([buildReport()])).not.toHaveProperty('latestPressure');
  });

  it('keeps the no-gas state when every report has expired', () => {
    const reportedAt = NOW - 5 * HOUR_MS;
    expect(computeEstimate('ashram-road', [], reportedAt, NOW).noGasReportedAt).toBe(reportedAt);
  });
});

describe('computeEstimate for arbitrary reports in the window', () => {
  const reportLists = fc.uniqueArray(
    fc
      .record({
        waitMinutes: fc.integer({ min: 0, max: 60 }),
        createdAt: fc.integer({ min: NOW - HOUR_MS + 1, max: NOW }),
        pumpStatus: fc.constantFrom(undefined, 'open', 'closed', 'no_gas'),
      })
      .map(buildReport),
    { minLength: 1, selector: (report) => report.createdAt },
  );
  const assertProperty = (check) => fc.assert(fc.property(reportLists, check), { seed: 1 });

  it('is within rounding of the mean weighted by 1 - age / 60', () => {
    assertProperty((reports) => {
      const getWeight = (report) => 1 - (NOW - report.createdAt) / MINUTE_MS / 60;
      const sumBy = (getTerm) => reports.reduce((sum, report) => sum + getTerm(report), 0);
      const mean = sumBy((report) => getWeight(report) * report.waitMinutes) / sumBy(getWeight);
      expect(Math.abs(getEstimate(reports).minutes - mean)).toBeLessThan(0.500001);
    });
  });

  it('does not depend on the order of the reports', () => {
    assertProperty((reports) => {
      expect(getEstimate(reports.toReversed())).toEqual(getEstimate(reports));
    });
  });
});
