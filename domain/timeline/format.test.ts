import { formatDuration } from './format';

test.each([
  ['2026-06-01', '1 day'],
  ['2026-07-30', '60 days'],
  ['2026-07-31', '2 months'],
  ['2027-05-31', '1 year'],
  ['2029-08-15', '3 years 2 months'],
])('1 June 2026 to %s is %s', (end, expected) => {
  expect(formatDuration({ start: '2026-06-01', end })).toBe(expected);
});
