import fc from 'fast-check';

import { addDays, isInRange } from './day';
import { formatDayRange } from './format';
import { addMonths, getMonthOfDay, getMonthRange, listMonths } from './month';

test('with start day 25, 6 January 2027 is in 2026-12, which runs 25 Dec to 24 Jan', () => {
  const month = getMonthOfDay('2027-01-06', 25);
  expect(month).toBe('2026-12');
  expect(formatDayRange(getMonthRange(month, 25))).toBe('25 Dec 2026 to 24 Jan 2027');
});

test('29 February 2028 is in February', () => {
  expect(isInRange('2028-02-29', getMonthRange('2028-02', 1))).toBe(true);
});

test('every day is in exactly one period, for every start day', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: 1, max: 28 }), (offset, startDay) => {
      const day = addDays('2026-01-01', offset);
      const month = getMonthOfDay(day, startDay);
      const candidates = listMonths(addMonths(month, -1), addMonths(month, 1));
      expect(candidates.filter((other) => isInRange(day, getMonthRange(other, startDay)))).toEqual([
        month,
      ]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
