import { Platform } from 'react-native';

import { getNativeModule } from '../test/phone/support/nativeModules';
import { setSwitcherProtection } from './switcherProtection';

const nativeModule = getNativeModule('ExpoScreenCapture');
const [enableMethod, disableMethod] = Platform.select({
  ios: ['enableAppSwitcherProtection', 'disableAppSwitcherProtection'],
  android: ['preventScreenCapture', 'allowScreenCapture'],
});

beforeEach(() => {
  nativeModule[enableMethod] = jest.fn();
  nativeModule[disableMethod] = jest.fn();
});

test.each([
  [true, enableMethod],
  [false, disableMethod],
])('an isEnabled of %p calls the native %s', (isEnabled, method) => {
  setSwitcherProtection(isEnabled);

  expect(nativeModule[method]).toHaveBeenCalledTimes(1);
});
