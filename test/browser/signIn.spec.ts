import { generateCredentials } from '../support/credentials';
import { TestAccount } from '../support/TestAccount';
import { expect, test } from './support/fixtures';

test('an account made on one phone signs in on another', async ({
  page,
  phone,
  secondPhone,
  server,
}) => {
  const credentials = generateCredentials();
  await page.goto('/');
  await phone.pressButton('Create an account');
  await phone.fillField('Email', credentials.email);
  await phone.fillField('Password', credentials.password);
  await phone.pressButton('Sign up');
  await phone.pressButton('Not now');
  await expect(page.getByText('Add your first expense')).toBeVisible();

  await secondPhone.signIn(new TestAccount(server.url, credentials));

  await expect(secondPhone.page.getByText('Add your first expense')).toBeVisible();
});

test('the session and its records survive an offline restart', async ({ page, phone, account }) => {
  await account.seedRows('expenses', [{ merchant: 'Corner Shop' }]);
  await phone.signIn(account);
  await expect(page.getByRole('button', { name: /^Corner Shop/ })).toBeVisible();

  await phone.goOffline();
  await phone.restartApp();

  await expect(page.getByRole('button', { name: /^Corner Shop/ })).toBeVisible();
});

test('returning to the foreground fetches new records', async ({ page, phone, account }) => {
  await phone.signIn(account);
  await phone.setAppState('background');
  await account.seedRows('expenses', [{ merchant: 'Corner Shop' }]);

  await phone.setAppState('active');

  await expect(page.getByRole('button', { name: /^Corner Shop/ })).toBeVisible();
});
