import { expect, test } from './support/fixtures';

test('the welcome card leads to a first expense and budget, then disappears', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);

  await phone.pressButton('Add your first expense');
  await page.getByRole('textbox', { name: 'Amount' }).fill('4.20');
  await phone.pressButton('Save');
  await phone.pressButton('Set your first budget');
  await page.getByRole('textbox', { name: 'Limit' }).fill('100');
  await phone.pressButton('Save');

  await expect(page.getByText(/^Step \d of 2$/)).toBeHidden();
});

test('a dismissed welcome card stays hidden after a restart', async ({ page, phone, account }) => {
  await phone.signIn(account);
  await phone.pressButton('Hide getting started');
  await expect(page.getByText('Let’s get started')).toBeHidden();

  await phone.restartApp();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('Let’s get started')).toBeHidden();
});
