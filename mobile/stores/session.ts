import type { SignedIn } from '@pathlamp/domain/auth';
import { setMediaCookie } from '@/services/mediaAccess';
import { createPersistedStore } from './persisted';

interface SessionState {
  session: SignedIn | null;
  /** The link that someone opened before they had signed in. */
  destination: string | null;
  /** Who ended the last session. */
  endedBy?: 'person' | 'server';
}

export const useSessionStore = createPersistedStore<SessionState>('session', {
  session: null,
  destination: null,
});

useSessionStore.subscribe(({ session }) => setMediaCookie(session?.token));

export function startSession(session: SignedIn) {
  useSessionStore.setState({ session });
}

/** Ends the session only if it still has this token: a late 401 must not sign out whoever came next. */
export function endSession(token: string, endedBy: SessionState['endedBy']) {
  if (useSessionStore.getState().session?.token === token)
    useSessionStore.setState({ session: null, endedBy });
}

export function setDestination(destination: string | null) {
  useSessionStore.setState({ destination });
}
