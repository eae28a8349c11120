import { screen, waitFor } from '@testing-library/react-native';
import { BYTES_PER_MEGABYTE } from '@waypurse/domain/files/format';

import { createPdf } from '../server/sampleRows';
import { PNG_CONTENT } from '../support/fileContents';
import { createFixtures } from './support/fixtures';

async function pickDocument({ phone, account }, name, content) {
  await account.seedRows('vehicles', [{ name: 'Hatchback' }]);
  await phone.signIn(account);
  await phone.pressButton('Vehicles');
  await phone.pressButton(/^Hatchback/);
  await phone.pressButton('Add document');
  phone.device.files.selectNextFile(name, content);
  await phone.pressButton(/^Choose a file/);
}

test('acceptance check 11: a 12 MB file is rejected with a size message', async () => {
  const fixtures = await createFixtures();

  await pickDocument(fixtures, 'Manual.pdf', createPdf(12 * BYTES_PER_MEGABYTE));

  expect(
    await screen.findByText('This file is too large. The size limit is 10 MB.'),
  ).toBeOnTheScreen();
  expect(await fixtures.account.fetchRows('vehicle-documents')).toEqual([]);
});

test('an uploaded image opens in the viewer', async () => {
  const { phone, account } = await createFixtures();
  await pickDocument({ phone, account }, 'Scan.png', PNG_CONTENT);
  await phone.pressButton('Save');
  await waitFor(async () => expect(await account.fetchRows('vehicle-documents')).toHaveLength(1));

  await phone.pressButton(/^PNG/);

  expect(await screen.findByRole('img', { name: 'Scan' })).toBeOnTheScreen();
});
