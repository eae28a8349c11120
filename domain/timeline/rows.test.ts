import { buildTimelineRows } from './rows';

function listRowKeys(startDays) {
  const items = startDays.map((start) => ({ key: start, range: { start, end: start } }));
  return buildTimelineRows(items, '2027-01-08').map(({ key }) => key);
}

test('each year has one heading', () => {
  expect(listRowKeys(['2026-12-31', '2026-01-01', '2019-05-05'])).toEqual([
    '2026',
    '2026-12-31',
    '2026-01-01',
    '2019',
    '2019-05-05',
  ]);
});

test('a marker separates planned items from those that have begun', () => {
  expect(listRowKeys(['2027-01-09', '2027-01-08'])).toEqual([
    '2027',
    '2027-01-09',
    'today',
    '2027-01-08',
  ]);
});
