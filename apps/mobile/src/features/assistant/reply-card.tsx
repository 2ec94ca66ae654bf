import type { AssistantReply, TransactionFilter } from '@expense-tracker/domain';
import Info from 'lucide-react-native/icons/info';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  Chevron,
  Column,
  Divider,
  IconTile,
  LargeFigure,
  Row,
  SIZES,
  SPACING,
  Text,
  Touchable,
  useFormatters,
} from '../../ui';
import { useReplicaView } from '../account/use-account';
import { openTransactionList } from '../history/transaction-list-route';
import { listFilterChips } from '../transactions/filters/filter-chips';
import { AnswerChart } from './answer-chart';

const FIGURE_FONT_SIZE = 36;

function FilterBadges({ filter }: { filter: TransactionFilter }): ReactNode {
  const view = useReplicaView();
  const formatters = useFormatters();
  // `ids` is the result of a ranking, not one of its conditions.
  const chips = useMemo(() => listFilterChips({ ...filter, ids: [] }, view, formatters), [filter, view, formatters]);
  return (
    <Row style={styles.badges}>
      {filter.from === undefined && filter.to === undefined && <Badge label="All time" />}
      {chips.map(({ key, label }) => (
        <Badge key={key} label={label} />
      ))}
    </Row>
  );
}

function TransactionsLink({ filter, count }: { filter: TransactionFilter; count: number }): ReactNode {
  const { formatCount } = useFormatters();
  return (
    <Column style={styles.linkSection}>
      <Divider />
      <Touchable onPress={() => openTransactionList(filter)}>
        <Row justify="space-between" style={styles.link}>
          <Text variant="secondary" weight="semibold" color="primary" style={styles.text}>
            {count === 1 ? 'See the transaction' : `See the ${formatCount(count, 'transaction')}`}
          </Text>
          <Chevron />
        </Row>
      </Touchable>
    </Column>
  );
}

export const ReplyCard = memo(function ReplyCard({ reply }: { reply: AssistantReply }): ReactNode {
  const { kind, text, figure, chart, filter, transactionCount } = reply;
  if (kind !== 'answer') {
    return (
      <Card>
        <Row gap="gap" align="flex-start">
          <IconTile icon={kind === 'refusal' ? Info : MessageCircleQuestionMark} />
          <Text selectable style={styles.text}>
            {text}
          </Text>
        </Row>
      </Card>
    );
  }
  // The chart shows the values that the second line of `text` lists.
  const [firstLine] = text.split('\n');
  return (
    <Card>
      <Column gap="tight">
        {figure !== null && <LargeFigure text={figure} maxFontSize={FIGURE_FONT_SIZE} />}
        <Text selectable>{chart ? firstLine : text}</Text>
      </Column>
      {chart && <AnswerChart chart={chart} />}
      {filter && <FilterBadges filter={filter} />}
      {filter && transactionCount > 0 && <TransactionsLink filter={filter} count={transactionCount} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap', gap: 6 },
  linkSection: { marginBottom: -SPACING.gap },
  link: { minHeight: SIZES.touchTarget + SPACING.tight },
  text: { flex: 1 },
});
