import { parseTimestamp } from './columns';

test.each([
  ['2026-05-01 09:30:00+00', '2026-05-01T09:30:00.000Z'],
  ['2026-05-01 09:30:00.2+00', '2026-05-01T09:30:00.200Z'],
  ['2026-05-01 09:30:00.025+00', '2026-05-01T09:30:00.025Z'],
  ['2026-05-01 09:30:00.25+01', '2026-05-01T08:30:00.250Z'],
])('PostgreSQL’s %s is the instant %s', (text, expected) => {
  expect(parseTimestamp(text)).toBe(expected);
});
