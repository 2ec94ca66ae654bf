import { ApiError, MAX_PASSKEY_NAME_LENGTH, type Passkey, type SignInResponse } from '@expense-tracker/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import Constants from 'expo-constants';

import { getErrorMessage, NetworkError } from '../../api/network-error';
import { useDeviceAdapters } from '../../device/device-adapters';
import type { PasskeyCreationOptions, PasskeyRequestOptions } from '../../device/passkey-authenticator';
import { playSuccessHaptic, showToast } from '../../ui';
import { useAccount } from '../account/use-account';
import { useSessionManager } from '../account/use-session';

type PasskeyCeremony = UseMutationResult<'completed' | 'canceled', Error, void>;

const PASSKEYS_QUERY = { queryKey: ['passkeys'] };

function showRegistrationError(error: Error): void {
  const isRequestError = error instanceof ApiError || error instanceof NetworkError;
  showToast(
    'error',
    isRequestError ? getErrorMessage(error) : "Couldn't add a passkey. This phone may already have one.",
  );
}

export function usePasskeys(): UseQueryResult<{ passkeys: Passkey[] }> {
  const { api } = useAccount();
  return useQuery({ ...PASSKEYS_QUERY, queryFn: () => api.requestJson<{ passkeys: Passkey[] }>('GET', '/passkeys') });
}

export function usePasskeyRegistration(): PasskeyCeremony {
  const { passkeyAuthenticator } = useDeviceAdapters();
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const options = await api.requestJson<PasskeyCreationOptions>('POST', '/passkeys/options');
      const credential = await passkeyAuthenticator.createCredential(options);
      if (!credential) {
        return 'canceled';
      }
      const name = (Constants.deviceName ?? 'Passkey').slice(0, MAX_PASSKEY_NAME_LENGTH);
      await api.requestJson('POST', '/passkeys', { challenge: options.challenge, credential, name });
      await queryClient.invalidateQueries(PASSKEYS_QUERY);
      playSuccessHaptic();
      showToast('success', 'Passkey added');
      return 'completed';
    },
    onError: showRegistrationError,
  });
}

export function usePasskeyRemoval(id: string): UseMutationResult<undefined, Error, void> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.requestJson('DELETE', `/passkeys/${id}`),
    onError: (error) => showToast('error', getErrorMessage(error)),
    onSettled: () => queryClient.invalidateQueries(PASSKEYS_QUERY),
  });
}

export function usePasskeySignIn(): PasskeyCeremony {
  const { passkeyAuthenticator } = useDeviceAdapters();
  const { publicApi, startSession } = useSessionManager();
  return useMutation({
    async mutationFn() {
      const options = await publicApi.requestJson<PasskeyRequestOptions>('POST', '/auth/passkey/options');
      const credential = await passkeyAuthenticator.getCredential(options);
      if (!credential) {
        return 'canceled';
      }
      const assertion = { challenge: options.challenge, credential };
      await startSession(await publicApi.requestJson<SignInResponse>('POST', '/auth/passkey/verify', assertion));
      return 'completed';
    },
  });
}
