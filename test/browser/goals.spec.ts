import { seedHalfSavedGoal } from '../support/goals';
import { expect, test } from './support/fixtures';
import { pickDay } from './support/pickDay';

test.describe('with 600 of 1,200 saved at 100 a month', () => {
  test.beforeEach(async ({ phone, account }) => {
    await seedHalfSavedGoal(account);
    await phone.signIn(account);
    await phone.pressButton('Goals');
    await phone.pressButton(/^Rainy day/);
  });

  test('acceptance check 7: the goal projects 6 months', async ({ page }) => {
    await expect(page.getByRole('group', { name: /^Projected, 6 months/ })).toBeVisible();
  });

  test('an offline contribution that reaches the target completes the goal', async ({
    page,
    phone,
    account,
  }) => {
    await phone.goOffline();
    await phone.pressButton('Add contribution');
    await phone.fillField('Amount', '600');
    await phone.pressButton('Save');

    await expect(page.getByRole('dialog', { name: 'Goal reached' })).toBeVisible();
    await phone.pressButton('Done');
    await expect(page.getByRole('button', { name: /^Contribution Waiting to sync/ })).toBeVisible();
    await phone.goOnline();
    await expect
      .poll(() => account.fetchRows('savings-goals'))
      .toMatchObject([{ status: 'completed' }]);
  });

  test('a withdrawal of more than is saved is refused beside the amount', async ({
    page,
    phone,
  }) => {
    await phone.pressButton('Withdraw');
    await phone.fillField('Amount', '650');
    await phone.pressButton('Save');

    await expect(page.getByRole('alert')).toHaveText('Withdrawals would be more than you’ve saved');
  });

  test('an edited withdrawal stays a withdrawal', async ({ page, phone }) => {
    await phone.pressButton('Withdraw');
    await phone.fillField('Amount', '50');
    await phone.pressButton('Save');

    await phone.pressButton(/^Withdrawal/);
    await phone.fillField('Amount', '60');
    await phone.pressButton('Save');

    await expect(page.getByRole('button', { name: /^Withdrawal/ })).toContainText('−£60.00');
  });

  test('an archived goal moves to its own list', async ({ page, phone }) => {
    await phone.pressButton('Archive goal');
    await phone.pressButton('Back');
    await page.getByRole('radio', { name: 'Archived' }).click();

    await expect(page.getByRole('button', { name: /^Rainy day.*Archived/ })).toBeVisible();
  });
});

test('a goal is saved once its target date no longer precedes its start', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await phone.pressButton('Goals');
  await phone.pressButton('Add goal');
  await phone.fillField('Name', 'House');
  await phone.fillField('Target', '20,000');
  await pickDay(page, 'Target date', '2020-01-01');
  await phone.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Can’t be before the start date');

  await pickDay(page, 'Target date', '2075-01-01');
  await phone.pressButton('Save');

  await expect
    .poll(() => account.fetchRows('savings-goals'))
    .toMatchObject([
      { name: 'House', targetMinor: 2_000_000, openingMinor: 0, targetDate: '2075-01-01' },
    ]);
});
