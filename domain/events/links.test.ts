import { randomUUID } from 'node:crypto';

import { applyChanges, buildLedger, buildRow } from '../../test/support/ledger';
import { getEverydayTotal } from '../expenses/totals';
import { deleteRow } from '../writes/changes';
import {
  buildLinkChanges,
  describeEventDeletion,
  listEventExpenses,
  listLinkCandidates,
} from './links';

const event = buildRow('events', { startDate: '2026-06-10', endDate: '2026-06-16' });
const eventId = event.id;
const hotel = buildRow('expenses', { eventId, merchant: 'Hotel', amountMinor: 80_000 });
const ledger = buildLedger({
  events: [event],
  expenses: [
    hotel,
    { eventId, amountMinor: 4000 },
    { merchant: 'Café', date: '2026-06-10', amountMinor: 100 },
    { merchant: 'Tram', date: '2026-06-16', amountMinor: 100 },
    { merchant: 'Airline', date: '2026-03-01' },
  ],
});

test('candidates are the unlinked expenses, with those in the event’s dates apart', () => {
  expect(listLinkCandidates(ledger, event, '')).toMatchObject({
    withinDates: [{ merchant: 'Tram' }, { merchant: 'Café' }],
    outsideDates: [{ merchant: 'Airline' }],
  });
});

test('a search narrows the candidates', () => {
  expect(listLinkCandidates(ledger, event, 'cafe')).toMatchObject({
    withinDates: [{ merchant: 'Café' }],
    outsideDates: [],
  });
});

test('an unlinked expense counts as everyday spending', () => {
  const unlinked = applyChanges(ledger, buildLinkChanges(ledger, [hotel], null));

  expect(getEverydayTotal(unlinked, '2026-06')).toBe(80_200);
});

test('linking one part of a split links the whole purchase', () => {
  const splitId = randomUUID();
  const before = buildLedger({
    events: [event],
    expenses: [{ id: splitId, splitId }, { splitId }],
  });

  const after = applyChanges(before, buildLinkChanges(before, [{ id: splitId }], eventId));

  expect(listEventExpenses(after, eventId)).toHaveLength(2);
});

test('an expense that was deleted after it was selected is skipped', () => {
  expect(buildLinkChanges(ledger, [{ id: randomUUID() }], eventId)).toEqual([]);
});

test('the confirmation of a delete says what follows', () => {
  expect(describeEventDeletion(ledger, eventId)).toBe(
    '2 expenses, £840.00, will count as everyday spending.',
  );
});

test('deleting an event keeps its expenses as everyday spending', () => {
  expect(getEverydayTotal(applyChanges(ledger, [deleteRow('events', eventId)]), '2026-06')).toBe(
    84_200,
  );
});
