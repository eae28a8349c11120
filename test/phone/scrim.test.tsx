import { fireEvent, render, screen } from '@testing-library/react-native';

import { Scrim } from '@/components/overlays/Scrim';
import { SheetContext } from '@/components/overlays/SheetContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pressScrimAfter(delayMs) {
  const onPress = jest.fn();
  render(
    <SheetContext value={{ isTop: true, isClosing: false }}>
      <Scrim onPress={onPress} />
    </SheetContext>,
  );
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
