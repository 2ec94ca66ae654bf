import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NativeDatePicker } from './native-date-picker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker() {
  const onSelect = jest.fn();
  render(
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
    </SafeAreaInsetsContext>,
  );
  return { onSelect, nativeProps: DateTimePicker.mock.lastCall[0] };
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
});
