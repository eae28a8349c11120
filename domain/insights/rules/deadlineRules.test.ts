import { findRecommendations } from '../../../test/support/recommendations';

describe('a goal', () => {
  const findGoalsBehind = (amountMinor) =>
    findRecommendations('goal_behind', {
      'savings-goals': [{ id: 'goal', startDate: '2026-06-01', targetDate: '2026-11-10' }],
      contributions: [{ goalId: 'goal', date: '2026-06-01', amountMinor }],
    });

  test('is behind when its pace is below the required amount', () => {
    expect(findGoalsBehind(10_000)).toMatchObject([
      { detail: 'It needs £220.00 a month, and your pace is £100.00.', impactMinor: 12_000 },
    ]);
  });

  test('is not behind at the required amount', () => {
    expect(findGoalsBehind(20_000)).toEqual([]);
  });
});

describe('a document', () => {
  const listTitles = (expiryDates, vehicle = {}) =>
    findRecommendations('document_expiry', {
      vehicles: [{ id: 'car', ...vehicle }],
      'vehicle-documents': expiryDates.map((expiryDate) => ({
        vehicleId: 'car',
        title: 'MOT',
        kind: 'mot',
        expiryDate,
      })),
    }).map(({ title }) => title);

  test.each([
    ['2026-07-11', []],
    ['2026-07-10', ['MOT expires on 10 Jul']],
    ['2026-06-09', ['MOT expired on 9 Jun']],
    ['2026-05-10', []],
  ])('that expires on %s gives %j', (expiryDate, expected) => {
    expect(listTitles([expiryDate])).toEqual(expected);
  });

  test('is not reported once a later one of its kind is stored', () => {
    expect(listTitles(['2026-06-20', '2027-06-20'])).toEqual([]);
  });

  test('is not reported for a sold vehicle', () => {
    expect(listTitles(['2026-06-20'], { saleDate: '2026-06-01' })).toEqual([]);
  });
});
