import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { type groupsApi, MAX_GROUPS } from '@pathlamp/domain/groups';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { lockAssignments } from '../../queries/assignments/assignments';
import { lockMeetings } from '../../queries/attendance/attendance';
import { lockChurch, selectGroupIds } from '../../queries/churches/churches';
import {
  deleteGroup,
  deleteGroupMember,
  insertGroup,
  saveGroupMember,
  selectCandidates,
  selectGroup,
  selectGroups,
  selectNamesake,
  updateGroupName,
} from '../../queries/groups/groups';
import { insertGroupMembers } from '../../queries/groups/selection';
import type { ChurchAccess } from '../../queries/permissions/access';
import { conflict, found, invalid } from '../../refusal';
import { newInviteCode } from '../churches/churches';
import { assertMembers, pageOfPeople } from '../churches/people';
import { refuseUnseenChange } from '../common/unseenChange';
import { assertHasAccount } from '../people/roles';
import type { Oversight } from '../permissions/permissions';

type Input<Name extends keyof typeof groupsApi> = ParsedInputOf<(typeof groupsApi)[Name]>;

/** Runs a change while nobody can join or leave the church, and no other leader can rearrange it. */
export function withChurchLock<Result>(
  call: UserCall,
  churchId: string,
  change: (call: UserCall) => Promise<Result>,
) {
  return call.db.transaction(async (db) => {
    await lockChurch(db, churchId);
    return change({ ...call, db });
  });
}

export async function listGroups({ db }: UserCall, _input: unknown, oversight: Oversight) {
  return { items: await selectGroups(db, oversight), nextCursor: null };
}

export async function getGroup({ db }: UserCall, { groupId }: Input<'get'>) {
  return found(await selectGroup(db, groupId), 'group');
}

/** Groups are chosen by name everywhere, so two of one name couldn't be told apart. */
async function assertNameFree({ db }: UserCall, churchId: string, name: string, groupId?: string) {
  const namesake = await selectNamesake(db, churchId, name, groupId);
  if (namesake) throw conflict('name_taken', message('groups.errors.nameTaken', { name: namesake.name }));
}

export function createGroup(outer: UserCall, { churchId, name }: Input<'create'>) {
  return withChurchLock(outer, churchId, async (call) => {
    const { db, now } = call;
    if ((await selectGroupIds(db, churchId)).length >= MAX_GROUPS)
      throw invalid(message('groups.errors.tooMany', { max: MAX_GROUPS }));
    await assertNameFree(call, churchId, name);
    return getGroup(
      call,
      await insertGroup(db, { churchId, name, inviteCode: await newInviteCode(db) }, now),
    );
  });
}

export function renameGroup(
  outer: UserCall,
  { groupId, name, replaces }: Input<'rename'>,
  { churchId }: ChurchAccess,
) {
  return withChurchLock(outer, churchId, async (call) => {
    refuseUnseenChange({ replaces, present: await getGroup(call, { groupId }), wanted: { name } });
    await assertNameFree(call, churchId, name, groupId);
    await updateGroupName(call.db, groupId, name);
    return getGroup(call, { groupId });
  });
}

export function removeGroup(call: UserCall, { groupId }: Input<'remove'>, { churchId }: ChurchAccess) {
  return withChurchLock(call, churchId, async ({ db }) => {
    await lockAssignments(db, churchId);
    await lockMeetings(db, groupId);
    await deleteGroup(db, churchId, groupId);
  });
}

export function listCandidates({ db }: UserCall, input: Input<'candidates'>, { churchId }: ChurchAccess) {
  return pageOfPeople(input, (page) => selectCandidates(db, churchId, input.groupId, page));
}

export function addGroupMembers(
  call: UserCall,
  { groupId, userIds }: Input<'addMembers'>,
  { churchId }: ChurchAccess,
) {
  return withChurchLock(call, churchId, async ({ db, now }) => ({
    missing: await insertGroupMembers(db, { churchId, groupId }, userIds, now),
  }));
}

export function putGroupMember(call: UserCall, input: Input<'putMember'>, { churchId }: ChurchAccess) {
  return withChurchLock(call, churchId, async ({ db, now }) => {
    await assertMembers(db, { churchId, groupIds: null }, [input.userId]);
    if (input.leads) await assertHasAccount(db, { churchId, userId: input.userId });
    await saveGroupMember(db, input, input.leads, now);
  });
}

export function removeGroupMember(call: UserCall, input: Input<'removeMember'>, { churchId }: ChurchAccess) {
  return withChurchLock(call, churchId, ({ db }) => deleteGroupMember(db, input));
}
