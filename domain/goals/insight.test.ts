import { buildGoalProgress } from '../../test/support/goals';
import { getNativeUnit } from '../money/amount';
import { describeGoalInsight, formatProjection } from './insight';

const HALF_SAVED = { openingMinor: 50_000, contributions: [['2027-01-02', 10_000]] };
const PENNY_A_MONTH = { openingMinor: 59_999, contributions: [['2027-01-02', 1]] };

test.each([
  ['£20.00 more a month gets you there by June.', { ...HALF_SAVED, targetDate: '2027-06-01' }],
  [
    'Keep saving £100.00 a month and you’ll get there on time.',
    { ...HALF_SAVED, targetDate: '2027-07-08' },
  ],
  [
    'Keep saving £100.00 a month and you’ll get there 2 months early.',
    { ...HALF_SAVED, targetDate: '2027-09-08' },
  ],
  ['£50.00 more a month gets you there by May, 2 months sooner.', HALF_SAVED],
  ['One more contribution of £10.00 gets you there.', { ...HALF_SAVED, targetMinor: 61_000 }],
  ['£100.00 a month gets you there by January 2028.', { targetDate: '2028-01-08' }],
  [
    '£200.00 a month from July gets you there by December.',
    { startDate: '2027-07-01', targetDate: '2027-12-31' },
  ],
  ['£50.00 a month gets you there in a year.', PENNY_A_MONTH],
  [
    'The target date has passed. Add the last £600.00, or choose a new date.',
    { ...HALF_SAVED, targetDate: '2026-12-31' },
  ],
  ['You reached your target on 2 Jan.', { ...HALF_SAVED, targetMinor: 60_000 }],
])('the insight is “%s”', (expected, values) => {
  expect(describeGoalInsight(buildGoalProgress(values), '2027-01-08', getNativeUnit('GBP'))).toBe(
    expected,
  );
});

test.each([
  ['6 months', HALF_SAVED],
  ['Not on track', {}],
  ['Over 50 years', PENNY_A_MONTH],
])('the projection reads “%s”', (expected, values) => {
  expect(formatProjection(buildGoalProgress(values))).toBe(expected);
});
