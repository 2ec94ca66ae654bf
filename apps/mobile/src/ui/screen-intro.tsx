import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

/** The question and explanation at the top of one step in a flow. */
export function ScreenIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="small" style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: SPACING.tight, paddingVertical: SPACING.small } });
