import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { Button, EmptyState, IconTile, Screen } from '../../ui';
import { useAccount } from '../account/use-account';
import { usePasskeyRegistration } from './passkey-requests';

/** The last step of onboarding. The layout replaces it with Home once the offer is no longer pending. */
export function PasskeyOfferScreen(): ReactNode {
  const { preferences } = useAccount();
  const registration = usePasskeyRegistration();

  function closeOffer(): void {
    preferences.setState({ isPasskeyOfferPending: false });
  }

  function addPasskey(): void {
    registration.mutate(undefined, {
      onSuccess(result) {
        if (result === 'completed') {
          closeOffer();
        }
      },
    });
  }

  const footer = (
    <>
      <Button label="Add a passkey" isLoading={registration.isPending} onPress={addPasskey} />
      <Button variant="secondary" label="Not now" onPress={closeOffer} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        illustration={<IconTile icon={KeyRound} size={96} />}
        title="Skip the code next time"
        message="A passkey signs you in with your face, fingerprint or passcode. Your email keeps working too."
      />
    </Screen>
  );
}
