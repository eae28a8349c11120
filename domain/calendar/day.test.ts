import { addDays, addMonthsToDay, countDaysBetween, getLocalDay, isDay } from './day';

test('today is the phone’s day: 00:20 BST on 25 June is 25 June', () => {
  expect(getLocalDay('2027-06-24T23:20:00Z')).toBe('2027-06-25');
});

test.each(['2027-02-30', '2027-02-29', '2027-13-01', '2027-1-8', '0001-01-01', ''])(
  '%p is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test('29 February of a leap year is a day', () => {
  expect(isDay('2028-02-29')).toBe(true);
});

test('adding months clamps to the end of the month', () => {
  expect(addMonthsToDay('2027-01-31', 1)).toBe('2027-02-28');
});

test('a change of the clocks does not move day arithmetic', () => {
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
