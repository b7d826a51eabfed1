import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));

function renderPicker() {
  const props = { time: '20:00', onChange: jest.fn(), onClose: jest.fn() };
  render(<TimePicker {...props} />);
  const nativePicker = Platform.select({
    ios: DateTimePicker,
    android: DateTimePickerAndroid.open,
  });
  return { props, nativeOptions: nativePicker.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test('passes the time to the native picker in UTC', () => {
  expect(renderPicker().nativeOptions).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T20:00:00Z'),
  });
});

test('reports the selected instant as HH:MM', () => {
  const { props, nativeOptions } = renderPicker();
  nativeOptions.onValueChange({}, new Date('2000-01-01T07:05:00Z'));

  expect(props.onChange).toHaveBeenCalledWith('07:05');
});

if (Platform.OS === 'android') {
  test.each(['onValueChange', 'onDismiss', 'onError'])(
    'closes after the dialog calls %s',
    callbackName => {
      const { props, nativeOptions } = renderPicker();
      nativeOptions[callbackName]({}, new Date(0));

      expect(props.onClose).toHaveBeenCalledTimes(1);
    }
  );

  test('does not reopen the dialog when its callbacks change', () => {
    const { props } = renderPicker();
    screen.rerender(<TimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    renderPicker();
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
