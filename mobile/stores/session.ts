import type { SignedIn } from '@pathlamp/domain/auth';
import { createPersistedStore } from './persisted';

/** `suggestedName` is what a provider called this person, for Onboarding to offer. */
export type Session = SignedIn & { suggestedName?: string };

interface SessionState {
  session: Session | null;
  /** The link that someone opened before they had signed in. */
  destination: string | null;
  /** When that link stops waiting, so that it doesn't steer whoever uses the device next. */
  destinationUntil: number;
  /** What ended the last session. */
  endedBy?: 'person' | 'server' | 'deletion';
  /** Sign-outs that the server has yet to hear of, as tokens less their signatures, which open nothing. */
  unrevoked: string[];
}

const MINUTES_TO_WAIT = { invitation: 24 * 60, other: 30 };

export const useSessionStore = createPersistedStore<SessionState>('session', {
  session: null,
  destination: null,
  destinationUntil: 0,
  unrevoked: [],
});

export function waitingLink({ destination, destinationUntil } = useSessionStore.getState()) {
  return Date.now() < destinationUntil ? destination : null;
}

export const inviteCodeIn = (link: string | null) =>
  /^\/join\/([^/?#]+)/.exec(link ?? '')?.[1]?.replaceAll('%20', '');

export function startSession(session: Session) {
  const link = waitingLink();
  // A link to an account's settings was never meant for an account that didn't exist.
  const misleads = !session.user.displayName && link?.startsWith('/account');
  useSessionStore.setState({ session, destination: misleads ? null : link });
}

/** Ends the session only if it still has this token: a late 401 must not sign out whoever came next. */
export function endSession(token: string, endedBy: SessionState['endedBy']) {
  const { session, unrevoked } = useSessionStore.getState();
  if (session?.token !== token) return false;
  const unsigned = endedBy === 'person' ? [token.replace(/\.[^.]*$/, '')] : [];
  useSessionStore.setState({ session: null, endedBy, unrevoked: [...unrevoked, ...unsigned] });
  return true;
}

export function setDestination(destination: string | null) {
  const minutes = MINUTES_TO_WAIT[inviteCodeIn(destination) ? 'invitation' : 'other'];
  useSessionStore.setState({ destination, destinationUntil: Date.now() + minutes * 60_000 });
}
