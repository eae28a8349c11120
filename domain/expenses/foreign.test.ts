import { buildLedger } from '../../test/support/ledger';
import { findTripCurrency, formatForeignAmount } from './foreign';

const inEuros = { eventId: 'trip', foreignAmountMinor: 1250, foreignCurrency: 'EUR' };

test('a trip remembers the currency and rate of its latest foreign expense', () => {
  const ledger = buildLedger({
    expenses: [
      { ...inEuros, date: '2026-06-01', exchangeRate: '0.85' },
      { ...inEuros, date: '2026-06-02', exchangeRate: '0.86' },
      { eventId: 'trip', date: '2026-06-03' },
      { ...inEuros, eventId: 'other', date: '2026-06-04', exchangeRate: '0.9' },
    ],
  });

  expect(findTripCurrency(ledger, 'trip')).toEqual({
    foreignCurrency: 'EUR',
    exchangeRate: '0.86',
  });
});

test('a typed home amount gives the trip its implied rate', () => {
  const ledger = buildLedger({ expenses: [{ ...inEuros, amountMinor: 1000 }] });

  expect(findTripCurrency(ledger, 'trip').exchangeRate).toBe('0.8');
});

test('a trip with no foreign expense has no currency', () => {
  expect(findTripCurrency(buildLedger({ expenses: [{ eventId: 'trip' }] }), 'trip')).toBeNull();
});

test.each([
  ['GBP', '$12.50'],
  ['USD', '$12.50 CAD'],
])('an account in %s shows Canadian dollars as %s', (homeCurrency, text) => {
  const foreign = { foreignAmountMinor: 1250, foreignCurrency: 'CAD' };

  expect(formatForeignAmount(foreign, homeCurrency)).toBe(text);
});
