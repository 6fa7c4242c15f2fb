import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { DatePickerProps } from '../../../src/platform/device';
import { DatePicker } from '../../../src/platform/phone/date-picker';
import { setPlatform } from './set-platform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { default: NativePicker, DateTimePickerAndroid } = jest.requireMock(
  '@react-native-community/datetimepicker',
);

function buildProps(): DatePickerProps {
  return {
    value: '2027-03-15',
    colorScheme: 'light',
    accentColor: 'blue',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['ios', NativePicker],
  ['android', DateTimePickerAndroid.open],
] as const)('on %s', (platformName, nativeCall) => {
  beforeEach(() => setPlatform(platformName));

  it('shows the calendar date in the local time zone', () => {
    render(<DatePicker {...buildProps()} />);

    expect(nativeCall.mock.lastCall[0].value).toEqual(new Date(2027, 2, 15, 12));
  });
});

describe('the iOS calendar', () => {
  beforeEach(() => setPlatform('ios'));

  function changeNativeValue(date: Date) {
    act(() => NativePicker.mock.lastCall[0].onValueChange({}, date));
  }

  it('reports no date when only the month changes', () => {
    const props = buildProps();
    render(<DatePicker {...props} />);

    changeNativeValue(new Date(2027, 3, 15, 12));

    expect(props.onSelect).not.toHaveBeenCalled();
  });

  it('reports the local calendar date after confirmation', () => {
    const props = buildProps();
    render(<DatePicker {...props} />);

    changeNativeValue(new Date(2027, 3, 1, 23, 59));
    fireEvent.press(screen.getByRole('button', { name: /^Use .*April/ }));

    expect(props.onSelect).toHaveBeenCalledWith('2027-04-01');
  });

  it('confirms the initial date without a value change', () => {
    const props = buildProps();
    render(<DatePicker {...props} />);

    fireEvent.press(screen.getByRole('button'));

    expect(props.onSelect).toHaveBeenCalledWith('2027-03-15');
  });
});

it('reports the local calendar date that the Android dialog returns', () => {
  setPlatform('android');
  const props = buildProps();
  render(<DatePicker {...props} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 3, 1, 23, 59));

  expect(props.onSelect).toHaveBeenCalledWith('2027-04-01');
});

it('does not reopen the Android dialog when its callbacks change', () => {
  setPlatform('android');
  const { rerender } = render(<DatePicker {...buildProps()} />);

  rerender(<DatePicker {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
