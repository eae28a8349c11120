import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFixtures } from './support/fixtures';

test('acceptance check 8: a monthly bill due 5 March, marked done, is next due 5 April', async () => {
  const { phone, account } = await createFixtures();
  const year = new Date().getFullYear() + 1;
  await account.seedRows('reminders', [
    { title: 'Water', repeat: 'monthly', dueAt: `${year}-03-05T09:00:00.000Z` },
  ]);
  await phone.signIn(account);
  await phone.pressButton('Reminders');

  fireEvent.press(await screen.findByText('Water'));
  await phone.pressButton('Mark done');
  await phone.fillField('Amount paid', '31.25');
  await phone.pressButton('Mark done');

  expect(await screen.findByText(new RegExp(`5 Apr ${year} · Monthly`))).toBeOnTheScreen();
  await waitFor(async () => {
    const reminders = await account.fetchRows('reminders');
    expect(reminders.filter(({ status }) => status === 'pending')).toMatchObject([
      { dueAt: `${year}-04-05T08:00:00.000Z` },
    ]);
  });
});
