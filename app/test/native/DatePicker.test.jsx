import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { DatePicker } from '../../src/native/DatePicker';

function openPicker(props) {
  const onChange = jest.fn();
  render(
    <DatePicker label="Next follow-up" value={null} onChange={onChange} {...props}>
      <Text>Choose a day</Text>
    </DatePicker>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Next follow-up' }));

  const android = Platform.OS === 'android';
  const picker = android
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;

  function choose(date) {
    act(() => picker.onValueChange({}, date));
    if (!android) fireEvent.press(screen.getByText('Done'));
  }
  return { picker, choose, onChange };
}

test("opens on the given day, in the phone's time zone", () => {
  const { picker, onChange } = openPicker({ value: '2027-03-14' });
  expect(picker.value).toEqual(new Date(2027, 2, 14));
  expect(onChange).not.toHaveBeenCalled();
});

test.each([0, 23])('a day chosen at hour %d stays that day', (hour) => {
  const { choose, onChange } = openPicker();
  choose(new Date(2027, 11, 31, hour, 30));
  expect(onChange.mock.calls).toEqual([['2027-12-31']]);
});

test('an empty field opens within its limits', () => {
  const { picker } = openPicker({ minimum: '2090-05-01', maximum: '2090-05-03' });
  expect(picker).toMatchObject({
    value: new Date(2090, 4, 1),
    minimumDate: new Date(2090, 4, 1),
    maximumDate: new Date(2090, 4, 3),
  });
});
