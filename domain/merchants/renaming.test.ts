import { applyActions, applyChanges, buildLedger, stampChanges } from '../../test/support/ledger';
import { listRows } from '../ledger/ledger';
import { updateRow } from '../writes/changes';
import { buildMerchantRename, findMergeTarget, suggestMergeTargets } from './renaming';

const ledger = buildLedger({
  expenses: ['Café Luna', 'cafe luna', 'CAFE LUNA LTD', 'Grocer'].map((merchant) => ({ merchant })),
  reminders: [{ merchant: 'cafe  luna' }, { title: 'Café Luna' }, { title: 'Water' }],
});

function listMerchantsAfterRename(table, oldName, newName) {
  const renamed = applyChanges(ledger, buildMerchantRename(ledger, oldName, newName));
  return listRows(ledger, table).map(
    ({ id }) => listRows(renamed, table).find((row) => row.id === id).merchant,
  );
}

test('a rename covers every spelling of the merchant', () => {
  expect(listMerchantsAfterRename('expenses', 'Café Luna', 'Luna')).toEqual([
    'Luna',
    'Luna',
    'CAFE LUNA LTD',
    'Grocer',
  ]);
});

test('a merge gives both merchants the new spelling', () => {
  expect(listMerchantsAfterRename('expenses', 'CAFE LUNA LTD', 'Café Luna')).toEqual([
    'Café Luna',
    'Café Luna',
    'Café Luna',
    'Grocer',
  ]);
});

test('a rename covers the reminders that have the name as merchant or title', () => {
  expect(listMerchantsAfterRename('reminders', 'Café Luna', 'Luna')).toEqual([
    'Luna',
    'Luna',
    null,
  ]);
});

test('a rename does not reopen a reminder that another phone completed earlier', () => {
  const [{ id }] = listRows(ledger, 'reminders');
  const completion = stampChanges(
    ledger,
    [updateRow('reminders', id, { status: 'done' })],
    '2026-06-15T09:00:00.000Z',
  );
  const rename = stampChanges(ledger, buildMerchantRename(ledger, 'Café Luna', 'Luna'));

  const reminders = listRows(applyActions(ledger, completion, rename), 'reminders');

  expect(reminders.find((reminder) => reminder.id === id).status).toBe('done');
});

test('a change of case is not a merge', () => {
  expect(findMergeTarget(ledger, 'Grocer', 'GROCER')).toBeUndefined();
});

test('the merchants that share its first word are suggested for a merge', () => {
  expect(suggestMergeTargets(ledger, 'CAFE LUNA LTD', 'CAFE LUNA LTD')).toMatchObject([
    { key: 'cafe luna' },
  ]);
});
