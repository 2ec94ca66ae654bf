import { type BudgetProgress, type CalendarMonth, type Category, getAbsoluteValue } from '@expense-tracker/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import {
  Card,
  CategoryIcon,
  Chevron,
  Column,
  IconTile,
  ListRow,
  MoneyFigure,
  Row,
  RowGroup,
  Text,
  Touchable,
  useFormatters,
} from '../../ui';
import { BUDGET_LEVEL_APPEARANCES } from './budget-bar';
import { BudgetBadge, BudgetMeter, SplitRow } from './budget-meter';
import { openBudgetEditor } from './budget-routes';
import { describeBudget } from './budget-texts';

type BudgetCardProps = { progress: BudgetProgress; month: CalendarMonth };

export function OverallBudgetCard({ progress, month }: BudgetCardProps): ReactNode {
  const { formatMonth } = useFormatters();
  const isExceeded = progress.level === 'exceeded';
  return (
    <Touchable onPress={() => openBudgetEditor({ month, categoryId: null })}>
      <Card>
        <Column>
          <SplitRow>
            <Text variant="caption" color="textSecondary">
              {`${isExceeded ? 'Over' : 'Left'} in ${formatMonth(month)}`}
            </Text>
            <BudgetBadge progress={progress} />
          </SplitRow>
          <MoneyFigure
            minorUnits={getAbsoluteValue(progress.remaining)}
            currency={progress.budget.currency}
            color={isExceeded ? 'danger' : 'text'}
          />
        </Column>
        <BudgetMeter progress={progress} />
      </Card>
    </Touchable>
  );
}

export function CategoryBudgetCard({ progress, month, category }: BudgetCardProps & { category: Category }): ReactNode {
  const { balance } = describeBudget(useFormatters(), progress);
  return (
    <Touchable onPress={() => openBudgetEditor({ month, categoryId: category.id })}>
      <Card>
        <Row gap="gap">
          <CategoryIcon category={category} size={36} />
          <Column isFlexible>
            <SplitRow>
              <Text weight="semibold" numberOfLines={1}>
                {category.name}
              </Text>
              <Text variant="secondary" weight="semibold" color={BUDGET_LEVEL_APPEARANCES[progress.level].textColor}>
                {balance}
              </Text>
            </SplitRow>
          </Column>
        </Row>
        <BudgetMeter progress={progress} />
      </Card>
    </Touchable>
  );
}

/** Takes the position of the overall budget while there is none. */
export function SetBudgetRow(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Wallet} />}
        title="Set a monthly budget"
        subtitle="See what's left each day"
        trailing={<Chevron />}
        onPress={() => openBudgetEditor({ categoryId: null })}
      />
    </RowGroup>
  );
}
