import fc from 'fast-check';

import { buildGoalProgress } from '../../test/support/goals';
import { addDays, addMonthsToDay } from '../calendar/day';

const DAYS_OF_LEAP_YEAR = Array.from({ length: 366 }, (_, index) => addDays('2028-01-01', index));

function listLastThreePayments(today, dayOfMonth) {
  const paymentThisMonth = today.slice(0, 8) + dayOfMonth;
  const offset = paymentThisMonth <= today ? 0 : -1;
  return [0, -1, -2].map((index) => [addMonthsToDay(paymentThisMonth, offset + index), 10_000]);
}

describe.each([1, 25])('with months that start on day %i', (monthStartDay) => {
  test.each(['01', '15', '28'])(
    'acceptance check 7: 100 a month paid on day %s projects 6 months on every day of a year',
    (dayOfMonth) => {
      const failingDays = DAYS_OF_LEAP_YEAR.filter((today) => {
        const contributions = listLastThreePayments(today, dayOfMonth);
        const progress = buildGoalProgress({
          today,
          monthStartDay,
          contributions,
          openingMinor: 30_000,
        });
        return progress.projectedMonthCount !== 6;
      });

      expect(failingDays).toEqual([]);
    },
  );
});

describe('pace', () => {
  test.each([
    [
      'ends with this month if it has a contribution',
      [
        ['2026-10-20', 90_000],
        ['2027-01-02', 3000],
      ],
      1000,
    ],
    [
      'otherwise ends with last month',
      [
        ['2026-09-20', 90_000],
        ['2026-10-20', 3000],
      ],
      1000,
    ],
    [
      'divides by 2 if the first contribution was in the second month',
      [['2026-11-20', 3000]],
      1500,
    ],
    ['divides by 1 if the first contribution was this month', [['2027-01-02', 3000]], 3000],
    [
      'subtracts withdrawals',
      [
        ['2027-01-02', 3000],
        ['2027-01-03', -1000],
      ],
      2000,
    ],
    ['ignores later months', [['2027-03-02', 3000]], 0],
  ])('%s', (_, contributions, expectedMinor) => {
    expect(buildGoalProgress({ today: '2027-01-08', contributions }).paceMinor).toBe(expectedMinor);
  });

  test('excludes the opening amount, which counts as saved', () => {
    expect(buildGoalProgress({ openingMinor: 60_000 })).toMatchObject({
      savedMinor: 60_000,
      paceMinor: 0,
    });
  });
});

describe('the projection', () => {
  test('rounds months up, and names the month', () => {
    const progress = buildGoalProgress({
      targetMinor: 70_001,
      contributions: [['2027-01-02', 10_000]],
    });

    expect(progress).toMatchObject({ projectedMonthCount: 7, projectedMonth: '2027-08' });
  });

  test('divides by the exact pace, not the rounded one', () => {
    const progress = buildGoalProgress({
      targetMinor: 20_000,
      contributions: [['2026-10-02', 10_000]],
    });

    expect(progress.projectedMonthCount).toBe(3);
  });

  test('is absent when withdrawals exceed contributions', () => {
    const progress = buildGoalProgress({
      openingMinor: 5000,
      contributions: [['2027-01-02', -1000]],
    });

    expect(progress).toMatchObject({ projectedMonthCount: null, projectedMonth: null });
  });

  test('names no month at a penny a month', () => {
    expect(buildGoalProgress({ contributions: [['2027-01-02', 1]] }).projectedMonth).toBeNull();
  });
});

describe('the required monthly amount', () => {
  test.each([
    [
      'counts from a later start date',
      { startDate: '2027-07-01', targetDate: '2027-12-31' },
      40_000,
    ],
    ['counts whole months exactly', { targetDate: '2027-03-08' }, 120_000],
    ['rounds the months left up', { targetDate: '2027-03-09' }, 80_000],
    ['is the whole remainder after the target date', { targetDate: '2026-08-01' }, 240_000],
    ['is absent without a target date', {}, null],
  ])('%s', (_, dates, expectedMinor) => {
    const progress = buildGoalProgress({ today: '2027-01-08', targetMinor: 240_000, ...dates });

    expect(progress.requiredMonthlyMinor).toBe(expectedMinor);
  });
});

test('a goal that has not started is not behind', () => {
  expect(
    buildGoalProgress({ startDate: '2027-07-01', targetDate: '2027-12-31' }).shortfallMinor,
  ).toBe(0);
});

test.each([
  [119_999, 99],
  [120_000, 100],
  [500_000, 100],
])('savings of %i against 120000 are %i percent', (openingMinor, expectedPercent) => {
  expect(buildGoalProgress({ openingMinor }).percent).toBe(expectedPercent);
});

test('a goal that was reopened is reached on the day of its last crossing', () => {
  const contributions = [
    ['2026-07-01', 120_000],
    ['2026-08-01', -1],
    ['2026-09-01', 1],
    ['2026-10-01', 1],
  ];

  expect(buildGoalProgress({ contributions }).reachedDay).toBe('2026-09-01');
});

test('every figure is an integer, whatever the amounts and dates', () => {
  const day = fc.integer({ min: -400, max: 400 }).map((offset) => addDays('2027-01-08', offset));
  const scenario = fc.record({
    targetMinor: fc.integer({ min: 1, max: 10 ** 9 }),
    startDate: day,
    targetDate: fc.option(day),
    contributions: fc.array(fc.tuple(day, fc.integer({ min: -(10 ** 9), max: 10 ** 9 }))),
  });
  const property = fc.property(scenario, (values) =>
    Object.values(buildGoalProgress(values))
      .filter((value) => typeof value === 'number')
      .every(Number.isSafeInteger),
  );

  expect(fc.check(property, { seed: 7 }).counterexample).toBeNull();
});
