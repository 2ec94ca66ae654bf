import type { SignInResponse } from '@expense-tracker/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { isRequestRejected } from '../../api/network-error';
import { useSessionManager } from '../account/use-session';

export function getSignInErrorMessage(error: Error | null): string | undefined {
  if (error === null) {
    return undefined;
  }
  return isRequestRejected(error) ? error.message : 'Sign-in unavailable, retry';
}

export function useCodeRequest(): UseMutationResult<undefined, Error, { email: string }> {
  const { publicApi } = useSessionManager();
  return useMutation({ mutationFn: (body) => publicApi.requestJson('POST', '/auth/email/request', body) });
}

export function useCodeVerification(): UseMutationResult<void, Error, { email: string; code: string }> {
  const { publicApi, startSession } = useSessionManager();
  return useMutation({
    mutationFn: async (body) =>
      startSession(await publicApi.requestJson<SignInResponse>('POST', '/auth/email/verify', body)),
  });
}
