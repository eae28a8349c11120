import { unpackRows } from '@waypurse/domain/records/packing';
import { mapTables } from '@waypurse/domain/records/tableNames';
import { WriteService } from '@waypurse/server/src/records/WriteService';

import { buildWrite } from '../sampleRows';
import { describeOnBothStores, matchError } from './describeOnBothStores';

const PAGE_ROW_COUNT = 20;

describeOnBothStores('a pull', { limits: { pageRowCount: PAGE_ROW_COUNT } }, (api) => {
  const getIds = (rows) => rows.map(({ id }) => id).sort();

  async function createExpenses(rowCount) {
    const writes = Array.from({ length: rowCount }, () => buildWrite('create', 'expenses'));
    const [{ rows }] = await api.account.pushActions([writes]);
    return rows;
  }

  test('of a table that never had a row is empty', async () => {
    expect(await api.account.fetchBody('GET', '/expenses')).toEqual({
      rows: [],
      cursor: null,
      since: null,
      minorDigits: 2,
    });
  });

  test('pages through rows and tombstones that share a stamp, each once', async () => {
    const writes = Array.from({ length: 50 }, (_, index) =>
      buildWrite(index % 2 ? 'create' : 'delete', 'expenses'),
    );
    await api.account.pushActions([writes]);
    const { rows } = await api.account.pullTable('expenses');
    expect(getIds(rows)).toEqual(getIds(writes.map(({ row }) => row)));
  });

  test('gives a cursor and no since while rows remain', async () => {
    await createExpenses(PAGE_ROW_COUNT + 1);
    expect(await api.account.fetchBody('GET', '/expenses')).toMatchObject({
      cursor: expect.any(String),
      since: null,
    });
  });

  test('ends on a page that is exactly full', async () => {
    const [{ syncedAt }] = await createExpenses(PAGE_ROW_COUNT);
    expect(await api.account.fetchBody('GET', '/expenses')).toMatchObject({
      cursor: null,
      since: syncedAt,
    });
  });

  test('with nothing new keeps its since', async () => {
    const { syncedAt } = await api.account.createRow('expenses');
    await api.account.createRow('events');
    expect(await api.account.pullTable('expenses', syncedAt)).toEqual({
      rows: [],
      since: syncedAt,
    });
  });

  test('ends on the stamp that /changes reports', async () => {
    await api.account.createRow('expenses');
    expect(await api.account.fetchBody('GET', '/changes')).toEqual({
      ...mapTables(() => null),
      users: (await api.account.pullTable('users')).since,
      categories: (await api.account.pullTable('categories')).since,
      expenses: (await api.account.pullTable('expenses')).since,
    });
  });

  test('delivers a late row whose updatedAt is before since', async () => {
    const { syncedAt } = await api.account.createRow('expenses');
    const lateRow = await api.account.createRow('expenses', { updatedAt: '2020-01-01T00:00:00Z' });
    expect((await api.account.pullTable('expenses', syncedAt)).rows).toEqual([lateRow]);
  });

  test('delivers a row that was written after the server’s clock went back', async () => {
    const { syncedAt } = await api.account.createRow('expenses');
    api.server.clock.advanceBy(-3_600_000);
    const laterRow = await api.account.createRow('expenses');
    expect((await api.account.pullTable('expenses', syncedAt)).rows).toEqual([laterRow]);
  });

  test('misses no row while eight independent writers commit', async () => {
    const pulledRows = [];
    let since = null;
    const pullNewRows = async () => {
      const pull = await api.account.pullTable('expenses', since);
      pulledRows.push(...pull.rows);
      since = pull.since;
    };
    // Each writer has its own service, as each server process does.
    const writeExpenses = async () => {
      const service = new WriteService(api.server.parts);
      for (let count = 0; count < 25; count += 1) {
        await service.applyWrite(api.account.session.user.id, buildWrite('create', 'expenses'));
      }
    };

    let isWriting = true;
    const writers = Promise.all(Array.from({ length: 8 }, writeExpenses)).finally(() => {
      isWriting = false;
    });
    while (isWriting) await pullNewRows();
    await writers;
    await pullNewRows();

    expect(pulledRows).toHaveLength(200);
  });

  test('in packed format holds the same rows and tombstones', async () => {
    const [live, deleted] = await createExpenses(2);
    const { updatedAt } = await api.account.fetchBody('DELETE', `/expenses/${deleted.id}`);
    const page = await api.account.fetchBody('GET', '/expenses?format=packed');
    expect(unpackRows('expenses', page.packedRows)).toEqual([
      { ...live, userId: undefined, syncedAt: undefined },
    ]);
    expect(page.tombstones).toEqual([{ id: deleted.id, updatedAt, deletedAt: updatedAt }]);
  });

  test.each(['since', 'cursor', 'format'])('names an invalid %s', async (parameter) => {
    const reply = await api.account.send('GET', `/expenses?${parameter}=invalid`);
    expect(reply).toMatchObject(matchError(400, 'invalid_field', parameter));
  });
});
