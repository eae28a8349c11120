import { buildTimelineOverview } from './overview';

const TODAY = '2027-01-08';

test('the axis runs from the first item’s year to the end of this year', () => {
  const items = [{ kind: 'education', range: { start: '2024-01-01', end: '2025-12-31' } }];

  expect(buildTimelineOverview(items, TODAY).lanes).toEqual([
    { kind: 'education', spans: [{ start: 0, end: 0.5 }] },
  ]);
});

test('a long life has at most five evenly spaced ticks', () => {
  const items = [{ kind: 'family', range: { start: '1978-04-02', end: '1978-04-02' } }];

  expect(buildTimelineOverview(items, TODAY).ticks.map(({ year }) => year)).toEqual([
    1978, 1988, 1998, 2008, 2018,
  ]);
});

test('there is no overview without an item that has a kind', () => {
  expect(
    buildTimelineOverview([{ kind: null, range: { start: TODAY, end: TODAY } }], TODAY),
  ).toBeNull();
});
