import { type DraftFields, getCurrencySymbol, type TransactionType } from '@expense-tracker/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  calculateFittingFontSize,
  Chip,
  type ChipVariant,
  Column,
  FieldError,
  FieldFrame,
  type FieldMark,
  FONT_FAMILIES,
  Row,
  RowGroup,
  Sheet,
  SPACING,
  Text,
  TextInput,
  UncertaintyNotice,
  useFormatters,
  useSheet,
} from '../../ui';
import { ConvertedAmount } from '../transaction-form/converted-amount';
import { CurrencyField } from '../transaction-form/currency-field';
import type { FieldProps, TransactionForm } from '../transaction-form/transaction-form';
import { RefundField, TYPE_LABELS, TypeField } from '../transaction-form/type-fields';

type AmountSectionProps = {
  form: TransactionForm;
  fields: DraftFields;
  marks: Partial<Record<'amount' | 'currency' | 'type', FieldMark>>;
};

const MAX_AMOUNT_FONT_SIZE = 36;

function getChipVariant(mark: FieldMark | undefined): ChipVariant {
  return mark ? ({ uncertain: 'warning', missing: 'danger' } as const)[mark] : 'muted';
}

function AmountInput({ form }: FieldProps): ReactNode {
  const { locale } = useFormatters();
  const { field } = useController({ control: form.control, name: 'amount' });
  const currency = useWatch({ control: form.control, name: 'currency' });
  // A currency without a symbol gets no prefix, because the chip beside the amount already shows its code.
  const symbol = getCurrencySymbol(currency, locale).replace(currency, '');
  const [width, setWidth] = useState(Infinity);
  const fontSize = calculateFittingFontSize(symbol.length + field.value.length, width, MAX_AMOUNT_FONT_SIZE);
  const fontStyle = { fontFamily: FONT_FAMILIES.semibold, fontSize, letterSpacing: -fontSize / 25 };
  return (
    <Row onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.amount}>
      <Text variant="display" allowFontScaling={false} style={[fontStyle, styles.symbol]}>
        {symbol}
      </Text>
      <TextInput
        label="Amount"
        placeholder="0"
        value={field.value}
        onChangeText={field.onChange}
        allowFontScaling={false}
        inputMode="decimal"
        style={[fontStyle, styles.input]}
      />
    </Row>
  );
}

function TypeChip({ form, mark, parties }: FieldProps & Pick<DraftFields, 'parties'>): ReactNode {
  const [type, isRefund] = useWatch({ control: form.control, name: ['type', 'isRefund'] });
  const { openSheet, control } = useSheet();
  const typeLabel = type === null ? 'Choose' : TYPE_LABELS[type];
  const label = isRefund && type !== null ? 'Refund' : typeLabel;

  /** The other party of an invoice is its seller for an expense, and its buyer for income. */
  function swapParty(selectedType: TransactionType): void {
    if (parties) {
      form.setValue('merchant', (selectedType === 'expense' ? parties.seller : parties.buyer) ?? '');
    }
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Type: ${label}`}
        variant={getChipVariant(mark)}
        trailingIcon={ChevronDown}
        onPress={openSheet}
      />
      <Sheet title="Type" {...control}>
        <TypeField form={form} onChange={swapParty} />
        <RowGroup>
          <RefundField form={form} />
        </RowGroup>
        <Button label="Done" onPress={control.onClose} />
      </Sheet>
    </>
  );
}

export function AmountSection({ form, fields, marks }: AmountSectionProps): ReactNode {
  const { fieldState } = useController({ control: form.control, name: 'amount' });
  const currencyNotice = fields.isCurrencyDefaulted ? 'No currency found, so we used yours' : 'Check the currency';
  return (
    <FieldFrame mark={marks.amount}>
      <Column gap="tight" style={styles.section}>
        <Row style={styles.controls}>
          <AmountInput form={form} />
          <Row gap="small">
            <CurrencyField form={form} variant={getChipVariant(marks.currency)} />
            <TypeChip form={form} mark={marks.type} parties={fields.parties} />
          </Row>
        </Row>
        {marks.amount !== 'missing' && <ConvertedAmount form={form} />}
        {marks.amount === 'uncertain' && <UncertaintyNotice message="Check the amount" />}
        {marks.currency === 'uncertain' && <UncertaintyNotice message={currencyNotice} />}
        {marks.type === 'uncertain' && <UncertaintyNotice message="Check whether this is an expense or income" />}
        <FieldError message={marks.amount === 'missing' ? 'Enter an amount' : fieldState.error?.message} />
        {marks.type === 'missing' && <FieldError message="Choose expense or income" />}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: 14 },
  controls: { flexWrap: 'wrap', columnGap: SPACING.small },
  amount: { flexGrow: 1, flexBasis: 130, minWidth: 0 },
  symbol: { flexShrink: 0 },
  input: { flex: 1, width: 0, height: 50 },
});
