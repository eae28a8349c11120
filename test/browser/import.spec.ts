import { chooseFile } from './support/files';
import { expect, test } from './support/fixtures';

const STATEMENT = [
  'Date,Description,Amount,Currency',
  '2024-03-14,CARD PAYMENT TO RIVER CAFE 0981,-4.35,GBP',
  '2024-03-15,TRANSFER TO SAVINGS,-100.00,GBP',
  '2024-03-16,MUSEO DEL MAR,-10.00,EUR',
  '2024-03-17,NORTHWIND SALARY,900.00,GBP',
].join('\n');

function pickFile(phone, content) {
  const file = { name: 'march.csv', buffer: Buffer.from(content) };
  return chooseFile(phone.page, () => phone.pressButton('Choose a file'), file);
}

async function openReview(phone, content = STATEMENT) {
  await pickFile(phone, content);
  await phone.fillField('Account name', 'Current');
  await phone.pressButton('Continue');
}

test.beforeEach(async ({ page, phone, account }) => {
  await phone.signIn(account);
  await page.goto('/import');
});

test('the ticked rows are saved, with a foreign one at the user’s rate', async ({
  page,
  phone,
  account,
}) => {
  await openReview(phone);
  await page.getByRole('checkbox', { name: /River Cafe/ }).click();
  await phone.pressButton('Set EUR rate');
  await phone.fillField('1 EUR in GBP', '0,85');
  await phone.pressButton('Use this rate');

  await phone.pressButton('Import 2 rows');

  await expect
    .poll(() => account.fetchRows('expenses'))
    .toMatchObject([{ amountMinor: 850, foreignAmountMinor: 1000, foreignCurrency: 'EUR' }]);
  expect(await account.fetchRows('incomes')).toMatchObject([{ amountMinor: 90_000 }]);
});

test('a corrected column changes the rows', async ({ page, phone }) => {
  await openReview(phone, 'Date,Description,Shop,Amount\n2024-03-14,Lunch,Kiosk,-4.35');

  await phone.pressButton(/^How this file is read/);
  await phone.pressButton(/^Columns/);
  await phone.pressButton(/^Shop/);
  await page.getByRole('radio', { name: 'Merchant' }).click();
  await phone.pressButton('Use these columns');

  await expect(page.getByRole('checkbox', { name: /Kiosk/ })).toBeChecked();
});

test('undo removes the whole import', async ({ phone, account }) => {
  await openReview(phone);
  await phone.pressButton('Import 2 rows');
  await expect.poll(() => account.fetchRows('expenses')).toHaveLength(1);

  await phone.pressButton('Undo this import');
  await phone.pressButton('Delete rows');

  await expect.poll(() => account.fetchRows('expenses')).toEqual([]);
  expect(await account.fetchRows('incomes')).toEqual([]);
});

test('a PDF is refused with what to bring instead', async ({ page, phone }) => {
  await pickFile(phone, '%PDF-1.7');

  await expect(page.getByText(/This is a PDF.*CSV, OFX or QIF/)).toBeVisible();
});
