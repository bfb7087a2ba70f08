import { describe, expect, it } from 'vitest';

import { createReportFormSchema, getReportFormConfig } from '@domain/reports/reportForm';
import { buildEstimate } from '@test/builders/report';
import { NOW } from '@test/builders/time';

function getConfig(context) {
  return getReportFormConfig({ isConfirmation: false, timerMinutes: 0, ...context });
}

function parseValues(values, isPumpStatusRequired = false) {
  const { initialValues } = getConfig({});
  return createReportFormSchema(isPumpStatusRequired).safeParse({ ...initialValues, ...values });
}

const getInvalidFields = ({ error }) => error.issues.map(({ path }) => path[0]);

describe('createReportFormSchema', () => {
  it.each([
    [{}, 'waitMinutes'],
    [{ pumpStatus: 'open' }, 'waitMinutes'],
    [{ waitMinutes: 5 }, 'vehicleCount'],
    [{ waitMinutes: 0, note: 'x'.repeat(141) }, 'note'],
  ])('rejects %j at %s', (values, field) => {
    expect(getInvalidFields(parseValues(values))).toEqual([field]);
  });

  it('rejects a missing pump status where it is required', () => {
    expect(getInvalidFields(parseValues({ waitMinutes: 0 }, true))).toEqual(['pumpStatus']);
  });

  it.each([
    [
      { waitMinutes: 0, note: '  ' },
      { waitMinutes: 0, vehicleCount: 0 },
    ],
    [
      { waitMinutes: 5, vehicleCount: 0 },
      { waitMinutes: 5, vehicleCount: 0 },
    ],
    [{ pumpStatus: 'closed' }, { waitMinutes: 0, vehicleCount: 0, pumpStatus: 'closed' }],
  ])('converts %j to %j', (values, expected) => {
    expect(parseValues(values).data).toStrictEqual(expected);
  });
});

describe('getReportFormConfig', () => {
  it('prefills nothing for a new report', () => {
    expect(getConfig({ estimate: buildEstimate() }).initialValues.waitMinutes).toBeNull();
  });

  it.each([
    ['no estimate', undefined],
    ['a no-gas state', buildEstimate({ noGasReportedAt: NOW })],
    ['a report that it is closed', buildEstimate({ latestPumpStatus: 'closed' })],
  ])('prefills no confirmation at a station with %s', (_, estimate) => {
    expect(getConfig({ estimate, isConfirmation: true }).prefillSource).toBeNull();
  });

  it('prefills 60 and no vehicle count from a timer of 75 min', () => {
    expect(getConfig({ timerMinutes: 75 }).initialValues).toMatchObject({
      waitMinutes: 60,
      vehicleCount: null,
    });
  });
});
