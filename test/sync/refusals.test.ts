/** A fill is saved offline with a reading that the other phone's has made too low. */
import { randomUUID } from 'node:crypto';

import { deleteRow, updateRow, upsertRow } from '@waypurse/domain/writes/changes';

import { REQUIRED_VALUES } from '../support/ledger';
import { setUpPhones } from './setUpPhones';

const context = setUpPhones();
let vehicleId;
let otherReadingId;

beforeEach(async () => {
  const { phone, otherPhone } = context;
  vehicleId = await otherPhone.addRow('vehicles');
  await otherPhone.sync();
  await phone.sync();
  phone.goOffline();
  otherReadingId = await otherPhone.addRow('mileage-logs', { vehicleId, reading: 11_500 });
  await otherPhone.sync();
});

function saveFill(id, amountMinor) {
  return context.phone.commit(
    upsertRow('expenses', id, { ...REQUIRED_VALUES.expenses, vehicleId, amountMinor }),
    upsertRow('mileage-logs', id, { ...REQUIRED_VALUES['mileage-logs'], vehicleId }),
  );
}

async function reconnect() {
  context.phone.goOnline();
  await context.phone.sync();
}

/** Removes the cause of the refusal, and retries the only entry. */
async function retryRefusal() {
  const { phone } = context;
  await phone.commit(deleteRow('mileage-logs', otherReadingId));
  await phone.sync();
  await phone.account.writer.retryEntry(phone.entries[0]);
  await phone.sync();
}

test('a refused record and its later edit make one refusal, with the first reason', async () => {
  const id = randomUUID();
  await saveFill(id, 3300);
  await context.phone.commit(updateRow('expenses', id, { amountMinor: 3500 }));
  await reconnect();
  expect(context.phone.entries).toMatchObject([
    { rejection: { fields: { reading: expect.stringContaining('11,500') } } },
  ]);
});

test('retrying a refused record after a restart saves its later edit', async () => {
  const id = randomUUID();
  await saveFill(id, 3300);
  await context.phone.commit(updateRow('expenses', id, { amountMinor: 3500 }));
  await reconnect();
  await context.phone.restart();
  await retryRefusal();
  expect(await context.fetchServerRows('expenses')).toMatchObject([{ amountMinor: 3500 }]);
});

test('retrying a refused edit keeps a later edit that was accepted', async () => {
  const id = await context.phone.addRow('expenses');
  await saveFill(id, 3300);
  await context.phone.commit(updateRow('expenses', id, { amountMinor: 3500 }));
  await reconnect();
  await retryRefusal();
  expect(await context.fetchServerRows('expenses')).toMatchObject([{ amountMinor: 3500 }]);
});

test('a refused record that was deleted since leaves nothing to fix', async () => {
  const id = randomUUID();
  await saveFill(id, 3300);
  await context.phone.commit(deleteRow('expenses', id));
  await reconnect();
  expect(context.phone.entries).toEqual([]);
});

test('two refused records stay apart', async () => {
  await saveFill(randomUUID(), 3300);
  await saveFill(randomUUID(), 4400);
  await reconnect();
  expect(context.phone.entries).toHaveLength(2);
});
