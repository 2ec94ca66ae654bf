import { resolveCategory } from '@expense-tracker/domain';
import { compact } from 'es-toolkit';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Badge,
  CategoryIcon,
  Checkbox,
  Column,
  Divider,
  IconTile,
  playSelectionHaptic,
  RADII,
  Row,
  SIZES,
  SPACING,
  Text,
  Touchable,
  useColors,
  useFormatters,
  useIsTextLarge,
} from '../../../ui';
import { useReplicaView } from '../../account/use-account';
import { SignedAmount } from '../../drafts/signed-amount';
import { getRowFlag, type ReviewRow } from './review-row';
import { openRowEditor } from './row-editor-route';
import type { RowActions } from './use-review-rows';

type RowCellProps = {
  row: ReviewRow;
  isFirst: boolean;
  isLast: boolean;
  actions: RowActions;
  onCompare: (row: ReviewRow) => void;
};

// On a narrower screen, or with larger text, the icon's space goes to the name.
const MIN_WIDTH_FOR_ICON = 360;

function RowContent({ row, title }: { row: ReviewRow; title: string }): ReactNode {
  const colors = useColors();
  const { categories } = useReplicaView();
  const { formatDate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const { fields } = row;
  const flag = getRowFlag(row);
  const category = resolveCategory(categories, fields.categoryId, fields.type ?? 'expense');
  const date = fields.date === null ? undefined : formatDate(fields.date, 'short');
  const details = [date, fields.isRefund && 'Refund', fields.newCategoryName ?? category.name, ...fields.tagNames];
  const icon = fields.transferKind ? (
    <IconTile icon={Repeat} color={colors.textSecondary} />
  ) : (
    <CategoryIcon category={category} />
  );
  if (isTextLarge) {
    return (
      <Column align="flex-start" style={styles.content}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <SignedAmount fields={fields} />
        <Text variant="caption" color="textSecondary">
          {compact(details).join(' · ')}
        </Text>
        {flag && (
          <Row>
            <Badge {...flag} />
          </Row>
        )}
      </Column>
    );
  }
  return (
    <Row gap="gap" style={styles.content}>
      {width / fontScale >= MIN_WIDTH_FOR_ICON && icon}
      <Column isFlexible>
        <Text weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        {flag ? (
          <Row>
            <Badge {...flag} />
          </Row>
        ) : (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {compact(details).join(' · ')}
          </Text>
        )}
      </Column>
      <SignedAmount fields={fields} caption={flag ? date : undefined} />
    </Row>
  );
}

export const RowCell = memo(function RowCell({ row, isFirst, isLast, actions, onCompare }: RowCellProps): ReactNode {
  const colors = useColors();
  const title = compact([row.fields.merchant, row.fields.note])[0] ?? 'No name';

  function toggleRow(): void {
    playSelectionHaptic();
    if (row.missingField) {
      openRowEditor(row, actions);
    } else {
      actions.setRowSelected(row.id, !row.isSelected);
    }
  }

  return (
    <View style={[{ backgroundColor: colors.surface }, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider isInset />}
      <Row align="stretch">
        <Touchable
          role="checkbox"
          aria-label={title}
          aria-checked={row.isSelected}
          onPress={toggleRow}
          style={styles.checkbox}
        >
          <Checkbox isChecked={row.isSelected} />
        </Touchable>
        <Touchable
          onPress={() => (row.duplicate && !row.missingField ? onCompare(row) : openRowEditor(row, actions))}
          style={styles.button}
        >
          <RowContent row={row} title={title} />
        </Touchable>
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  checkbox: { justifyContent: 'center', paddingLeft: SPACING.margin, paddingRight: SPACING.gap },
  button: { flex: 1 },
  content: { minHeight: SIZES.listRow, paddingRight: SPACING.margin, paddingVertical: SPACING.small },
});
