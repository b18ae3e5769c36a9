import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform, View } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'InlinePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const value = new Date(2027, 5, 17);
const pickedValue = new Date(2027, 5, 10);
const limits = { minimumDate: new Date(2027, 0, 1), maximumDate: value };
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function TestPicker() {
  return (
    <NativeDateTimePicker
      {...limits}
      mode="date"
      value={value}
      colorScheme="dark"
      onConfirm={onConfirm}
      onDismiss={onDismiss}
      renderDialog={(picker, onDone) => (
        <View>
          {picker}
          <Button title="Done" onPress={onDone} />
        </View>
      )}
    />
  );
}

if (Platform.OS === 'android') {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens the system dialog once, with its limits', () => {
    render(<TestPicker />);

    screen.rerender(<TestPicker />);

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ mode: 'date', value, ...limits }],
    ]);
  });

  test('confirms the picked date', () => {
    render(<TestPicker />);

    getDialogOptions().onValueChange({}, pickedValue);

    expect(onConfirm).toHaveBeenCalledWith(pickedValue);
  });

  test.each(['onDismiss', 'onError'])('confirms no date after %s', (eventName) => {
    render(<TestPicker />);

    getDialogOptions()[eventName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('closes the dialog when it is unmounted', () => {
    render(<TestPicker />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  test("renders an inline calendar with its limits, in the app's colour scheme", () => {
    render(<TestPicker />);

    expect(screen.getByTestId('inline-picker').props).toMatchObject({
      display: 'inline',
      themeVariant: 'dark',
      ...limits,
    });
  });

  test('confirms the picked date only on Done', () => {
    render(<TestPicker />);
    fireEvent(screen.getByTestId('inline-picker'), 'valueChange', {}, pickedValue);
    expect(onConfirm).not.toHaveBeenCalled();

    fireEvent.press(screen.getByText('Done'));

    expect(onConfirm).toHaveBeenCalledWith(pickedValue);
  });

  test('confirms the initial date when nothing else was picked', () => {
    render(<TestPicker />);

    fireEvent.press(screen.getByText('Done'));

    expect(onConfirm).toHaveBeenCalledWith(value);
  });
}
