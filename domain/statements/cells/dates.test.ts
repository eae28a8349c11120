import { hasReading, readDate } from './dates';

test.each([
  '2026-03-14',
  '2026/3/14',
  '20260314',
  '20260314233000.000[-5:EST]',
  '2026-03-14T23:30:00Z',
  '14 Mar 2026',
  '14-MAR-26',
  '14MAR2026',
  '14th March 2026',
  'Mar 14, 2026 3:04 PM',
  'Saturday, March 14, 2026',
  '14. März 2026',
  '14 mars 2026',
  '14 de marzo de 2026',
  '14 mrt. 2026',
  '14 marca 2026',
  '46095',
])('%s is 14 March 2026 in every order', (cell) => {
  expect(readDate(cell)).toEqual({ DMY: '2026-03-14', MDY: '2026-03-14', YMD: '2026-03-14' });
});

test.each(['04/03/2026', '4.3.26', '04-03-2026 09:15', '04032026', "4/ 3'26"])(
  '%s depends on the order',
  (cell) => {
    expect(readDate(cell)).toMatchObject({ DMY: '2026-03-04', MDY: '2026-04-03' });
  },
);

test('a two-digit year above 69 is in the last century', () => {
  expect(readDate('14/03/98').DMY).toBe('1998-03-14');
});

test.each(['', 'soon', '30/02/2026', '13/13/2026', '14/03', '12.50', '14 Foo 2026'])(
  '"%s" is no date',
  (cell) => {
    expect(hasReading(readDate(cell))).toBe(false);
  },
);
