import { TextInput } from 'react-native';

import type { Device, PickerProps } from '@/device/device';

import { createMemoryDevice } from '../../support/memoryDevice';
import { createMemoryFiles } from '../../support/memoryFiles';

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
    getLocaleCurrency: () => 'GBP',
    DayPicker: TextPicker,
    TimePicker: TextPicker,
    loadChartEngine: async () => {},
  } satisfies Device;
}

export type TestDevice = ReturnType<typeof createTestDevice>;
