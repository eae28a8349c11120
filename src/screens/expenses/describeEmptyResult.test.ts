import { describeEmptyResult } from './describeEmptyResult';

test.each([
  [{ month: '2027-02', search: '' }, 'Nothing in February 2027'],
  [{ month: '2027-02', search: 'cafe' }, 'Nothing matches'],
])('an empty result for %j is titled "%s"', (filter, expectedTitle) => {
  expect(describeEmptyResult(filter).title).toBe(expectedTitle);
});
