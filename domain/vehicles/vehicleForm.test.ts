import { randomUUID } from 'node:crypto';

import { applyChanges, buildLedger } from '../../test/support/ledger';
import { upsertRow } from '../writes/changes';
import { listReadings } from './readings';
import { buildVehicleChanges } from './vehicleForm';

const today = '2027-01-08';
const save = upsertRow('vehicles', randomUUID(), { name: 'Car', odometerUnit: 'mi' });
const blankValues = { reading: null, saleDate: null, salePriceMinor: null };

test.each([0, 10_000])('a first reading of %i is saved with the vehicle', (reading) => {
  const changes = buildVehicleChanges(save, { ...blankValues, reading }, today);

  expect(listReadings(applyChanges(buildLedger(), changes), save.id)).toMatchObject([
    { date: today, reading },
  ]);
});

test('a sale price needs a sale date', () => {
  expect(() => buildVehicleChanges(save, { ...blankValues, salePriceMinor: 100 }, today)).toThrow(
    'saleDate: Pick the date',
  );
});
