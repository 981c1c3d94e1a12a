import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker, type DatePickerProps } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');

const LATE_EVENING = new Date(2025, 11, 31, 23, 30);

function buildProps(): DatePickerProps {
  return {
    isoDate: '2025-12-19',
    locale: 'en-US',
    colorScheme: 'light',
    accentColor: '#4f46e5',
    renderSheet: (calendar) => calendar,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

it('reports the local date chosen in the iOS calendar', () => {
  const props = buildProps();
  render(<DeviceDatePicker {...props} />);

  fireEvent(screen.root, 'valueChange', {}, LATE_EVENING);

  expect(props.onChange).toHaveBeenCalledWith('2025-12-31');
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    DateTimePickerAndroid.open.mockClear();
  });

  afterEach(() => jest.restoreAllMocks());

  it('does not reopen the dialog when the parent renders again', () => {
    render(<DeviceDatePicker {...buildProps()} />);

    screen.rerender(<DeviceDatePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes after reporting the chosen date', () => {
    const props = buildProps();
    render(<DeviceDatePicker {...props} />);
    const [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;

    dialogOptions.onValueChange({}, LATE_EVENING);

    expect(props.onChange).toHaveBeenCalledWith('2025-12-31');
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });
});
