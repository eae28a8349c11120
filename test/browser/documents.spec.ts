import { BYTES_PER_MEGABYTE } from '@waypurse/domain/files/format';
import { MAX_FILE_BYTES } from '@waypurse/domain/records/tables/files';

import { createPdf } from '../server/sampleRows';
import { PNG_CONTENT } from '../support/fileContents';
import { chooseFile, receiveSharedFile } from './support/files';
import { expect, test } from './support/fixtures';

const POLICY = { name: 'Policy.pdf', buffer: createPdf() };

async function openVehicle(phone) {
  await phone.pressButton('Vehicles');
  await phone.pressButton(/^Hatchback/);
}

async function pickDocument(phone, file) {
  await phone.pressButton('Add document');
  await chooseFile(phone.page, () => phone.pressButton(/^Choose a file/), file);
}

async function addDocument(phone, file) {
  await pickDocument(phone, file);
  await phone.pressButton('Save');
}

test.beforeEach(async ({ phone, account }) => {
  await account.seedRows('vehicles', [{ name: 'Hatchback' }]);
  await phone.signIn(account);
  await openVehicle(phone);
});

test('acceptance check 11: a 12 MB file is rejected with a size message', async ({
  page,
  phone,
  account,
}) => {
  await pickDocument(phone, { name: 'Manual.pdf', buffer: createPdf(12 * BYTES_PER_MEGABYTE) });

  await expect(page.getByText('This file is too large. The size limit is 10 MB.')).toBeVisible();
  expect(await account.fetchRows('vehicle-documents')).toEqual([]);
});

test('each refused file gets a message that names the cause', async ({ page, phone }) => {
  const refusals = [
    ['photo.png', Buffer.from('<!doctype html><title>Photo</title>'), /type isn’t supported/],
    ['empty.pdf', Buffer.alloc(0), /file is empty/],
    ['logo.svg', Buffer.from('<svg viewBox="0 0 1 1"></svg>'), /type isn’t supported/],
    ['large.pdf', createPdf(MAX_FILE_BYTES + 1), /size limit is 10 MB/],
  ];
  for (const [name, buffer, message] of refusals) {
    await pickDocument(phone, { name, buffer });
    await expect(page.getByText(message)).toBeVisible();
  }
});

test('an upload that is cut off survives a restart, and completes later', async ({
  page,
  phone,
  account,
}) => {
  const retryButton = page.getByRole('button', { name: 'Retry Policy' });
  await page.route('**/vehicles/*/documents', (route) => route.abort('connectionreset'));
  await addDocument(phone, POLICY);
  await expect(retryButton).toBeVisible();

  await phone.restartApp();
  await openVehicle(phone);
  await expect(retryButton).toBeVisible();
  await page.unrouteAll();
  await phone.setAppState('background');
  await phone.setAppState('active');

  await expect
    .poll(() => account.fetchRows('vehicle-documents'))
    .toMatchObject([{ title: 'Policy' }]);
  await expect(retryButton).toBeHidden();
});

test('a document that another phone has opened once is shared offline, byte for byte', async ({
  phone,
  secondPhone,
  server,
  account,
}) => {
  await addDocument(phone, { name: 'Scan.png', buffer: PNG_CONTENT });
  await expect.poll(() => account.fetchRows('vehicle-documents')).toHaveLength(1);
  await secondPhone.signIn(account);
  await openVehicle(secondPhone);
  await secondPhone.pressButton(/^Scan/);
  await expect(secondPhone.page.getByRole('button', { name: 'Share' })).toBeEnabled();

  await secondPhone.page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
  await secondPhone.restartApp();
  await openVehicle(secondPhone);
  await secondPhone.pressButton(/^Scan/);
  const shared = await receiveSharedFile(secondPhone.page, () => secondPhone.pressButton('Share'));

  expect(shared.buffer.equals(PNG_CONTENT)).toBe(true);
});

test('an expiry date offers a renewal reminder', async ({ page, phone, account }) => {
  await pickDocument(phone, POLICY);
  await phone.pressButton(/^Expiry date/);
  await page.locator('input[type=date]').fill('2099-03-01');
  await phone.pressButton('Done');
  await page.getByRole('switch', { name: 'Remind me to renew' }).click();
  await phone.pressButton('Save');

  await expect
    .poll(() => account.fetchRows('reminders'))
    .toMatchObject([{ title: 'Renew Policy', dueAt: '2099-03-01T09:00:00.000Z' }]);
});

test('deleting a document removes its bytes from the server', async ({
  page,
  phone,
  account,
  server,
}) => {
  await addDocument(phone, POLICY);
  await expect.poll(() => account.fetchRows('vehicle-documents')).toHaveLength(1);
  const [{ storageKey }] = await account.fetchRows('vehicle-documents');

  await phone.pressButton(/^Policy/);
  await phone.pressButton('Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect.poll(() => server.readStoredFile(storageKey)).toBeUndefined();
});
