import type { AnswerChart as AnswerChartData, AnswerPoint } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon, ProgressBar, RADII, useColors, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { BUDGET_LEVEL_APPEARANCES } from '../budgets/budget-bar';
import { BarChart } from '../charts/bar-chart';
import type { BarSegment } from '../charts/bar-layout';
import { BreakdownRow } from '../charts/breakdown-row';
import { ExpandableRows } from '../charts/chart-card';
import { formatCompactMoney } from '../charts/chart-formats';
import { ShareBar } from '../charts/share-bar';

const COLUMN_CHART_HEIGHT = 120;

type PointBarProps = { point: AnswerPoint; largestValue: number; color: string };

function PointBar({ point: { budgetLevel, isBaseline, value }, largestValue, color }: PointBarProps): ReactNode {
  if (budgetLevel) {
    const { description, fillColor } = BUDGET_LEVEL_APPEARANCES[budgetLevel];
    return <ProgressBar label={description} fraction={value} color={fillColor} />;
  }
  const width = `${(100 * value) / largestValue}%` as const;
  return (
    value > 0 && <View style={[styles.bar, isBaseline && styles.baselineBar, { width, backgroundColor: color }]} />
  );
}

export function AnswerChart({ chart }: { chart: AnswerChartData }): ReactNode {
  const colors = useColors();
  const formatters = useFormatters();
  const { categories } = useReplicaView();
  const { points } = chart;
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const summary = points.map(({ label, valueText }) => `${label}: ${valueText}`).join(', ');

  function getColor({ categoryId = '', filter }: AnswerPoint): string {
    return categoriesById.get(categoryId)?.color ?? (filter.type === 'income' ? colors.incomeFill : colors.primary);
  }

  function buildSegment(point: AnswerPoint): BarSegment {
    const { label, value, valueText, filter } = point;
    return { value, color: getColor(point), details: { title: label, valueText, filter } };
  }

  function renderRow(point: AnswerPoint): ReactNode {
    const category = categoriesById.get(point.categoryId ?? '');
    const largestValue = Math.max(...points.map(({ value }) => value));
    return (
      <BreakdownRow
        key={JSON.stringify(point.filter)}
        title={point.label}
        subtitle={point.caption}
        amountText={point.valueText}
        filter={point.filter}
        leading={chart.style === 'list' && category && <CategoryIcon category={category} size={36} />}
      >
        {chart.style === 'bars' && <PointBar point={point} largestValue={largestValue} color={getColor(point)} />}
      </BreakdownRow>
    );
  }

  if (chart.style === 'columns') {
    const columns = points.map((point) => ({
      label: point.caption ?? point.label,
      valueLabel: formatCompactMoney(formatters, BigInt(Math.round(point.value)), chart.currency),
      bars: [[buildSegment(point)]],
    }));
    return <BarChart summary={summary} columns={columns} height={COLUMN_CHART_HEIGHT} />;
  }
  if (chart.style === 'shares') {
    return <ShareBar summary={summary} segments={points.map(buildSegment)} />;
  }
  return <ExpandableRows items={points} renderItem={renderRow} />;
}

const styles = StyleSheet.create({
  bar: { height: 8, minWidth: 8, borderRadius: RADII.pill },
  baselineBar: { opacity: 0.35 },
});
