import { randomUUID } from 'node:crypto';

import { OTHER_CATEGORY_ID } from '@waypurse/domain/records/defaultCategories';
import { TABLE_METADATA } from '@waypurse/domain/records/schema';
import { TABLE_NAMES } from '@waypurse/domain/records/tableNames';

import { SAMPLE_VALUES } from '../sampleRows';
import { SessionClient } from '../SessionClient';
import { describeOnBothStores, matchError, matchTombstone } from './describeOnBothStores';

const CREATABLE_TABLES = TABLE_NAMES.filter((table) => table !== 'users');
const LINKS = TABLE_NAMES.flatMap((table) =>
  TABLE_METADATA[table].links.map((link) => ({ table, ...link })),
);
const CASCADING_LINKS = LINKS.filter(({ onDelete }) => onDelete === 'cascade');
const DETACHING_LINKS = LINKS.filter(({ onDelete }) => onDelete !== 'cascade');

describeOnBothStores('every table', {}, (api) => {
  let stranger: SessionClient;
  beforeEach(async () => {
    stranger = await SessionClient.signUp(api.server.url);
  });

  describe.each(CREATABLE_TABLES)('%s', (table) => {
    let row;
    beforeEach(async () => {
      row = await api.account.createRow(table);
    });

    test('a created row is pulled whole', async () => {
      const fields = [...Object.keys(TABLE_METADATA[table].defaults), 'userId', 'syncedAt'];
      expect(Object.keys(row)).toEqual(fields);
      expect(row).toMatchObject({ ...SAMPLE_VALUES[table], userId: api.account.session.user.id });
      expect(await api.account.findRow(table, row.id)).toEqual(row);
    });

    test('an updated row is pulled again', async () => {
      const update = { ...row, updatedAt: '2027-06-01T00:00:00.000Z' };
      await api.account.fetchBody('PUT', `/${table}/${row.id}`, update);
      const { rows, since } = await api.account.pullTable(table, row.syncedAt);
      expect(rows).toEqual([{ ...update, syncedAt: since }]);
    });

    test('a deleted row is pulled as a tombstone with no content', async () => {
      const tombstone = await api.account.fetchBody('DELETE', `/${table}/${row.id}`);
      expect(Object.keys(tombstone)).toEqual([
        'id',
        'updatedAt',
        'deletedAt',
        'userId',
        'syncedAt',
      ]);
      expect((await api.account.pullTable(table, row.syncedAt)).rows).toEqual([tombstone]);
    });

    test('another user cannot read a row', async () => {
      expect(await stranger.findRow(table, row.id)).toBeUndefined();
    });

    test('another user cannot change a row', async () => {
      const reply = await stranger.send('PUT', `/${table}/${row.id}`, { ...row, updatedAt: null });
      expect(reply).toMatchObject(matchError(404, 'not_found', 'id'));
      expect(await api.account.findRow(table, row.id)).toEqual(row);
    });

    test('another user cannot replace a row by creating its id', async () => {
      await stranger.send('POST', `/${table}`, { ...row, updatedAt: null });
      expect(await api.account.findRow(table, row.id)).toEqual(row);
    });

    test('another user cannot delete a row', async () => {
      await stranger.fetchBody('DELETE', `/${table}/${row.id}`);
      expect(await api.account.findRow(table, row.id)).toEqual(row);
    });
  });

  test('a user reads only their own user row', async () => {
    expect((await stranger.pullTable('users')).rows).toMatchObject([stranger.session.user]);
  });

  test('another user cannot change a user row', async () => {
    const reply = await stranger.send(
      'PUT',
      `/users/${api.account.session.user.id}`,
      SAMPLE_VALUES.users,
    );
    expect(reply).toMatchObject(matchError(404, 'not_found', 'id'));
  });

  test('the Other category cannot be deleted', async () => {
    const reply = await api.account.send('DELETE', `/categories/${OTHER_CATEGORY_ID}`);
    expect(reply).toMatchObject(matchError(403, 'not_allowed', 'id'));
  });

  describe.each(CASCADING_LINKS)('$field of $table', ({ table, field, parent }) => {
    test('deleting the parent deletes the row', async () => {
      const parentRow = await api.account.createRow(parent);
      const row = await api.account.createRow(table, { [field]: parentRow.id });
      await api.account.fetchBody('DELETE', `/${parent}/${parentRow.id}`);
      expect((await api.account.pullTable(table, row.syncedAt)).rows).toMatchObject([
        matchTombstone(row.id),
      ]);
    });

    test('a link to another user’s row is refused', async () => {
      const parentRow = await api.account.createRow(parent);
      const reply = await stranger.sendCreate(table, {
        ...SAMPLE_VALUES[table],
        id: randomUUID(),
        [field]: parentRow.id,
      });
      expect(reply).toMatchObject(matchError(404, 'not_found', field));
    });
  });

  describe.each(DETACHING_LINKS)('$field of $table', ({ table, field, parent }) => {
    const detached = { [field]: parent === 'categories' ? OTHER_CATEGORY_ID : null };

    test('deleting the parent keeps the row and detaches it', async () => {
      const parentRow = await api.account.createRow(parent);
      const row = await api.account.createRow(table, { [field]: parentRow.id });
      await api.account.fetchBody('DELETE', `/${parent}/${parentRow.id}`);
      const { rows, since } = await api.account.pullTable(table, row.syncedAt);
      expect(rows).toEqual([{ ...row, ...detached, syncedAt: since }]);
    });

    test('a link to another user’s row is dropped', async () => {
      const parentRow = await api.account.createRow(parent);
      expect(await stranger.createRow(table, { [field]: parentRow.id })).toMatchObject(detached);
    });
  });
});
