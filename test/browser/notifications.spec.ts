import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;

test('acceptance check 12: with permission denied, a new reminder is listed under the banner', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await phone.pressButton('Reminders');

  await phone.pressButton('Add reminder');
  await phone.fillField('Title', 'Council tax');
  await phone.pressButton('Save');
  await phone.pressButton("Don't allow");

  await expect(page.getByText('Notifications are off').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Council tax/ })).toBeVisible();
});

test('a reminder notifies at dueAt without its amount, and a tap opens it', async ({
  page,
  phone,
  account,
}) => {
  const notification = page.getByRole('button', {
    name: 'Water This bill is due today.',
    exact: true,
  });
  const dueAt = new Date(Date.now() + HOUR_MS).toISOString();
  await account.seedRows('reminders', [{ title: 'Water', dueAt, expectedAmountMinor: 4200 }]);
  await page.clock.install();
  await phone.signIn(account);
  await phone.pressButton('Turn on notifications');
  await phone.pressButton('Allow');
  await expect(page.getByRole('button', { name: 'Turn on notifications' })).toBeHidden();
  await expect(notification).toBeHidden();

  await page.clock.fastForward(HOUR_MS);
  await notification.click();

  await expect(page.getByRole('dialog', { name: 'Water' })).toBeVisible();
});
