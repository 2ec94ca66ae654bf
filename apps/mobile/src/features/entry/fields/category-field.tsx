import type { Category } from '@expense-tracker/domain';
import { sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import {
  CategoryGlyph,
  CategoryIcon,
  Chip,
  ChipBar,
  OptionRow,
  playSelectionHaptic,
  RowGroup,
  Sheet,
  useSheet,
} from '../../../ui';
import { useReplicaView } from '../../account/use-account';
import { type FieldProps, type TransactionForm, USER_CHOICE_OPTIONS } from '../transaction-form';
import { PickerRow } from './field-row';

type CategoryChoice = {
  options: Category[];
  selected: Category | undefined;
  isUserChoice: boolean;
  selectCategory: (category: Category) => void;
};

function useCategoryChoice(form: TransactionForm): CategoryChoice {
  const { categories } = useReplicaView();
  const { field, fieldState } = useController({ control: form.control, name: 'categoryId' });
  const type = useWatch({ control: form.control, name: 'type' }) ?? 'expense';
  const options = categories.filter(({ kind }) => kind === type);
  return {
    options,
    selected: options.find(({ id }) => id === field.value),
    isUserChoice: fieldState.isTouched,
    selectCategory({ id }) {
      playSelectionHaptic();
      form.setValue('categoryId', id, USER_CHOICE_OPTIONS);
    },
  };
}

export function CategoryField({ form, mark }: FieldProps): ReactNode {
  const { options, selected, selectCategory } = useCategoryChoice(form);
  const { openSheet, control } = useSheet();

  function handleSelection(category: Category): void {
    selectCategory(category);
    control.onClose();
  }

  return (
    <>
      <PickerRow
        label="Category"
        value={selected?.name ?? 'Choose one'}
        leading={selected && <CategoryGlyph category={selected} />}
        mark={mark}
        onPress={openSheet}
      />
      <Sheet title="Category" {...control}>
        <RowGroup>
          {options.map((category) => (
            <OptionRow
              key={category.id}
              leading={<CategoryIcon category={category} size={34} />}
              title={category.name}
              isSelected={category === selected}
              onPress={() => handleSelection(category)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

export function CategoryChips({ form }: FieldProps): ReactNode {
  const { options, selected, isUserChoice, selectCategory } = useCategoryChoice(form);
  // A category that was filled in leads, where it is visible. A tapped one stays under the finger.
  const [leadingId, setLeadingId] = useState(selected?.id);
  if (!isUserChoice && selected?.id !== leadingId) {
    setLeadingId(selected?.id);
  }

  return (
    <ChipBar key={leadingId}>
      {sortBy(options, [({ id }) => (id === leadingId ? 0 : 1)]).map((category) => (
        <Chip
          key={category.id}
          label={category.name}
          leading={<CategoryGlyph category={category} />}
          variant={category === selected ? 'selected' : 'surface'}
          onPress={() => selectCategory(category)}
        />
      ))}
    </ChipBar>
  );
}
