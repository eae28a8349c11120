import { applyActions, applyChanges, buildLedger, stampChanges } from '../../test/support/ledger';
import {
  buildChanges,
  buildDraft,
  importStatement,
  parseTable,
} from '../../test/support/statements';
import { listRows } from '../ledger/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { buildUndoChanges, listPastImports } from './changes';
import { NO_EDITS, setCategoryId, setIncluded, setInflowKind } from './review';
import { suggestAccountName } from './savedLayout';

const HEADER = 'Date,Description,Paid out,Paid in';
const COFFEE = '2026-03-14,KIOSK,3.00,';
const FARE = '2026-03-15,BUS,2.00,';
const GIFT = '2026-03-16,A FRIEND,,20.00';

function importFiles(...files) {
  return files.reduce(
    (ledger, lines) => importStatement(ledger, [HEADER, ...lines]),
    buildLedger(),
  );
}

function importWithEdits(lines, edit) {
  const ledger = buildLedger();
  const draft = buildDraft(ledger, [HEADER, ...lines]);
  return applyChanges(ledger, buildChanges(ledger, draft, edit(draft.plan.rows[0])));
}

function listMerchants(ledger) {
  return listRows(ledger, 'expenses')
    .map(({ merchant }) => merchant)
    .sort();
}

function undoLastImport(ledger) {
  return applyChanges(ledger, buildUndoChanges(ledger, listRows(ledger, 'imports').at(-1).id));
}

describe('duplicates', () => {
  test('the same file twice has no new rows', () => {
    const { plan } = buildDraft(importFiles([COFFEE, GIFT]), [HEADER, COFFEE, GIFT]);
    expect(plan).toMatchObject({
      rows: [],
      omitted: [{ reason: 'duplicate' }, { reason: 'duplicate' }],
    });
  });

  test('overlapping files add each row once', () => {
    expect(listMerchants(importFiles([COFFEE], [FARE, COFFEE, COFFEE]))).toEqual([
      'Bus',
      'Kiosk',
      'Kiosk',
    ]);
  });

  test('two equal rows in one file are two', () => {
    expect(listMerchants(importFiles([COFFEE, COFFEE]))).toEqual(['Kiosk', 'Kiosk']);
  });

  test('equal rows of two accounts are two', () => {
    const ledger = importStatement(importFiles([FARE]), [HEADER, FARE], { accountName: 'Card' });
    expect(listMerchants(ledger)).toEqual(['Bus', 'Bus']);
  });

  test('a row saved as a refund does not come back as income', () => {
    const ledger = importWithEdits([GIFT], (row) => setInflowKind(NO_EDITS, row, 'refund'));
    expect(listRows(importStatement(ledger, [HEADER, GIFT]), 'incomes')).toEqual([]);
  });

  test('a row that another file of the account words differently is flagged', () => {
    const { plan } = buildDraft(importFiles([FARE]), [HEADER, '2026-03-15,CITY TRANSIT,2.00,']);
    expect(plan.rows).toMatchObject([{ reviewFlag: { name: 'Bus' } }]);
  });

  test('an id does not depend on decimals, currency or rate', () => {
    const inYen = buildLedger({ user: { currency: 'JPY', minorDigits: 0 } });
    const foreign = buildDraft(inYen, [HEADER, FARE], { currency: 'EUR', rates: { EUR: '160' } });
    expect(foreign.plan.rows[0].id).toBe(buildDraft(buildLedger(), [HEADER, FARE]).plan.rows[0].id);
  });
});

describe('the review', () => {
  test('a likely transfer is not saved', () => {
    expect(listMerchants(importFiles([FARE, '2026-03-15,TRANSFER TO SAVINGS,50,']))).toEqual([
      'Bus',
    ]);
  });

  test('an unticked row is not saved', () => {
    const ledger = importWithEdits([COFFEE, FARE], (row) => setIncluded(NO_EDITS, [row], false));
    expect(listMerchants(ledger)).toEqual(['Bus']);
  });

  test('a chosen category applies to every row of the merchant', () => {
    const categoryId = DEFAULT_CATEGORIES.health.id;
    const ledger = importWithEdits([COFFEE, COFFEE], (row) =>
      setCategoryId(NO_EDITS, row, categoryId),
    );
    expect(listRows(ledger, 'expenses')).toMatchObject([{ categoryId }, { categoryId }]);
  });
});

describe('undo', () => {
  test('deletes the rows of that import only', () => {
    const ledger = undoLastImport(importFiles([COFFEE], [COFFEE, FARE, GIFT]));
    expect([listMerchants(ledger), listRows(ledger, 'incomes')]).toEqual([['Kiosk'], []]);
  });

  test('deletes the import itself', () => {
    expect(listRows(undoLastImport(importFiles([COFFEE])), 'imports')).toEqual([]);
  });

  test('lets the file be imported again', () => {
    const ledger = importStatement(undoLastImport(importFiles([COFFEE])), [HEADER, COFFEE]);
    expect(listMerchants(ledger)).toEqual(['Kiosk']);
  });
});

describe('an undo on another phone, after only the first row has arrived', () => {
  const empty = buildLedger();
  const writes = stampChanges(
    empty,
    buildChanges(empty, buildDraft(empty, [HEADER, COFFEE, FARE])),
  );
  const undone = undoLastImport(applyActions(empty, writes.slice(0, 2)));

  test('removes the import from the past imports', () => {
    expect(listPastImports(undone)).toEqual([]);
  });

  test('lets the rows that arrive later be undone too', () => {
    const finished = applyActions(undone, writes.slice(2));
    const [{ id }] = listPastImports(finished);
    expect(listMerchants(applyChanges(finished, buildUndoChanges(finished, id)))).toEqual([]);
  });
});

describe('a saved layout', () => {
  const header = 'Date,Description,Shop,Amount';
  const nextFile = [header, '05/06/2026,x,Bus,2.00'];
  const answers = { dateOrder: 'MDY', signConvention: 'positive', roles: { 2: 'payee' } };
  const ledger = importStatement(buildLedger(), [header, '03/04/2026,x,Kiosk,3.00'], answers);

  test('answers for the account’s next file', () => {
    expect(buildDraft(ledger, nextFile).plan.rows).toMatchObject([
      { date: '2026-05-06', kind: 'expense', merchant: 'Bus' },
    ]);
  });

  test('does not answer for another account', () => {
    expect(buildDraft(ledger, nextFile, { accountName: 'Card' }).statement.questions).toHaveLength(
      2,
    );
  });

  test('suggests its account', () => {
    expect(suggestAccountName(ledger, parseTable(nextFile))).toBe('Current');
  });

  test('keeps its signs for a month of mostly money in', () => {
    const { plan } = buildDraft(ledger, [header, '05/06/2026,x,A friend,-2.00']);
    expect(plan.rows).toMatchObject([{ kind: 'income' }]);
  });
});
