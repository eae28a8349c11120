import { parseAmounts, parseStatement } from '../../../test/support/statements';
import { findMissingRole } from '../readStatement';

test.each(['Payment,Deposit', 'Paid,Received', 'Debits,Payments'])(
  '"%s" are money out and in',
  (names) => {
    const lines = [
      `Date,Details,${names}`,
      '2026-03-14,Kiosk,2.20,0.00',
      '2026-03-15,Acme,0.00,90.00',
    ];
    expect(parseAmounts(lines)).toEqual([-2.2, 90]);
  },
);

test.each([
  ['signed columns for two currencies', 'CAD$,USD$', '-2.20,', ',-50.00'],
  ['spending and a count', 'Spent,Miles', '2.20,', ',50'],
])('%s are not read as debit and credit', (_, names, firstCells, secondCells) => {
  const lines = [
    `Date,Details,${names}`,
    `2026-03-14,Kiosk,${firstCells}`,
    `2026-03-15,Motel,${secondCells}`,
  ];
  expect(findMissingRole(parseStatement(lines).columns)).toBe('amount');
});

test.each(['Round up amount', 'Cashback Amount'])('"%s" is not the row’s amount', (name) => {
  expect(parseAmounts([`Date,Details,${name},Amount`, '2026-03-14,Kiosk,-0.80,-2.20'])).toEqual([
    -2.2,
  ]);
});

test.each([
  ['GBP', -2.2],
  ['JPY', -220],
])('a column named for minor units is scaled for %s', (currency, expected) => {
  const lines = ['date,details,amount_cents,currency', `2026-03-14,Kiosk,-220,${currency}`];
  expect(parseAmounts(lines)).toEqual([expected]);
});
