import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import type { SessionManager } from '../../sync/session-manager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  invariant(sessionManager, 'useSessionManager must be called inside SessionManagerContext');
  return sessionManager;
}
