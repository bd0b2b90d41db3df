import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press } from './launchApp.tsx';

/** Opens the date or time field named `label`, and picks `localDateTime`, such as `2027-03-09T08:00`. */
export async function pickDateTime(label, localDateTime) {
  await press(label);
  const date = new Date(localDateTime);
  if (Platform.OS === 'android') {
    await act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  } else {
    await fireEvent(screen.getByTestId('dateTimePicker'), 'valueChange', {}, date);
  }
}
