import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Credentials, Session } from './Session';

interface SessionControls {
  /** Stores `credentials` and replaces any current session with theirs. */
  startSession: (credentials: Credentials) => Promise<void>;
  /** Removes the tokens, the replica and exported files. Unsent work stays for the next sign-in. */
  signOut: () => Promise<void>;
  /** Set after the server ended a session, until the next sign-in. */
  endedSessionEmail: string | null;
}

export const SessionContext = createContext<Session | null>(null);
export const SessionControlsContext = createContext<SessionControls | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionControls(): SessionControls {
  return useRequiredContext(SessionControlsContext, 'SessionControlsContext');
}
