import { type CalendarDate, type ConvertedRule, resolveCategory } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { CategoryIcon, ListRow, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { RowAmounts } from '../transactions/transaction-row';
import { FREQUENCY_LABELS } from './frequency-labels';
import { openRuleEditor } from './recurring-routes';

/** `date` is that of the occurrence to show. */
type RuleRowProps = { rule: ConvertedRule; date?: CalendarDate };

export function RuleRow({ rule, date = rule.nextDate }: RuleRowProps): ReactNode {
  const { formatRelativeDate } = useFormatters();
  const category = resolveCategory(useReplicaView().categories, rule.categoryId, rule.type);
  return (
    <ListRow
      leading={<CategoryIcon category={category} />}
      title={rule.merchant || category.name}
      subtitle={`${rule.isPaused ? 'Paused' : formatRelativeDate(date, 'short')} · ${FREQUENCY_LABELS[rule.frequency]}`}
      trailing={<RowAmounts transaction={rule} />}
      onPress={() => openRuleEditor(rule.id)}
    />
  );
}
