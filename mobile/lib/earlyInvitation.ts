// What the page's own script and the app share about an invitation. The script must stay tiny, so this imports no code.
import type { InvitingChurch } from '@pathlamp/domain/invitations';

/** The parts of the sign-in form that the script fills in. */
export const INVITING_IDS = { logo: 'inviting-logo', name: 'inviting-name' };

interface Lookup {
  /** It gives undefined if the script learned nothing. */
  answer?: Promise<InvitingChurch | 'dead' | undefined>;
  /** The church, once it is known, so that the app's form opens on it. */
  church?: InvitingChurch;
}

const page = globalThis as { invitingChurches?: Record<string, Lookup | undefined> };

/** What the script has asked, by code. */
export const askedEarly = (page.invitingChurches ??= {});
