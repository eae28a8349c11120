import { screen } from '@testing-library/react-native';

import { createFixtures } from './support/fixtures';

async function signInWithExpenses() {
  const { phone, account } = await createFixtures();
  await account.seedRows('expenses', [
    { merchant: 'Grocer', amountMinor: 4000 },
    { merchant: 'Grocer', amountMinor: 2000 },
  ]);
  await phone.signIn(account);
  return phone;
}

test('Home says so when the briefing has no alerts', async () => {
  await signInWithExpenses();

  expect(await screen.findByText('Nothing needs you today')).toBeOnTheScreen();
});

test('a screen reader gets the figures of each chart without its canvas', async () => {
  const phone = await signInWithExpenses();

  await phone.openTab('Insights');

  expect(await screen.findByLabelText('Everyday £60.00, Food £60.00')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^\w+ \d{4}: £60.00$/)).toBeOnTheScreen();
});

test('a merchant cannot be renamed to a blank name', async () => {
  const phone = await signInWithExpenses();
  await phone.openTab('Insights');
  await phone.pressButton('2 visits');
  await phone.pressButton('Rename or merge');

  await phone.fillField('Name', '  ');
  await phone.pressButton('Rename');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
});
