import { type Category, resolveCategory, toMinorUnits } from '@expense-tracker/domain';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import {
  CategoryGlyph,
  ConfirmSheet,
  PickerRow,
  RowGroup,
  type SheetControl,
  tryWrite,
  useFormatters,
  useSheet,
} from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { CategorySheet } from './category-sheet';

type CategoryDeletionSheetProps = SheetControl & {
  category: Category;
  /** Null while it is unknown, which is treated as in use. */
  usageCount: number | null;
};

export function CategoryDeletionSheet({ category, usageCount, ...control }: CategoryDeletionSheetProps): ReactNode {
  const { syncClient } = useAccount();
  const { budgets, categories, recurringRules } = useReplicaView();
  const { formatCount, formatMoney } = useFormatters();
  const replacementSheet = useSheet();
  const [replacementId, setReplacementId] = useState<string | null>(null);
  const candidates = categories.filter(({ id, kind }) => kind === category.kind && id !== category.id);
  const replacement = resolveCategory(candidates, replacementId, category.kind);

  const isInUse = usageCount !== 0;
  const ruleCount = recurringRules.filter(({ categoryId }) => categoryId === category.id).length;
  const usageLabel = usageCount === null ? 'transactions' : formatCount(usageCount, 'transaction');
  const budget = budgets.find(({ categoryId }) => categoryId === category.id);
  const budgetLabel = budget && formatMoney(toMinorUnits(budget.monthlyAmount, budget.currency), budget.currency);
  const consequences = compact([
    isInUse ? `Its ${usageLabel} will move to the category you choose.` : 'No transaction uses it.',
    ruleCount > 0 &&
      `Its ${formatCount(ruleCount, 'recurring entry', 'recurring entries')} will continue in the new category.`,
    budgetLabel && `Its monthly budget of ${budgetLabel} will be deleted too.`,
  ]);

  function deleteCategory(): void {
    syncClient.enqueueMutations({
      type: 'deleteCategory',
      payload: { id: category.id, replacementId: replacement.id },
    });
  }

  return (
    <ConfirmSheet
      {...control}
      title={`Delete “${category.name}”?`}
      message={consequences.join(' ')}
      confirmLabel="Delete category"
      onConfirm={() => tryWrite(deleteCategory)}
    >
      {(isInUse || ruleCount > 0) && (
        <RowGroup>
          <PickerRow
            label="Move to"
            value={replacement.name}
            leading={<CategoryGlyph category={replacement} />}
            onPress={replacementSheet.openSheet}
          />
        </RowGroup>
      )}
      <CategorySheet
        {...replacementSheet.control}
        title="Move transactions to"
        categories={candidates}
        selectedId={replacement.id}
        onSelect={({ id }) => setReplacementId(id)}
      />
    </ConfirmSheet>
  );
}
