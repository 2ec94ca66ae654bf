import type { Category } from '@expense-tracker/domain';
import { sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { CategoryGlyph, Chip, ChipBar, PickerRow, playSelectionHaptic, useSheet } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { CategorySheet } from '../categories/category-sheet';
import { type FieldProps, type TransactionForm, USER_CHOICE_OPTIONS } from './transaction-form';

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
    selectCategory: ({ id }) => form.setValue('categoryId', id, USER_CHOICE_OPTIONS),
  };
}

export function CategoryField({
  form,
  mark,
  placeholder = 'Choose one',
}: FieldProps & { placeholder?: string }): ReactNode {
  const { options, selected, selectCategory } = useCategoryChoice(form);
  const { openSheet, control } = useSheet();

  return (
    <>
      <PickerRow
        label="Category"
        value={selected?.name ?? placeholder}
        leading={selected && <CategoryGlyph category={selected} />}
        mark={mark}
        onPress={openSheet}
      />
      <CategorySheet {...control} categories={options} selectedId={selected?.id} onSelect={selectCategory} />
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

  function pressChip(category: Category): void {
    playSelectionHaptic();
    selectCategory(category);
  }

  return (
    <ChipBar key={leadingId}>
      {sortBy(options, [({ id }) => (id === leadingId ? 0 : 1)]).map((category) => (
        <Chip
          key={category.id}
          label={category.name}
          leading={<CategoryGlyph category={category} />}
          variant={category === selected ? 'selected' : 'surface'}
          onPress={() => pressChip(category)}
        />
      ))}
    </ChipBar>
  );
}
