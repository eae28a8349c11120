import { createPdf } from '../server/sampleRows';
import { PNG_CONTENT } from '../support/fileContents';
import { chooseFile } from './support/files';
import { expect, test } from './support/fixtures';

test('a receipt that is added to a new expense offline is uploaded on reconnect', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn(account);
  await phone.goOffline();
  await phone.pressButton('Add expense');
  await phone.pressButton('8');
  await phone.pressButton(/^More details/);
  await phone.pressButton('Add receipt');
  await chooseFile(page, () => phone.pressButton('Take a photo'), {
    name: 'IMG_0042.png',
    buffer: PNG_CONTENT,
  });
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await phone.pressButton('Save');
  await expect(page.getByRole('img', { name: 'Has an attachment' })).toBeVisible();

  await phone.goOnline();

  await expect.poll(() => account.fetchRows('attachments')).toHaveLength(1);
  const [expense] = await account.fetchRows('expenses');
  expect(await account.fetchRows('attachments')).toMatchObject([
    { expenseId: expense.id, title: 'Receipt', mimeType: 'image/png' },
  ]);
});

for (const [table, path, linkField] of [
  ['events', 'events', 'eventId'],
  ['timeline-entries', 'timeline', 'timelineEntryId'],
]) {
  test(`a row of ${table} takes an attachment`, async ({ page, phone, account }) => {
    const [{ id }] = await account.seedRows(table, [{}]);
    await phone.signIn(account);
    await page.goto(`/${path}/${id}`);

    await phone.pressButton('Add attachment');
    await chooseFile(page, () => phone.pressButton(/^Choose a file/), {
      name: 'Visa_letter.pdf',
      buffer: createPdf(),
    });

    await expect
      .poll(() => account.fetchRows('attachments'))
      .toMatchObject([{ [linkField]: id, title: 'Visa letter' }]);
  });
}
