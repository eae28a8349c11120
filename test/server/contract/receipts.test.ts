import { randomUUID } from 'node:crypto';

import { describeOnBothStores } from './describeOnBothStores';

const SAVED_AT = '2027-01-08T10:00:00.000Z';

/** A create as the app sends it: dated, and without default values. */
function buildCreate(values = {}) {
  const identity = { id: randomUUID(), createdAt: SAVED_AT, updatedAt: SAVED_AT };
  const row = { ...identity, amountMinor: 450, date: '2026-01-08', ...values };
  return { op: 'create', table: 'expenses', row };
}

describeOnBothStores('the receipt of a batch', {}, (api) => {
  async function fetchReceipt(...writes) {
    const actions = writes.map((write) => [write]);
    return (await api.account.fetchBody('POST', '/batch?rows=none', { actions })).receipt;
  }

  test('gives the table’s stamp before and after it', async () => {
    const earlier = await api.account.createRow('expenses');
    expect(await fetchReceipt(buildCreate())).toEqual({
      previousStamps: { expenses: earlier.syncedAt },
      syncedAt: (await api.account.pullTable('expenses')).since,
    });
  });

  test.each([
    ['normalized', { id: randomUUID().toUpperCase() }],
    ['dated by the server', { updatedAt: undefined }],
    ['unlinked', { eventId: randomUUID() }],
    ['stored without an unknown field', { mood: 'happy' }],
    ['refused', { amountMinor: 0 }],
  ])('is absent if a row was %s', async (_case, values) => {
    expect(await fetchReceipt(buildCreate(), buildCreate(values))).toBeUndefined();
  });

  test('is absent if a write lost its conflict', async () => {
    const create = buildCreate();
    await fetchReceipt(create);
    expect(await fetchReceipt(buildCreate({ id: create.row.id, amountMinor: 1 }))).toBeUndefined();
  });
});
