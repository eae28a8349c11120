import { buildLedger, buildRow } from '../../test/support/ledger';
import { summarizeVehicle } from './summary';

function getSummary({ vehicleValues = {}, user = {}, costs = [], readings = [] }) {
  const vehicle = buildRow('vehicles', vehicleValues);
  const vehicleId = vehicle.id;
  const unrelatedExpense = { amountMinor: 999, date: '2027-01-06' };
  const ledger = buildLedger({
    user,
    vehicles: [vehicle],
    expenses: [unrelatedExpense, ...costs.map((cost) => ({ vehicleId, ...cost }))],
    'mileage-logs': readings.map((reading) => ({ vehicleId, reading })),
  });
  return summarizeVehicle(ledger, vehicle, '2027-01-06');
}

test('the month follows the month start day, and the year is the calendar year', () => {
  const costs = [
    { date: '2026-12-24', amountMinor: 1 },
    { date: '2026-12-25', amountMinor: 20 },
    { date: '2027-01-24', amountMinor: 300 },
    { date: '2027-01-25', amountMinor: 4000 },
  ];

  expect(getSummary({ user: { monthStartDay: 25 }, costs })).toMatchObject({
    monthMinor: 320,
    yearMinor: 4300,
  });
});

test('the purchase price counts in the lifetime cost, and not in the running cost', () => {
  const summary = getSummary({
    vehicleValues: { purchasePriceMinor: 500_000 },
    costs: [{ amountMinor: 40_000 }],
  });

  expect(summary).toMatchObject({ lifetimeMinor: 540_000, runningMinor: 40_000 });
});

test('a sale lowers the net cost, and not the lifetime cost', () => {
  const vehicleValues = {
    purchasePriceMinor: 500_000,
    saleDate: '2027-01-02',
    salePriceMinor: 300_000,
  };

  expect(getSummary({ vehicleValues })).toMatchObject({
    lifetimeMinor: 500_000,
    netMinor: 200_000,
  });
});

test('a refund subtracts', () => {
  const costs = [{ amountMinor: 40_000 }, { amountMinor: 5000, kind: 'refund' }];

  expect(getSummary({ costs }).runningMinor).toBe(35_000);
});

test('a cost that belongs to an event counts for the vehicle too', () => {
  expect(getSummary({ costs: [{ amountMinor: 6000, eventId: 'event' }] }).runningMinor).toBe(6000);
});

test.each([
  [[], 0],
  [[10_000], 0],
  [[10_000, 10_000], 0],
  [[11_000, 12_000, 10_000], 2000],
])('readings of %j span a distance of %i', (readings, expected) => {
  expect(getSummary({ readings }).distance).toBe(expected);
});
