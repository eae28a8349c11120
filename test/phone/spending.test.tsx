import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFixtures } from './support/fixtures';

test('acceptance check 1: a new account’s Home shows the empty state and no health score', async () => {
  const { phone, account } = await createFixtures();

  await phone.signIn(account);

  expect(await screen.findByText('Add your first expense')).toBeOnTheScreen();
  expect(screen.getByLabelText('Health score, —')).toBeOnTheScreen();
});

test('acceptance check 2: 85.00 against a Food budget of 100.00 is a warning', async () => {
  const { phone, account } = await createFixtures();
  await phone.signIn(account);
  await phone.pressButton('Budgets');
  await phone.pressButton('Add limit');
  await phone.fillField('Limit', '100.00');
  await phone.pressButton('Save');
  await phone.pressButton('Back');

  await phone.pressButton('Add expense');
  await phone.pressButton('8');
  await phone.pressButton('5');
  fireEvent.press(screen.getByRole('radio', { name: 'Food' }));
  await phone.pressButton('Save');

  expect(await screen.findByText('Budget warnings')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Near limit' })).toHaveTextContent(/Food.*£15.00 left/);
  await phone.pressButton('Budgets');
  await screen.findByText('Left this month');
  expect(screen.getByRole('button', { name: 'Food' })).toHaveTextContent(
    /Near limit.*£85.00 of £100.00/,
  );
});

test('acceptance check 9: an offline expense is pending until the phone reconnects', async () => {
  const { phone, account } = await createFixtures();
  await phone.signIn(account);
  await phone.openTab('Expenses');
  phone.goOffline();

  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '12.50');
  await phone.pressButton('Save');
  expect(await screen.findByLabelText('Waiting to sync')).toBeOnTheScreen();
  expect(await account.fetchRows('expenses')).toEqual([]);

  phone.goOnline();
  await waitFor(() => expect(screen.queryByLabelText('Waiting to sync')).not.toBeOnTheScreen());
  expect(await account.fetchRows('expenses')).toMatchObject([{ amountMinor: 1250 }]);
});
