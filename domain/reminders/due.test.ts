import { applyChanges } from '../../test/support/ledger';
import {
  buildSeries,
  buildService,
  getInstant,
  TODAY,
  VEHICLE_ID,
} from '../../test/support/reminders';
import { deleteRow } from '../writes/changes';
import { getReminderAlerts, listCostsDueSoon } from './briefing';
import { groupByDueState } from './due';

function listNonEmptyKeys(groups) {
  return Object.keys(groups).filter((key) => groups[key].length > 0);
}

function listStates(ledger, today = TODAY) {
  return listNonEmptyKeys(groupByDueState(ledger, today));
}

function listHomeSections(ledger) {
  return listNonEmptyKeys({
    ...getReminderAlerts(ledger, TODAY),
    costs: listCostsDueSoon(ledger, TODAY),
  });
}

test.each([
  ['2027-06-24', '23:59', 'overdue'],
  ['2027-06-25', '00:00', 'today'],
  ['2027-06-25', '23:59', 'today'],
  ['2027-06-26', '00:00', 'upcoming'],
])('on 25 June, a reminder due %s at %s local time is %s', (day, time, state) => {
  expect(listStates(buildSeries({ dueAt: getInstant(day, time) }), '2027-06-25')).toEqual([state]);
});

describe('a service due at 48,000', () => {
  test.each([
    [47_999, null, 'upcoming'],
    [48_000, null, 'today'],
    [48_000, '2027-09-01', 'today'],
    [47_999, '2027-03-01', 'overdue'],
  ])('with a reading of %i and the date %s is %s', (reading, day, state) => {
    expect(listStates(buildService(reading, { dueAt: day && getInstant(day) }))).toEqual([state]);
  });

  test('is still listed after its vehicle is deleted', () => {
    const ledger = applyChanges(buildService(48_000), [deleteRow('vehicles', VEHICLE_ID)]);
    expect(listStates(ledger)).toEqual(['upcoming']);
  });

  test.each([
    [25_000, 'costs'],
    [null, 'approaching'],
  ])('with an amount of %s is on Home under %s once reached', (expectedAmountMinor, section) => {
    expect(listHomeSections(buildService(48_000, { expectedAmountMinor }))).toEqual([section]);
  });
});

describe('on 5 March, Home shows', () => {
  test.each([
    ['an overdue bill', '2027-03-04', {}, ['overdue']],
    ['a bill due today', TODAY, {}, ['costs']],
    ['a task due today', TODAY, { expectedAmountMinor: null }, ['approaching']],
    ['a bill 7 days away', '2027-03-12', {}, ['costs']],
    ['a bill 8 days away', '2027-03-13', {}, []],
    ['a renewal at its 30-day warning', '2027-04-04', { warnDaysBefore: 30 }, ['approaching']],
    ['a renewal before its 30-day warning', '2027-04-05', { warnDaysBefore: 30 }, []],
    ['a salary that is past its day', '2027-03-04', { isIncome: true }, []],
    ['a salary due today', TODAY, { isIncome: true }, []],
  ])('%s (%s, %j) under %j', (_name, day, values, sections) => {
    expect(listHomeSections(buildSeries({ dueAt: getInstant(day), ...values }))).toEqual(sections);
  });
});
