import { render } from '@testing-library/react-native';
import { Text } from 'react-native';

test('the React Compiler memoizes components, as it does in a phone build', () => {
  const formatLabel = jest.fn(() => 'Total');
  const { rerender } = render(<Label formatLabel={formatLabel} />);

  rerender(<Label formatLabel={formatLabel} />);

  expect(formatLabel).toHaveBeenCalledTimes(1);
});

function Label({ formatLabel }: { formatLabel: () => string }) {
  return <Text>{formatLabel()}</Text>;
}
