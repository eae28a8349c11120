import { FlashList } from '@shopify/flash-list';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { NetworkError } from '@/api/errors';
import { createHttpTransport } from '@/api/transport';

import { createFixtures } from './fixtures';

function Label({ formatLabel }: { formatLabel: () => string }) {
  return <Text>{formatLabel()}</Text>;
}

test('the React Compiler memoizes components, as it does in a phone build', () => {
  const formatLabel = jest.fn(() => 'Total');
  const { rerender } = render(<Label formatLabel={formatLabel} />);

  rerender(<Label formatLabel={formatLabel} />);

  expect(formatLabel).toHaveBeenCalledTimes(1);
});

test('a phone reaches the server only while it is online', async () => {
  const { phone } = await createFixtures();
  const checkHealth = () => createHttpTransport(phone.device.apiUrl)({ url: '/health' });
  await checkHealth();

  phone.goOffline();
  await expect(checkHealth()).rejects.toThrow(NetworkError);

  phone.goOnline();
  await expect(checkHealth()).resolves.toMatchObject({ status: 200 });
});

test('AppState follows the state that a test sets', async () => {
  const { phone } = await createFixtures();
  const listener = jest.fn();
  AppState.addEventListener('change', listener);

  phone.setAppState('background');

  expect(listener).toHaveBeenCalledWith('background');
});

test('a FlashList renders its rows', async () => {
  render(<FlashList data={['Rent']} renderItem={({ item }) => <Text>{item}</Text>} />);

  expect(await screen.findByText('Rent')).toBeOnTheScreen();
});

test('a lazily imported chart draws once it has a size', async () => {
  const { CartesianChart, Line } = await import('victory-native');
  const renderSeries = jest.fn(({ points }) => <Line points={points.total} />);
  render(
    <CartesianChart data={[{ month: 1, total: 20 }]} xKey="month" yKeys={['total']}>
      {renderSeries}
    </CartesianChart>,
  );

  const container = screen.root.find((element) => element.props.onLayout);
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });

  expect(renderSeries).toHaveBeenCalled();
});
