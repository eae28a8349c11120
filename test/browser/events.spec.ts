import { addDays, getLocalDay } from '@waypurse/domain/calendar/day';

import type { TestAccount } from '../support/TestAccount';
import type { BrowserPhone } from './support/BrowserPhone';
import { expect, test } from './support/fixtures';

async function seedCurrentTrip(account: TestAccount) {
  const today = getLocalDay(Date.now());
  const [trip] = await account.seedRows('events', [
    { name: 'Crete', type: 'holiday', startDate: addDays(today, -1), endDate: addDays(today, 3) },
  ]);
  return trip;
}

async function openTrip(phone: BrowserPhone, account: TestAccount) {
  await phone.signIn(account);
  await phone.pressButton('Events');
  await phone.pressButton(/^Crete/);
}

test('acceptance check 3: a wedding expense counts for the event and not for the Food budget', async ({
  page,
  phone,
  account,
}) => {
  await account.seedRows('budgets', [{ limitMinor: 10_000 }]);
  await phone.signIn(account);
  await phone.pressButton('Events');
  await phone.pressButton('Add event');
  await phone.fillField('Name', 'Wedding');
  await page.getByRole('radio', { name: 'Wedding' }).click();
  await phone.fillField('Budget', '5,000');
  await phone.pressButton('Save');

  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '85');
  await page.getByRole('radio', { name: 'Food' }).click();
  await phone.pressButton('Save');

  await expect(page.getByText('£85.00 of £5,000.00').filter({ visible: true })).toBeVisible();
  await page.goto('/budgets');
  await expect(page.getByRole('button', { name: /^Food £0.00 of £100.00/ })).toBeVisible();
});

test('a suggested trip is not linked unless it is accepted', async ({ page, phone, account }) => {
  await seedCurrentTrip(account);
  await phone.signIn(account);
  await phone.pressButton('Add expense');
  await expect(page.getByRole('checkbox', { name: 'Part of Crete' })).toBeInViewport();

  await phone.fillField('Amount', '12');
  await phone.pressButton('Save');

  await expect.poll(() => account.fetchRows('expenses')).toMatchObject([{ eventId: null }]);
});

test('one tap accepts the suggested trip', async ({ page, phone, account }) => {
  const trip = await seedCurrentTrip(account);
  await phone.signIn(account);
  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '12');

  await page.getByRole('checkbox', { name: 'Part of Crete' }).click();
  await phone.pressButton('Save');

  await expect.poll(() => account.fetchRows('expenses')).toMatchObject([{ eventId: trip.id }]);
});

test('the expenses in an event’s dates are linked together, offline', async ({
  page,
  phone,
  account,
}) => {
  await seedCurrentTrip(account);
  await account.seedRows('expenses', [{}, {}, { date: '2020-01-01' }]);
  await openTrip(phone, account);
  await phone.goOffline();

  await phone.pressButton('Link existing');
  await phone.pressButton('Select all');
  await phone.pressButton('Link 2 expenses · £20.00');

  await expect(page.getByText('£20.00 of £5,000.00').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Waiting to sync' })).toHaveCount(2);
});

test('an unlinked expense is kept', async ({ phone, account }) => {
  const trip = await seedCurrentTrip(account);
  await account.seedRows('expenses', [{ merchant: 'Taverna', eventId: trip.id }]);
  await openTrip(phone, account);

  await phone.pressButton('Unlink Taverna');

  await expect.poll(() => account.fetchRows('expenses')).toMatchObject([{ eventId: null }]);
});

test('deleting an event says what follows, and returns to the list', async ({
  page,
  phone,
  account,
}) => {
  const trip = await seedCurrentTrip(account);
  await account.seedRows('expenses', [{ eventId: trip.id }]);
  await openTrip(phone, account);
  await phone.pressButton('Edit event');

  await phone.pressButton('Delete');
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('1 expense, £10.00, will count as everyday spending.');
  await dialog.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'No upcoming events' })).toBeVisible();
});
