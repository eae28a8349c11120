import { screen } from '@testing-library/react-native';

import { generateCredentials } from '../support/credentials';
import { createFixtures } from './support/fixtures';

test('signing up opens an empty Home', async () => {
  const { phone } = await createFixtures();
  const credentials = generateCredentials();
  phone.launchApp();

  await phone.pressButton('Create an account');
  await phone.fillField('Email', credentials.email);
  await phone.fillField('Password', credentials.password);
  await phone.pressButton('Sign up');
  await phone.pressButton('Not now');

  expect(await screen.findByText('Add your first expense')).toBeOnTheScreen();
});

test('the session and its records survive an offline restart', async () => {
  const { phone, account } = await createFixtures();
  await account.seedRows('expenses', [{ merchant: 'Corner Shop' }]);
  await phone.signIn(account);
  await screen.findByText('Corner Shop');

  phone.goOffline();
  phone.launchApp();

  expect(await screen.findByText('Corner Shop')).toBeOnTheScreen();
});
