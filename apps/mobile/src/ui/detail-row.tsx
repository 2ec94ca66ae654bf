import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { SIZES, SPACING } from './theme';

type DetailRowProps = {
  label: string;
  value?: string;
  /** Secondary text after `value`. */
  annotation?: string;
  /** A warning on its own line. */
  notice?: string;
  children?: ReactNode;
};

/** A read-only field. A value that does not fit beside its label moves below it. */
export function DetailRow({ label, value, annotation, notice, children }: DetailRowProps): ReactNode {
  return (
    <Row accessible justify="space-between" style={styles.row}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Row style={styles.values}>
        {value !== undefined && (
          <Text weight="medium" selectable>
            {value}
          </Text>
        )}
        {annotation !== undefined && (
          <Text variant="caption" color="textSecondary">
            {annotation}
          </Text>
        )}
        {children}
      </Row>
      {notice !== undefined && (
        <Text variant="caption" color="warning" style={styles.notice}>
          {notice}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.gap,
    rowGap: SPACING.tight,
    minHeight: SIZES.fieldRow - 2,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.gap,
  },
  notice: { width: '100%' },
  values: { flexShrink: 1, flexWrap: 'wrap', columnGap: SPACING.small, rowGap: SPACING.tight },
});
