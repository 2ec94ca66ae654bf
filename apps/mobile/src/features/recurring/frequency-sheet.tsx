import { type CalendarDate, createRepeatSchedule, FREQUENCIES, type Frequency } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { OptionRow, playSelectionHaptic, RowGroup, Sheet, type SheetControl, Text, useFormatters } from '../../ui';
import { FREQUENCY_LABELS } from './frequency-labels';

type FrequencySheetProps = SheetControl & {
  /** The date of the transaction to repeat. */
  date: CalendarDate;
  selected: Frequency | null;
  onSelect: (frequency: Frequency | null) => void;
};

export function FrequencySheet({ date, selected, onSelect, ...control }: FrequencySheetProps): ReactNode {
  const { formatRelativeDate, today } = useFormatters();

  function selectFrequency(frequency: Frequency | null): void {
    playSelectionHaptic();
    control.onClose();
    onSelect(frequency);
  }

  return (
    <Sheet title="Repeat" {...control}>
      <RowGroup>
        <OptionRow
          title="Never"
          subtitle="Just this once"
          isSelected={selected === null}
          onPress={() => selectFrequency(null)}
        />
        {FREQUENCIES.map((frequency) => (
          <OptionRow
            key={frequency}
            title={FREQUENCY_LABELS[frequency]}
            subtitle={`Next: ${formatRelativeDate(createRepeatSchedule(frequency, date, today).nextDate, 'long')}`}
            isSelected={frequency === selected}
            onPress={() => selectFrequency(frequency)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        Past dates are not filled in.
      </Text>
    </Sheet>
  );
}
