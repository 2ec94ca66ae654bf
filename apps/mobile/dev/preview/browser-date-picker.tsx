import { type ReactNode, useRef } from 'react';

import type { DatePickerProps } from '../../src/device/native-date-picker';
import { Button, FONT_FAMILIES, RADII, Sheet, SPACING, useColors } from '../../src/ui';

export function BrowserDatePicker({ date, minDate, maxDate, onSelect, ...sheetProps }: DatePickerProps): ReactNode {
  const colors = useColors();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (inputRef.current?.reportValidity()) {
      sheetProps.onClose();
      onSelect(inputRef.current.value);
    }
  }

  const style = {
    padding: SPACING.margin,
    border: 0,
    borderRadius: RADII.control,
    background: colors.surface,
    color: colors.text,
    colorScheme: 'light dark',
    font: `17px ${FONT_FAMILIES.regular}`,
  };
  return (
    <Sheet {...sheetProps}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Selected date"
        required
        defaultValue={date}
        min={minDate}
        max={maxDate}
        style={style}
      />
      <Button label="Done" onPress={confirmDate} />
    </Sheet>
  );
}
