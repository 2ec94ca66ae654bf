import { CATEGORY_COLORS } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { CategoryIcon, Column, ListRow, RowGroup, Text, useColors } from '../../ui';

const PAPER_COLOR = '#FCFBF5';
const INK_COLOR = '#2B302D';
const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

const RECEIPT_LINES = [
  { y: 104, label: '2 Flat White', amount: '8,40' },
  { y: 124, label: '1 Mittagsteller', amount: '12,90' },
  { y: 144, label: '1 Wasser', amount: '2,50' },
  { y: 184, label: 'SUMME EUR', amount: '23,80', fontWeight: 'bold' },
  { y: 211, label: 'MwSt 19%', amount: '3,80' },
  { y: 231, label: 'Karte', amount: '23,80' },
];

/** A receipt and the transaction that is read from it. It shrinks on a short screen. */
export function ReceiptIllustration(): ReactNode {
  const colors = useColors();
  const highlight = {
    width: 196,
    rx: 6,
    fill: colors.incomeFill,
    fillOpacity: 0.14,
    stroke: colors.incomeFill,
    strokeWidth: 2,
  };
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.paper}>
        <Svg
          viewBox="-20 -16 260 256"
          preserveAspectRatio="xMidYMax meet"
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <G transform="rotate(-6 110 120)" fontFamily={MONOSPACE_FONT} fontSize={12.5} fill={INK_COLOR}>
            <Rect width={220} height={280} rx={3} fill={PAPER_COLOR} />
            <Rect {...highlight} transform="translate(12 16)" height={28} />
            <Rect {...highlight} transform="translate(12 166)" height={27} />
            <SvgText transform="translate(110 35)" fontSize={15} fontWeight="bold" textAnchor="middle">
              CAFÉ LINDEN
            </SvgText>
            <SvgText transform="translate(110 62)" textAnchor="middle">
              Gartenstr. 12, Berlin
            </SvgText>
            <Line x1={18} x2={202} y1={156} y2={156} stroke={INK_COLOR} strokeDasharray="4 3" />
            {RECEIPT_LINES.map(({ y, label, amount, fontWeight }) => (
              <G key={label} fontWeight={fontWeight}>
                <SvgText transform={`translate(18 ${y})`}>{label}</SvgText>
                <SvgText transform={`translate(202 ${y})`} textAnchor="end">
                  {amount}
                </SvgText>
              </G>
            ))}
          </G>
        </Svg>
      </View>
      <RowGroup>
        <ListRow
          leading={<CategoryIcon category={{ icon: 'utensils', color: CATEGORY_COLORS.orange }} />}
          title="Café Linden"
          subtitle="Dining · Tax €3.80"
          trailing={
            <Column align="flex-end">
              <Text weight="semibold">−$25.87</Text>
              <Text variant="caption" color="textSecondary">
                EUR 23.80
              </Text>
            </Column>
          }
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flex: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingVertical: 12,
  },
  paper: { flex: 1, minHeight: 80, maxHeight: 270 },
});
