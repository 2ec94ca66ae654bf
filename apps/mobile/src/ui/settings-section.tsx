import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from './card';
import { Column } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

type SettingsSectionProps = { title?: string; footnote?: string; children: ReactNode };

export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactNode {
  return (
    <Column gap="small" style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" weight="semibold" color="textSecondary" style={styles.text}>
          {title}
        </Text>
      )}
      <RowGroup>{children}</RowGroup>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.tight },
  text: { paddingHorizontal: SPACING.tight },
});
