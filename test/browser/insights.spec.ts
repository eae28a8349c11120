import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';

import { expect, test } from './support/fixtures';

const { groceries, subscriptions } = DEFAULT_CATEGORIES;

test.beforeEach(async ({ page, phone, account }) => {
  const [wedding] = await account.seedRows('events', [{}]);
  await account.seedRows('budgets', [{ month: '2026-06', categoryId: groceries.id }]);
  await account.seedRows('expenses', [
    { date: '2026-06-02', merchant: 'Grocer', amountMinor: 4000, categoryId: groceries.id },
    { date: '2026-06-08', merchant: 'GROCER 214', amountMinor: 2000, categoryId: groceries.id },
    { date: '2026-06-09', merchant: 'Florist', amountMinor: 25_000, eventId: wedding.id },
    ...['03', '04', '05', '06'].map((month) => ({
      date: `2026-${month}-05`,
      merchant: 'Streamly',
      amountMinor: 1500,
      categoryId: subscriptions.id,
    })),
  ]);
  await page.clock.install({ time: '2026-06-10T12:00:00Z' });
  await phone.signIn(account);
});

test('Home divides the month’s spending between categories with and without a limit', async ({
  page,
}) => {
  await expect(page.getByRole('button', { name: /^Spent this month/ })).toHaveAccessibleName(
    /£75.00 £60.00 of £100.00 budgeted £40.00 left £15.00 in categories with no limit Plus £250.00 on events/,
  );
});

test('Home’s health score opens its parts', async ({ page, phone }) => {
  await phone.pressButton(/^Health score, 60/);

  await expect(page.getByRole('button', { name: /^Steady spending/ })).toContainText(
    '£75.00 this month, against an average of £15.00.',
  );
});

test('Insights draws its charts, and releases them beneath a category’s expenses', async ({
  page,
  phone,
}) => {
  await phone.openTab('Insights');
  await expect(page.locator('canvas')).toHaveCount(3);

  await phone.pressButton('Groceries 80% £60.00');

  await expect(page.getByRole('button', { name: /^GROCER 214.*£20.00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Streamly/ })).toBeHidden();
  await expect(page.locator('canvas')).toHaveCount(0);
});

test('the charts draw with no network once their code has been prefetched', async ({
  page,
  phone,
}) => {
  // The app is closed first, so that the download cannot finish before it is awaited.
  await page.goto('about:blank');
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().endsWith('.wasm')),
    phone.restartApp(),
  ]);
  await page.context().setOffline(true);

  await phone.openTab('Insights');
  await expect(page.locator('canvas')).toHaveCount(3);
});

test('the figures follow a custom range', async ({ page, phone }) => {
  await phone.openTab('Insights');

  await page.getByRole('radio', { name: 'Dates' }).click();
  await phone.pressButton('From: 1 Jun 2026');
  await page.getByRole('dialog').locator('input').fill('2026-04-05');
  await phone.pressButton('Done');

  await expect(
    page.getByRole('img', { name: 'Everyday £105.00, Groceries £60.00, Subscriptions £45.00' }),
  ).toBeVisible();
});

test('two spellings of a merchant merge, and the change reaches the server', async ({
  page,
  phone,
  account,
}) => {
  await phone.openTab('Insights');
  await phone.pressButton(/^GROCER 214 1 visit/);

  await phone.pressButton('Rename or merge');
  await phone.pressButton('Grocer');
  await phone.pressButton('Merge');

  await expect(page.getByLabel('Average visit, £30.00')).toBeVisible();
  await expect
    .poll(async () =>
      (await account.fetchRows('expenses')).filter(({ merchant }) => merchant === 'Grocer'),
    )
    .toHaveLength(2);
});

test('a recommendation fills in the missing reminder', async ({ page, phone, account }) => {
  await phone.pressButton(/^Streamly has no reminder/);
  await phone.pressButton('Save');

  await expect
    .poll(() => account.fetchRows('reminders'))
    .toMatchObject([
      {
        title: 'Streamly',
        repeat: 'monthly',
        expectedAmountMinor: 1500,
        dueAt: '2026-07-05T08:00:00.000Z',
      },
    ]);
  await expect(page.getByText('Streamly has no reminder')).toBeHidden();
});

test('a dismissed recommendation stays hidden after a restart', async ({ page, phone }) => {
  await phone.pressButton('Dismiss: Streamly has no reminder');
  await expect(page.getByText('Hidden for this month').first()).toBeVisible();

  await phone.restartApp();

  await expect(page.getByText('Try a £15.00 limit for Subscriptions')).toBeVisible();
  await expect(page.getByText('Streamly has no reminder')).toBeHidden();
});
