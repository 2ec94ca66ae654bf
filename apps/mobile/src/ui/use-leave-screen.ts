import { useEffect, useState } from 'react';

type ScreenExit = {
  /** True once the form is finished. It disables saving again and the question about unsaved changes. */
  isLeaving: boolean;
  leaveScreen: (navigate: () => void) => void;
};

/** Navigates one render after `leaveScreen`, when `UnsavedChangesGuard` has seen `isLeaving`. */
export function useLeaveScreen(): ScreenExit {
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  useEffect(() => exit?.navigate(), [exit]);
  return { isLeaving: exit !== null, leaveScreen: (navigate) => setExit((current) => current ?? { navigate }) };
}
