import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { Chip, ChipBar, Sheet, useFormatters } from '../../../ui';
import { useReplicaView } from '../../account/use-account';
import { DateOptions } from './date-options';
import { type FilterProps, listFilterChips } from './filter-chips';
import { CategoryOptions, CurrencyOptions, TagOptions, TypeOptions } from './filter-options';

const PICKERS = [
  { key: 'date', title: 'Date', Options: DateOptions },
  { key: 'type', title: 'Type', Options: TypeOptions },
  { key: 'category', title: 'Category', Options: CategoryOptions },
  { key: 'tag', title: 'Tag', Options: TagOptions },
  { key: 'currency', title: 'Currency', Options: CurrencyOptions },
];

/** A removable chip for each active condition, followed by the chips that add one. */
export function FilterBar({ filter, onChange }: FilterProps): ReactNode {
  const activeChips = listFilterChips(filter, useReplicaView(), useFormatters());
  const [openPickerKey, setOpenPickerKey] = useState<string | null>(null);
  const closePicker = (): void => setOpenPickerKey(null);
  // Date and type have one value, so their active chip replaces their picker's.
  const availablePickers = PICKERS.filter(({ key }) => !activeChips.some((chip) => chip.key === key));
  return (
    <>
      {/* The key scrolls the bar back to its start, where a new chip appears. */}
      <ChipBar key={activeChips.length}>
        {activeChips.map(({ key, label, removal }) => (
          <Chip
            key={key}
            variant="selected"
            label={label}
            accessibilityLabel={`Remove filter: ${label}`}
            trailingIcon={X}
            onPress={() => onChange(removal)}
          />
        ))}
        {availablePickers.map(({ key, title }) => (
          <Chip
            key={key}
            label={title}
            accessibilityLabel={`Filter by ${key}`}
            trailingIcon={ChevronDown}
            onPress={() => setOpenPickerKey(key)}
          />
        ))}
      </ChipBar>
      {PICKERS.map(({ key, title, Options }) => (
        <Sheet key={key} title={title} isOpen={key === openPickerKey} onClose={closePicker}>
          <Options filter={filter} onChange={onChange} onDone={closePicker} />
        </Sheet>
      ))}
    </>
  );
}
