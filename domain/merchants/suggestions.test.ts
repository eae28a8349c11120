import { buildLedger } from '../../test/support/ledger';
import { listUsualMerchants, suggestMerchants } from './suggestions';

const getNames = (merchants) => merchants.map((merchant) => merchant.name);
const buildLedgerOf = (...names) =>
  buildLedger({ expenses: names.map((merchant) => ({ merchant, date: '2026-06-15' })) });

test('usual merchants are ordered by frequency', () => {
  const ledger = buildLedgerOf('Bakery', 'Market', 'Market');

  expect(getNames(listUsualMerchants(ledger, '2026-06-20'))).toEqual(['Market', 'Bakery']);
});

test('a merchant last used over 90 days ago is not usual', () => {
  expect(listUsualMerchants(buildLedgerOf('Bakery'), '2026-09-14')).toEqual([]);
});

test('suggestions rank an exact match, then a prefix, then any other match', () => {
  const ledger = buildLedgerOf(
    'Old Café',
    'Old Café',
    'Old Café',
    'Café Rouge',
    'Café Rouge',
    'Cafe',
    'Market',
  );

  expect(getNames(suggestMerchants(ledger, 'cafe'))).toEqual(['Cafe', 'Café Rouge', 'Old Café']);
});

test('blank text has no suggestions', () => {
  expect(suggestMerchants(buildLedgerOf('Bakery'), ' ')).toEqual([]);
});
