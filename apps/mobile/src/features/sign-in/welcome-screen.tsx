import { TRIAL_DAYS } from '@expense-tracker/domain';
import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner, Button, Column, PaletteContext, Screen, SPACING, Text } from '../../ui';
import { useSessionManager } from '../account/use-session';
import { ReceiptIllustration } from './receipt-illustration';

export function WelcomeScreen(): ReactNode {
  const expiredEmail = useStore(useSessionManager().state, (state) => state.expiredEmail);
  const footer = (
    <Column gap="gap" style={styles.inset}>
      {expiredEmail !== null && (
        <Banner icon={LogIn} message="Your session has ended. Sign in again to continue; your entries are safe." />
      )}
      <Button icon={Mail} label="Continue with email" onPress={() => router.push('/sign-in')} />
      <Text variant="caption" color="textSecondary" align="center">
        {TRIAL_DAYS} days of Pro free. No card needed.
      </Text>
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
