import { findRow, listRows } from '@waypurse/domain/ledger/ledger';
import { packRows } from '@waypurse/domain/records/packing';

import { buildLedger, buildRow } from '../../test/support/ledger';
import { pullChanges } from './pull';

const [FIRST, SECOND, THIRD] = [1, 2, 3].map((second) => `2027-01-01T00:00:0${second}.000Z`);
const user = buildRow('users', { currency: 'JPY', minorDigits: 0 });
const state = { confirmed: buildLedger({ user }), cursors: { users: FIRST, expenses: FIRST } };

function buildPage(table, rows, metadata) {
  return {
    packedRows: packRows(table, rows),
    tombstones: [],
    cursor: null,
    minorDigits: 0,
    ...metadata,
  };
}

/** Answers each call with the next of the given replies. */
function createApi(changes, pages) {
  return {
    fetchChanges: async () => changes.shift(),
    fetchPage: jest.fn(async () => pages.shift()),
  };
}

test('an idle pull fetches no table', async () => {
  const api = createApi([state.cursors], []);
  expect(await pullChanges(api, state)).toBe(state);
  expect(api.fetchPage).not.toHaveBeenCalled();
});

test('follows the cursor to the last page, and keeps that page’s since', async () => {
  const api = createApi(
    [{ expenses: SECOND }],
    [
      buildPage('expenses', [buildRow('expenses')], { cursor: 'next', since: FIRST }),
      buildPage('expenses', [buildRow('expenses')], { since: SECOND }),
    ],
  );
  const { confirmed, cursors } = await pullChanges(api, state);
  expect(api.fetchPage).toHaveBeenLastCalledWith('expenses', FIRST, 'next');
  expect(listRows(confirmed, 'expenses')).toHaveLength(2);
  expect(cursors.expenses).toBe(SECOND);
});

test('pulls again when a currency change commits during the pull', async () => {
  const expense = buildRow('expenses', { amountMinor: 86_000 });
  const api = createApi(
    [{ expenses: SECOND }, { users: THIRD, expenses: THIRD }, { users: THIRD, expenses: THIRD }],
    [
      buildPage('expenses', [expense], { since: THIRD, minorDigits: 2 }),
      buildPage('users', [{ ...user, currency: 'GBP', minorDigits: 2 }], {
        since: THIRD,
        minorDigits: 2,
      }),
    ],
  );
  const { confirmed } = await pullChanges(api, state);
  expect(findRow(confirmed, 'users', user.id).minorDigits).toBe(2);
});
