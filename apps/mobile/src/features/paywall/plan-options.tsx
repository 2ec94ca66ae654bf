import { BILLING_PERIODS, type BillingPeriod } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StorePrice, StorePrices } from '../../device/billing';
import {
  Badge,
  Column,
  playSelectionHaptic,
  RADII,
  Row,
  Skeleton,
  Text,
  Touchable,
  useColors,
  useFormatters,
} from '../../ui';

type PlanOptionsProps = {
  prices: StorePrices;
  selectedPeriod: BillingPeriod;
  onSelect: (period: BillingPeriod) => void;
};

const OPTION_HEIGHT = 108;
const MONTHS_PER_YEAR = 12;

/** Rounds down, so that the saving is never overstated. */
function calculateYearlySavingPercent({ month, year }: StorePrices): number {
  const costOfTwelveMonths = month.amount * MONTHS_PER_YEAR;
  return Math.floor(((costOfTwelveMonths - year.amount) * 100) / costOfTwelveMonths);
}

/** Uses Intl directly, because a store may charge in a currency that the app does not list. */
function formatMonthlyEquivalent({ amount, currency }: StorePrice, locale: string): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount / MONTHS_PER_YEAR);
}

export function PlanOptions({ prices, selectedPeriod, onSelect }: PlanOptionsProps): ReactNode {
  const colors = useColors();
  const { formatPercent, locale } = useFormatters();
  const savingPercent = calculateYearlySavingPercent(prices);

  function selectPeriod(period: BillingPeriod): void {
    playSelectionHaptic();
    onSelect(period);
  }

  return (
    <Row role="radiogroup" aria-label="Plan" gap="gap" align="stretch">
      {BILLING_PERIODS.map((period) => (
        <Touchable
          key={period}
          role="radio"
          aria-checked={period === selectedPeriod}
          onPress={() => selectPeriod(period)}
          style={[
            styles.option,
            {
              backgroundColor: colors.surface,
              borderColor: period === selectedPeriod ? colors.accent : colors.surface,
            },
          ]}
        >
          <Row justify="space-between" style={styles.title}>
            <Text weight="semibold">{period === 'month' ? 'Monthly' : 'Yearly'}</Text>
            {period === 'year' && savingPercent > 0 && (
              <Badge tone="primary" label={`Save ${formatPercent(savingPercent)}`} />
            )}
          </Row>
          <Column>
            <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {prices[period].displayPrice}
            </Text>
            <Text variant="caption" color="textSecondary">
              {period === 'month' ? 'a month' : `${formatMonthlyEquivalent(prices.year, locale)} a month`}
            </Text>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

export function PlanOptionsSkeleton(): ReactNode {
  return (
    <Row accessible role="progressbar" aria-label="Loading prices" gap="gap">
      {BILLING_PERIODS.map((period) => (
        <Column key={period} isFlexible>
          <Skeleton height={OPTION_HEIGHT} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    justifyContent: 'space-between',
    minHeight: OPTION_HEIGHT,
    padding: 14,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  title: { flexWrap: 'wrap' },
});
