import { buildLedger, buildRow } from '../../test/support/ledger';
import { getEntryRange, listTimelineItems } from './items';

const TODAY = '2027-01-08';

test.each([
  ['travel', '2026-06-15'],
  ['immigration', '2026-06-15'],
  ['family', '2026-06-15'],
  ['achievement', '2026-06-15'],
  ['employment', TODAY],
  ['education', TODAY],
])('a %s entry from 15 June with no end date ends on %s', (kind, expectedEnd) => {
  const entry = buildRow('timeline-entries', { kind, startDate: '2026-06-15' });

  expect(getEntryRange(entry, TODAY).end).toBe(expectedEnd);
});

test('a job that has not begun does not end before it starts', () => {
  const entry = buildRow('timeline-entries', { kind: 'employment', startDate: '2027-03-01' });

  expect(getEntryRange(entry, TODAY)).toEqual({ start: '2027-03-01', end: '2027-03-01' });
});

test('events, vehicles and reached goals appear among the entries, latest first', () => {
  const ledger = buildLedger({
    'timeline-entries': [{ startDate: '2025-05-01' }],
    events: [{ startDate: '2026-09-01' }],
    vehicles: [{ purchaseDate: '2022-01-10', saleDate: '2026-02-01' }],
    'savings-goals': [{ id: 'goal', targetMinor: 500, status: 'archived' }],
    contributions: [{ goalId: 'goal', date: '2026-11-05', amountMinor: 500 }],
  });

  expect(
    listTimelineItems(ledger, TODAY).map(({ source, range }) => [source, range.start]),
  ).toEqual([
    ['goal', '2026-11-05'],
    ['event', '2026-09-01'],
    ['vehicleSale', '2026-02-01'],
    ['entry', '2025-05-01'],
    ['vehiclePurchase', '2022-01-10'],
  ]);
});

test('a goal below its target and a vehicle without dates do not appear', () => {
  expect(listTimelineItems(buildLedger({ 'savings-goals': [{}], vehicles: [{}] }), TODAY)).toEqual(
    [],
  );
});
