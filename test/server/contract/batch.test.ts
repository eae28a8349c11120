import { MAX_BATCH_BYTES, MAX_BATCH_WRITES } from '@waypurse/domain/writes/write';

import { buildWrite } from '../sampleRows';
import { describeOnBothStores, matchError, matchTombstone } from './describeOnBothStores';

const buildExpense = (values = {}) => buildWrite('create', 'expenses', values);

describeOnBothStores('a batch', {}, (api) => {
  const pullExpenses = async () => (await api.account.pullTable('expenses')).rows;

  function buildCompletion(reminder) {
    const update = buildWrite('update', 'reminders', { id: reminder.id, status: 'done' });
    return [
      { ...update, expect: [{ status: 'pending' }] },
      buildExpense({ reminderId: reminder.id }),
    ];
  }

  test('applies its actions in order, and answers each with the rows that it left', async () => {
    const create = buildExpense({ amountMinor: 1 });
    const { id } = create.row;
    const results = await api.account.pushActions([
      [create],
      [buildWrite('update', 'expenses', { id, amountMinor: 2 })],
      [buildWrite('delete', 'expenses', { id })],
    ]);
    expect(results).toMatchObject([
      { rows: [{ amountMinor: 1 }] },
      { rows: [{ amountMinor: 2 }] },
      { rows: [matchTombstone(id)] },
    ]);
  });

  test('applies undated writes to one row in the order of their action', async () => {
    const create = buildExpense({ amountMinor: 1 });
    await api.account.pushActions([
      [create, buildWrite('update', 'expenses', { ...create.row, amountMinor: 2 })],
    ]);
    expect(await pullExpenses()).toMatchObject([{ amountMinor: 2 }]);
  });

  test('reports a refused action and applies the others', async () => {
    const results = await api.account.pushActions([
      [buildExpense()],
      [buildExpense({ amountMinor: 0 })],
      [buildExpense()],
    ]);
    expect(results[1]).toMatchObject(matchError(400, 'invalid_field', 'amountMinor').body);
    expect(await pullExpenses()).toHaveLength(2);
  });

  test('applies no write of an action that a rule refuses', async () => {
    const { vehicleId } = await api.account.createRow('mileage-logs', { reading: 12_000 });
    const lowReading = buildWrite('create', 'mileage-logs', { vehicleId, reading: 11_000 });
    const [result] = await api.account.pushActions([[buildExpense(), lowReading]]);
    expect(result).toMatchObject(matchError(400, 'invalid_field', 'reading').body);
    expect(await pullExpenses()).toEqual([]);
  });

  test('logs one expense when two phones complete the same reminder', async () => {
    const reminder = await api.account.createRow('reminders');
    await Promise.all([1, 2].map(() => api.account.pushActions([buildCompletion(reminder)])));
    expect(await pullExpenses()).toHaveLength(1);
  });

  test('answers a failed expectation with the stored rows', async () => {
    const reminder = await api.account.createRow('reminders', { status: 'dismissed' });
    expect(await api.account.pushActions([buildCompletion(reminder)])).toEqual([
      { rows: [reminder] },
    ]);
  });

  test('deletes the pending occurrence of a series that is ended', async () => {
    const first = await api.account.createRow('reminders', { status: 'done' });
    const next = await api.account.createRow('reminders', { seriesId: first.id });
    await api.account.pushActions([
      [{ ...buildWrite('delete', 'reminders', { id: first.id }), scope: 'series' }],
    ]);
    expect(await api.account.findRow('reminders', next.id)).toMatchObject(matchTombstone(next.id));
  });

  test('changes no stamp when it is repeated', async () => {
    const actions = [[buildExpense({ updatedAt: '2027-01-01T10:00:00.000Z' })]];
    await api.account.pushActions(actions);
    const changes = await api.account.fetchBody('GET', '/changes');
    await api.account.pushActions(actions);
    expect(await api.account.fetchBody('GET', '/changes')).toEqual(changes);
  });

  test('is unaffected by a concurrent batch that is refused whole', async () => {
    const replies = await Promise.all(
      [2, 4, 2, 4, 2].map((minorDigits) =>
        api.account.send('POST', '/batch', { actions: [[buildExpense()]], minorDigits }),
      ),
    );
    expect(replies.map(({ status }) => status)).toEqual([200, 400, 200, 400, 200]);
    expect(await pullExpenses()).toHaveLength(3);
  });

  test('omits the rows with rows=none', async () => {
    const body = await api.account.fetchBody('POST', '/batch?rows=none', {
      actions: [[buildExpense()]],
    });
    expect(body).toEqual({ results: [{ rows: [] }] });
  });

  test.each([
    ['op', { op: 'upsert' }],
    ['table', { table: 'accounts' }],
    ['table', { table: 'constructor' }],
    ['row', { row: [] }],
    ['scope', { scope: 'all' }],
    ['expect', { expect: { kind: 'refund' } }],
    ['expect', { expect: [null] }],
    ['expect', { expect: [{ unknownField: 1 }] }],
    ['expect.kind', { expect: [{ kind: 'gift' }] }],
  ])('names an invalid %s in %j', async (field, overrides) => {
    const [result] = await api.account.pushActions([[{ ...buildExpense(), ...overrides }]]);
    expect(result).toMatchObject(matchError(400, 'invalid_field', field).body);
  });

  test.each([
    [MAX_BATCH_WRITES, 200],
    [MAX_BATCH_WRITES + 1, 413],
  ])('of %i writes gets %i', async (writeCount, expectedStatus) => {
    const actions = [Array.from({ length: writeCount }, () => buildExpense())];
    expect((await api.account.send('POST', '/batch?rows=none', { actions })).status).toBe(
      expectedStatus,
    );
  });

  test('of more than 8 MB is refused', async () => {
    const reply = await api.account.send('POST', '/batch', {
      actions: [],
      padding: 'x'.repeat(MAX_BATCH_BYTES),
    });
    expect(reply).toMatchObject(matchError(413, 'too_large'));
  });
});
