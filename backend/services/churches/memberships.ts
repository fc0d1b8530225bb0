import type { churchesApi, ContactSharing, Role } from '@pathlamp/domain/churches';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import { message } from '@pathlamp/locales/message';
import * as z from 'zod';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { closeChurch, lockChurch } from '../../queries/churches/churches';
import {
  endMembership,
  liftRemoval,
  type MemberKey,
  saveContactSharing,
  selectContactSharing,
  selectMembership,
  selectOthers,
  selectRemovedMembers,
  updateRole,
} from '../../queries/churches/memberships';
import { archiveChurchCourses } from '../../queries/courses/courses';
import { deleteLogo } from '../../queries/logos/logos';
import { deletePeopleOf, selectPerson } from '../../queries/people/people';
import { conflict, found, notFound } from '../../refusal';
import { pageOf, readCursor } from '../common/paging';
import { erasePerson } from '../people/people';
import { assertHasAccount } from '../people/roles';
import { regenerateInviteCode } from './churches';

const PAGE_SIZE = 30;
const removalKey = z.tuple([z.iso.datetime(), id]);

/** The one guard for the last admin. It holds the church's lock, so two admins can't both step down. */
async function guardLastAdmin(db: Database, member: MemberKey, becomes: Role | 'gone') {
  await lockChurch(db, member.churchId);
  const membership = found(await selectMembership(db, member), 'member');
  if (membership.role !== 'admin' || becomes === 'admin') return { membership, closesChurch: false };

  const others = await selectOthers(db, member);
  const closesChurch = becomes === 'gone' && !others.anyMember;
  if (!others.anyAdmin && !closesChurch) {
    throw conflict('last_admin', message('churches.errors.lastAdmin', { name: membership.churchName }));
  }
  return { membership, closesChurch };
}

export function changeRole(call: UserCall, { role, ...member }: MemberKey & { role: Role }) {
  return call.db.transaction(async (db) => {
    const { membership } = await guardLastAdmin(db, member, role);
    if (role !== 'disciple') await assertHasAccount(db, member);
    await updateRole(db, member, role);
    return { ...membership, role };
  });
}

/** Leaving, when the member is the caller; otherwise a removal, which only an admin can undo. */
export function removeMember(
  call: UserCall,
  { renewCode, ...member }: ParsedInputOf<typeof churchesApi.removeMember>,
) {
  const removed = member.userId !== call.userId;
  return call.db.transaction(async (db) => {
    const { closesChurch } = await guardLastAdmin(db, member, 'gone');
    if (removed && renewCode) await regenerateInviteCode({ ...call, db }, member);
    if (await selectPerson(db, member)) return erasePerson({ ...call, db }, member);
    await endMembership(db, member, removed, call.now);
    if (!closesChurch) return;
    await closeChurch(db, member.churchId, call.now);
    await archiveChurchCourses(db, member.churchId, call.now);
    await deletePeopleOf(db, member.churchId);
    await deleteLogo(db, member.churchId);
  });
}

export async function listRemovedMembers(
  { db }: UserCall,
  { churchId, cursor }: { churchId: string; cursor?: string },
) {
  const rows = await selectRemovedMembers(db, churchId, readCursor(cursor, removalKey), PAGE_SIZE + 1);
  return pageOf(rows, PAGE_SIZE, ({ removedAt, userId }) => [removedAt, userId]);
}

/** Lets an invite code work for them again. Whether to come back stays their own choice. */
export async function letBackIn({ db }: UserCall, member: MemberKey) {
  if (!(await liftRemoval(db, member))) throw notFound('removedMember');
}

export function getContactSharing({ db, userId }: UserCall, { churchId }: { churchId: string }) {
  return selectContactSharing(db, { churchId, userId });
}

export async function shareContact(
  { db, userId }: UserCall,
  { churchId, ...sharing }: ContactSharing & { churchId: string },
) {
  return found(await saveContactSharing(db, { churchId, userId }, sharing), 'church');
}
