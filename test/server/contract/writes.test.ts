import { randomUUID } from 'node:crypto';

import { OTHER_CATEGORY_ID } from '@waypurse/domain/records/defaultCategories';

import { SAMPLE_VALUES } from '../sampleRows';
import { describeOnBothStores, matchError, matchTombstone } from './describeOnBothStores';

const EARLIER = '2027-01-01T09:00:00.000Z';
const STORED = '2027-01-01T10:00:00.000Z';
const LATER = '2027-01-01T11:00:00.000Z';
const LATEST = '2027-01-01T12:00:00.000Z';

describeOnBothStores('single writes', {}, (api) => {
  const postExpense = (values) =>
    api.account.send('POST', '/expenses', { ...SAMPLE_VALUES.expenses, ...values });

  describe('conflicts', () => {
    let expense;
    const updateExpense = (values) =>
      api.account.fetchBody('PUT', `/expenses/${expense.id}`, { ...expense, ...values });
    const deleteExpense = (updatedAt) =>
      api.account.fetchBody('DELETE', `/expenses/${expense.id}?updatedAt=${updatedAt}`);

    beforeEach(async () => {
      expense = await api.account.createRow('expenses', { updatedAt: STORED });
    });

    test('a repeated create returns the stored row', async () => {
      expect((await postExpense({ id: expense.id, amountMinor: 1 })).body).toEqual(expense);
    });

    test('a newer update wins', async () => {
      await updateExpense({ amountMinor: 1, updatedAt: LATER });
      expect(await api.account.findRow('expenses', expense.id)).toMatchObject({ amountMinor: 1 });
    });

    test('an older update returns the stored row', async () => {
      expect(await updateExpense({ amountMinor: 1, updatedAt: EARLIER })).toEqual(expense);
    });

    test('an update without updatedAt beats a row from a phone whose clock is ahead', async () => {
      await updateExpense({ updatedAt: '2030-01-01T00:00:00.000Z' });
      expect(await updateExpense({ amountMinor: 1, updatedAt: undefined })).toMatchObject({
        amountMinor: 1,
        updatedAt: '2030-01-01T00:00:00.001Z',
      });
    });

    test('an update takes its id from the path', async () => {
      expect(await updateExpense({ id: randomUUID(), updatedAt: LATER })).toMatchObject({
        id: expense.id,
        updatedAt: LATER,
      });
    });

    test('an older delete returns the stored row', async () => {
      expect(await deleteExpense(EARLIER)).toEqual(expense);
    });

    test('a repeated delete returns the same tombstone', async () => {
      const tombstone = await deleteExpense(LATER);
      expect(await deleteExpense(LATEST)).toEqual(tombstone);
    });

    test('neither an update nor a retried create revives a deleted row', async () => {
      await deleteExpense(LATER);
      expect(await updateExpense({ updatedAt: LATEST })).toMatchObject(matchTombstone(expense.id));
      expect((await postExpense(expense)).body).toMatchObject(matchTombstone(expense.id));
    });

    test('a newer create replaces the tombstone', async () => {
      await deleteExpense(LATER);
      await postExpense({ ...expense, updatedAt: LATEST });
      const { rows, since } = await api.account.pullTable('expenses');
      expect(rows).toEqual([{ ...expense, updatedAt: LATEST, syncedAt: since }]);
    });
  });

  describe('validation', () => {
    test.each([
      ['amountMinor', 0],
      ['amountMinor', 1.5],
      ['amountMinor', '12'],
      ['amountMinor', 1_000_000_001],
      ['amountMinor', 1e30],
      ['date', '2026-02-30'],
      ['date', '2028-01-10'],
      ['merchant', 'a\0b'],
      ['merchant', '\ud83d'],
      ['merchant', { __isYupRef: true }],
      ['eventId', 'not-a-uuid'],
      ['updatedAt', 'yesterday'],
    ])('%s of %j is refused by name', async (field, value) => {
      expect(await postExpense({ [field]: value })).toMatchObject(
        matchError(400, 'invalid_field', field),
      );
    });

    test.each([
      ['amountMinor', 1_000_000_000],
      ['date', '1900-01-01'],
      ['createdAt', '1900-01-01T00:00:00.010Z'],
      ['createdAt', '2999-12-31T23:59:59.999Z'],
      ['merchant', 'NULL'],
      ['merchant', ''],
      ['note', ` {"a",'b'} \\ $1 %s\n\t👩‍👩‍👧 `],
    ])('%s of %j is stored unchanged', async (field, value) => {
      const { id } = await api.account.createRow('expenses', { [field]: value });
      expect(await api.account.findRow('expenses', id)).toMatchObject({ [field]: value });
    });

    test('a date one year ahead in the easternmost time zone is accepted', async () => {
      expect((await postExpense({ date: '2028-01-09' })).status).toBe(200);
    });
  });

  describe('rules across rows', () => {
    test('a budget posted twice without an id is one row with the newer limit', async () => {
      await api.account.createRow('budgets', { categoryId: OTHER_CATEGORY_ID, limitMinor: 100 });
      await api.account.createRow('budgets', { categoryId: OTHER_CATEGORY_ID, limitMinor: 200 });
      expect((await api.account.pullTable('budgets')).rows).toMatchObject([{ limitMinor: 200 }]);
    });

    test('a reading of 11,000 after 12,000 is refused', async () => {
      const { vehicleId } = await api.account.createRow('mileage-logs', { reading: 12_000 });
      const reply = await api.account.send('POST', '/mileage-logs', {
        vehicleId,
        date: '2026-04-01',
        reading: 11_000,
      });
      expect(reply).toMatchObject(matchError(400, 'invalid_field', 'reading'));
    });

    test('a withdrawal of more than is saved is refused', async () => {
      const { goalId } = await api.account.createRow('contributions', { amountMinor: 100 });
      const withdrawal = { goalId, date: '2026-04-01', amountMinor: -60 };
      expect((await api.account.send('POST', '/contributions', withdrawal)).status).toBe(200);
      const reply = await api.account.send('POST', '/contributions', withdrawal);
      expect(reply).toMatchObject(matchError(400, 'invalid_field', 'amountMinor'));
    });

    test('a contribution that reaches the target completes the goal', async () => {
      const goal = await api.account.createRow('savings-goals', { targetMinor: 300 });
      await api.account.createRow('contributions', { goalId: goal.id, amountMinor: 100 });
      await api.account.createRow('contributions', { goalId: goal.id, amountMinor: 200 });
      expect(await api.account.findRow('savings-goals', goal.id)).toMatchObject({
        status: 'completed',
      });
    });
  });
});
