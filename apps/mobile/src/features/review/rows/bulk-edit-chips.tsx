import { type Category, TRANSACTION_TYPES } from '@expense-tracker/domain';
import Shapes from 'lucide-react-native/icons/shapes';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { Chip, FormSheet, Icon, useFormatters, useSheet } from '../../../ui';
import { useReplicaView } from '../../account/use-account';
import { BulkTagPicker } from '../../categories/bulk-tag-picker';
import { CategorySheet } from '../../categories/category-sheet';
import { applyCategory, applyTags, type ReviewRow } from './review-row';
import type { RowActions } from './use-review-rows';

type BulkEditProps = { selectedRows: ReviewRow[]; actions: RowActions };

function isRowSelected({ isSelected }: ReviewRow): boolean {
  return isSelected;
}

function listSharedTagNames(rows: ReviewRow[]): string[] {
  return (rows[0]?.fields.tagNames ?? []).filter((name) => rows.every(({ fields }) => fields.tagNames.includes(name)));
}

/** Sets a category or tags for the selected rows. */
export function BulkEditChips({ selectedRows, actions }: BulkEditProps): ReactNode {
  const { categories } = useReplicaView();
  const countLabel = useFormatters().formatCount(selectedRows.length, 'row');
  const categorySheet = useSheet();
  const tagSheet = useSheet();
  const selectedTypes = TRANSACTION_TYPES.filter((type) => selectedRows.some(({ fields }) => fields.type === type));

  function categorizeRows(category: Category): void {
    actions.editRows(isRowSelected, (fields) => applyCategory(fields, category));
  }

  function tagRows(names: string[], sharedNames: string[]): void {
    tagSheet.control.onClose();
    actions.editRows(isRowSelected, (fields) => applyTags(fields, names, sharedNames));
  }

  return (
    <>
      <Chip
        label="Category"
        accessibilityLabel="Categorise selected"
        leading={<Icon icon={Shapes} size={15} />}
        onPress={categorySheet.openSheet}
      />
      <Chip
        label="Tag"
        accessibilityLabel="Tag selected"
        leading={<Icon icon={Tag} size={15} />}
        onPress={tagSheet.openSheet}
      />
      <CategorySheet
        {...categorySheet.control}
        title={`Category for ${countLabel}`}
        message={selectedTypes.length > 1 ? 'A category changes only the selected rows of its kind.' : undefined}
        categories={categories.filter(({ kind }) => selectedTypes.includes(kind))}
        onSelect={categorizeRows}
      />
      <FormSheet title={`Tag ${countLabel}`} {...tagSheet.control}>
        <BulkTagPicker listSharedNames={() => listSharedTagNames(selectedRows)} onApply={tagRows} />
      </FormSheet>
    </>
  );
}
