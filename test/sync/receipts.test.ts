import { deleteRow, updateRow } from '@waypurse/domain/writes/changes';

import { setUpPhones } from './setUpPhones';

const context = setUpPhones();

test('a phone does not pull the row that it has just sent', async () => {
  const { phone } = context;
  await phone.addRow('expenses');
  await phone.sync();
  expect(phone.entries).toEqual([]);
  expect(phone.requestedUrls).not.toContain('/expenses');
});

test('a row that a receipt confirmed is cached as the server holds it', async () => {
  const { phone } = context;
  phone.goOffline();
  const id = await phone.addRow('expenses', { note: 'Lunch' });
  await phone.commit(updateRow('expenses', id, { date: '2020-02-29', note: null }));
  phone.goOnline();
  await phone.sync();
  await phone.restart();
  await phone.account.store.loadHistory();
  expect(phone.listRows('expenses')).toEqual(await context.fetchServerRows('expenses'));
});

test('a row that another phone wrote before the push is pulled', async () => {
  const { phone, otherPhone } = context;
  await otherPhone.addRow('expenses');
  await otherPhone.sync();
  await phone.addRow('expenses');
  await phone.sync();
  expect(phone.listRows('expenses')).toHaveLength(2);
});

test('a row that another phone wrote between the push and the pull is pulled', async () => {
  const { phone, otherPhone } = context;
  phone.intercept = async ({ url }, forward) => {
    const reply = await forward();
    if (url === '/batch') await otherPhone.addRow('expenses').then(() => otherPhone.sync());
    return reply;
  };
  await phone.addRow('expenses');
  await phone.sync();
  expect(phone.listRows('expenses')).toHaveLength(2);
});

test('a row that a write rule changed is pulled', async () => {
  const { phone } = context;
  phone.goOffline();
  const goalId = await phone.addRow('savings-goals', { targetMinor: 100 });
  await phone.addRow('contributions', { goalId, amountMinor: 100 });
  phone.goOnline();
  await phone.sync();
  expect(phone.listRows('savings-goals')).toMatchObject([{ status: 'completed' }]);
});

test('a row whose link the server cleared is pulled', async () => {
  const { phone, otherPhone } = context;
  const eventId = await phone.addRow('events');
  await phone.sync();
  await otherPhone.sync();
  await otherPhone.commit(deleteRow('events', eventId));
  await otherPhone.sync();
  await phone.addRow('expenses', { eventId });
  await phone.sync();
  expect(phone.listRows('expenses')).toMatchObject([{ eventId: null }]);
});
