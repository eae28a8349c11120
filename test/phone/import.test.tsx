import { screen, waitFor } from '@testing-library/react-native';

import { createFixtures } from './support/fixtures';

test('a statement whose dates are ambiguous is imported in the order that the user picks', async () => {
  const { phone, account } = await createFixtures();
  await phone.signIn(account);
  await phone.pressButton('Settings');
  await phone.pressButton(/^Import/);
  await screen.findByText('Bring your history in');

  const csv = 'Date,Description,Amount\n03/04/2024,CARD PAYMENT TO RIVER CAFE 0981,-£4.35';
  phone.device.files.selectNextFile('march.csv', Buffer.from(csv));
  await phone.pressButton('Choose a file');
  await phone.fillField('Account name', 'Current');
  await phone.pressButton('Continue');
  await phone.pressButton('Month first');
  await phone.pressButton('Import 1 row');

  await waitFor(async () =>
    expect(await account.fetchRows('expenses')).toMatchObject([
      { date: '2024-03-04', amountMinor: 435, merchant: 'River Cafe' },
    ]),
  );
});
