import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type {
  invitationsApi,
  InvitationState,
  MailObstacle,
  MailOutcome,
} from '@pathlamp/domain/invitations';
import type { Language } from '@pathlamp/locales/languages';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { selectUser } from '../../queries/accounts/users';
import type { MemberKey } from '../../queries/churches/memberships';
import {
  lockInvitedCount,
  markMailDue,
  saveInvitedCount,
  selectUninvited,
  takesMoreMail,
} from '../../queries/invitations/invitationMail';
import { deleteInvitation, selectInvitationOf } from '../../queries/invitations/invitations';
import { selectPerson } from '../../queries/people/people';
import { forbidden, found } from '../../refusal';
import { digestOf } from '../auth/sessions';
import { withChurchLock } from '../groups/groups';
import { openLink } from './links';

const UNINVITED_AT_ONCE = 500;

export async function getInvitation({ db, now }: UserCall, person: MemberKey): Promise<InvitationState> {
  found(await selectPerson(db, person), 'person');
  const {
    expiresAt = null,
    mail = null,
    mailedAt = null,
  } = (await selectInvitationOf(db, person.userId, now)) ?? {};
  return { expiresAt, mail, mailedAt };
}

export function openInvitation(outer: UserCall, person: MemberKey) {
  return withChurchLock(outer, person.churchId, async (call) => {
    found(await selectPerson(call.db, person), 'person');
    return openLink(call, person);
  });
}

export function cancelInvitation(call: UserCall, person: MemberKey) {
  return withChurchLock(call, person.churchId, async ({ db }) => {
    found(await selectPerson(db, person), 'person');
    await deleteInvitation(db, person.userId);
  });
}

async function askForMail(
  call: UserCall,
  person: MemberKey,
  language: Language,
  mayMail: boolean,
): Promise<MailObstacle | undefined> {
  const { db, now } = call;
  const record = await selectPerson(db, person);
  if (!record) return 'joined';
  if (!record.email) return 'noEmail';
  if ((await selectInvitationOf(db, person.userId, now))?.mail === 'waiting') return 'waiting';
  if (!mayMail) return 'dailyLimit';
  const addressDigest = digestOf(call, `invited ${record.email}`);
  if (!(await takesMoreMail(db, addressDigest, now))) return 'noMore';
  await openLink(call, person);
  await markMailDue(db, person.userId, addressDigest, language, now);
  return undefined;
}

/** Marks each invitation as due to be mailed, or says why not. A job sends them. */
export async function mailInvitations(
  outer: UserCall,
  { churchId, userIds, language = outer.language }: ParsedInputOf<typeof invitationsApi.mail>,
) {
  const { settings, now, userId: leaderId } = outer;
  if (!(await selectUser(outer.db, leaderId)).emailVerified)
    throw forbidden(message('invitations.errors.verifyFirst'));
  const most = settings.SIGN_UP === 'open' ? settings.INVITATIONS_PER_DAY : Infinity;
  const day = now.toISOString().slice(0, 10);

  return withChurchLock(outer, churchId, async (call) => {
    const earlier = await lockInvitedCount(call.db, leaderId, day);
    const chosen =
      userIds === 'uninvited'
        ? await selectUninvited(call.db, churchId, now, UNINVITED_AT_ONCE + 1)
        : userIds;
    const outcome: MailOutcome = { queued: 0, skipped: [], more: chosen.length > UNINVITED_AT_ONCE };
    for (const userId of new Set(chosen.slice(0, UNINVITED_AT_ONCE))) {
      const reason = await askForMail(call, { churchId, userId }, language, earlier + outcome.queued < most);
      if (reason) outcome.skipped.push({ userId, reason });
      else outcome.queued++;
    }
    await saveInvitedCount(call.db, leaderId, day, earlier + outcome.queued);
    return outcome;
  });
}
