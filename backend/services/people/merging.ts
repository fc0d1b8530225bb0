import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { type MemberKey, selectMembership } from '../../queries/churches/memberships';
import { carryOver, insertMerge, selectFormerIds } from '../../queries/people/merging';
import { lockRecords, selectPerson } from '../../queries/people/people';
import { found, invalid } from '../../refusal';
import { withChurchLock } from '../groups/groups';
import { fingerprintsOfRecord } from './fingerprint';
import { deleteRecord } from './people';

/** Gives a member all that a record holds, and erases the record. The caller holds the church's lock. */
export async function takeOverRecord({ db, now }: UserCall, recordId: string, member: MemberKey) {
  const { churchId, userId } = member;
  const record = found(await selectPerson(db, { churchId, userId: recordId }), 'person');
  await lockRecords(db, churchId, [recordId, userId]);
  await carryOver(db, recordId, userId);
  await insertMerge(db, { id: recordId, fingerprints: fingerprintsOfRecord(churchId, record) }, member, now);
  await deleteRecord(db, recordId);
}

export function mergePerson(outer: UserCall, { fromId, ...member }: MemberKey & { fromId: string }) {
  return withChurchLock(outer, member.churchId, async (call) => {
    if (fromId === member.userId) throw invalid(message('people.errors.samePerson'));
    found(await selectMembership(call.db, member), 'member');
    if (!(await selectFormerIds(call.db, member)).includes(fromId))
      await takeOverRecord(call, fromId, member);
    return { userId: member.userId };
  });
}
