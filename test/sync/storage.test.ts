import { randomUUID } from 'node:crypto';

import { addDays, getLocalDay, MILLISECONDS_PER_DAY } from '@waypurse/domain/calendar/day';
import { getTotalsByMonth } from '@waypurse/domain/expenses/totals';
import { createRow, updateRow } from '@waypurse/domain/writes/changes';

import { setUpPhones } from './setUpPhones';

const context = setUpPhones();

/** One expense a day, back from today. */
function addHistory(phone, dayCount) {
  const today = getLocalDay(Date.now());
  const changes = Array.from({ length: dayCount }, (_, index) =>
    createRow('expenses', randomUUID(), { date: addDays(today, -index), amountMinor: index + 1 }),
  );
  return phone.account.writer.commitJob('History', changes);
}

test.each([1, 2, 3, 4, 5])(
  'a crash after storage write %i of a save leaves no row unsynced',
  async (writeCount) => {
    const { phone } = context;
    phone.device.storage.failAfterWrites(writeCount);
    await phone.addRow('expenses');
    await phone.sync();

    await phone.restart();
    await phone.sync();
    expect(phone.listRows('expenses')).toHaveLength(1);
    expect(phone.entries).toEqual([]);
    expect(await context.fetchServerRows('expenses')).toHaveLength(1);
  },
);

test('a save that the disk refuses fails, and shows no row', async () => {
  const { phone } = context;
  phone.device.storage.failAfterWrites(0);
  await expect(phone.addRow('expenses')).rejects.toThrow('full');
  expect(phone.listRows('expenses')).toEqual([]);
});

test('a cache left for a month opens offline', async () => {
  const { phone } = context;
  await phone.addRow('expenses');
  await phone.sync();
  phone.goOffline();
  phone.clockOffsetMs = 31 * MILLISECONDS_PER_DAY;
  await phone.restart();
  await phone.sync();
  expect(phone.listRows('expenses')).toHaveLength(1);
});

test('a job that was stored offline arrives whole after a restart', async () => {
  const { phone } = context;
  phone.goOffline();
  await addHistory(phone, 1200);
  await phone.restart();
  phone.goOnline();
  await phone.sync();
  expect(await context.fetchServerRows('expenses')).toHaveLength(1200);
});

test('the entries of a job share a request', async () => {
  const { phone } = context;
  await addHistory(phone, 1000);
  await phone.sync();
  expect(phone.requestedUrls.filter((url) => url === '/batch')).toHaveLength(1);
});

test('a job that is too large for one request arrives whole', async () => {
  const { phone } = context;
  await addHistory(phone, 4000);
  await phone.sync();
  expect(phone.requestedUrls.filter((url) => url === '/batch').length).toBeGreaterThan(1);
  expect(await context.fetchServerRows('expenses')).toHaveLength(4000);
});

describe('with a year of history', () => {
  beforeEach(async () => {
    const { phone } = context;
    await phone.commit(updateRow('users', phone.account.userId, { monthStartDay: 25 }));
    await addHistory(phone, 365);
    await phone.sync();
  });

  test('a save writes its entry, one shard and the manifest', async () => {
    const { phone } = context;
    const setItem = jest.spyOn(phone.device.storage, 'setItem');
    await phone.addRow('expenses');
    await phone.sync();
    expect(setItem).toHaveBeenCalledTimes(3);
  });

  test('a start reads only the recent months, yet every month’s totals are whole', async () => {
    const { phone } = context;
    const expectedTotals = getTotalsByMonth(phone.ledger);
    await phone.restart();
    expect(phone.ledger.tables.expenses.size).toBeLessThan(6);
    expect(getTotalsByMonth(phone.ledger)).toEqual(expectedTotals);
  });

  test('a start reads everything if a queued edit is to an old month', async () => {
    const { phone } = context;
    const oldest = phone.listRows('expenses').find(({ amountMinor }) => amountMinor === 365);
    phone.goOffline();
    await phone.commit(updateRow('expenses', oldest.id, { amountMinor: 99_999 }));
    const expectedTotals = getTotalsByMonth(phone.ledger);
    await phone.restart();
    expect(getTotalsByMonth(phone.ledger)).toEqual(expectedTotals);
  });

  test('a damaged shard is fetched again without touching the queue', async () => {
    const { phone } = context;
    phone.goOffline();
    await phone.addRow('expenses');
    const { values } = phone.device.storage;
    values.set(
      [...values.keys()].findLast((key) => key.includes('/shard/')),
      'damaged',
    );
    await phone.restart();
    await phone.sync();
    expect(phone.ledger).toBeUndefined();

    phone.goOnline();
    await phone.sync();
    expect(phone.listRows('expenses')).toHaveLength(366);
  });
});
