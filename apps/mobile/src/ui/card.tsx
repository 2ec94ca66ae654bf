import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PaletteContext, RADII, SPACING, useColors } from './theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

/** A dark green card. Its contents use the brand palette. */
export function BrandCard({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <PaletteContext value="brand">
      <Card style={[styles.brandCard, { backgroundColor: colors.brandSurface }, style]} {...props} />
    </PaletteContext>
  );
}

export function Divider({ isInset = false }: { isInset?: boolean }): ReactNode {
  const colors = useColors();
  return <View style={[styles.divider, isInset && styles.insetDivider, { backgroundColor: colors.border }]} />;
}

/** A card of full-width rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.rowGroup}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: SPACING.margin, borderRadius: RADII.card, borderCurve: 'continuous' },
  brandCard: { padding: 20 },
  rowGroup: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { height: 1 },
  insetDivider: { marginHorizontal: SPACING.margin },
});
