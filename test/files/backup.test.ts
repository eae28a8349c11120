import { MAX_BACKUP_BYTES } from '@waypurse/domain/backup/format';

import { NetworkError } from '@/api/errors';
import { createHttpTransport } from '@/api/transport';
import { openBackup, restoreBackup, shareBackup } from '@/files/backup';
import { downloadFile } from '@/files/fileApi';

import { createPdf } from '../server/sampleRows';
import { createBackupZip, readBackupZip } from '../support/backup';
import { buildLedger } from '../support/ledger';
import { TestAccount } from '../support/TestAccount';
import { setUpPhones } from '../sync/setUpPhones';
import { SyncPhone } from '../sync/SyncPhone';
import { startUploads } from './startUploads';

const context = setUpPhones();
const ignoreProgress = () => {};

/** Restores `zip` into a new account, and returns that once the server has all of it. */
async function restoreIntoNewAccount(zip, currency = 'GBP') {
  const account = await TestAccount.signUp(context.server.url, currency);
  const phone = new SyncPhone(createHttpTransport(context.server.url));
  await phone.session.signIn(account.credentials);
  const uploads = startUploads(phone);
  await restoreBackup(uploads, await readBackupZip(zip), ignoreProgress);
  await uploads.flushQueues();
  phone.session.closeAccount();
  return account;
}

async function createZip(uploads) {
  await shareBackup(uploads, ignoreProgress);
  return uploads.files.sharedFiles[0].content;
}

async function downloadOnlyAttachment(account) {
  const [row] = await account.fetchRows('attachments');
  return Buffer.from(await downloadFile(account.send, { table: 'attachments', row }));
}

test('a file that only the server holds is restored byte for byte', async () => {
  // The zip format's own signatures must not end a stored entry early.
  const content = Buffer.concat([
    createPdf(600_000),
    Buffer.from('PK\x07\x08PK\x03\x04PK\x05\x06'),
  ]);
  const uploads = startUploads(context.phone);
  await uploads.attachPdf(await context.phone.addRow('expenses'), content);
  await uploads.flushQueues();

  const account = await restoreIntoNewAccount(await createZip(startUploads(context.otherPhone)));

  expect(content.equals(await downloadOnlyAttachment(account))).toBe(true);
});

test('a backup made offline includes a file that was never uploaded', async () => {
  context.phone.goOffline();
  const uploads = startUploads(context.phone);
  await uploads.attachPdf(await context.phone.addRow('expenses'));

  const account = await restoreIntoNewAccount(await createZip(uploads));

  expect(await downloadOnlyAttachment(account)).toEqual(createPdf());
});

test.each([
  ['£42.50', 'JPY', { currency: 'GBP', minorDigits: 2 }, 2, 4250],
  ['£42.50', 'KWD', { currency: 'GBP', minorDigits: 2 }, 3, 42_500],
  ['¥4,250', 'GBP', { currency: 'JPY', minorDigits: 0 }, 2, 425_000],
  ['¥42.50', 'JPY', { currency: 'JPY', minorDigits: 2 }, 2, 4250],
])(
  '%s is restored exactly into an account in %s',
  async (_amount, currency, user, minorDigits, amountMinor) => {
    const zip = await createBackupZip(buildLedger({ user, expenses: [{ amountMinor: 4250 }] }));

    const account = await restoreIntoNewAccount(zip, currency);

    expect(await account.fetchRows('users')).toMatchObject([
      { currency: user.currency, minorDigits },
    ]);
    expect(await account.fetchRows('expenses')).toMatchObject([{ amountMinor }]);
  },
);

test('a backup that spans several entries is restored whole', async () => {
  const zip = await createBackupZip(buildLedger({ expenses: Array(1200).fill({}) }));
  const account = await restoreIntoNewAccount(zip);
  expect(await account.fetchRows('expenses')).toHaveLength(1200);
});

test('a file past the size limit is refused without being read', async () => {
  const file = { name: 'backup.zip', sizeBytes: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };
  await expect(openBackup(file, ignoreProgress)).rejects.toThrow(/too large/);
  expect(file.readBytes).not.toHaveBeenCalled();
});

describe('a restore changes nothing', () => {
  async function restoreYenBackup() {
    const ledger = buildLedger({ user: { currency: 'JPY' }, expenses: [{}] });
    const backup = await readBackupZip(await createBackupZip(ledger));
    return restoreBackup(startUploads(context.phone), backup, ignoreProgress);
  }

  test('if another phone has added a record', async () => {
    await context.otherPhone.addRow('incomes');
    await context.otherPhone.sync();
    await expect(restoreYenBackup()).rejects.toThrow(/already has records/);
    expect(await context.fetchServerRows('users')).toMatchObject([{ currency: 'GBP' }]);
  });

  test('if the phone is offline', async () => {
    context.phone.goOffline();
    await expect(restoreYenBackup()).rejects.toThrow(NetworkError);
    expect(context.phone.entries).toEqual([]);
  });
});
