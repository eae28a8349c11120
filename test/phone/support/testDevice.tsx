import { TextInput } from 'react-native';

import type { Device, PickerProps } from '@/device/device';

import { createMemoryDevice } from '../../support/memoryDevice';
import { createMemoryFiles } from '../../support/memoryFiles';
import { TestBiometrics } from '../../support/TestBiometrics';
import { TestNotifier } from '../../support/TestNotifier';

/** A test selects a value with `fireEvent.changeText`. */
function TextPicker({ label, value, onChange }: PickerProps<string>) {
  return <TextInput accessibilityLabel={label} value={value} onChangeText={onChange} />;
}

export function createTestDevice(apiUrl: string) {
  return {
    ...createMemoryDevice(),
    apiUrl,
    files: createMemoryFiles(),
    haptics: { play: jest.fn() },
    notifier: new TestNotifier(),
    biometrics: new TestBiometrics(),
    setSwitcherProtection: jest.fn(),
    getLocaleCurrency: () => 'GBP',
    DayPicker: TextPicker,
    TimePicker: TextPicker,
    // Jest has no GPU, so canvases never mount.
    loadChartEngine: () => new Promise<void>(() => {}),
  } satisfies Device;
}

export type TestDevice = ReturnType<typeof createTestDevice>;
