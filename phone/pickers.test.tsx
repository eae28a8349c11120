import { fireEvent, render, screen } from '@testing-library/react-native';
import type { Day } from '@waypurse/domain/calendar/day';

import { DayPicker, TimePicker } from './pickers';

jest.mock('react-native-date-picker/src/modules', () => ({
  getNativeComponent: () => 'RNDatePicker',
  getNativeModule: () => ({ addListener: jest.fn(), removeListeners: jest.fn() }),
}));

/** Emits the change event of the native view, with the fields of both iOS and Android. */
function selectInstant(instant: string) {
  const picker = screen.getByLabelText('Due');
  const nativeEvent = { timestamp: Date.parse(instant), date: instant, id: picker.props.id };
  fireEvent(picker, 'change', { nativeEvent });
}

test('the day picker opens at local noon of its day', () => {
  render(<DayPicker label="Due" value={'2027-07-01' as Day} onChange={jest.fn()} />);

  expect(screen.getByLabelText('Due')).toHaveProp('date', '2027-07-01T11:00:00.000Z');
});

test('the day picker reports the local day, not the UTC day', () => {
  const onChange = jest.fn();
  render(<DayPicker label="Due" value={'2027-07-01' as Day} onChange={onChange} />);

  selectInstant('2027-07-04T23:00:00.000Z');

  expect(onChange).toHaveBeenCalledWith('2027-07-05');
});

test('the time picker shows a time that daylight saving skips today', () => {
  jest.useFakeTimers({ now: new Date('2027-03-28T09:00:00Z') });
  render(<TimePicker label="Due" value="01:30" onChange={jest.fn()} />);
  jest.useRealTimers();

  expect(new Date(screen.getByLabelText('Due').props.date).getHours()).toBe(1);
});

test('the time picker reports HH:mm', () => {
  const onChange = jest.fn();
  render(<TimePicker label="Due" value="08:00" onChange={onChange} />);

  selectInstant('2001-01-15T19:05:00.000Z');

  expect(onChange).toHaveBeenCalledWith('19:05');
});
