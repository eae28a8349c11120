import { TestAccount } from '../support/TestAccount';
import type { BrowserPhone } from './support/BrowserPhone';
import { expect, test } from './support/fixtures';

async function openSetting(phone: BrowserPhone, account: TestAccount, name: RegExp) {
  await phone.signIn(account);
  await phone.pressButton('Settings');
  await phone.pressButton(name);
}

async function selectCurrency({ page }: BrowserPhone, code: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Currency/ })
    .click();
  await page.getByRole('dialog').getByRole('searchbox').fill(code);
  await page.getByRole('radio', { name: code }).click();
}

test('a currency with fewer decimals keeps every number', async ({ page, phone, account }) => {
  await account.seedRows('expenses', [{ merchant: 'Bakery', amountMinor: 4250 }]);
  await openSetting(phone, account, /^Currency/);

  await selectCurrency(phone, 'JPY');
  await expect(page.getByText('Nothing is converted')).toBeVisible();
  await phone.pressButton('Save');

  await phone.pressButton('Back');
  await expect(page.getByRole('button', { name: /^Bakery.*¥42\.50/ })).toBeVisible();
});

test('a currency change can be undone', async ({ page, phone, account }) => {
  await account.seedRows('expenses', [{ merchant: 'Bakery', amountMinor: 4250 }]);
  await openSetting(phone, account, /^Currency/);
  await selectCurrency(phone, 'KWD');
  await phone.pressButton('Save');

  await phone.pressButton('Undo');

  await phone.pressButton('Back');
  await expect(page.getByRole('button', { name: /^Bakery.*£42\.50$/ })).toBeVisible();
});

test('¥860 queued on an offline phone arrives as £860.00', async ({
  phone,
  secondPhone,
  server,
}) => {
  const account = await TestAccount.signUp(server.url, 'JPY');
  await secondPhone.signIn(account);
  await secondPhone.goOffline();
  await secondPhone.pressButton('Add expense');
  await secondPhone.page.getByRole('textbox', { name: 'Amount' }).fill('860');
  await secondPhone.page.getByRole('textbox', { name: 'Merchant' }).fill('Ramen');
  await secondPhone.pressButton('Save');
  await openSetting(phone, account, /^Currency/);
  await selectCurrency(phone, 'GBP');
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('button', { name: 'Currency GBP' })).toBeVisible();

  await secondPhone.goOnline();

  await expect(secondPhone.page.getByRole('button', { name: /^Ramen.*£860\.00/ })).toBeVisible();
  expect(await account.fetchRows('expenses')).toMatchObject([{ amountMinor: 86_000 }]);
});

test('changing the currency offline says that it needs a connection', async ({
  page,
  phone,
  account,
}) => {
  await openSetting(phone, account, /^Currency/);
  await phone.goOffline();

  await selectCurrency(phone, 'JPY');
  await phone.pressButton('Save');

  await expect(page.getByRole('alert')).toContainText('No connection.');
});

test('the month start day accepts 25 but not 31', async ({ page, phone, account }) => {
  await openSetting(phone, account, /^Month start day/);

  await phone.fillField('Day of the month', '31');
  await phone.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('28');

  await phone.fillField('Day of the month', '25');
  await phone.pressButton('Save');
  await expect.poll(() => account.fetchRows('users')).toMatchObject([{ monthStartDay: 25 }]);
});

test('Home greets the user by the name in Settings', async ({ page, phone, account }) => {
  await openSetting(phone, account, /^Add your name/);

  await phone.fillField('Name', 'Maya');
  await phone.pressButton('Save');

  await phone.pressButton('Back');
  await expect(page.getByRole('heading', { name: /Maya/ })).toBeVisible();
});

test('changing the password needs the current one, and keeps what was typed', async ({
  page,
  phone,
  account,
}) => {
  const newPassword = 'a new long password';
  await openSetting(phone, account, /^Change password/);
  await phone.fillField('Current password', 'not the password');
  await phone.fillField('New password', newPassword);
  await phone.pressButton('Save');
  await expect(page.getByText('Wrong password')).toBeVisible();

  await phone.fillField('Current password', account.credentials.password);
  await phone.pressButton('Save');

  await expect(page.getByRole('dialog')).toBeHidden();
  account.credentials.password = newPassword;
  expect(await account.fetchRows('users')).toHaveLength(1);
});
