import { derivePartId } from '@waypurse/domain/expenses/purchases';

import { buildRow } from '../support/ledger';
import type { BrowserPhone } from './support/BrowserPhone';
import { expect, test } from './support/fixtures';

/** Saves the open editor, has the server refuse it, and opens it again from the Not saved list. */
async function refuseAndReopen(phone: BrowserPhone) {
  const error = { code: 'invalid_field', message: 'date: Refused', fields: { date: 'Refused' } };
  await phone.page.route(/\/batch/, (route) => route.fulfill({ json: { results: [{ error }] } }), {
    times: 1,
  });
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.pressButton('Review');
  await phone.pressButton('Fix');
}

test('a refused expense can be fixed from the Not saved list', async ({ page, phone, account }) => {
  await phone.signIn(account);
  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '12.50');
  await phone.fillField('Merchant', 'Bakery');

  await refuseAndReopen(phone);
  await phone.fillField('Merchant', 'Corner Bakery');
  await phone.pressButton('Save');

  await expect(page.getByRole('heading', { name: 'Nothing to fix' })).toBeVisible();
  await expect
    .poll(() => account.fetchRows('expenses'))
    .toMatchObject([{ merchant: 'Corner Bakery', amountMinor: 1250 }]);
});

test('a refused edit of a split reopens with the typed values', async ({ phone, account }) => {
  const { id } = buildRow('expenses');
  await account.seedRows('expenses', [
    { id, splitId: id, merchant: 'Superstore', amountMinor: 3000 },
    { id: derivePartId(id, 1), splitId: id, merchant: 'Superstore', amountMinor: 2000 },
  ]);
  await phone.signIn(account);
  await phone.openTab('Expenses');
  await phone.pressButton(/^Superstore.*£30.00/);
  await phone.fillField('Amount', '65');
  await phone.fillField('Merchant', 'Market');
  await phone.fillField('Part 2', '35');

  await refuseAndReopen(phone);
  await phone.pressButton('Save');

  await expect
    .poll(() => account.fetchRows('expenses'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ merchant: 'Market', amountMinor: 3000 }),
        expect.objectContaining({ merchant: 'Market', amountMinor: 3500 }),
      ]),
    );
});

test('a refused fill reopens with its odometer reading', async ({ page, phone, account }) => {
  await account.seedRows('vehicles', [{ name: 'Car' }]);
  await phone.signIn(account);
  await phone.pressButton('Vehicles');
  await phone.pressButton(/^Car/);
  await phone.pressButton('Add a cost');
  await phone.fillField('Amount', '60');
  await phone.fillField('Odometer', '20,440');

  await refuseAndReopen(phone);

  await expect(page.getByRole('textbox', { name: 'Odometer' })).toHaveValue(/^20,?440$/);
});
