import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';

import { expect, test } from './support/fixtures';

test('bad input gets a message beside its field, and nothing typed is lost', async ({
  page,
  phone,
  account,
}) => {
  const amount = page.getByRole('textbox', { name: 'Amount' });
  const merchant = page.getByRole('textbox', { name: 'Merchant' });
  await phone.signIn(account);
  await phone.pressButton('Add expense');

  await amount.fill('12.3.4');
  await phone.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a number, such as 12.50');

  await amount.fill('0');
  await merchant.fill('x'.repeat(201));
  await phone.pressButton('Date: Pick a date');
  await page.getByRole('textbox', { name: 'Date' }).fill('2999-01-01');
  await phone.pressButton('Done');
  await phone.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Must be more than 0',
    'Must be at most 200 characters',
    'Can’t be more than a year from today',
  ]);
  await expect(merchant).toHaveValue('x'.repeat(201));
});

test('choosing a suggested merchant fills in its usual category', async ({
  page,
  phone,
  account,
}) => {
  await account.seedRows('expenses', [
    { merchant: 'City Buses', categoryId: DEFAULT_CATEGORIES.transport.id, date: '2020-03-01' },
  ]);
  await phone.signIn(account);
  await phone.pressButton('Add expense');

  await page.getByRole('textbox', { name: 'Merchant' }).fill('bus');
  await phone.pressButton('City Buses');

  await expect(page.getByRole('radio', { name: 'Transport' })).toBeChecked();
});

test('a search covers the whole history until it is cleared', async ({ page, phone, account }) => {
  await account.seedRows('expenses', [
    { merchant: 'Café Rouge', date: '2020-03-01' },
    { merchant: 'Bakery' },
  ]);
  await phone.signIn(account);
  await phone.openTab('Expenses');

  await page.getByRole('searchbox').fill('cafe');

  await expect(page.getByRole('button', { name: /^Café Rouge/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Bakery/ })).toBeHidden();

  await phone.pressButton('Clear search');

  await expect(page.getByRole('button', { name: /^Bakery/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Café Rouge/ })).toBeHidden();
});

test('an expense is deleted after a confirmation', async ({ page, phone, account }) => {
  await account.seedRows('expenses', [{ merchant: 'Bakery' }]);
  await phone.signIn(account);
  await phone.openTab('Expenses');

  await phone.pressButton(/^Bakery/);
  await phone.pressButton('Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect.poll(() => account.fetchRows('expenses')).toEqual([]);
});

test('a long list survives a screen pushed over it', async ({ page, phone, account }) => {
  await account.seedRows(
    'expenses',
    Array.from({ length: 1000 }, () => ({ merchant: 'Bakery' })),
  );
  await phone.signIn(account);
  await phone.openTab('Expenses');
  await phone.openTab('Home');

  await phone.pressButton('Settings');
  await phone.pressButton('Back');
  await phone.openTab('Expenses');

  const rows = page.getByRole('button', { name: /^Bakery/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(50);
});

test.describe('a list that is searched and scrolled', () => {
  test.beforeEach(async ({ page, phone, account }) => {
    await account.seedRows('expenses', [
      { merchant: 'Bakery' },
      ...Array(60).fill({ merchant: 'Deli', date: '2020-03-01' }),
    ]);
    await phone.signIn(account);
    await phone.openTab('Expenses');
    await page.getByRole('searchbox').fill('deli');
    await page.getByRole('button', { name: /^Deli/ }).first().hover();
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('searchbox')).not.toBeInViewport();
  });

  test('returns to the top when its tab is tapped again', async ({ page, phone }) => {
    await phone.openTab('Expenses');

    await expect(page.getByRole('searchbox')).toBeInViewport();
  });

  test('shows this month from the top after Home’s See all', async ({ page, phone }) => {
    await phone.openTab('Home');

    await phone.pressButton('See all expenses');

    await expect(page.getByRole('searchbox')).toHaveValue('');
    await expect(page.getByRole('searchbox')).toBeInViewport();
  });
});

test('pushing a screen over a long list mounts none of its other rows', async ({
  page,
  phone,
  account,
}) => {
  await account.seedRows('timeline-entries', Array(90).fill({ title: 'Chapter' }));
  await phone.signIn(account);
  await phone.openTab('Timeline');
  const peak = await page.evaluateHandle(() => {
    const state = { rowCount: 0 };
    new MutationObserver(() => {
      const rowCount = document.body.textContent.split('Chapter').length - 1;
      state.rowCount = Math.max(state.rowCount, rowCount);
    }).observe(document.body, { childList: true, subtree: true });
    return state;
  });

  await page
    .getByRole('button', { name: /Chapter/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  expect((await peak.jsonValue()).rowCount).toBeLessThan(50);
});

test('a long list that is preloaded beneath a pushed screen mounts few rows', async ({
  page,
  phone,
  account,
}) => {
  await account.seedRows('expenses', Array(1000).fill({ merchant: 'Bakery' }));
  await phone.signIn(account);
  await page.clock.install();
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.clock.runFor(1000);

  await phone.pressButton('Back');
  await phone.openTab('Expenses');

  const rows = page.getByRole('button', { name: /^Bakery/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(50);
});

test.describe('with an expense this month', () => {
  test.beforeEach(async ({ phone, account }) => {
    await account.seedRows('expenses', [{ merchant: 'Bakery' }]);
    await phone.signIn(account);
  });

  test('the list is rendered behind Home, hidden from a screen reader', async ({ page }) => {
    await expect(page.getByText('Bakery')).toHaveCount(2);
    await expect(page.getByRole('button', { name: /^Bakery/ })).toHaveCount(1);
  });

  test('preloading keeps the filter of a link to the list', async ({ page }) => {
    await page.clock.install();
    await page.goto('/expenses?month=2020-03');
    const monthChip = page.getByRole('button', { name: 'Month: March 2020' });
    await expect(monthChip).toBeVisible();
    await page.clock.runFor(1000);
    await expect(monthChip).toBeVisible();
  });
});
