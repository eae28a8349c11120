import { getLocalDay } from '@waypurse/domain/calendar/day';

import { expect, test } from './support/fixtures';

test('a refund is made from its purchase, and lowers the budget', async ({
  page,
  phone,
  account,
}) => {
  await account.seedRows('budgets', [{ limitMinor: 10_000 }]);
  await account.seedRows('expenses', [{ merchant: 'Deli', amountMinor: 12_000 }]);
  await phone.signIn(account);
  await phone.openTab('Expenses');

  await phone.pressButton(/^Deli/);
  await phone.pressButton('Refund');
  const amount = page.getByRole('dialog', { name: 'New refund' }).getByLabel('Amount');
  await expect(amount).toHaveValue('120.00');
  await amount.fill('30');
  await phone.pressButton('Save');

  await expect(page.getByRole('button', { name: 'Deli Refund · Food +£30.00' })).toBeVisible();
  await phone.openTab('Home');
  await expect(page.getByRole('button', { name: /^Food.*£90.00 of £100.00/ })).toBeVisible();
});

test('a trip remembers the currency and rate of a foreign expense', async ({
  page,
  phone,
  account,
}) => {
  const today = getLocalDay(Date.now());
  await account.seedRows('events', [
    { name: 'Lisbon', type: 'holiday', startDate: today, endDate: today },
  ]);
  await phone.signIn(account);
  await phone.openTab('Expenses');

  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '200');
  await page.getByRole('checkbox', { name: 'Part of Lisbon' }).click();
  await phone.pressButton(/^More details/);
  await phone.pressButton(/^Currency:/);
  await page.getByRole('radio', { name: /^Euro / }).click();
  await phone.fillField('Rate', '0');
  await phone.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('The rate must be more than 0');
  await phone.fillField('Rate', '0,85');
  await phone.pressButton('Save');
  await expect(page.getByRole('button', { name: /Lisbon £170.00 €200.00/ })).toBeVisible();

  await phone.pressButton('Add expense');
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');
  await page.getByRole('checkbox', { name: 'Part of Lisbon' }).click();
  await page.getByRole('radio', { name: 'Paid in EUR' }).click();
  await expect(page.getByRole('textbox', { name: 'Cost in GBP' })).toHaveValue('8.50');
});

test('a split must add up, and is edited and deleted as one purchase', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await phone.openTab('Expenses');

  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '50');
  await phone.fillField('Merchant', 'Superstore');
  await phone.pressButton(/^More details/);
  await page.getByRole('checkbox', { name: 'Split' }).click();
  await phone.fillField('Part 1', '30');
  await phone.fillField('Part 2', '19.99');
  await phone.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('The parts are £0.01 short of £50.00');
  await phone.fillField('Part 2', '20');
  await phone.pressButton('Save');

  await phone.pressButton('Superstore Groceries · Split £20.00');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('50.00');
  await page.getByRole('textbox', { name: 'Merchant' }).fill('Market');
  await phone.pressButton('Save');
  await expect
    .poll(() => account.fetchRows('expenses'))
    .toMatchObject([{ merchant: 'Market' }, { merchant: 'Market' }]);

  await phone.pressButton('Market Food · Split £30.00');
  await phone.pressButton('Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => account.fetchRows('expenses')).toEqual([]);
});
