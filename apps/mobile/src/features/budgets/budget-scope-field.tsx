import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import type { ReplicaView } from '../../sync/replica-view';
import {
  CategoryIcon,
  Chevron,
  IconTile,
  ListRow,
  OptionRow,
  playSelectionHaptic,
  RowGroup,
  Sheet,
  useSheet,
} from '../../ui';
import { useReplicaView } from '../account/use-account';

type BudgetScopeFieldProps = {
  categoryId: string | null;
  /** Omitted for a saved budget, whose category is fixed. */
  onChange?: (categoryId: string | null) => void;
};

/** Lists what can still get a budget: null for all spending, then the expense categories. */
export function listUnbudgetedCategoryIds({ budgets, categories }: ReplicaView): (string | null)[] {
  const expenseCategoryIds = categories.filter(({ kind }) => kind === 'expense').map(({ id }) => id);
  return [null, ...expenseCategoryIds].filter((id) => !budgets.some(({ categoryId }) => categoryId === id));
}

export function BudgetScopeField({ categoryId, onChange }: BudgetScopeFieldProps): ReactNode {
  const view = useReplicaView();
  const { openSheet, control } = useSheet();

  function getRowProps(id: string | null, iconSize?: number): { title: string; leading: ReactNode } {
    const category = view.categories.find((candidate) => candidate.id === id);
    return category
      ? { title: category.name, leading: <CategoryIcon category={category} size={iconSize} /> }
      : { title: 'All spending', leading: <IconTile icon={Wallet} size={iconSize} /> };
  }

  function selectScope(id: string | null): void {
    playSelectionHaptic();
    control.onClose();
    onChange?.(id);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          {...getRowProps(categoryId)}
          subtitle={categoryId === null ? 'Overall budget' : 'Category budget'}
          trailing={onChange && <Chevron />}
          onPress={onChange && openSheet}
        />
      </RowGroup>
      <Sheet title="Budget for" {...control}>
        <RowGroup>
          {listUnbudgetedCategoryIds(view).map((id) => (
            <OptionRow
              key={id ?? 'overall'}
              {...getRowProps(id, 34)}
              isSelected={id === categoryId}
              onPress={() => selectScope(id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
