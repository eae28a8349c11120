import type { BrowserPhone } from './support/BrowserPhone';
import { expect, test } from './support/fixtures';
import { pickDay } from './support/pickDay';

const NOW = Date.parse('2026-03-05T12:00:00Z');
const RENT = {
  title: 'Rent',
  dueAt: '2026-03-01T09:00:00.000Z',
  repeat: 'monthly',
  expectedAmountMinor: 80_000,
};

test.beforeEach(async ({ page, server }) => {
  server.clock.setTime(NOW);
  await page.clock.install({ time: NOW });
});

async function openReminders(phone: BrowserPhone, account, reminders = []) {
  if (reminders.length > 0) await account.seedRows('reminders', reminders);
  await phone.signIn(account);
  await phone.pressButton('Reminders');
}

test('acceptance check 8: a monthly bill due 5 March, marked done, is next due 5 April', async ({
  page,
  phone,
  account,
}) => {
  await openReminders(phone, account);
  await phone.pressButton('Add reminder');
  await phone.fillField('Title', 'Water');
  await pickDay(page, 'Due date', '2026-03-05');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await phone.pressButton('Save');
  await phone.pressButton('Allow');

  await phone.pressButton(/^Water.*Today/);
  await phone.pressButton('Mark done');
  await phone.fillField('Amount paid', '31,25');
  await phone.pressButton('Mark done');

  await expect(page.getByRole('button', { name: /^Water Sun 5 Apr/ })).toBeVisible();
  await expect.poll(() => account.fetchRows('expenses')).toHaveLength(1);
  const reminders = await account.fetchRows('reminders');
  expect(reminders.filter(({ status }) => status === 'pending')).toMatchObject([
    { dueAt: '2026-04-05T08:00:00.000Z' },
  ]);
  expect(await account.fetchRows('expenses')).toMatchObject([{ amountMinor: 3125 }]);
});

test('undoing from the history makes a skipped bill overdue again', async ({
  page,
  phone,
  account,
}) => {
  await openReminders(phone, account, [RENT]);
  await phone.pressButton(/^Rent/);
  await phone.pressButton('Skip this one');

  await page.getByRole('radio', { name: 'History' }).click();
  await phone.pressButton(/^Rent.*Skipped 5 Mar/);
  await phone.pressButton('Undo Makes it due again');

  await page.getByRole('radio', { name: 'To do' }).click();
  await expect(page.getByRole('button', { name: /^Rent/ })).toHaveText(/Sun 1 Mar · Overdue/);
});

test('an overdue bill snoozed from Home becomes a cost due soon', async ({
  page,
  phone,
  account,
}) => {
  await account.seedRows('reminders', [RENT]);
  await phone.signIn(account);

  await phone.pressButton(/^Rent.*Overdue/);
  await phone.pressButton('Reschedule');
  await phone.pressButton(/^Snooze 1 day/);

  await expect(page.getByRole('button', { name: /^Rent Tomorrow/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Overdue reminders' })).toBeHidden();
});

test('a bill that pays itself and a salary catch up when the app opens', async ({
  phone,
  account,
}) => {
  await account.seedRows('reminders', [
    { ...RENT, autoPay: true, dueAt: '2026-01-01T09:00:00.000Z' },
    { ...RENT, title: 'Salary', autoPay: true, isIncome: true },
  ]);

  await phone.signIn(account);

  await expect.poll(() => account.fetchRows('incomes')).toMatchObject([{ date: '2026-03-01' }]);
  await expect.poll(() => account.fetchRows('expenses')).toHaveLength(3);
});

test('a link with an id opens that reminder', async ({ page, phone, account }) => {
  const [{ id }] = await account.seedRows('reminders', [RENT]);
  await phone.signIn(account);

  await page.goto(`/reminders?id=${id}`);

  await expect(page.getByRole('dialog', { name: 'Rent' })).toBeVisible();
});

test('an invalid reminder gets a message beside its field, and keeps what was typed', async ({
  page,
  phone,
  account,
}) => {
  await openReminders(phone, account);
  await phone.pressButton('Add reminder');
  await phone.fillField('Title', 'Gym');
  await page.getByRole('switch', { name: 'Pays itself' }).click();

  await phone.pressButton('Save');

  await expect(page.getByText('Enter the amount to log each time')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Gym');
});

test('deleting the only reminder shows the empty state', async ({ page, phone, account }) => {
  await openReminders(phone, account, [RENT]);

  await phone.pressButton(/^Rent/);
  await phone.pressButton('Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'Nothing to remember' })).toBeVisible();
});

test('scrolling reaches a reminder beyond the first page', async ({ page, phone, account }) => {
  const last = { title: 'Visa renewal', dueAt: '2030-01-01T09:00:00.000Z' };
  await openReminders(phone, account, [...Array(120).fill(RENT), last]);
  await page.getByRole('heading', { name: 'Overdue', exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByText('Visa renewal')).toBeVisible({ timeout: 500 });
  }).toPass();
});
