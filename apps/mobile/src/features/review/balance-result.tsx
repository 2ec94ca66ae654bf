import { type BalanceCheck, getAbsoluteValue, toMinorUnits } from '@expense-tracker/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Column, Icon, Row, Text, useFormatters } from '../../ui';

export function BalanceResult({ balanceCheck }: { balanceCheck: BalanceCheck }): ReactNode {
  const { formatMoney } = useFormatters();
  const { currency, openingBalance, closingBalance } = balanceCheck;
  const formatBalance = (balance: string): string => formatMoney(toMinorUnits(balance, currency), currency);
  const difference = getAbsoluteValue(toMinorUnits(balanceCheck.difference, currency));
  const isBalanced = difference === 0n;
  const color = isBalanced ? 'income' : 'warning';
  return (
    <Column gap="tight">
      <Row gap="small">
        <Icon icon={isBalanced ? CircleCheck : TriangleAlert} color={color} size={16} />
        <Text variant="caption" weight="semibold" color={color}>
          {isBalanced
            ? 'Rows add up to the closing balance'
            : `Rows are ${formatMoney(difference, currency)} off the closing balance`}
        </Text>
      </Row>
      {!isBalanced && (
        <Text variant="caption" color="textSecondary">
          {`It opens at ${formatBalance(openingBalance)} and closes at ${formatBalance(closingBalance)}. A row may be missing or misread, so compare them with the file.`}
        </Text>
      )}
    </Column>
  );
}
