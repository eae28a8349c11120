import { extractResetCode } from '../server/testParts';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, account }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(account.credentials.email);
  await page.getByRole('textbox', { name: 'Password' }).fill('not the password');
});

test('a wrong password shows the credentials error', async ({ page, phone }) => {
  await phone.pressButton('Sign in');

  await expect(page.getByRole('alert')).toContainText('Wrong email or password.');
});

test('signing in offline shows the no-network error', async ({ page, phone }) => {
  await phone.goOffline();

  await phone.pressButton('Sign in');

  await expect(page.getByRole('alert')).toContainText('No connection.');
});

test('the mailed code sets a new password and signs in', async ({
  page,
  phone,
  account,
  server,
}) => {
  const findMail = () => server.sentMails.find((mail) => mail.to === account.credentials.email);
  await phone.pressButton('Reset password');
  await phone.pressButton('Send code');
  await expect.poll(findMail).toBeDefined();

  await page.getByRole('textbox', { name: 'Code' }).fill(extractResetCode(findMail().text));
  await page.getByRole('textbox', { name: 'New password' }).fill('a new long password');
  await phone.pressButton('Set password');
  await phone.pressButton('Not now');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
