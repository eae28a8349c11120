import { NetworkError } from '@/api/errors';

import { buildChanges, buildDraft } from '../support/statements';
import { setUpPhones } from './setUpPhones';

const ROW_COUNT = 1200;
const LINES = ['Date,Description,Amount', ...Array(ROW_COUNT).fill('2024-03-14,Bus,-2.00')];

const context = setUpPhones();

function importLines({ account, ledger }) {
  return account.writer.commitJob('Import', buildChanges(ledger, buildDraft(ledger, LINES)));
}

test('an import whose reply is lost before a crash finishes with each row once', async () => {
  const { phone } = context;
  phone.intercept = async (_request, forward) => {
    await forward();
    throw new NetworkError('offline');
  };
  await importLines(phone);
  await phone.sync();

  await phone.restart();
  phone.goOnline();
  await phone.sync();

  expect(phone.entries).toEqual([]);
  expect(await context.fetchServerRows('expenses')).toHaveLength(ROW_COUNT);
});

test('two offline phones that import one file add each row once', async () => {
  const phones = [context.phone, context.otherPhone];
  for (const phone of phones) {
    phone.goOffline();
    await importLines(phone);
  }

  for (const phone of phones) {
    phone.goOnline();
    await phone.sync();
  }

  expect(await context.fetchServerRows('expenses')).toHaveLength(ROW_COUNT);
});
