import { buildLedger } from '../../test/support/ledger';
import { describeVehicleDeletion } from './deletion';

const vehicleId = 'car';

test('the confirmation counts what is deleted and what stays', () => {
  const ledger = buildLedger({
    expenses: [
      { vehicleId, amountMinor: 30_000 },
      { vehicleId, amountMinor: 10_000 },
    ],
    'mileage-logs': [{ vehicleId }, { vehicleId }],
    'vehicle-documents': [{ vehicleId }],
    reminders: [{ vehicleId }, { vehicleId, status: 'done' }],
  });

  expect(describeVehicleDeletion(ledger, vehicleId)).toBe(
    'So will its 2 readings and 1 document. ' +
      '2 expenses, £400.00, will stay in your spending, without a vehicle. ' +
      '1 reminder will stay in Reminders.',
  );
});

test('a vehicle without records says so', () => {
  expect(describeVehicleDeletion(buildLedger(), vehicleId)).toBe('It has no records.');
});
