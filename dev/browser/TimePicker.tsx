import type { ReactNode } from 'react';

import type { PickerProps } from '@/device/device';

import { PickerInput } from './PickerInput';

/** A time input's value is either `HH:mm` or empty. */
function isCompleteTime(text: string): text is string {
  return text !== '';
}

export function TimePicker(props: PickerProps<string>): ReactNode {
  return <PickerInput type="time" isValid={isCompleteTime} {...props} />;
}
