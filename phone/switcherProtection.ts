import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

function applyProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // On Android the library offers only FLAG_SECURE, which blocks screenshots too.
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export function setSwitcherProtection(isEnabled: boolean): void {
  // Android rejects when its activity is destroyed, which leaves no window to protect.
  applyProtection(isEnabled).catch(() => {});
}
