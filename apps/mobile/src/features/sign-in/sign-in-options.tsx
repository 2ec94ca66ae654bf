import { TRIAL_DAYS } from '@expense-tracker/domain';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDeviceAdapters } from '../../device/device-adapters';
import { Banner, Button, Text } from '../../ui';
import { useSessionManager } from '../account/use-session';
import { usePasskeySignIn } from '../passkeys/passkey-requests';
import { getSignInErrorMessage } from './sign-in-requests';

export function SignInOptions(): ReactNode {
  const hasPasskeySupport = useDeviceAdapters().passkeyAuthenticator.isSupported();
  const hasSessionExpired = useStore(useSessionManager().state, ({ expiredEmail }) => expiredEmail !== null);
  const passkeySignIn = usePasskeySignIn();

  function renderNotice(): ReactNode {
    const errorMessage = getSignInErrorMessage(passkeySignIn.error);
    if (errorMessage !== undefined) {
      return <Banner icon={KeyRound} tone="danger" message={errorMessage} />;
    }
    if (passkeySignIn.data === 'canceled') {
      return <Banner icon={KeyRound} message="No passkey was chosen. New here? Continue with email." />;
    }
    return (
      hasSessionExpired && (
        <Banner icon={LogIn} message="Your session has ended. Sign in again to continue; your entries are safe." />
      )
    );
  }

  return (
    <>
      {renderNotice()}
      <Button icon={Mail} label="Continue with email" onPress={() => router.navigate('/sign-in')} />
      {hasPasskeySupport && (
        <Button
          variant="secondary"
          icon={KeyRound}
          label="Sign in with a passkey"
          isLoading={passkeySignIn.isPending}
          onPress={() => passkeySignIn.mutate()}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {TRIAL_DAYS} days of Pro free. No card needed.
      </Text>
    </>
  );
}
