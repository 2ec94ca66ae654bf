import { chunk } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ProBadge, Row, Text, Touchable } from '../../ui';
import { ChartIllustration, type IllustrationName } from './chart-illustrations';

const PRO_CHARTS: { title: string; illustration: IllustrationName }[] = [
  { title: 'Savings and tax rates', illustration: 'rates' },
  { title: 'Categories by month', illustration: 'categories' },
  { title: 'Daily activity', illustration: 'activity' },
  { title: 'Merchant trends', illustration: 'merchants' },
  { title: 'Spending by tag', illustration: 'tags' },
  { title: 'Currencies', illustration: 'currencies' },
];

/** A grid of the Pro charts for a free user. Each card opens Paywall. */
export function LockedChartCards(): ReactNode {
  return chunk(PRO_CHARTS, 2).map((charts, rowIndex) => (
    <Row key={rowIndex} gap="gap" align="stretch">
      {charts.map(({ title, illustration }) => (
        <Touchable
          key={title}
          aria-label={`${title}, needs Pro`}
          onPress={() => router.navigate('/paywall')}
          style={styles.cell}
        >
          <Card style={styles.card}>
            <Row>
              <ProBadge />
            </Row>
            <ChartIllustration name={illustration} />
            <Text variant="secondary" weight="semibold">
              {title}
            </Text>
          </Card>
        </Touchable>
      ))}
    </Row>
  ));
}

const styles = StyleSheet.create({ cell: { flex: 1 }, card: { flexGrow: 1 } });
