import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFixtures } from './support/fixtures';

const dueAt = '2099-01-01T09:00:00.000Z';

async function signInWithReminder({ isGranted = true } = {}) {
  const { phone, account } = await createFixtures();
  const [reminder] = await account.seedRows('reminders', [{ dueAt }]);
  const { notifier } = phone.device;
  notifier.isGranted = isGranted;
  await phone.signIn(account);
  await waitFor(() => expect(notifier.scheduled.size).toBe(isGranted ? 2 : 0));
  return { phone, account, reminder, notifier };
}

test('acceptance check 12: with permission denied, a new reminder is listed under the banner', async () => {
  const { phone, account } = await createFixtures();
  phone.device.notifier.isGranted = false;
  await phone.signIn(account);
  await phone.pressButton('Reminders');

  await phone.pressButton('Add reminder');
  await phone.fillField('Title', 'Council tax');
  await phone.pressButton('Save');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Council tax/ })).toBeOnTheScreen();
});

test('permission given in the phone’s settings schedules the reminders on return', async () => {
  const { phone, notifier } = await signInWithReminder({ isGranted: false });
  await phone.pressButton('Turn on notifications');
  await phone.pressButton('Open phone settings');
  expect(notifier.openSettings).toHaveBeenCalled();
  await act(async () => phone.setAppState('background'));

  notifier.isGranted = true;
  phone.setAppState('active');

  await waitFor(() => expect(notifier.scheduled.size).toBe(2));
  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

test('a change from another phone reschedules the notification', async () => {
  const { phone, account, reminder, notifier } = await signInWithReminder();
  const newDueAt = '2099-02-02T10:00:00.000Z';
  await account.updateRow('reminders', reminder, { dueAt: newDueAt });

  phone.goOnline();

  await waitFor(() => expect(notifier.scheduled.get(`due.${reminder.id}`).dueAt).toBe(newDueAt));
});

test('switching notifications off cancels them all', async () => {
  const { phone, notifier } = await signInWithReminder();
  await phone.pressButton('Settings');

  fireEvent(await screen.findByLabelText('Notifications'), 'valueChange', false);

  await waitFor(() => expect(notifier.scheduled.size).toBe(0));
});

test('a new briefing time reschedules the briefing', async () => {
  const { phone, notifier } = await signInWithReminder();
  await phone.pressButton('Settings');

  await phone.pressButton(/^Daily briefing/);
  fireEvent.changeText(await screen.findByDisplayValue('08:00'), '19:30');
  await phone.pressButton('Done');

  await waitFor(() => expect(notifier.scheduled.get('briefing').dailyTime).toBe('19:30'));
});

test('tapping the briefing opens Home', async () => {
  const { phone, notifier } = await signInWithReminder();
  await phone.pressButton('Settings');
  await screen.findByText('Change password');

  act(() => notifier.tapNotification(notifier.scheduled.get('briefing')));

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
