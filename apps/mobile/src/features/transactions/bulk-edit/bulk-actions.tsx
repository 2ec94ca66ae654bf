import { TRANSACTION_TYPES } from '@expense-tracker/domain';
import type { LucideIcon } from 'lucide-react-native';
import Shapes from 'lucide-react-native/icons/shapes';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  ConfirmSheet,
  FormSheet,
  Icon,
  RADII,
  Row,
  SIZES,
  SPACING,
  Text,
  type Tone,
  TONES,
  Touchable,
  useColors,
  useFormatters,
  useSheet,
} from '../../../ui';
import { useReplicaView } from '../../account/use-account';
import { BulkTagPicker } from '../../categories/bulk-tag-picker';
import { CategorySheet } from '../../categories/category-sheet';
import { useBulkEdit } from './use-bulk-edit';
import type { Selection } from './use-selection';

type BulkActionsProps = { selection: Selection; paddingBottom: number };
type ActionButtonProps = { icon: LucideIcon; label: string; tone?: Tone; isDisabled: boolean; onPress: () => void };

const MIXED_TYPES_MESSAGE = 'An expense category changes only the expenses, and an income category only the income.';

function ActionButton({ icon, label, tone = 'primary', isDisabled, onPress }: ActionButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      aria-label={`${label} selected`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={foreground} />
      <Text variant="caption" weight="semibold" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function BulkActions({ selection, paddingBottom }: BulkActionsProps): ReactNode {
  const colors = useColors();
  const { categories, tags } = useReplicaView();
  const { formatCount } = useFormatters();
  const { tagSelection, categorizeSelection, deleteSelection } = useBulkEdit(selection);
  const tagSheet = useSheet();
  const categorySheet = useSheet();
  const deleteSheet = useSheet();
  const { transactions } = selection;
  const isDisabled = transactions.length === 0;
  const countLabel = formatCount(transactions.length, 'transaction');
  const selectedTypes = TRANSACTION_TYPES.filter((type) => transactions.some((row) => row.type === type));

  function listSharedTagNames(): string[] {
    const sharedTags = tags.filter(({ id }) => transactions.every(({ tagIds }) => tagIds.includes(id)));
    return sharedTags.map(({ name }) => name);
  }

  return (
    <Row gap="small" style={[styles.bar, { borderColor: colors.border, paddingBottom }]}>
      <ActionButton icon={Tag} label="Tag" isDisabled={isDisabled} onPress={tagSheet.openSheet} />
      <ActionButton icon={Shapes} label="Categorise" isDisabled={isDisabled} onPress={categorySheet.openSheet} />
      <ActionButton icon={Trash} label="Delete" tone="danger" isDisabled={isDisabled} onPress={deleteSheet.openSheet} />
      <FormSheet title={`Tag ${countLabel}`} {...tagSheet.control}>
        <BulkTagPicker listSharedNames={listSharedTagNames} onApply={tagSelection} />
      </FormSheet>
      <CategorySheet
        {...categorySheet.control}
        title="Move to category"
        message={selectedTypes.length > 1 ? MIXED_TYPES_MESSAGE : undefined}
        categories={categories.filter(({ kind }) => selectedTypes.includes(kind))}
        onSelect={categorizeSelection}
      />
      <ConfirmSheet
        {...deleteSheet.control}
        title={`Delete ${countLabel}?`}
        message="Attached receipts are deleted too, on all your devices. This can't be undone."
        confirmLabel={`Delete ${countLabel}`}
        onConfirm={deleteSelection}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.small, borderTopWidth: 1 },
  button: {
    flex: 1,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.control,
  },
  disabled: { opacity: 0.4 },
});
