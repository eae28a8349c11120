import { buildLedger, buildRow } from '../../test/support/ledger';
import { describeEventTiming, findCurrentTrip, getEventPhase, listEvents } from './schedule';

const trip = buildRow('events', {
  type: 'holiday',
  startDate: '2027-06-10',
  endDate: '2027-06-16',
});

test.each([
  ['2027-06-01', 'upcoming', 'In 9 days'],
  ['2027-06-09', 'upcoming', 'Tomorrow'],
  ['2027-06-10', 'current', 'Day 1 of 7'],
  ['2027-06-16', 'current', 'Day 7 of 7'],
  ['2027-06-17', 'past', 'Ended'],
])('on %s, a trip of 10 to 16 June is %s: “%s”', (today, phase, timing) => {
  expect([getEventPhase(trip, today), describeEventTiming(trip, today)]).toEqual([phase, timing]);
});

test('an event without an end date is past on the next day', () => {
  expect(getEventPhase({ ...trip, endDate: null }, '2027-06-11')).toBe('past');
});

test('events are listed as current, soonest upcoming, then latest past', () => {
  const expectedDays = ['2027-06-10', '2027-07-01', '2027-08-01', '2027-05-01', '2027-04-01'];
  const ledger = buildLedger({
    events: [...expectedDays].sort().map((startDate) => ({ startDate })),
  });

  expect(listEvents(ledger, '2027-06-10').map(({ startDate }) => startDate)).toEqual(expectedDays);
});

test('of two trips under way, the later to start is suggested', () => {
  const ledger = buildLedger({
    events: [trip, { name: 'Summit', type: 'business_trip', startDate: '2027-06-12' }],
  });

  expect(findCurrentTrip(ledger, '2027-06-12').name).toBe('Summit');
});

test('an event that is not a trip is never suggested', () => {
  const ledger = buildLedger({ events: [{ ...trip, type: 'education' }] });

  expect(findCurrentTrip(ledger, '2027-06-12')).toBeUndefined();
});
