import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that this platform's picker received. */
function openPicker(onChange = jest.fn()) {
  const dates = { value: '2027-03-01', maximumDate: '2027-03-02' };
  render(
    <DateField {...dates} language="en" accessibilityLabel="Planted on" onChange={onChange} />,
  );
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];
  fireEvent.press(screen.getByRole('button', { name: 'Planted on, Mar 1, 2027' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

it('opens on the calendar date in the local time zone', () => {
  expect(openPicker().value).toEqual(new Date(2027, 2, 1));
});

it('reports the local calendar date of a late evening', () => {
  const onChange = jest.fn();
  openPicker(onChange).onValueChange?.({} as never, new Date(2027, 1, 28, 23, 59));
  expect(onChange).toHaveBeenCalledWith('2027-02-28');
});
