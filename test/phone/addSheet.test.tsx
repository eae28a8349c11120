import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';

import { createFixtures } from './support/fixtures';

async function waitForRow(account, table, values) {
  await waitFor(async () =>
    expect(await account.fetchRows(table)).toContainEqual(expect.objectContaining(values)),
  );
}

test('a usual expense takes three taps besides its digits', async () => {
  const { phone, account } = await createFixtures();
  const usual = { merchant: 'City Buses', categoryId: DEFAULT_CATEGORIES.transport.id };
  await account.seedRows('expenses', [usual]);
  await phone.signIn(account);

  await phone.pressButton('Add expense');
  await phone.pressButton('3');
  await phone.pressButton('City Buses');
  await phone.pressButton('Save');

  await waitForRow(account, 'expenses', { ...usual, amountMinor: 300 });
});

test('the keypad continues the amount after a switch to Income', async () => {
  const { phone, account } = await createFixtures();
  await phone.signIn(account);

  await phone.pressButton('Add expense');
  await phone.pressButton('7');
  fireEvent.press(screen.getByRole('radio', { name: 'Income' }));
  await phone.pressButton('5');
  await phone.pressButton('Save');

  await waitForRow(account, 'incomes', { amountMinor: 7500 });
});

test('typed digits keep their value in a currency without decimals', async () => {
  const { phone, account } = await createFixtures();
  await phone.signIn(account);

  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '860');
  await phone.pressButton('More details');
  await phone.pressButton(/^Currency:/);
  fireEvent.press(await screen.findByText('Yen'));
  await phone.fillField('Cost in GBP', '4.47');
  await phone.pressButton('Save');

  await waitForRow(account, 'expenses', {
    amountMinor: 447,
    foreignAmountMinor: 860,
    foreignCurrency: 'JPY',
  });
});

test('a refund can be entered without its purchase', async () => {
  const { phone, account } = await createFixtures();
  await phone.signIn(account);

  await phone.pressButton('Add expense');
  await phone.pressButton('9');
  await phone.pressButton('More details');
  fireEvent.press(screen.getByRole('checkbox', { name: 'This is a refund' }));
  await phone.pressButton('Save');

  await waitForRow(account, 'expenses', { kind: 'refund', amountMinor: 900 });
});
