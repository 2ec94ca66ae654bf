import type { BudgetProgress } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Row, SPACING, Text, useFormatters } from '../../ui';
import { BUDGET_LEVEL_APPEARANCES, BudgetBar } from './budget-bar';
import { describeBudget } from './budget-texts';

export function BudgetBadge({ progress }: { progress: BudgetProgress }): ReactNode {
  const { formatPercent } = useFormatters();
  return (
    <Badge
      tone={BUDGET_LEVEL_APPEARANCES[progress.level].tone}
      label={`${formatPercent(progress.spentPercent)} of budget`}
    />
  );
}

/** Two items at opposite ends of a line, or on two lines when they do not fit. */
export function SplitRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row justify="space-between" style={styles.splitRow}>
      {children}
    </Row>
  );
}

/** The bar, above the amount spent and the amount for each remaining day. */
export function BudgetMeter({ progress }: { progress: BudgetProgress }): ReactNode {
  const { usage, pace } = describeBudget(useFormatters(), progress);
  return (
    <>
      <BudgetBar progress={progress} />
      <SplitRow>
        <Text variant="caption" color="textSecondary">
          {usage}
        </Text>
        {pace !== null && (
          <Text variant="caption" color="textSecondary">
            {pace}
          </Text>
        )}
      </SplitRow>
    </>
  );
}

const styles = StyleSheet.create({ splitRow: { flexWrap: 'wrap', columnGap: SPACING.small, rowGap: 2 } });
