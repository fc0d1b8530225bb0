import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { invitationsApi, PersonalInvitation } from '@pathlamp/domain/invitations';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import {
  admitMember,
  type MemberKey,
  saveContactSharing,
  selectMembership,
  wasRemoved,
} from '../../queries/churches/memberships';
import { markDisowned, selectRecordWithAddressOf } from '../../queries/invitations/invitations';
import { selectFormerIds } from '../../queries/people/merging';
import { lockRecords } from '../../queries/people/people';
import { conflict, forbidden, found, notFound } from '../../refusal';
import { withChurchLock } from '../groups/groups';
import { takeOverRecord } from '../people/merging';
import { findInvitation } from './links';

type Input<Name extends keyof typeof invitationsApi> = ParsedInputOf<(typeof invitationsApi)[Name]>;

async function outcomeFor(db: Database, member: MemberKey) {
  if (await wasRemoved(db, member)) return 'removed';
  if ((await selectFormerIds(db, member)).length > 0) return 'has-record';
  return (await selectMembership(db, member)) ? 'already-in' : 'joins-church';
}

export async function previewInvitation(
  call: UserCall,
  { code }: Input<'preview'>,
): Promise<PersonalInvitation> {
  const { recordId, ...invitation } = found(await findInvitation(call, code), 'invitation');
  return {
    ...invitation,
    outcome: await outcomeFor(call.db, { churchId: invitation.churchId, userId: call.userId }),
  };
}

export async function acceptInvitation(outer: UserCall, { code, sharesContact, phone }: Input<'accept'>) {
  const { churchId } = found(await findInvitation(outer, code), 'invitation');
  return withChurchLock(outer, churchId, async (call) => {
    const { db, userId, now } = call;
    // Read again under the lock: of two who race for a link, the second finds it gone.
    const { recordId } = found(await findInvitation(call, code), 'invitation');
    const member = { churchId, userId };
    const outcome = await outcomeFor(db, member);
    if (outcome === 'removed') throw forbidden(message('churches.errors.removed'));
    if (outcome === 'has-record') throw conflict('has_record', message('invitations.errors.hasRecord'));

    await lockRecords(db, churchId, [recordId, userId]);
    const admitted = await admitMember(db, member, 'disciple', now);
    if (admitted && sharesContact) await saveContactSharing(db, member, { sharesContact, phone });
    await takeOverRecord(call, recordId, member);
    return found(await selectMembership(db, member), 'member');
  });
}

export async function getOwnRecord({ db, userId }: UserCall, { churchId }: Input<'ownRecord'>) {
  return { record: await selectRecordWithAddressOf(db, { churchId, userId }) };
}

export function answerOwnRecord(
  outer: UserCall,
  { churchId, userId: recordId, isMe }: Input<'answerOwnRecord'>,
) {
  return withChurchLock(outer, churchId, async (call) => {
    const member = { churchId, userId: call.userId };
    if ((await selectRecordWithAddressOf(call.db, member))?.userId !== recordId) throw notFound('person');
    await (isMe ? takeOverRecord(call, recordId, member) : markDisowned(call.db, recordId));
  });
}
