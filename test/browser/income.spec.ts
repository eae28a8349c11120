import { getLocalDay } from '@waypurse/domain/calendar/day';
import { addMonths, getCalendarMonth } from '@waypurse/domain/calendar/month';

import { expect, test } from './support/fixtures';

test('a monthly salary that started last month logs this month’s by itself', async ({
  page,
  phone,
  account,
}) => {
  const lastMonth = addMonths(getCalendarMonth(getLocalDay(Date.now())), -1);
  await phone.signIn(account);
  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '2400');

  await page.getByRole('radio', { name: 'Income' }).click();
  await phone.pressButton('Salary');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await phone.pressButton('Date: Pick a date');
  await page.getByRole('textbox', { name: 'Date' }).fill(`${lastMonth}-01`);
  await phone.pressButton('Done');
  await phone.pressButton('Save');
  await phone.openTab('Expenses');
  await page.getByRole('radio', { name: 'Income' }).click();

  await expect(page.getByRole('button', { name: /^Salary.*Monthly \+£2,400.00/ })).toBeVisible();
  await expect(page.getByText('1 payment')).toBeVisible();
  await expect.poll(() => account.fetchRows('incomes')).toHaveLength(2);
});

test('Home shows what is left to spend, and a tap shows the sum', async ({
  page,
  phone,
  account,
}) => {
  const [goal] = await account.seedRows('savings-goals', [{}]);
  await account.seedRows('incomes', [{ amountMinor: 240_000 }]);
  await account.seedRows('expenses', [{ amountMinor: 90_000 }]);
  await account.seedRows('contributions', [{ goalId: goal.id, amountMinor: 20_000 }]);
  await account.seedRows('reminders', [
    { dueAt: new Date().toISOString(), expectedAmountMinor: 40_000 },
  ]);
  await phone.signIn(account);

  await phone.pressButton(/^Left to spend £900.00 .* a day for/);

  await expect(page.getByRole('dialog', { name: 'Left to spend' })).toContainText(
    /\+£2,400.00.*−£900.00.*−£200.00.*−£400.00.*That leaves£900.00/,
  );
});

test('Insights sets money in against money out', async ({ page, phone, account }) => {
  await account.seedRows('incomes', [{ amountMinor: 240_000, source: 'Salary' }]);
  await account.seedRows('expenses', [{ amountMinor: 90_000 }]);
  await phone.signIn(account);

  await phone.openTab('Insights');
  await expect(page.getByRole('button', { name: /^Money out.*£900.00/ })).toBeVisible();
  await phone.pressButton('Money in +£2,400.00');

  await expect(page.getByRole('button', { name: 'Salary Today +£2,400.00' })).toBeVisible();
});
