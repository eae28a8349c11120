import type { BrowserPhone } from './support/BrowserPhone';
import { expect, test } from './support/fixtures';

async function leaveForTwoMinutes(phone: BrowserPhone) {
  await phone.setAppState('background');
  await phone.page.clock.fastForward('02:00');
  await phone.setAppState('active');
}

test.beforeEach(async ({ page, phone, account }) => {
  await account.seedRows('expenses', [{ merchant: 'Corner Shop' }]);
  await page.clock.install();
  await page.goto('/');
  await phone.submitCredentials(account);
  await phone.pressButton('Turn on biometric unlock');
  await phone.pressButton('Match');
  await expect(page.getByRole('button', { name: /^Corner Shop/ })).toBeVisible();
});

test('acceptance check 10: two minutes in the background bring up the unlock prompt', async ({
  page,
  phone,
}) => {
  await leaveForTwoMinutes(phone);

  await expect(page.getByRole('region', { name: 'Unlock Waypurse' })).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).not.toContain('£');
  await phone.pressButton('Match');
  await expect(page.getByRole('button', { name: /^Corner Shop/ })).toBeVisible();
});

test('a half-filled form survives the lock, and takes no typing meanwhile', async ({
  page,
  phone,
}) => {
  const merchantField = page.getByRole('textbox', { name: 'Merchant' });
  await phone.pressButton('Add expense');
  await merchantField.fill('Bakery');

  await leaveForTwoMinutes(phone);
  await expect(merchantField).toBeHidden();
  await page.keyboard.type('typed while locked');
  await phone.pressButton('Match');

  await expect(merchantField).toHaveValue('Bakery');
});

test('a deep link opens only after the unlock', async ({ page, phone }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });

  await page.goto('/settings');
  await expect(page.getByText('Waypurse is locked')).toBeVisible();
  await expect(heading).toBeHidden();

  await phone.pressButton('Match');
  await expect(heading).toBeVisible();
});

test('three failures across a restart require the password', async ({ page, phone, account }) => {
  await leaveForTwoMinutes(phone);
  await phone.pressButton('No match');
  await phone.pressButton('Unlock');
  await phone.pressButton('No match');
  await expect(page.getByRole('alert')).toContainText('1 try left');

  await phone.restartApp();
  await phone.pressButton('No match');

  await expect(page.getByText('Enter your password to unlock Waypurse.')).toBeVisible();
  await phone.submitCredentials(account);
  await expect(page.getByRole('button', { name: /^Corner Shop/ })).toBeVisible();
});

test('declining the lock on another phone leaves this one locked', async ({
  page,
  phone,
  secondPhone,
  account,
}) => {
  await secondPhone.signIn(account);

  await phone.restartApp();

  await expect(page.getByText('Waypurse is locked')).toBeVisible();
});
