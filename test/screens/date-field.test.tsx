import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppTheme } from '../../src/ui/app-theme';
import { DateField } from '../../src/ui/fields/date-field';

function renderDateField(value: string) {
  const onChangeText = jest.fn();
  render(<DateField label="Date" today="2027-01-07" value={value} onChangeText={onChangeText} />, {
    wrapper: AppTheme,
  });
  return onChangeText;
}

function pickDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  fireEvent.press(screen.getByRole('button', { name: 'Open calendar' }));
  if (Platform.OS === 'android') {
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0].onValueChange!(event, date);
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

beforeEach(() => jest.useFakeTimers());

test('the system picker yields the local calendar day, also late on December 31', () => {
  const onChangeText = renderDateField('');
  pickDate(new Date(2026, 11, 31, 23, 30));
  expect(onChangeText).toHaveBeenCalledWith('12/31/2026');
});

test('a two-digit year is expanded on blur', () => {
  const onChangeText = renderDateField('6/1/98');
  fireEvent(screen.getByLabelText('Date'), 'blur');
  expect(onChangeText).toHaveBeenCalledWith('06/01/1998');
});
