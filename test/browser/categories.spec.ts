import { OTHER_CATEGORY_ID } from '@waypurse/domain/records/defaultCategories';

import { expect, test } from './support/fixtures';

test('a new category is saved with its icon and colour', async ({ page, phone, account }) => {
  await phone.signIn(account);
  await phone.pressButton('Settings');
  await phone.pressButton(/^Categories/);

  await phone.pressButton('Add category');
  await page.getByRole('textbox', { name: 'Name' }).fill(' Pets ');
  await page.getByRole('radio', { name: 'Paw' }).click();
  await page.getByRole('radio', { name: 'gold' }).click();
  await phone.pressButton('Save');

  await expect
    .poll(() => account.fetchRows('categories'))
    .toContainEqual(expect.objectContaining({ name: 'Pets', icon: 'paw', color: 'gold' }));
});

test('deleting a category moves its expenses to Other, as its dialog says', async ({
  page,
  phone,
  account,
}) => {
  const dialog = page.getByRole('alertdialog');
  await account.seedRows('expenses', [{ amountMinor: 84_000 }]);
  await phone.signIn(account);
  await phone.pressButton('Settings');
  await phone.pressButton(/^Categories/);

  await phone.pressButton(/^Food/);
  await phone.pressButton('Delete');
  await expect(dialog).toContainText('1 expense, £840.00, will move to Other.');
  await dialog.getByRole('button', { name: 'Delete' }).click();

  await expect
    .poll(() => account.fetchRows('expenses'))
    .toMatchObject([{ categoryId: OTHER_CATEGORY_ID }]);
});
