import { convertAmount, type DecimalString, type DraftFields, resolveCategory } from '@expense-tracker/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { CategoryIcon, ListRow, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { getLatestRateToHome } from './draft-rates';
import { SignedAmount } from './signed-amount';

type SummaryFields = Pick<
  DraftFields,
  'type' | 'isRefund' | 'amount' | 'currency' | 'date' | 'merchant' | 'categoryId' | 'note'
> & { amountHome?: DecimalString };

function SummaryAmounts({ fields }: { fields: SummaryFields }): ReactNode {
  const view = useReplicaView();
  const { formatOriginalAmount } = useFormatters();
  const { homeCurrency } = view.profile;
  const { amount, currency } = fields;
  if (amount === null || currency === homeCurrency) {
    return <SignedAmount fields={fields} />;
  }
  const amountHome = fields.amountHome ?? convertAmount(amount, getLatestRateToHome(view, currency), homeCurrency);
  return (
    <SignedAmount
      fields={{ ...fields, amount: amountHome, currency: homeCurrency }}
      caption={formatOriginalAmount(amount, currency)}
    />
  );
}

/** A draft or a saved transaction, as a row that cannot be tapped. */
export function SummaryRow({ fields }: { fields: SummaryFields }): ReactNode {
  const { categories } = useReplicaView();
  const { formatRelativeDate } = useFormatters();
  const { categoryId, date, isRefund, merchant, note, type } = fields;
  const category = resolveCategory(categories, categoryId, type ?? 'expense');
  return (
    <ListRow
      leading={<CategoryIcon category={category} />}
      title={compact([merchant, note])[0] ?? category.name}
      subtitle={compact([isRefund && 'Refund', category.name, date && formatRelativeDate(date, 'short')]).join(' · ')}
      trailing={<SummaryAmounts fields={fields} />}
    />
  );
}
