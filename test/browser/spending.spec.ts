import { generateCredentials } from '../support/credentials';
import type { BrowserPhone } from './support/BrowserPhone';
import { expect, test } from './support/fixtures';

async function addExpense(phone: BrowserPhone, amount: string, merchant: string) {
  await phone.pressButton('Add expense');
  await phone.page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await phone.page.getByRole('textbox', { name: 'Merchant' }).fill(merchant);
  await phone.page.getByRole('radio', { name: 'Food' }).click();
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 1: a new account’s Home shows the empty state and no health score', async ({
  page,
  phone,
}) => {
  const { email, password } = generateCredentials();
  await page.goto('/sign-up');

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await phone.pressButton('Sign up');
  await phone.pressButton('Not now');

  await expect(page.getByRole('button', { name: 'Add your first expense' })).toBeVisible();
  await expect(page.getByLabel('Health score')).toContainText('—');
});

test('acceptance check 2: 85.00 against a Food budget of 100.00 is a warning', async ({
  page,
  phone,
  account,
}) => {
  const warning = page.getByRole('button', { name: /^Food.*Near limit £85.00 of £100.00/ });
  await phone.signIn(account);
  await phone.pressButton('Budgets');
  await phone.pressButton('Add limit');
  await page.getByRole('textbox', { name: 'Limit' }).fill('100.00');
  await phone.pressButton('Save');
  await phone.pressButton('Back');

  await addExpense(phone, '85.00', 'Trattoria');

  await expect(page.getByRole('heading', { name: 'Budget warnings' })).toBeVisible();
  await warning.click();
  await expect(page.getByRole('heading', { name: 'Budgets' })).toBeVisible();
  await expect(warning).toBeVisible();
});

test('acceptance check 9: an offline expense is pending until the phone reconnects', async ({
  page,
  phone,
  account,
}) => {
  const pendingIcon = page.getByRole('img', { name: 'Waiting to sync' });
  await phone.signIn(account);
  await phone.openTab('Expenses');
  await phone.goOffline();

  await addExpense(phone, '12.50', 'Bakery');
  await expect(pendingIcon).toBeVisible();
  await expect(page.getByRole('button', { name: 'Offline' })).toBeVisible();

  await phone.goOnline();
  await expect(pendingIcon).toBeHidden();
  expect(await account.fetchRows('expenses')).toMatchObject([{ amountMinor: 1250 }]);
});

test('an offline expense survives a restart, and arrives once', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await phone.goOffline();
  await addExpense(phone, '12.50', 'Bakery');

  await phone.restartApp();
  await phone.openTab('Expenses');
  await expect(page.getByRole('button', { name: /^Bakery Waiting to sync/ })).toBeVisible();

  await phone.goOnline();
  await expect(page.getByRole('button', { name: 'Bakery Food £12.50' })).toBeVisible();
  expect(await account.fetchRows('expenses')).toHaveLength(1);
});

test('an expense reaches a second phone when that returns to the foreground', async ({
  phone,
  secondPhone,
  account,
}) => {
  await Promise.all([phone.signIn(account), secondPhone.signIn(account)]);
  await secondPhone.openTab('Expenses');
  await secondPhone.setAppState('background');

  await addExpense(phone, '12.50', 'Bakery');
  await expect.poll(() => account.fetchRows('expenses')).toHaveLength(1);
  await secondPhone.setAppState('active');

  await expect(secondPhone.page.getByRole('button', { name: 'Bakery Food £12.50' })).toBeVisible();
});
