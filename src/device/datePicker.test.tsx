import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => {
  jest.restoreAllMocks();
  DateTimePickerAndroid.open.mockClear();
});

function renderPicker(platform, mode, value) {
  jest.replaceProperty(Platform, 'OS', platform);
  const { Picker } = createDeviceDatePicker();
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<Picker mode={mode} label="Date" language="en" value={value} {...handlers} />);
  return handlers;
}

const getIosProps = () => screen.UNSAFE_getByType(DateTimePicker).props;
const getAndroidProps = () => DateTimePickerAndroid.open.mock.lastCall[0];

test('iOS shows the stored day in a time zone west of UTC', () => {
  renderPicker('ios', 'date', '2025-04-12');
  expect(getIosProps().value).toEqual(new Date(2025, 3, 12));
});

test('iOS reports the selected day, even late in the evening', () => {
  const { onChange } = renderPicker('ios', 'date', '2025-04-12');
  getIosProps().onValueChange({}, new Date(2025, 3, 20, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2025-04-20');
});

test('Android asks for the time on the selected day', async () => {
  renderPicker('android', 'dateTime', '2027-01-11T09:00');
  const selectedDay = new Date(2027, 0, 10, 9, 0);
  await act(async () => getAndroidProps().onValueChange({}, selectedDay));
  expect(getAndroidProps()).toMatchObject({ mode: 'time', value: selectedDay });
});

test('Android reports the day and the time once, after both dialogs', async () => {
  const { onChange } = renderPicker('android', 'dateTime', '2027-01-11T09:00');
  await act(async () => getAndroidProps().onValueChange({}, new Date(2027, 0, 10, 9, 0)));
  await act(async () => getAndroidProps().onValueChange({}, new Date(2027, 0, 10, 18, 30)));
  expect(onChange.mock.calls).toEqual([['2027-01-10T18:30']]);
});

test('dismissing the Android dialog closes the picker without a change', async () => {
  const { onChange, onClose } = renderPicker('android', 'date', '2025-04-12');
  await act(async () => getAndroidProps().onDismiss());
  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalled();
});
