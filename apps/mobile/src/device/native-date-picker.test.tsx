import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NativeDatePicker } from './native-date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function TestPicker({ onSelect }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <NativeDatePicker
        isOpen
        title="Date"
        date="2026-03-02"
        minDate="1970-01-01"
        maxDate="2026-03-25"
        onSelect={onSelect}
        onClose={jest.fn()}
      />
    </SafeAreaInsetsContext>
  );
}

function renderPicker() {
  const onSelect = jest.fn();
  render(<TestPicker onSelect={onSelect} />);
  const nativePicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
  return { onSelect, nativeProps: nativePicker.mock.lastCall[0] };
}

describe('NativeDatePicker', () => {
  it('opens on the given date in the system time zone', () => {
    const { nativeProps } = renderPicker();

    expect(nativeProps.value).toEqual(new Date(2026, 2, 2, 12));
  });

  it('reports the local calendar date of the selection', () => {
    const { onSelect, nativeProps } = renderPicker();

    act(() => nativeProps.onValueChange({}, new Date(2026, 2, 9, 23, 59)));
    if (Platform.OS === 'ios') {
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    }

    expect(onSelect.mock.calls).toEqual([['2026-03-09']]);
  });

  it("does not open Android's dialog again when its parent renders", () => {
    renderPicker();
    DateTimePickerAndroid.open.mockClear();

    screen.rerender(<TestPicker onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });
});
