import { getMerchantKey, type IndexedTransaction, MAX_MERCHANT_LENGTH } from '@expense-tracker/domain';
import { debounce } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip, ChipBar, InputRow, SPACING } from '../../ui';
import { EMPTY_FILTER, useTransactionQuery } from '../history/use-transaction-query';
import { listLatestByMerchant, suggestMerchants } from './merchant-history';
import type { FieldProps } from './transaction-form';

export function MerchantField({ form, mark }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'merchant' });
  const type = useWatch({ control: form.control, name: 'type' });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const { transactions } = useTransactionQuery(EMPTY_FILTER, { isEnabled: isSuggesting });
  const history = useMemo(() => listLatestByMerchant(transactions), [transactions]);
  const suggestions = suggestMerchants(history, field.value, type);
  // Deferred, so that it can be cancelled when the focus only moves from the input to a suggestion.
  const closeSuggestions = useMemo(() => debounce(() => setIsSuggesting(false), 0), []);

  function changeMerchant(merchant: string): void {
    field.onChange(merchant);
    setIsSuggesting(true);
    const merchantKey = getMerchantKey(merchant);
    const previousEntry = history.find((entry) => entry.type === type && entry.merchantKey === merchantKey);
    // A category that the user has picked in this form stays.
    if (previousEntry && !form.getFieldState('categoryId').isTouched) {
      form.setValue('categoryId', previousEntry.categoryId, { shouldDirty: true });
    }
  }

  function acceptSuggestion({ merchant }: IndexedTransaction): void {
    changeMerchant(merchant);
    setIsSuggesting(false);
    Keyboard.dismiss();
  }

  return (
    <View>
      <InputRow
        label={type === 'income' ? 'Payer' : 'Merchant'}
        placeholder="Add a name"
        mark={mark}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={changeMerchant}
        onFocus={() => setIsSuggesting(true)}
        onBlur={closeSuggestions}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_MERCHANT_LENGTH}
      />
      {suggestions.length > 0 && (
        <View onFocus={closeSuggestions.cancel} onBlur={closeSuggestions} style={styles.suggestions}>
          <ChipBar>
            {suggestions.map((entry) => (
              <Chip
                key={entry.merchantKey}
                variant="muted"
                label={entry.merchant}
                onPress={() => acceptSuggestion(entry)}
              />
            ))}
          </ChipBar>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.small } });
