import { getAbsoluteValue, resolveCategory, type TransactionSource } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import type { LocalTransaction } from '../../sync/transaction-overlay';
import { Badge, DetailRow, RowGroup, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { ChargedAmountRow } from '../charged-amount/charged-amount-row';
import { ConversionCostRow } from '../charged-amount/conversion-cost-row';
import { RepeatRow } from '../recurring/repeat-row';
import { TYPE_LABELS } from '../transaction-form/type-fields';
import { formatRate } from './format-rate';

type DetailFieldsProps = { transaction: LocalTransaction };

const SOURCE_LABELS: Record<Exclude<TransactionSource, 'manual'>, string> = {
  receipt: 'From a receipt',
  pdf: 'From a PDF',
  voice: 'By voice',
  chat: 'By chat',
  csv: 'From a CSV file',
};

function RateRow({ transaction }: DetailFieldsProps): ReactNode {
  const formatters = useFormatters();
  const { homeCurrency } = useReplicaView().profile;
  const { date, isRateEstimated, rateDate } = transaction;
  const estimateNotice = `Estimated until the rate of ${formatters.formatDate(date)} is available`;
  return (
    <DetailRow
      label={`Rate on ${formatters.formatDate(rateDate, 'short')}`}
      value={formatRate(transaction, homeCurrency, formatters)}
      notice={isRateEstimated ? estimateNotice : undefined}
    />
  );
}

export function DetailFields({ transaction }: DetailFieldsProps): ReactNode {
  const { categories, profile, tags } = useReplicaView();
  const { formatDate, formatMoney, formatOriginalAmount } = useFormatters();
  const { categoryId, currency, date, note, source, tagIds, taxAmount, type } = transaction;
  const isForeign = currency !== profile.homeCurrency;
  const homeTax = formatMoney(getAbsoluteValue(transaction.homeTaxMinorUnits), profile.homeCurrency);
  const tagBadges = tags.filter(({ id }) => tagIds.includes(id)).map(({ id, name }) => <Badge key={id} label={name} />);
  return (
    <RowGroup>
      <DetailRow label="Date" value={formatDate(date, 'long')} />
      <DetailRow
        label="Category"
        value={resolveCategory(categories, categoryId, type).name}
        annotation={TYPE_LABELS[type]}
      />
      {taxAmount !== null && (
        <DetailRow
          label="Tax"
          value={isForeign ? formatOriginalAmount(taxAmount, currency) : homeTax}
          annotation={isForeign ? homeTax : undefined}
        />
      )}
      {isForeign && <RateRow transaction={transaction} />}
      {isForeign && <ChargedAmountRow transaction={transaction} />}
      {isForeign && transaction.chargedAmount !== null && <ConversionCostRow transaction={transaction} />}
      {tagBadges.length > 0 && <DetailRow label="Tags">{tagBadges}</DetailRow>}
      {note !== '' && <DetailRow label="Note" value={note} />}
      {source !== 'manual' && <DetailRow label="Added" value={SOURCE_LABELS[source]} />}
      <RepeatRow transaction={transaction} />
    </RowGroup>
  );
}
