import { type CalendarMonth, getCashFlow, listUpcomingOccurrences } from '@expense-tracker/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Row, SPACING, Text, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { RuleRow } from './rule-row';

const VISIBLE_OCCURRENCE_COUNT = 3;

/** The card on Home with the current month's remaining occurrences. */
export function UpcomingCard({ month }: { month: CalendarMonth }): ReactNode {
  const { profile, recurringRules } = useReplicaView();
  const { currentMonth, formatCount, formatMoney } = useFormatters();
  const occurrences = month === currentMonth ? listUpcomingOccurrences(recurringRules, month) : [];
  if (occurrences.length === 0) {
    return null;
  }

  const net = occurrences.reduce((sum, { rule }) => sum + getCashFlow(rule), 0n);
  const netText = formatMoney(net, profile.homeCurrency, { showPlusSign: true });
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Column isFlexible>
          <Text role="heading" variant="heading">
            Still to come
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${formatCount(occurrences.length, 'entry', 'entries')} · Net ${netText}`}
          </Text>
        </Column>
        <Button isCompact variant="plain" label="Manage" onPress={() => router.navigate('/recurring')} />
      </Row>
      {occurrences.slice(0, VISIBLE_OCCURRENCE_COUNT).map(({ rule, date }) => (
        <RuleRow key={`${rule.id} ${date}`} rule={rule} date={date} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingBottom: 6 },
  header: { paddingLeft: SPACING.margin, paddingBottom: SPACING.tight },
});
