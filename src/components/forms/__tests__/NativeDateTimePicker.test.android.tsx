import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKER_OPTIONS = {
  mode: 'date',
  value: new Date(2027, 0, 10),
  minimumDate: new Date(2027, 0, 8),
  maximumDate: new Date(2027, 0, 20),
};
const SELECTED_DATE = new Date(2027, 0, 12);

const props = {
  ...PICKER_OPTIONS,
  title: 'Choose a date',
  onConfirm: jest.fn(),
  onClose: jest.fn(),
};

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativeDateTimePicker {...props} />);
});

test('the system dialog receives the value and both limits', () => {
  expect(getDialogOptions()).toMatchObject(PICKER_OPTIONS);
});

test('a re-render does not open the dialog again', () => {
  screen.rerender(<NativeDateTimePicker {...props} value={SELECTED_DATE} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('a selection confirms the date and closes', () => {
  getDialogOptions().onValueChange({}, SELECTED_DATE);

  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test.each(['onDismiss', 'onError'])(
  '%s closes without confirming',
  callbackName => {
    getDialogOptions()[callbackName]();

    expect(props.onConfirm).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  }
);

test('unmounting dismisses the dialog', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
