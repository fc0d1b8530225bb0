import type { Role } from '@pathlamp/domain/churches';
import type { UserCall } from '../context';
import type { Database } from '../platform/database';
import { closeChurch, lockChurch } from '../queries/churches';
import { archiveChurchCourses } from '../queries/courses';
import {
  endMembership,
  type MemberKey,
  selectMembership,
  selectOthers,
  updateRole,
} from '../queries/memberships';
import { conflict, found } from '../refusal';

/** The one guard for the last admin. It holds the church's lock, so two admins can't both step down. */
async function guardLastAdmin(db: Database, member: MemberKey, becomes: Role | 'gone') {
  await lockChurch(db, member.churchId);
  const membership = found(await selectMembership(db, member), 'Member');
  if (membership.role !== 'admin' || becomes === 'admin') return { membership, closesChurch: false };

  const others = await selectOthers(db, member);
  const closesChurch = becomes === 'gone' && !others.anyMember;
  if (!others.anyAdmin && !closesChurch) {
    throw conflict(
      'last_admin',
      `${membership.churchName} needs an admin. Make someone else an admin first.`,
    );
  }
  return { membership, closesChurch };
}

export function changeRole(call: UserCall, { role, ...member }: MemberKey & { role: Role }) {
  return call.db.transaction(async (db) => {
    const { membership } = await guardLastAdmin(db, member, role);
    await updateRole(db, member, role);
    return { ...membership, role };
  });
}

/** Leaving, when the member is the caller; otherwise a removal, which only an admin can undo. */
export function removeMember(call: UserCall, member: MemberKey) {
  return call.db.transaction(async (db) => {
    const { closesChurch } = await guardLastAdmin(db, member, 'gone');
    await endMembership(db, member, member.userId !== call.userId, call.now);
    if (!closesChurch) return;
    await closeChurch(db, member.churchId, call.now);
    await archiveChurchCourses(db, member.churchId, call.now);
  });
}
