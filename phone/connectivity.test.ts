import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createConnectivity } from './connectivity';

// jest-expo mocks only the native module, so NetInfo's own JavaScript runs.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

function emitState(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('a native isConnected of %p is reported as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  emitState(isConnected);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('connecting sends no reachability request', () => {
  globalThis.fetch = jest.fn();
  createConnectivity().subscribe(jest.fn());

  emitState(true);

  expect(fetch).not.toHaveBeenCalled();
});
