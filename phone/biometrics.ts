import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { BiometricResult, Biometrics } from '@/device/biometrics';

const INTERRUPTION_ERRORS = ['system_cancel', 'app_cancel'];
const UNAVAILABILITY_ERRORS = [
  'lockout',
  'not_available',
  'not_enrolled',
  'passcode_not_set',
  // The iOS module returns this code, although the library's types omit it.
  'missing_usage_description',
];

function classifyError(error: string): BiometricResult {
  if (INTERRUPTION_ERRORS.includes(error)) return 'interrupted';
  return UNAVAILABILITY_ERRORS.includes(error) ? 'unavailable' : 'failed';
}

export const biometrics: Biometrics = {
  isAvailable: () => isEnrolledAsync().catch(() => false),
  async authenticate(promptMessage) {
    try {
      // The fallback is the account's password, never the phone's passcode.
      const result = await authenticateAsync({
        promptMessage,
        disableDeviceFallback: true,
        fallbackLabel: '',
        requireConfirmation: false,
      });
      return result.success ? 'matched' : classifyError(result.error);
    } catch {
      return 'failed';
    }
  },
};
