import { describe, expect, it } from 'vitest';

import { computeNoGasReportedAt } from '@domain/estimates/noGas';
import { MINUTE_MS } from '@domain/time';
import { buildReport } from '@test/builders/report';

const buildStatus = (pumpStatus, minute, state = 'accepted') =>
  buildReport({ pumpStatus, state, createdAt: minute * MINUTE_MS });

describe('computeNoGasReportedAt after a no_gas report at minute 100', () => {
  const computeState = (...reports) =>
    computeNoGasReportedAt([buildStatus('no_gas', 100), ...reports]);

  it('is null with no second report', () => {
    expect(computeState()).toBeNull();
  });

  it('is the time of a second no_gas report 60 min later', () => {
    expect(computeState(buildStatus('no_gas', 160))).toBe(160 * MINUTE_MS);
  });

  it('is null with a second no_gas report 61 min later', () => {
    expect(computeState(buildStatus('no_gas', 161))).toBeNull();
  });

  it('is null when the second no_gas report is hidden', () => {
    expect(computeState(buildStatus('no_gas', 110, 'hidden'))).toBeNull();
  });
});

describe('computeNoGasReportedAt after no_gas reports at minutes 100 and 110', () => {
  const computeState = (report) =>
    computeNoGasReportedAt([buildStatus('no_gas', 110), report, buildStatus('no_gas', 100)]);

  it.each([100, 105, 500])('is null with an open report at minute %d', (minute) => {
    expect(computeState(buildStatus('open', minute))).toBeNull();
  });

  it.each([
    ['an earlier open report', buildStatus('open', 99)],
    ['a later hidden open report', buildStatus('open', 120, 'hidden')],
    ['a later closed report', buildStatus('closed', 120)],
    ['a later report without a status', buildStatus(undefined, 120)],
  ])('is unchanged by %s', (_name, report) => {
    expect(computeState(report)).toBe(110 * MINUTE_MS);
  });

  it('moves to a single no_gas report many hours later', () => {
    expect(computeState(buildStatus('no_gas', 900))).toBe(900 * MINUTE_MS);
  });
});
