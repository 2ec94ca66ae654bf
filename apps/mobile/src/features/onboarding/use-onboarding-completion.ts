import type { DecimalString } from '@expense-tracker/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/network-error';
import { useDeviceAdapters } from '../../device/device-adapters';
import { showToast } from '../../ui';
import { saveProfile } from '../account/save-profile';
import { useAccount } from '../account/use-account';

/** Saves the profile and an optional monthly budget. The layout leaves onboarding once the replica has the profile. */
export function useOnboardingCompletion(homeCurrency: string): UseMutationResult<void, Error, DecimalString | null> {
  const { passkeyAuthenticator } = useDeviceAdapters();
  const account = useAccount();
  return useMutation({
    async mutationFn(monthlyAmount) {
      account.preferences.setState({ isPasskeyOfferPending: passkeyAuthenticator.isSupported() });
      const budget = monthlyAmount === null ? undefined : { categoryId: null, monthlyAmount, currency: homeCurrency };
      await saveProfile(account, { homeCurrency, budget });
    },
    onError: (error) => showToast('error', getErrorMessage(error)),
  });
}
