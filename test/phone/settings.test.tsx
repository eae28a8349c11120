import { screen, waitFor } from '@testing-library/react-native';

import { getLocalPath } from '@/files/localCopies';

import { createFixtures } from './support/fixtures';
import type { TestDevice } from './support/testDevice';

async function openSettings() {
  const { phone, account } = await createFixtures();
  await account.seedRows('reminders', [{ dueAt: '2099-01-01T09:00:00.000Z' }]);
  await phone.signIn(account);
  await waitFor(() => expect(phone.device.notifier.scheduled.size).toBe(2));
  await phone.pressButton('Settings');
  const [user] = await account.fetchRows('users');
  const receiptPath = getLocalPath(user.id, { id: 'receipt', mimeType: 'application/pdf' });
  await phone.device.files.writeFile(receiptPath, new Uint8Array(1));
  return { phone, account };
}

function listStoredKeys({ storage, secrets, files, notifier }: TestDevice) {
  const stores = [storage.values, secrets.values, files.storedFiles, notifier.scheduled];
  return stores.flatMap((store) => [...store.keys()]);
}

test('signing out leaves no record, secret, file or notification on the phone', async () => {
  const { phone } = await openSettings();

  await phone.pressButton('Sign out');
  await screen.findByText('Sign out?');
  await phone.pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(listStoredKeys(phone.device)).toEqual(['installed']);
});

test('deleting the account leaves nothing on the phone or the server', async () => {
  const { phone, account } = await openSettings();

  await phone.pressButton('Delete account');
  await phone.fillField('Password', account.credentials.password);
  await phone.pressButton('Delete everything');

  await screen.findByText('Your account and all its records have been deleted.');
  expect(listStoredKeys(phone.device)).toEqual(['installed']);
  await expect(account.fetchRows('reminders')).rejects.toMatchObject({ status: 401 });
});

test('a wrong password deletes nothing', async () => {
  const { phone, account } = await openSettings();

  await phone.pressButton('Delete account');
  await phone.fillField('Password', 'not the password');
  await phone.pressButton('Delete everything');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
  expect(await account.fetchRows('reminders')).toHaveLength(1);
});
