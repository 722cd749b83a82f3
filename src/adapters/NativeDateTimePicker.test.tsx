import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-01-10T09:00');
const PICKED_DATE = new Date('2027-03-03T14:30');

function renderPicker(platform, mode) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onConfirm: jest.fn(), onCancel: jest.fn(), onError: jest.fn() };
  const appearance = { locale: 'de-DE', uses24HourClock: true, isDark: true, accentColor: '#63DDB9' };
  const { unmount } = render(
    <NativeDateTimePicker mode={mode} timeMs={INITIAL_DATE.getTime()} {...appearance} {...handlers} />,
  );
  return { ...handlers, unmount };
}

const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('follows the Android date dialog with the time dialog', () => {
  const { onConfirm } = renderPicker('android', 'dateTime');
  expect(getOpenDialog()).toMatchObject({ mode: 'date', value: INITIAL_DATE });
  const pickedDay = new Date('2027-03-03T09:00');
  getOpenDialog().onValueChange({}, pickedDay);
  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: pickedDay, is24Hour: true });
  getOpenDialog().onValueChange({}, PICKED_DATE);
  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE.getTime()]]);
});

test('confirms a date without the Android time dialog', () => {
  const { onConfirm } = renderPicker('android', 'date');
  getOpenDialog().onValueChange({}, PICKED_DATE);
  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE.getTime());
});

test('passes on the dismissal and the failure of an Android dialog', () => {
  const { onCancel, onError } = renderPicker('android', 'dateTime');
  expect(getOpenDialog()).toMatchObject({ onDismiss: onCancel, onError });
});

test('closes the Android dialogs when it unmounts', () => {
  renderPicker('android', 'dateTime').unmount();
  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date'], ['time']]);
});

test('shows the inline iOS calendar in the language and theme of the app', () => {
  renderPicker('ios', 'dateTime');
  expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
    mode: 'datetime',
    display: 'inline',
    value: INITIAL_DATE,
    locale: 'de-DE',
    themeVariant: 'dark',
    accentColor: '#63DDB9',
  });
});

test('reports a change of the iOS calendar', () => {
  const { onChange } = renderPicker('ios', 'date');
  DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE);
  expect(onChange).toHaveBeenCalledWith(PICKED_DATE.getTime());
});
