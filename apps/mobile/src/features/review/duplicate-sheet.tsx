import type { DraftFields, DuplicateMatch } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, RowGroup, Sheet, type SheetControl, SPACING, Text } from '../../ui';
import { SummaryRow } from '../drafts/summary-row';

/** `children` are the actions. */
type DuplicateSheetProps = SheetControl & { fields: DraftFields; match: DuplicateMatch; children: ReactNode };

const REASON_MESSAGES: Record<DuplicateMatch['reason'], string> = {
  sameDate: 'You already saved this amount on the same day.',
  nearbyDate: 'You already saved this amount within a few days.',
  otherCurrency: 'You already saved nearly the same amount in another currency.',
  invoicePayment: 'These look like an invoice and its payment.',
};

function LabeledRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="tight">
      <Text variant="caption" weight="semibold" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

/** Compares a draft with the saved transaction that it probably repeats. */
export function DuplicateSheet({ fields, match, children, ...control }: DuplicateSheetProps): ReactNode {
  return (
    <Sheet title="Possible duplicate" {...control}>
      <Text color="textSecondary" style={styles.text}>
        {REASON_MESSAGES[match.reason]}
      </Text>
      <LabeledRow label="New">
        <SummaryRow fields={fields} />
      </LabeledRow>
      <LabeledRow label="Already saved">
        <SummaryRow fields={match.transaction} />
      </LabeledRow>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.tight } });
