import { expect, test } from './support/fixtures';
import { pickDay } from './support/pickDay';

test('an entry is saved offline once its end no longer precedes its start', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await phone.openTab('Timeline');
  await phone.goOffline();
  await phone.pressButton('Add an entry');
  await phone.fillField('Title', 'Kyoto');
  await pickDay(page, 'Start', '2024-04-10');
  await pickDay(page, 'End', '2024-04-01');
  await phone.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Can’t be before the start date');

  await pickDay(page, 'End', '2024-04-16');
  await phone.pressButton('Save');

  await expect(
    page.getByRole('button', { name: /Waiting to sync 7 days Kyoto 10 Apr to 16 Apr/ }),
  ).toBeVisible();
});

test('an entry opens to the spending in its dates', async ({ page, phone, account }) => {
  await account.seedRows('timeline-entries', [
    { title: 'Kyoto', startDate: '2024-04-10', endDate: '2024-04-16' },
  ]);
  await account.seedRows('expenses', [
    { date: '2024-04-16', merchant: 'Ramen bar', amountMinor: 1400 },
    { date: '2024-04-17', amountMinor: 9900 },
  ]);
  await phone.signIn(account);
  await phone.openTab('Timeline');

  await phone.pressButton(/Kyoto.*£14.00$/);

  await expect(page.getByRole('button', { name: 'Food £14.00', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Ramen bar/ })).toBeVisible();
});

test('a filter keeps the entries and events of its kind', async ({ page, phone, account }) => {
  await account.seedRows('timeline-entries', [
    { title: 'Kyoto', kind: 'travel' },
    { title: 'New baby', kind: 'family', startDate: '2025-03-01' },
  ]);
  await account.seedRows('events', [{ name: 'Our wedding', startDate: '2023-06-01' }]);
  await phone.signIn(account);
  await phone.openTab('Timeline');

  await page.getByRole('radio', { name: 'Family' }).click();

  await expect(page.getByRole('button', { name: /Kyoto/ })).toBeHidden();
  await expect(page.getByRole('button', { name: /New baby|Our wedding/ })).toHaveCount(2);
});
