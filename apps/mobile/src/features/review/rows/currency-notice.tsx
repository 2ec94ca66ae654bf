import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';

import { Banner, useSheet } from '../../../ui';
import { useReplicaView } from '../../account/use-account';
import { CurrencySheet } from '../../currencies/currency-sheet';
import { applyCurrency, hasUncertainCurrency, type ReviewRow } from './review-row';
import type { RowActions } from './use-review-rows';

/** Confirms or changes, for all its rows at once, a currency that the file does not state. */
export function CurrencyNotice({ rows, actions }: { rows: ReviewRow[]; actions: RowActions }): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { openSheet, control } = useSheet();
  const assumedCurrency = rows.find(hasUncertainCurrency)?.fields.currency;

  function setCurrency(currency: string): void {
    actions.editRows(
      (row) => hasUncertainCurrency(row) && row.fields.currency === assumedCurrency,
      (fields) => applyCurrency(fields, currency),
    );
  }

  return (
    <>
      {assumedCurrency !== undefined && (
        <Banner
          tone="warning"
          icon={Coins}
          message={`Check the currency. We assumed ${assumedCurrency}.`}
          onPress={openSheet}
        />
      )}
      <CurrencySheet selectedCode={assumedCurrency ?? homeCurrency} onSelect={setCurrency} {...control} />
    </>
  );
}
