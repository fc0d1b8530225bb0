import { randomUUID } from 'node:crypto';
import { CODE_ALPHABET } from '@pathlamp/domain/churches';
import { INVITATION_DAYS, PERSONAL_CODE_LENGTH } from '@pathlamp/domain/invitations';
import { addDays } from 'date-fns/addDays';
import type { Call } from '../../context';
import type { MemberKey } from '../../queries/churches/memberships';
import {
  deleteInvitation,
  saveInvitation,
  selectInvitationByCode,
  selectInvitationOf,
} from '../../queries/invitations/invitations';
import { digestOf } from '../auth/sessions';

type Keyed = Pick<Call, 'settings'>;

function codeOf(call: Keyed, seed: string) {
  const bytes = digestOf(call, `invitation ${seed}`).subarray(0, PERSONAL_CODE_LENGTH);
  return Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
}

export const linkOf = (call: Keyed, seed: string) => `${call.settings.PUBLIC_URL}/join/${codeOf(call, seed)}`;

export const expiryFrom = (now: Date) => addDays(now, INVITATION_DAYS);

export const findInvitation = (call: Call, code: string) =>
  selectInvitationByCode(call.db, digestOf(call, code), call.now);

/** Renews a person's link, or makes one. The caller holds the church's lock. */
export async function openLink(call: Call, person: MemberKey) {
  const { db, now } = call;
  const live = await selectInvitationOf(db, person.userId, now);
  if (!live) await deleteInvitation(db, person.userId);
  const [seed, expiresAt] = [live?.seed ?? randomUUID(), expiryFrom(now)];
  await saveInvitation(db, person, { seed, codeDigest: digestOf(call, codeOf(call, seed)), expiresAt });
  return { url: linkOf(call, seed), expiresAt: expiresAt.toISOString() };
}
