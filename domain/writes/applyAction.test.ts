import { randomUUID } from 'node:crypto';

import { applyActions, buildLedger, buildRow } from '../../test/support/ledger';
import { findRow, getUser, listRows } from '../ledger/ledger';
import { DEFAULT_CATEGORIES, OTHER_CATEGORY_ID } from '../records/defaultCategories';

const id = randomUUID();
const parentId = randomUUID();

/** A write to the row `id`, stamped `second` seconds into 2027. */
function buildWrite(op, table, second, values = {}) {
  const updatedAt = `2027-01-01T00:00:0${second}.000Z`;
  return { op, table, row: buildRow(table, { id, updatedAt, ...values }) };
}

function applyWrites(ledger, ...writes) {
  return applyActions(ledger, ...writes.map((write) => [write]));
}

describe('conflicts', () => {
  // Each write's amount is its second, so the stored amount names the winner.
  test.each([
    ['a create on a live id changes nothing', ['create 1', 'create 2'], 1],
    ['a newer update wins', ['create 1', 'update 2'], 2],
    ['an older update loses', ['create 1', 'update 3', 'update 2'], 3],
    ['a delete that is older than the row loses', ['create 1', 'update 3', 'delete 2'], 3],
    ['an update never revives a tombstone', ['create 1', 'delete 2', 'update 3'], undefined],
    ['a retried create never revives a tombstone', ['create 1', 'delete 1', 'create 1'], undefined],
    ['a newer create revives a tombstone', ['create 1', 'delete 2', 'create 3'], 3],
    ['a repeated delete spares a revived row', ['create 1', 'delete 2', 'create 3', 'delete 2'], 3],
  ])('%s', (_name, steps, expectedAmount) => {
    const writes = steps.map((step) => {
      const [op, second] = step.split(' ');
      return buildWrite(op, 'expenses', second, { amountMinor: Number(second) });
    });
    const ledger = applyWrites(buildLedger(), ...writes);
    expect(findRow(ledger, 'expenses', id)?.amountMinor).toBe(expectedAmount);
  });

  test('the newer of two creates wins for a budget', () => {
    const ledger = applyWrites(
      buildLedger(),
      buildWrite('create', 'budgets', 1, { limitMinor: 100 }),
      buildWrite('create', 'budgets', 2, { limitMinor: 200 }),
    );
    expect(findRow(ledger, 'budgets', id).limitMinor).toBe(200);
  });
});

describe('links', () => {
  const deleteFood = buildWrite('delete', 'categories', 1, { id: DEFAULT_CATEGORIES.food.id });
  const deleteVehicle = buildWrite('delete', 'vehicles', 1, { id: parentId });

  test('deleting a category moves its expenses to Other', () => {
    const ledger = applyWrites(buildLedger({ expenses: [{ id }] }), deleteFood);
    expect(findRow(ledger, 'expenses', id).categoryId).toBe(OTHER_CATEGORY_ID);
  });

  test('deleting a category deletes its budgets', () => {
    expect(listRows(applyWrites(buildLedger({ budgets: [{}] }), deleteFood), 'budgets')).toEqual(
      [],
    );
  });

  test('Other cannot be deleted, even after a rename', () => {
    const rename = buildWrite('update', 'categories', 1, { id: OTHER_CATEGORY_ID, name: 'Misc' });
    const remove = buildWrite('delete', 'categories', 2, { id: OTHER_CATEGORY_ID });
    expect(() => applyWrites(buildLedger(), rename, remove)).toThrow('Can’t be deleted');
  });

  test.each(['expenses', 'reminders'])('deleting a vehicle unlinks its %s', (table) => {
    const before = buildLedger({
      vehicles: [{ id: parentId }],
      [table]: [{ id, vehicleId: parentId }],
    });
    expect(findRow(applyWrites(before, deleteVehicle), table, id).vehicleId).toBeNull();
  });

  test.each(['mileage-logs', 'vehicle-documents'])('deleting a vehicle deletes its %s', (table) => {
    const before = buildLedger({
      vehicles: [{ id: parentId }],
      [table]: [{ vehicleId: parentId }],
    });
    expect(listRows(applyWrites(before, deleteVehicle), table)).toEqual([]);
  });

  test('a link to a missing parent becomes null, and a missing category Other', () => {
    const write = buildWrite('create', 'expenses', 1, { eventId: parentId, categoryId: parentId });
    expect(findRow(applyWrites(buildLedger(), write), 'expenses', id)).toMatchObject({
      eventId: null,
      categoryId: OTHER_CATEGORY_ID,
    });
  });

  test('an edit made before a cascade, and sent after it, still applies', () => {
    const lateDelete = buildWrite('delete', 'categories', 5, { id: DEFAULT_CATEGORIES.food.id });
    const edit = buildWrite('update', 'expenses', 2, { amountMinor: 777 });
    const ledger = applyWrites(buildLedger({ expenses: [{ id }] }), lateDelete, edit);
    expect(findRow(ledger, 'expenses', id)).toMatchObject({
      amountMinor: 777,
      categoryId: OTHER_CATEGORY_ID,
    });
  });
});

describe('actions', () => {
  test('a failed expectation applies none of the action', () => {
    const before = buildLedger({ reminders: [{ id: parentId, status: 'done' }] });
    const complete = buildWrite('update', 'reminders', 1, { id: parentId, status: 'done' });
    const action = [
      buildWrite('create', 'expenses', 1),
      { ...complete, expect: [{ status: 'pending' }] },
    ];
    expect(listRows(applyActions(before, action), 'expenses')).toEqual([]);
  });

  describe('with an expectation, on a reminder that was changed later', () => {
    const updatedAt = '2027-01-01T00:00:05.000Z';
    const before = buildLedger({ reminders: [{ id: parentId, updatedAt }] });
    const complete = buildWrite('update', 'reminders', 1, { id: parentId, status: 'done' });
    const action = [
      { ...complete, expect: [{ status: 'pending' }] },
      buildWrite('create', 'expenses', 1),
    ];

    test('every write wins if one does', () => {
      expect(findRow(applyActions(before, action), 'reminders', parentId).status).toBe('done');
    });

    test('nothing changes if every write loses', () => {
      const after = applyActions(before, [buildWrite('delete', 'expenses', 5)], action);
      expect(findRow(after, 'reminders', parentId).status).toBe('pending');
    });
  });

  test('an update cannot change a field that the server owns', () => {
    const before = buildLedger({ user: { id } });
    const write = buildWrite('update', 'users', 1, { currency: 'JPY', monthStartDay: 25 });
    expect(getUser(applyWrites(before, write))).toMatchObject({
      currency: 'GBP',
      monthStartDay: 25,
    });
  });
});
