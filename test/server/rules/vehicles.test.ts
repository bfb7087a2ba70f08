import { describe, expect, it } from 'vitest';

import { VEHICLE_LIMITS } from '@domain/trips/vehicle';

import { buildVehicleDocument } from './ownedDocuments';
import { getAccess, setUpRulesClients } from './rulesEnvironment';

const clients = setUpRulesClients();
const saveVehicle = (fields) =>
  getAccess(clients.owner.doc('vehicles/first').set(buildVehicleDocument(fields)));

describe('the vehicle rules', () => {
  it.each(Object.entries(VEHICLE_LIMITS))(
    'allow exactly the range of %s in VEHICLE_LIMITS',
    async (limitName, { min, max }) => {
      const saveValue = (value) =>
        saveVehicle(
          limitName === 'nameLength' ? { name: 'ક'.repeat(value) } : { [limitName]: value },
        );
      const results = await Promise.all([min - 1, min, max, max + 1].map(saveValue));
      expect(results).toEqual(['denied', 'allowed', 'allowed', 'denied']);
    },
  );

  it.each([
    { name: 7 },
    { capacityKg: '9' },
    { capacityKg: NaN },
    { mileageKmPerKg: null },
    { reservePct: 10.5 },
    { color: 'white' },
  ])('deny a vehicle with %o', async (fields) => {
    expect(await saveVehicle(fields)).toBe('denied');
  });
});
