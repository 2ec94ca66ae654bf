import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, PaletteContext, Screen, SPACING, Text } from '../../ui';
import { ReceiptIllustration } from './receipt-illustration';
import { SignInOptions } from './sign-in-options';

export function WelcomeScreen(): ReactNode {
  const footer = (
    <Column gap="gap" style={styles.inset}>
      <SignInOptions />
    </Column>
  );

  return (
    <PaletteContext value="brand">
      <Screen footer={footer}>
        <ReceiptIllustration />
        <Column gap="gap" style={styles.inset}>
          <Text role="heading" variant="display">
            Snap it. Say it.{'\n'}
            <Text variant="display" color="accent">
              It's tracked.
            </Text>
          </Text>
          <Text color="textSecondary">
            Income and expenses in any currency. No bank connection, no ads, no tracking.
          </Text>
        </Column>
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACING.small, paddingBottom: SPACING.small } });
