import { applyChanges, buildLedger } from '../../test/support/ledger';
import { buildDraft } from '../../test/support/statements';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { deleteRow } from '../writes/changes';

const { food, health, shopping, other } = DEFAULT_CATEGORIES;

/** Each of `rows` is `description,out,in[,category]`, on 14 March 2026. */
function planRows(rows, ledger = buildLedger(), choices = {}) {
  const lines = [
    'Date,Description,Paid out,Paid in,Category',
    ...rows.map((row) => `2026-03-14,${row}`),
  ];
  return buildDraft(ledger, lines, choices).plan;
}

test('an extracted merchant name keeps the bank’s text in the note', () => {
  expect(planRows(['CARD PAYMENT TO CORNER BAKERY 0412 LEEDS,4.35,']).rows).toMatchObject([
    {
      kind: 'expense',
      amountMinor: 435,
      merchant: 'Corner Bakery',
      note: 'CARD PAYMENT TO CORNER BAKERY 0412 LEEDS',
    },
  ]);
});

describe('the category', () => {
  test('comes first from the user’s history', () => {
    const ledger = buildLedger({
      expenses: [{ merchant: 'corner bakery', categoryId: health.id }],
    });
    expect(planRows(['CORNER BAKERY,4,,Shopping'], ledger).rows[0].categoryId).toBe(health.id);
  });

  test('comes next from the file', () => {
    expect(planRows(['CORNER BAKERY,4,,Everyday:Shopping']).rows[0].categoryId).toBe(shopping.id);
  });

  test('comes last from the merchant’s words', () => {
    expect(planRows(['CORNER BAKERY,4,,Misc']).rows[0].categoryId).toBe(food.id);
  });

  test('is never one that the user has deleted', () => {
    const ledger = applyChanges(buildLedger(), [deleteRow('categories', food.id)]);
    expect(planRows(['CORNER BAKERY,4,'], ledger).rows[0].categoryId).toBe(other.id);
  });
});

test.each([
  ['NORTHWIND SALARY', 'income'],
  ['A FRIEND', 'income'],
  ['REFUND HAT SHOP', 'refund'],
  ['SHOE SHOP 0042', 'refund'],
])('money in from %s is %s', (description, kind) => {
  expect(planRows(['SHOE SHOP 0017,60,', `${description},,20`]).rows[1].kind).toBe(kind);
});

test.each([
  ['TRANSFER TO SAVINGS,100,', 'transfer'],
  ['PAYMENT RECEIVED - THANK YOU,,100', 'repayment'],
  ['CREDIT CARD PAYMENT,100,', 'repayment'],
  ['SALARY TRANSFER,,100', null],
  ['CARD PAYMENT TO KIOSK,1,', null],
])('the reviewFlag of %s is %s', (row, reviewFlag) => {
  expect(planRows([row]).rows[0].reviewFlag).toBe(reviewFlag);
});

describe('a row in another currency', () => {
  test('is left out until it has a rate', () => {
    expect(planRows(['Kiosk,€10.00,'])).toMatchObject({
      rows: [],
      omitted: [{ reason: 'needsRate' }],
    });
  });

  test('becomes foreign spending at the user’s rate', () => {
    expect(
      planRows(['Kiosk,€10.00,'], buildLedger(), { rates: { EUR: '0.8555' } }).rows,
    ).toMatchObject([
      {
        amountMinor: 856,
        extras: { foreignAmountMinor: 1000, foreignCurrency: 'EUR', exchangeRate: '0.8555' },
      },
    ]);
  });

  test('has no plan while its symbol could be one of several currencies', () => {
    expect(planRows(['Kiosk,$10.00,'])).toBeNull();
  });
});

test('a shared symbol is the account’s own currency if it can be', () => {
  const ledger = buildLedger({ user: { currency: 'CAD' } });
  expect(planRows(['Kiosk,$10.00,'], ledger).rows).toMatchObject([{ amountMinor: 1000 }]);
});

test.each([
  ['2026-03-14,Yacht,-10000000.01', 'outOfRange'],
  ['2026-03-14,Kiosk,-0.1234', 'tooPrecise'],
  ['2028-01-09,Kiosk,-1', 'future'],
])('%s is left out as %s', (line, reason) => {
  const { plan } = buildDraft(buildLedger(), ['Date,Description,Amount', line]);
  expect(plan).toMatchObject({ rows: [], omitted: [{ reason }] });
});

describe('an expense typed by hand', () => {
  const typed = { merchant: 'Coffee', amountMinor: 300, date: '2026-03-12' };

  function listReviewFlags(expenses, rows) {
    return planRows(rows, buildLedger({ expenses })).rows.map(({ reviewFlag }) => reviewFlag);
  }

  test('flags one of two equal rows booked soon after it', () => {
    expect(listReviewFlags([typed], ['KIOSK,3,', 'KIOSK,3,'])).toEqual([
      { name: 'Coffee', date: '2026-03-12' },
      null,
    ]);
  });

  test('flags no row that is a week later', () => {
    expect(listReviewFlags([{ ...typed, date: '2026-03-07' }], ['KIOSK,3,'])).toEqual([null]);
  });

  test('matches by the sum of its foreign amounts when it is split', () => {
    const part = { ...typed, splitId: 'split', foreignAmountMinor: 400, foreignCurrency: 'EUR' };
    const ledger = buildLedger({ expenses: [part, part] });
    const { rows } = planRows(['KIOSK,€4.00,', 'KIOSK,€8.00,'], ledger, { rates: { EUR: '0.9' } });
    expect(rows.map(({ reviewFlag }) => reviewFlag)).toEqual([
      null,
      { name: 'Coffee', date: '2026-03-12' },
    ]);
  });

  test('matches by the sum of its parts when it is split', () => {
    const part = { ...typed, splitId: 'split' };
    expect(listReviewFlags([part, part], ['KIOSK,3,', 'KIOSK,6,'])).toEqual([
      null,
      { name: 'Coffee', date: '2026-03-12' },
    ]);
  });
});
