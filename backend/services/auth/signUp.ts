import type { User } from '@pathlamp/domain/accounts/user';
import { INVITE_NEEDED } from '@pathlamp/domain/auth';
import type { Membership } from '@pathlamp/domain/churches';
import { INVITATION_DAYS, isPersonalCode } from '@pathlamp/domain/invitations';
import { message } from '@pathlamp/locales/message';
import type { Call, UserCall } from '../../context';
import { operatorOf } from '../../operator';
import { selectInvitation } from '../../queries/churches/churches';
import { selectMemberships } from '../../queries/churches/memberships';
import { forbidden, Refusal } from '../../refusal';
import { CODES_PER_ADDRESS } from '../churches/joining';
import { findInvitation } from '../invitations/links';

// The rules of a server with SIGN_UP=invited.

// A person's link is used up only by joining, so until then it allows for a slip or two and no more.
const SIGN_UPS_PER_LINK = { name: 'invitation', tries: 5, minutes: INVITATION_DAYS * 24 * 60 };

const isOperator = ({ settings }: Call, email: string | null | undefined) =>
  email === operatorOf(settings).email.toLowerCase();

export async function assertMaySignUp(call: Call, email: string | undefined, inviteCode: string | undefined) {
  if (call.settings.SIGN_UP === 'open' || isOperator(call, email)) return;
  if (!inviteCode) throw new Refusal(403, INVITE_NEEDED, message('auth.errors.inviteNeeded'));
  if (isPersonalCode(inviteCode) && (await findInvitation(call, inviteCode)))
    return call.limiter.spend([SIGN_UPS_PER_LINK, inviteCode]);
  await call.limiter.guess([[CODES_PER_ADDRESS, call.address]], async () => {
    if (!(await selectInvitation(call.db, inviteCode)))
      throw new Refusal(403, INVITE_NEEDED, message('auth.errors.inviteDead'));
  });
}

/** Anyone can register the operator's address, so that must not become an account of their own. */
export async function assertMayChangeEmail(call: UserCall, user: User) {
  if (call.settings.SIGN_UP === 'open' || user.emailVerified || !isOperator(call, user.email)) return;
  if ((await selectMemberships(call.db, user.id)).length === 0)
    throw forbidden(message('accounts.errors.verifyFirst'));
}

export function mayCreateChurch(call: Call, user: User, memberships: Membership[]) {
  return (
    call.settings.SIGN_UP === 'open' ||
    (user.emailVerified && isOperator(call, user.email)) ||
    memberships.some(({ role }) => role === 'admin')
  );
}
