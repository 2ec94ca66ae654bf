import { calculateMonthlyTotal, type ConvertedRule, getMonth } from '@expense-tracker/domain';
import { partition, sortBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import {
  BrandCard,
  Button,
  Column,
  Divider,
  EmptyState,
  IconButton,
  IconTile,
  MoneyFigure,
  Row,
  Screen,
  ScreenHeader,
  SettingsSection,
  Text,
  useFormatters,
} from '../../ui';
import { useReplicaView } from '../account/use-account';
import { openRuleEditor } from './recurring-routes';
import { RuleRow } from './rule-row';

const ADD_LABEL = 'Add recurring entry';

function MonthlyTotalCard({ rules }: { rules: ConvertedRule[] }): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { formatMoney } = useFormatters();
  const income = calculateMonthlyTotal(rules, 'income');
  return (
    <BrandCard>
      <Column accessible>
        <Text variant="caption" color="textSecondary">
          Expenses in an average month
        </Text>
        <MoneyFigure minorUnits={calculateMonthlyTotal(rules, 'expense')} currency={homeCurrency} />
      </Column>
      {income !== 0n && (
        <>
          <Divider />
          <Row accessible gap="small" justify="space-between">
            <Text variant="caption" color="textSecondary">
              Income
            </Text>
            <Text variant="heading" color="accent">
              {formatMoney(income, homeCurrency, { showPlusSign: true })}
            </Text>
          </Row>
        </>
      )}
    </BrandCard>
  );
}

function RuleSection({ title, rules }: { title: string; rules: ConvertedRule[] }): ReactNode {
  return (
    rules.length > 0 && (
      <SettingsSection title={title}>
        {sortBy(rules, ['nextDate', 'merchant']).map((rule) => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
      </SettingsSection>
    )
  );
}

export function RecurringScreen(): ReactNode {
  const { recurringRules } = useReplicaView();
  const { currentMonth } = useFormatters();
  if (recurringRules.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Recurring" />}>
        <EmptyState
          illustration={<IconTile icon={Repeat} size={72} />}
          title="Nothing repeats yet"
          message="Enter rent, salary or a subscription once, and it's added on each date for you."
          action={<Button icon={Plus} label={ADD_LABEL} onPress={() => openRuleEditor()} />}
        />
      </Screen>
    );
  }

  const [pausedRules, activeRules] = partition(recurringRules, ({ isPaused }) => isPaused);
  const [currentRules, laterRules] = partition(activeRules, ({ nextDate }) => getMonth(nextDate) <= currentMonth);
  const addButton = <IconButton icon={Plus} label={ADD_LABEL} onPress={() => openRuleEditor()} />;
  return (
    <Screen header={<ScreenHeader title="Recurring" action={addButton} />}>
      <MonthlyTotalCard rules={recurringRules} />
      <RuleSection title="This month" rules={currentRules} />
      <RuleSection title="Later" rules={laterRules} />
      <RuleSection title="Paused" rules={pausedRules} />
    </Screen>
  );
}
