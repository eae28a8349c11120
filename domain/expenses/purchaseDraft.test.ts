import { buildRow } from '../../test/support/ledger';
import { NOT_FOREIGN } from './foreign';
import { createPurchaseDraft, resolveRowAmounts } from './purchaseDraft';

const GBP = { currency: 'GBP', minorDigits: 2 };
// The bank added a fee, so the stored amount is not 200 × 0.85.
const hotel = buildRow('expenses', {
  amountMinor: 17_300,
  foreignAmountMinor: 20_000,
  foreignCurrency: 'EUR',
  exchangeRate: '0.85',
});
const initial = createPurchaseDraft(hotel, [hotel], GBP);
const resolveEdit = (edit) => resolveRowAmounts({ ...initial, ...edit }, initial, GBP);

test('a saved home amount stays fixed', () => {
  expect(resolveEdit({})).toEqual({ amountMinor: 17_300, foreignAmountMinor: 20_000 });
});

test.each([
  [{ amountMinor: 10_000 }, 8500],
  [{ exchangeRate: '0.9' }, 18_000],
  [{ exchangeRate: null, homeAmountMinor: 17_142 }, 17_142],
])('the edit %j makes the home amount %i', (edit, amountMinor) => {
  expect(resolveEdit(edit).amountMinor).toBe(amountMinor);
});

test('returning to the account’s currency clears the foreign fields', () => {
  expect(resolveEdit({ foreignCurrency: null })).toEqual(NOT_FOREIGN);
});

test.each([
  [
    { exchangeRate: null, homeAmountMinor: null },
    'exchangeRate: Enter the rate, or the cost in GBP',
  ],
  [{ exchangeRate: null, homeAmountMinor: 0 }, 'homeAmountMinor: Must be more than 0'],
  [{ amountMinor: 0 }, 'amountMinor: Must be more than 0'],
])('the edit %j is refused', (edit, message) => {
  expect(() => resolveEdit(edit)).toThrow(message);
});

test('the draft of a split holds its total and its parts in the currency paid', () => {
  const breakfast = { ...hotel, amountMinor: 850, foreignAmountMinor: 1000 };

  expect(createPurchaseDraft(hotel, [hotel, breakfast], GBP)).toMatchObject({
    amountMinor: 21_000,
    homeAmountMinor: 18_150,
    parts: [{ amountMinor: 20_000 }, { amountMinor: 1000 }],
  });
});
