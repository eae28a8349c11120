import { randomUUID } from 'node:crypto';

import { downloadFile, uploadFile } from '@/files/fileApi';

import { PNG_CONTENT } from '../support/fileContents';
import { TestAccount } from '../support/TestAccount';
import { chooseFile, receiveSharedFile } from './support/files';
import { expect, test } from './support/fixtures';

async function openBackupScreen(phone, account) {
  await phone.signIn(account);
  await phone.pressButton('Settings');
  await phone.pressButton(/^Export and backup/);
}

test('a merchant such as =1+1 is exported as text', async ({ page, phone, account }) => {
  await account.seedRows('expenses', [{ merchant: '=1+1', amountMinor: 435, date: '2026-05-01' }]);
  await openBackupScreen(phone, account);

  await phone.pressButton('Export CSV');
  const { buffer } = await receiveSharedFile(page, () => phone.pressButton('Export'));

  expect(buffer.toString()).toContain(`\r\n2026-05-01,Expense,-4.35,GBP,"'=1+1","Food",`);
});

test('a backup restores its records and files into a new account', async ({
  phone,
  secondPhone,
  account,
  server,
}) => {
  const [{ updatedAt, ...expense }] = await account.seedRows('expenses', [
    { merchant: 'Café Zoë' },
  ]);
  const receipt = { id: randomUUID(), expenseId: expense.id, title: 'Receipt' };
  await uploadFile(account.send, { table: 'attachments', row: receipt }, new Blob([PNG_CONTENT]));
  await openBackupScreen(phone, account);
  const zip = await receiveSharedFile(phone.page, () => phone.pressButton('Create backup'));

  const newAccount = await TestAccount.signUp(server.url, 'JPY');
  await openBackupScreen(secondPhone, newAccount);
  await chooseFile(secondPhone.page, () => secondPhone.pressButton('Choose backup'), zip);
  await expect(secondPhone.page.getByRole('alertdialog')).toContainText('1 record and 1 document');
  await secondPhone.pressButton('Restore');

  await expect.poll(() => newAccount.fetchRows('attachments')).toMatchObject([receipt]);
  expect(await newAccount.fetchRows('expenses')).toMatchObject([expense]);
  const [row] = await newAccount.fetchRows('attachments');
  expect(
    PNG_CONTENT.equals(await downloadFile(newAccount.send, { table: 'attachments', row })),
  ).toBe(true);
});

test('a file that is not a backup is refused', async ({ page, phone, account }) => {
  await openBackupScreen(phone, account);

  await chooseFile(page, () => phone.pressButton('Choose backup'), {
    name: 'backup.zip',
    buffer: PNG_CONTENT,
  });

  await expect(page.getByRole('alert')).toContainText('This isn’t a Waypurse backup.');
});
