// What the page's own script and the app share about an invitation. The script must stay tiny, so this imports no code.
import type { InvitingChurch } from '@pathlamp/domain/invitations';

/** The parts of the sign-in form that the script fills in. */
export const INVITING_IDS = { logo: 'inviting-logo', name: 'inviting-name' };

const page = globalThis as { invitingChurches?: Record<string, InvitingChurch | undefined> };

/** What the script has heard, by code, so that the app's form opens on it. */
export const heardEarly = (page.invitingChurches ??= {});
