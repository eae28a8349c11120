import { getNativeModule } from '../test/phone/support/nativeModules';
import { biometrics } from './biometrics';

// Only the native module is mocked, so the library's own JavaScript runs.
const nativeModule = getNativeModule('ExpoLocalAuthentication');

beforeEach(() => {
  nativeModule.authenticateAsync = jest.fn(async () => ({ success: true }));
  nativeModule.isEnrolledAsync = jest.fn();
});

test('a successful prompt is a match', async () => {
  expect(await biometrics.authenticate('Unlock')).toBe('matched');
});

test('the prompt does not accept the phone’s passcode', async () => {
  await biometrics.authenticate('Unlock');

  expect(nativeModule.authenticateAsync.mock.calls).toMatchObject([
    [{ promptMessage: 'Unlock', disableDeviceFallback: true }],
  ]);
});

// Every error code in the library's Swift and Kotlin source.
test.each([
  ['app_cancel', 'interrupted'],
  ['system_cancel', 'interrupted'],
  ['lockout', 'unavailable'],
  ['missing_usage_description', 'unavailable'],
  ['not_available', 'unavailable'],
  ['not_enrolled', 'unavailable'],
  ['passcode_not_set', 'unavailable'],
  ['authentication_failed', 'failed'],
  ['invalid_context', 'failed'],
  ['no_space', 'failed'],
  ['timeout', 'failed'],
  ['unable_to_process', 'failed'],
  ['unknown', 'failed'],
  ['unknown: -1004, User interaction is required.', 'failed'],
  ['user_cancel', 'failed'],
  ['user_fallback', 'failed'],
])('the error %p is reported as %p', async (error, expected) => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.authenticate('Unlock')).toBe(expected);
});

test('a rejected prompt is a failure', async () => {
  nativeModule.authenticateAsync.mockRejectedValue(new Error('Missing activity'));

  expect(await biometrics.authenticate('Unlock')).toBe('failed');
});

test.each([true, false])('availability follows an enrolment of %p', async (isEnrolled) => {
  nativeModule.isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await biometrics.isAvailable()).toBe(isEnrolled);
});

test('biometrics are unavailable when the enrolment check rejects', async () => {
  nativeModule.isEnrolledAsync.mockRejectedValue(new Error('React context lost'));

  expect(await biometrics.isAvailable()).toBe(false);
});
