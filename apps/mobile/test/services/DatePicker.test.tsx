import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '@/services/DatePicker';

/** Returns the options that reach the system's calendar: a dialog on Android, a view on iOS. */
async function openCalendar(onChange = jest.fn()) {
  await render(<DatePicker label="Move-in date" value="2030-03-01" onChange={onChange} />);
  if (Platform.OS === 'ios') return screen.getByLabelText('Move-in date').props;
  await fireEvent.press(screen.getByRole('button', { name: 'Move-in date: Mar 1, 2030' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test('the calendar opens on the value as a local date', async () => {
  const { value } = await openCalendar();

  expect(value.toDateString()).toBe('Fri Mar 01 2030');
});

test.each([0, 23])('a selection at hour %i keeps its local date', async (hour) => {
  const onChange = jest.fn();
  const { onValueChange } = await openCalendar(onChange);

  onValueChange({}, new Date(2030, 3, 15, hour));

  expect(onChange).toHaveBeenCalledWith('2030-04-15');
});
