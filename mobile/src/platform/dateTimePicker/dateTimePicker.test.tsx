import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const props = {
  title: 'Departure',
  initialValue: '2027-06-15T08:00',
  uses24HourClock: true,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = (date) => act(async () => getOpenDialog().onValueChange({}, date));

  test('picking a time keeps the picked date', async () => {
    render(<AndroidDateTimePicker {...props} />);

    await confirmDialog(new Date(2027, 6, 4, 8, 0));
    await confirmDialog(new Date(2027, 5, 15, 22, 30));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-07-04T22:30');
  });

  test('cancelling the time dialog keeps the value', async () => {
    render(<AndroidDateTimePicker {...props} />);
    await confirmDialog(new Date(2027, 6, 4));

    await act(async () => getOpenDialog().onDismiss());

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test('a re-render opens no second dialog', () => {
    render(<AndroidDateTimePicker {...props} />);

    screen.rerender(<AndroidDateTimePicker {...props} initialValue="2027-06-15T08:01" />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('Done confirms the date on the wheels', async () => {
    render(<IosDateTimePicker {...props} />);
    await act(async () =>
      fireEvent(
        screen.UNSAFE_getByType('NativeDateTimePicker'),
        'valueChange',
        {},
        new Date(2027, 6, 4, 22, 30),
      ),
    );

    fireEvent.press(screen.getByLabelText('Done'));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-07-04T22:30');
  });
});
