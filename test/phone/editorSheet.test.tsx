import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createFixtures } from './support/fixtures';

async function openNewExpense() {
  const fixtures = await createFixtures();
  await fixtures.phone.signIn(fixtures.account);
  await fixtures.phone.pressButton('Add expense');
  await fixtures.phone.fillField('Amount', '4.20');
  return fixtures;
}

test('a sheet hides the screen beneath it from screen readers', async () => {
  await openNewExpense();

  expect(screen.queryByRole('tab', { name: 'Home' })).not.toBeOnTheScreen();
});

test('a double tap on Save saves once', async () => {
  const { phone, account } = await openNewExpense();
  const saveButton = await screen.findByRole('button', { name: 'Save', disabled: false });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitFor(async () => expect(await account.fetchRows('expenses')).toHaveLength(1));
  expect(phone.device.haptics.play.mock.calls).toEqual([['impact'], ['success']]);
});

test('a failed save is shown, and keeps what was typed', async () => {
  const { phone } = await openNewExpense();
  phone.device.storage.failAfterWrites(0);

  await phone.pressButton('Save');

  expect(await screen.findByText(/This phone couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4.20');
});

test('the keypad hides for the system keyboard, and returns when that hides', async () => {
  await openNewExpense();

  fireEvent(screen.getByLabelText('Merchant'), 'focus');
  expect(screen.queryByLabelText('Keypad')).not.toBeOnTheScreen();

  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.getByLabelText('Keypad')).toBeOnTheScreen();
});

test('an edit keeps a field that another phone changed while the editor was open', async () => {
  const { phone, account } = await createFixtures();
  const [expense] = await account.seedRows('expenses', [{ merchant: 'Bakery' }]);
  await phone.signIn(account);
  await phone.pressButton('Bakery');
  await account.updateRow('expenses', expense, { merchant: 'Corner Bakery' });
  phone.goOnline();
  await screen.findByText('Corner Bakery', { includeHiddenElements: true });

  await phone.fillField('Amount', '7');
  await phone.pressButton('Save');

  await waitFor(async () =>
    expect(await account.fetchRows('expenses')).toMatchObject([
      { merchant: 'Corner Bakery', amountMinor: 700 },
    ]),
  );
});

test('the platform’s back action asks before discarding typed input', async () => {
  await openNewExpense();

  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else
    await act(
      async () => void fireEvent(screen.getByLabelText('New expense'), 'accessibilityEscape'),
    );

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an open sheet is discarded when the session ends', async () => {
  const { phone, account } = await openNewExpense();
  const { password } = account.credentials;
  await account.send({ method: 'DELETE', url: '/account', data: { password } });

  phone.goOnline();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
