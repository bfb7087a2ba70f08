import { describe, expect, it } from 'vitest';

import { vehicleSpecSchema } from '@domain/trips/vehicle';
import { detectLitres, vehicleFormSchema } from '@domain/trips/vehicleForm';
import { getPresetSpec, PRESET_IDS } from '@domain/trips/vehiclePresets';

function parseForm(overrides) {
  const values = { name: 'Car', capacityKg: '10', mileageKmPerKg: '20', reservePct: '10' };
  return vehicleFormSchema.safeParse({ ...values, ...overrides });
}

describe('vehicleFormSchema', () => {
  it.each(['8.5', '8,5', '૮.૫', '८,५', ' 8.5 '])('reads the capacity %j as 8.5', (capacityKg) => {
    expect(parseForm({ capacityKg }).data.capacityKg).toBe(8.5);
  });

  it.each([
    ['capacityKg', '3'],
    ['capacityKg', '20'],
    ['mileageKmPerKg', '5'],
    ['mileageKmPerKg', '40'],
    ['reservePct', '5'],
    ['reservePct', '40'],
    ['name', 'x'.repeat(40)],
  ])('accepts %s at its limit %j', (field, text) => {
    expect(parseForm({ [field]: text }).success).toBe(true);
  });

  it.each([
    ['name', '   '],
    ['name', 'x'.repeat(41)],
    ['capacityKg', ''],
    ['capacityKg', '2.9'],
    ['capacityKg', '60'],
    ['capacityKg', '9 kg'],
    ['mileageKmPerKg', '40.1'],
    ['mileageKmPerKg', '-20'],
    ['reservePct', '4'],
    ['reservePct', '10.5'],
  ])('rejects only %s when it is %j', (field, text) => {
    expect(parseForm({ [field]: text }).error.issues.map(({ path }) => path)).toEqual([[field]]);
  });
});

describe('detectLitres', () => {
  it.each(['60', '૬૦'])('converts %j to 9 kg', (text) => {
    expect(detectLitres(text)).toEqual({ litres: 60, capacityKg: 9 });
  });

  it.each(['20', '600', ''])('returns null for %j', (text) => {
    expect(detectLitres(text)).toBeNull();
  });
});

describe('getPresetSpec', () => {
  it('turns the Ertiga’s 60 litres and claimed 26 km/kg into 9 kg and 19.5 km/kg', () => {
    expect(getPresetSpec('ertiga')).toEqual({
      capacityKg: 9,
      mileageKmPerKg: 19.5,
      reservePct: 10,
    });
  });

  it.each(PRESET_IDS)('keeps %s within the vehicle limits', (presetId) => {
    expect(vehicleSpecSchema.safeParse(getPresetSpec(presetId)).success).toBe(true);
  });
});
