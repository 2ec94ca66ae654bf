import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet, type SheetControl, useFormatters } from '../../ui';
import { useAccount, useReplicaView } from './use-account';
import { useSessionManager } from './use-session';

/** Counts the writes and files that exist only on this device. */
function useUnsyncedCount(): number {
  const { queueEntries } = useReplicaView();
  const uploads = useStore(useAccount().uploadQueue.state, (state) => state.uploads);
  return [...queueEntries, ...uploads].filter(({ status }) => status === 'pending' || status === 'rejected').length;
}

export function SignOutSheet(control: SheetControl): ReactNode {
  const { formatCount } = useFormatters();
  const { clearSession } = useSessionManager();
  const { api } = useAccount();
  const { email } = useReplicaView().profile;
  const unsyncedCount = useUnsyncedCount();

  function signOut(): void {
    // Signing out must work offline. A session that the server still has is unusable without its token, and expires.
    void Promise.allSettled([api.requestJson('POST', '/auth/sign-out')]);
    void clearSession();
  }

  const texts =
    unsyncedCount > 0
      ? {
          title: `${formatCount(unsyncedCount, 'change')} not synced`,
          message: "Signing out now deletes what hasn't synced, because it's only on this phone.",
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message: `Your data is removed from this phone and stays in your account, ${email}.`,
          confirmLabel: 'Sign out of this phone',
        };
  return <ConfirmSheet {...texts} cancelLabel="Stay signed in" onConfirm={signOut} {...control} />;
}
