import { fireEvent, render, screen } from '@testing-library/react-native';

import { Scrim } from '@/components/overlays/Scrim';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pressScrimAfter(delayMs) {
  const onPress = jest.fn();
  render(<Scrim onPress={onPress} />);
  jest.advanceTimersByTime(delayMs);
  fireEvent.press(screen.root);
  return onPress;
}

test('the scrim ignores the second tap of the double tap that opened its sheet', () => {
  expect(pressScrimAfter(200)).not.toHaveBeenCalled();
});

test('the scrim accepts a later tap', () => {
  expect(pressScrimAfter(500)).toHaveBeenCalledTimes(1);
});
