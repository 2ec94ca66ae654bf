import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING, useColors } from './theme';

type EmptyStateProps = {
  /** Usually an `IconTile` of size 72. */
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
};

const BAR_HEIGHTS = [34, 56, 42, 72, 50, 84];

/** An empty, error or waiting state, centred in the space that its parent gives it. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="margin" align="center" justify="center" style={styles.state}>
      {illustration}
      <Column gap="small" aria-live="polite" style={styles.text}>
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action}
    </Column>
  );
}

export function BarsIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden align="flex-end" gap="small">
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: index === BAR_HEIGHTS.length - 1 ? colors.accent : colors.surfaceMuted },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: SPACING.gap },
  text: { maxWidth: 320, paddingTop: SPACING.tight },
  bar: { width: 28, borderRadius: 9 },
});
