import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Platform,
} from 'react-native';

import { showToast } from '@/components/feedback/toast';
import type { BiometricResult } from '@/device/biometrics';

import { createFixtures } from './support/fixtures';
import type { TestPhone } from './support/TestPhone';

async function answerPrompt(phone: TestPhone, result: BiometricResult) {
  await waitFor(() => expect(phone.device.biometrics.isPromptOpen).toBe(true));
  await act(async () => phone.device.biometrics.answerPrompt(result));
}

async function signInWithLock() {
  const { phone, account } = await createFixtures();
  await account.seedRows('expenses', [{ merchant: 'Corner Shop' }]);
  phone.launchApp();
  await phone.submitCredentials(account);
  await phone.pressButton('Turn on biometric unlock');
  await answerPrompt(phone, 'matched');
  await screen.findByText('Corner Shop');
  return { phone, account };
}

async function leaveForTwoMinutes(phone: TestPhone) {
  phone.setAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 120_000);
  phone.setAppState('active');
  clock.mockRestore();
  await screen.findByText('Waypurse is locked');
}

test('acceptance check 10: two minutes in the background bring up the unlock prompt', async () => {
  const { phone } = await signInWithLock();

  await leaveForTwoMinutes(phone);

  expect(phone.device.biometrics.isPromptOpen).toBe(true);
  expect(screen.queryAllByText(/£/)).toEqual([]);
});

test('"Use password" is disabled offline, where sign-in could not succeed', async () => {
  const { phone } = await signInWithLock();
  await leaveForTwoMinutes(phone);
  await answerPrompt(phone, 'failed');
  await screen.findByRole('button', { name: 'Use password', disabled: false });

  phone.goOffline();

  expect(screen.getByRole('button', { name: 'Use password' })).toBeDisabled();
});

test('"Use password" opens sign-in', async () => {
  const { phone } = await signInWithLock();
  await leaveForTwoMinutes(phone);
  await answerPrompt(phone, 'failed');

  await phone.pressButton('Use password');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('"Use password" stays on the unlock screen while the server is down', async () => {
  const { phone } = await signInWithLock();
  await leaveForTwoMinutes(phone);
  await answerPrompt(phone, 'failed');
  phone.disconnectServer();

  await phone.pressButton('Use password');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
});

test('the app switcher shows no figure', async () => {
  const { phone } = await signInWithLock();

  phone.setAppState('inactive');

  expect(screen.queryAllByText(/£/)).toEqual([]);
  expect(phone.device.setSwitcherProtection).toHaveBeenLastCalledWith(true);
});

test('a half-filled form survives the lock, and Back on the unlock screen', async () => {
  const { phone } = await signInWithLock();
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '4.20');
  await leaveForTwoMinutes(phone);
  expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await answerPrompt(phone, 'matched');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('4.20');
  expect(exitApp).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test('a field beneath the lock cannot keep the keyboard', async () => {
  const { phone } = await signInWithLock();
  await leaveForTwoMinutes(phone);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  fireEvent(screen.UNSAFE_getByProps({ id: 'private-content' }), 'focus');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a toast is spoken only while the app is unlocked', async () => {
  const { phone } = await signInWithLock();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  act(() => showToast({ title: 'Unlocked' }));
  await leaveForTwoMinutes(phone);
  act(() => showToast({ title: 'Locked' }));

  expect(announce.mock.calls).toEqual([['Unlocked. ']]);
});

test('three failures lead to the password, which keeps the queue', async () => {
  const { phone, account } = await signInWithLock();
  phone.goOffline();
  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '4.20');
  await phone.pressButton('Save');
  await screen.findByText('Expense saved');
  phone.launchApp();

  await answerPrompt(phone, 'failed');
  await phone.pressButton('Unlock');
  await answerPrompt(phone, 'failed');
  await phone.pressButton('Unlock');
  await answerPrompt(phone, 'failed');
  await screen.findByText('Enter your password to unlock Waypurse.');
  phone.goOnline();
  await phone.submitCredentials(account);

  await screen.findByRole('tab', { name: 'Home' });
  await waitFor(async () => expect(await account.fetchRows('expenses')).toHaveLength(2));
});

test('a tapped notification opens its reminder only after the unlock', async () => {
  const { phone, account } = await signInWithLock();
  const { notifier } = phone.device;
  const [reminder] = await account.seedRows('reminders', [{ dueAt: '2099-01-01T09:00:00.000Z' }]);
  await leaveForTwoMinutes(phone);
  await waitFor(() => expect(notifier.scheduled.has(`due.${reminder.id}`)).toBe(true));

  act(() => notifier.tapNotification(notifier.scheduled.get(`due.${reminder.id}`)));
  expect(screen.queryAllByText(reminder.title)).toEqual([]);

  await answerPrompt(phone, 'matched');
  expect(await screen.findByRole('button', { name: /^Reschedule/ })).toBeOnTheScreen();
});
