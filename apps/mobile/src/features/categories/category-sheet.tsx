import type { Category, TransactionType } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { CategoryIcon, OptionRow, playSelectionHaptic, RowGroup, Sheet, type SheetControl, Text } from '../../ui';

type CategorySheetProps = SheetControl & {
  title?: string;
  message?: string;
  /** Expense and income categories are listed in separate groups. */
  categories: Category[];
  selectedId?: string | null;
  onSelect: (category: Category) => void;
};

export function CategorySheet({
  title = 'Category',
  message,
  categories,
  selectedId,
  onSelect,
  ...control
}: CategorySheetProps): ReactNode {
  function selectCategory(category: Category): void {
    playSelectionHaptic();
    control.onClose();
    onSelect(category);
  }

  function renderGroup(kind: TransactionType): ReactNode {
    const rows = categories
      .filter((category) => category.kind === kind)
      .map((category) => (
        <OptionRow
          key={category.id}
          leading={<CategoryIcon category={category} size={34} />}
          title={category.name}
          isSelected={category.id === selectedId}
          onPress={() => selectCategory(category)}
        />
      ));
    return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
  }

  return (
    <Sheet title={title} {...control}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      {renderGroup('expense')}
      {renderGroup('income')}
    </Sheet>
  );
}
