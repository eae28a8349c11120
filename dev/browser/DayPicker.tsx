import { type Day, isDay } from '@waypurse/domain/calendar/day';
import type { ReactNode } from 'react';

import type { PickerProps } from '@/device/device';

import { PickerInput } from './PickerInput';

export function DayPicker(props: PickerProps<Day>): ReactNode {
  return <PickerInput type="date" isValid={isDay} {...props} />;
}
