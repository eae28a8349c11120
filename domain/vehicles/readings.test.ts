import { applyChanges, buildLedger, buildRow } from '../../test/support/ledger';
import { updateRow } from '../writes/changes';
import { getVehicleReminders } from './queries';
import { describeUnlikelyJump } from './readings';

const vehicle = buildRow('vehicles');
const vehicleId = vehicle.id;
const ledger = buildLedger({
  vehicles: [vehicle],
  'mileage-logs': [{ vehicleId, date: '2026-06-01', reading: 43_000 }],
});

test('an extra digit is an unlikely jump', () => {
  expect(describeUnlikelyJump(ledger, vehicle, '2026-06-08', 432_000)).toBe(
    'That’s 389,000 mi more than on 1 Jun 2026. Is it right?',
  );
});

test.each([
  ['2,000 more on the same day', '2026-06-01', 45_000],
  ['40,000 more after a year', '2027-06-01', 83_000],
  ['the earliest reading', '2026-01-01', 40_000],
])('%s is not queried', (_description, date, reading) => {
  expect(describeUnlikelyJump(ledger, vehicle, date, reading)).toBeNull();
});

test('correcting a mistyped reading clears the service that it made due', () => {
  const log = buildRow('mileage-logs', { vehicleId, reading: 432_000 });
  const mistyped = buildLedger({
    vehicles: [vehicle],
    'mileage-logs': [log],
    reminders: [{ vehicleId, type: 'vehicle_service', dueAt: null, dueMileage: 48_000 }],
  });

  const corrected = applyChanges(mistyped, [
    updateRow('mileage-logs', log.id, { reading: 43_200 }),
  ]);

  expect(getVehicleReminders(mistyped, vehicleId, '2027-01-08').due).toHaveLength(1);
  expect(getVehicleReminders(corrected, vehicleId, '2027-01-08').due).toEqual([]);
});
