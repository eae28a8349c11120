import { ALL_TIME, type Day, getLocalDay } from '@waypurse/domain/calendar/day';
import { combineDayAndTime, getLocalTime } from '@waypurse/domain/calendar/instant';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DatePicker, { type DatePickerProps } from 'react-native-date-picker';

import type { PickerProps } from '@/device/device';
import { useTheme } from '@/themes/ThemeContext';

/** A day without a daylight saving transition, so that every `HH:mm` exists on it. */
const REFERENCE_DAY = '2001-01-15' as Day;

function createLocalDate(day: Day, time = '12:00'): Date {
  return new Date(combineDayAndTime(day, time));
}

/** Mount one at a time: on Android, unmounting one removes the listeners of all. */
function InlinePicker(props: DatePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <DatePicker theme={scheme} dividerColor={colors.outline} style={styles.picker} {...props} />
  );
}

export function DayPicker({ label, value, onChange }: PickerProps<Day>): ReactNode {
  return (
    <InlinePicker
      mode="date"
      accessibilityLabel={label}
      date={createLocalDate(value)}
      minimumDate={createLocalDate(ALL_TIME.start)}
      onDateChange={(date) => onChange(getLocalDay(date))}
    />
  );
}

export function TimePicker({ label, value, onChange }: PickerProps<string>): ReactNode {
  return (
    <InlinePicker
      mode="time"
      accessibilityLabel={label}
      date={createLocalDate(REFERENCE_DAY, value)}
      onDateChange={(date) => onChange(getLocalTime(date))}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center', maxWidth: '100%' } });
