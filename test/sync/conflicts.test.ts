import { randomUUID } from 'node:crypto';

import { deriveBudgetId } from '@waypurse/domain/records/ids';
import { createRow, deleteRow, updateRow, upsertRow } from '@waypurse/domain/writes/changes';

import { createAccountApi } from '@/api/httpBackend';

import { REQUIRED_VALUES } from '../support/ledger';
import { setUpPhones } from './setUpPhones';

const context = setUpPhones();

/** Creates an expense, and commits `buildChange(id)` while the reply to that create is in flight. */
async function changeDuringCreate(phone, buildChange) {
  const id = randomUUID();
  phone.intercept = async (_request, forward) => {
    phone.goOnline();
    const reply = await forward();
    await phone.commit(buildChange(id));
    return reply;
  };
  await phone.commit(createRow('expenses', id, REQUIRED_VALUES.expenses));
  await phone.sync();
}

async function addSharedExpense({ phone, otherPhone }) {
  const id = await phone.addRow('expenses');
  await phone.sync();
  await otherPhone.sync();
  return id;
}

test('an edit made while the create is in flight is kept', async () => {
  await changeDuringCreate(context.phone, (id) => updateRow('expenses', id, { amountMinor: 777 }));
  expect(await context.fetchServerRows('expenses')).toMatchObject([{ amountMinor: 777 }]);
});

test('a row deleted while its create is in flight stays deleted', async () => {
  await changeDuringCreate(context.phone, (id) => deleteRow('expenses', id));
  expect(context.phone.listRows('expenses')).toEqual([]);
  expect(await context.fetchServerRows('expenses')).toEqual([]);
});

test('an older offline edit does not overwrite a newer one', async () => {
  const { phone, otherPhone } = context;
  const id = await addSharedExpense(context);
  phone.goOffline();
  await phone.commit(updateRow('expenses', id, { note: 'older' }));
  otherPhone.clockOffsetMs = 60_000;
  await otherPhone.commit(updateRow('expenses', id, { note: 'newer' }));
  await otherPhone.sync();

  phone.goOnline();
  await phone.sync();
  expect(phone.listRows('expenses')).toMatchObject([{ note: 'newer' }]);
});

test('an expense deleted on another phone is removed', async () => {
  const { phone, otherPhone } = context;
  await otherPhone.commit(deleteRow('expenses', await addSharedExpense(context)));
  await otherPhone.sync();
  await phone.sync();
  expect(phone.listRows('expenses')).toEqual([]);
});

test('two syncs at once do not duplicate a category', async () => {
  const { phone, otherPhone } = context;
  await otherPhone.addRow('categories', { name: 'Pets' });
  await otherPhone.sync();
  await Promise.all([phone.sync(), phone.sync()]);
  expect(phone.listRows('categories').filter(({ name }) => name === 'Pets')).toHaveLength(1);
});

test('a budget can be set again by a phone whose clock is behind the delete', async () => {
  const { phone, otherPhone } = context;
  const budget = REQUIRED_VALUES.budgets;
  const id = deriveBudgetId(budget.month, budget.categoryId);
  otherPhone.clockOffsetMs = 3_600_000;
  await otherPhone.commit(createRow('budgets', id, budget), deleteRow('budgets', id));
  await otherPhone.sync();
  await phone.sync();
  await phone.restart();

  await phone.commit(upsertRow('budgets', id, { ...budget, limitMinor: 777 }));
  await phone.sync();
  expect(await context.fetchServerRows('budgets')).toMatchObject([{ limitMinor: 777 }]);
});

test('an amount queued offline keeps its value when the account gains decimals', async () => {
  const { phone, otherPhone } = context;
  phone.goOffline();
  await phone.addRow('expenses', { amountMinor: 4250 });
  await createAccountApi(otherPhone.account.send).changeCurrency('KWD');

  phone.goOnline();
  await phone.sync();
  expect(phone.listRows('expenses')).toMatchObject([{ amountMinor: 42_500 }]);
});

test('an amount in an open form keeps its value when the account gains decimals', async () => {
  const { phone, otherPhone } = context;
  const releaseHold = phone.account.synchronizer.holdMinorDigits();
  await createAccountApi(otherPhone.account.send).changeCurrency('KWD');
  await phone.sync();
  await phone.addRow('expenses', { amountMinor: 4250 });

  releaseHold();
  await phone.sync();
  expect(phone.listRows('expenses')).toMatchObject([{ amountMinor: 42_500 }]);
});
