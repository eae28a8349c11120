import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { BudgetsScreen } from '@/screens/budgets/BudgetsScreen';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';

import { createFixtures } from './support/fixtures';

jest.mock('@/screens/budgets/BudgetsScreen', () => ({ BudgetsScreen: jest.fn() }));
jest.mock('@/screens/expenses/ExpenseEditor', () => ({ ExpenseEditor: jest.fn() }));

function throwRenderError() {
  throw new Error('Simulated render error');
}

async function openFailingComponent(Component, buttonName) {
  jest.mocked(Component).mockImplementation(throwRenderError);
  const { phone, account } = await createFixtures();
  await phone.signIn(account);
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await phone.pressButton(buttonName);
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();
  return phone;
}

test('"Go back" leaves a screen that failed to render', async () => {
  const phone = await openFailingComponent(BudgetsScreen, 'Budgets');

  await phone.pressButton('Go back');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('"Try again" renders the failed screen again', async () => {
  const phone = await openFailingComponent(BudgetsScreen, 'Budgets');
  jest.mocked(BudgetsScreen).mockImplementation(() => <Text>Recovered</Text>);

  await phone.pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

test('a sheet that failed to render can be closed', async () => {
  const phone = await openFailingComponent(ExpenseEditor, 'Add expense');

  await phone.pressButton('Close');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
