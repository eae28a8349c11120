import { buildLedger } from '../../test/support/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { filterExpenses } from './filters';

const { bills } = DEFAULT_CATEGORIES;
const expenses = [
  { merchant: 'Florist', date: '2026-06-30', amountMinor: 4000, eventId: 'wedding' },
  { merchant: 'Water', date: '2026-06-01', amountMinor: 300, categoryId: bills.id },
  { merchant: 'Bakery', date: '2026-05-31', amountMinor: 20 },
  { merchant: 'Old Bakery', date: '2019-01-01', amountMinor: 1, kind: 'refund' },
];

function listMatches(filter, user = {}) {
  return filterExpenses(buildLedger({ user, expenses }), filter).expenses.map(
    (expense) => expense.merchant,
  );
}

test.each([
  [{}, ['Florist', 'Water', 'Bakery', 'Old Bakery']],
  [{ month: '2026-06' }, ['Florist', 'Water']],
  [{ start: '2026-05-31', end: '2026-06-01' }, ['Water', 'Bakery']],
  [{ categoryId: bills.id }, ['Water']],
  [{ eventId: 'wedding' }, ['Florist']],
  [{ month: '2026-06', isEverydayOnly: true }, ['Water']],
  [{ isEventOnly: true }, ['Florist']],
  [{ search: 'bakery' }, ['Bakery', 'Old Bakery']],
])('%j matches %j', (filter, expected) => {
  expect(listMatches(filter)).toEqual(expected);
});

test('a month follows the month start day', () => {
  expect(listMatches({ month: '2026-05' }, { monthStartDay: 25 })).toEqual(['Water', 'Bakery']);
});

test('the totals separate event spending, and subtract refunds', () => {
  expect(filterExpenses(buildLedger({ expenses }), {})).toMatchObject({
    allMinor: 4319,
    eventMinor: 4000,
    everydayMinor: 319,
  });
});

test.each([
  [{ merchant: ' CAFE rouge' }, 3],
  [{ vehicleId: 'car' }, 12],
  [{ vehicleId: 'car', vehicleCostType: 'fuel' }, 4],
  [{ vehicleCostType: 'other' }, 8],
])('the drill-down %j totals %i', (filter, totalMinor) => {
  const expenses = [
    { amountMinor: 1, merchant: 'Café Rouge' },
    { amountMinor: 2, merchant: 'cafe rouge' },
    { amountMinor: 4, merchant: 'Café Rouge Garage', vehicleId: 'car', vehicleCostType: 'fuel' },
    { amountMinor: 8, vehicleId: 'car' },
  ];

  expect(filterExpenses(buildLedger({ expenses }), filter).allMinor).toBe(totalMinor);
});
