import { resolveCategory, type TaxReport } from '@expense-tracker/domain';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { Banner, CategoryIcon, Column, IconTile, useColors } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { ChartCard, ChartNote, ExpandableRows } from '../charts/chart-card';
import { FigureRow, FigureWithSubtotals } from './figure-rows';

type ReportCardProps = { report: TaxReport };

function IncomeIcon(): ReactNode {
  return <IconTile icon={ArrowDownLeft} color={useColors().income} />;
}

function ExpenseIcon(): ReactNode {
  return <IconTile icon={ArrowUpRight} color={useColors().textSecondary} />;
}

export function IncompleteExpensesCard({ report }: ReportCardProps): ReactNode {
  const colors = useColors();
  const rows = [
    { title: 'No receipt', icon: ReceiptText, figure: report.expensesWithoutReceipt },
    { title: 'No tax amount', icon: Percent, figure: report.expensesWithoutTax },
  ].filter(({ figure }) => figure.transactionCount > 0);
  if (rows.length === 0) {
    return <Banner icon={CircleCheck} message="Every expense has a receipt and a tax amount." />;
  }
  return (
    <ChartCard title="Expenses to check">
      <Column>
        {rows.map(({ title, icon, figure }) => (
          <FigureRow
            key={title}
            title={title}
            figure={figure}
            leading={<IconTile icon={icon} color={colors.warning} backgroundColor={colors.warningMuted} />}
          />
        ))}
      </Column>
    </ChartCard>
  );
}

export function TotalsCard({ report }: ReportCardProps): ReactNode {
  return (
    <ChartCard title="Totals" accessory="Tax included">
      <Column>
        <FigureWithSubtotals title="Income" figure={report.income} leading={<IncomeIcon />} />
        <FigureWithSubtotals title="Expenses" figure={report.expenses} leading={<ExpenseIcon />} />
      </Column>
    </ChartCard>
  );
}

export function TaxCard({ report }: ReportCardProps): ReactNode {
  return (
    <ChartCard title="Tax">
      <Column>
        <FigureWithSubtotals title="Tax collected" figure={report.taxCollected} leading={<IncomeIcon />} />
        <FigureWithSubtotals title="Tax paid" figure={report.taxPaid} leading={<ExpenseIcon />} />
      </Column>
      <ChartNote>
        The tax you recorded on income and on expenses, after refunds. It isn't a calculation of what you owe.
      </ChartNote>
    </ChartCard>
  );
}

export function CategoriesCard({ report }: ReportCardProps): ReactNode {
  const { categories } = useReplicaView();
  return (
    <ChartCard title="Expenses by category">
      <ExpandableRows
        items={report.expensesByCategory}
        itemsName="categories"
        renderItem={(figure) => {
          const category = resolveCategory(categories, figure.categoryId, 'expense');
          return (
            <FigureWithSubtotals
              key={figure.categoryId}
              title={category.name}
              figure={figure}
              leading={<CategoryIcon category={category} />}
            />
          );
        }}
      />
    </ChartCard>
  );
}
