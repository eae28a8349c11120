import { fireEvent, screen } from '@testing-library/react-native';

import { seedHalfSavedGoal } from '../support/goals';
import { createFixtures } from './support/fixtures';

async function openHalfSavedGoal() {
  const { phone, account } = await createFixtures();
  await seedHalfSavedGoal(account);
  await phone.signIn(account);
  await phone.pressButton('Goals');
  await phone.pressButton('Rainy day');
  return phone;
}

test('acceptance check 3: a wedding expense counts for the event and not for the Food budget', async () => {
  const { phone, account } = await createFixtures();
  await account.seedRows('budgets', [{ limitMinor: 10_000 }]);
  await account.seedRows('events', [{ name: 'Wedding', budgetMinor: 500_000 }]);
  await phone.signIn(account);

  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '85');
  fireEvent.press(screen.getByRole('radio', { name: 'Food' }));
  await phone.pressButton(/^More details/);
  await phone.pressButton('Event: None');
  fireEvent.press(await screen.findByRole('radio', { name: 'Wedding' }));
  await phone.pressButton('Save');

  await phone.pressButton('Events');
  expect(await screen.findByText('£85.00 of £5,000.00')).toBeOnTheScreen();
  await phone.pressButton('Back');
  await phone.pressButton('Budgets');
  expect(await screen.findByRole('button', { name: 'Food' })).toHaveTextContent(/£0.00 of £100.00/);
});

test('acceptance check 7: 600 of 1,200 saved at 100 a month projects 6 months', async () => {
  await openHalfSavedGoal();

  expect(await screen.findByLabelText(/^Projected, 6 months/)).toBeOnTheScreen();
});

test('reaching the target opens the celebration', async () => {
  const phone = await openHalfSavedGoal();

  await phone.pressButton('Add contribution');
  await phone.fillField('Amount', '600');
  await phone.pressButton('Save');

  expect(await screen.findByText(/^You saved all £1,200.00/)).toBeOnTheScreen();
});

test('a timeline entry shows the spending in its dates', async () => {
  const { phone, account } = await createFixtures();
  await account.seedRows('timeline-entries', [{ title: 'Kyoto', startDate: '2024-04-10' }]);
  await account.seedRows('expenses', [{ date: '2024-04-10', amountMinor: 1400 }]);
  await phone.signIn(account);

  await phone.openTab('Timeline');

  expect(await screen.findByRole('button', { name: 'Kyoto' })).toHaveTextContent(/£14.00/);
});
