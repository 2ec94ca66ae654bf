import { TRANSACTION_TYPES } from '@expense-tracker/domain';
import { uniq, xor } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Button, CategoryGlyph, Chip, ChipGroup, OptionRow, RowGroup, SPACING, Text } from '../../../ui';
import { useReplicaView } from '../../account/use-account';
import { useTransactionQuery } from '../../history/use-transaction-query';
import { type FilterProps, type ListField, TYPE_PLURAL_LABELS } from './filter-chips';

export type FilterOptionsProps = FilterProps & { onDone: () => void };

type OptionChipsProps = FilterProps & {
  field: ListField;
  options: { value: string; label: string; leading?: ReactNode }[];
};

function OptionChips({ field, options, filter, onChange }: OptionChipsProps): ReactNode {
  const selectedValues = filter[field] ?? [];
  return (
    <ChipGroup>
      {options.map(({ value, label, leading }) => (
        <Chip
          key={value}
          label={label}
          leading={leading}
          variant={selectedValues.includes(value) ? 'selected' : 'surface'}
          onPress={() => onChange({ [field]: xor(selectedValues, [value]) })}
        />
      ))}
    </ChipGroup>
  );
}

export function TypeOptions({ filter, onChange, onDone }: FilterOptionsProps): ReactNode {
  return (
    <RowGroup>
      {[undefined, ...TRANSACTION_TYPES].map((type) => (
        <OptionRow
          key={type ?? 'all'}
          title={type ? TYPE_PLURAL_LABELS[type] : 'All'}
          isSelected={filter.type === type}
          onPress={() => {
            onChange({ type });
            onDone();
          }}
        />
      ))}
    </RowGroup>
  );
}

export function CategoryOptions({ onDone, ...props }: FilterOptionsProps): ReactNode {
  const options = useReplicaView().categories.map((category) => ({
    kind: category.kind,
    value: category.id,
    label: category.name,
    leading: <CategoryGlyph category={category} />,
  }));
  return (
    <>
      {TRANSACTION_TYPES.map((type) => (
        <View key={type}>
          <Text
            role="heading"
            variant="label"
            weight="semibold"
            color="textSecondary"
            style={{ paddingLeft: SPACING.tight }}
          >
            {TYPE_PLURAL_LABELS[type]}
          </Text>
          <OptionChips field="categoryIds" options={options.filter(({ kind }) => kind === type)} {...props} />
        </View>
      ))}
      <Button label="Done" onPress={onDone} />
    </>
  );
}

export function TagOptions({ onDone, ...props }: FilterOptionsProps): ReactNode {
  const options = useReplicaView().tags.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {options.length === 0 && (
        <Text color="textSecondary">No tags yet. Add one to a transaction to filter by it.</Text>
      )}
      <OptionChips field="tagIds" options={options} {...props} />
      <Button label="Done" onPress={onDone} />
    </>
  );
}

/** Offers only the currencies that occur in the history. */
export function CurrencyOptions({ onDone, ...props }: FilterOptionsProps): ReactNode {
  const { transactions } = useTransactionQuery();
  const codes = useMemo(() => uniq(transactions.map(({ currency }) => currency)), [transactions]);
  return (
    <>
      <OptionChips field="currencies" options={codes.map((code) => ({ value: code, label: code }))} {...props} />
      <Button label="Done" onPress={onDone} />
    </>
  );
}
