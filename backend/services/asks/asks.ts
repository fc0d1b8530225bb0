import { type asksApi, MAX_ASKS_A_LESSON, MAX_WAITING_ASKS } from '@pathlamp/domain/asks';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import * as z from 'zod';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import {
  insertAsk,
  lockAsksOf,
  saveReply,
  selectAskPutTo,
  selectLeadersOf,
  selectMemberAsks,
  selectOtherAdminIds,
  selectOwnAsk,
} from '../../queries/asks/asks';
import type { MemberKey } from '../../queries/churches/memberships';
import type { CourseAccess } from '../../queries/permissions/access';
import { conflict, forbidden, found } from '../../refusal';
import { assertMembers } from '../churches/people';
import { keyedPage } from '../common/paging';
import type { Oversight } from '../permissions/permissions';
import { tellOfAsk, tellOfReply } from './letters';

const PAGE_SIZE = 20;
const askKey = z.tuple([z.boolean(), z.int()]);

export function getMyLeaders({ db, userId }: UserCall, { churchId }: { churchId: string }) {
  return selectLeadersOf(db, { churchId, userId });
}

function assertRoomToAsk({ waiting, inLesson }: { waiting: number; inLesson: number }) {
  if (waiting >= MAX_WAITING_ASKS)
    throw conflict('too_many_asks', message('asks.errors.tooManyWaiting', { max: MAX_WAITING_ASKS }));
  if (inLesson >= MAX_ASKS_A_LESSON)
    throw conflict('too_many_asks', message('asks.errors.tooManyHere', { max: MAX_ASKS_A_LESSON }));
}

/** An admin who was left out as a group's leader is told only if there is no other. */
async function adminsToTell(db: Database, member: MemberKey, leftOut: string[]) {
  const admins = await selectOtherAdminIds(db, member);
  const others = admins.filter((id) => !leftOut.includes(id));
  return others.length > 0 ? others : admins;
}

export async function askLeaders(
  call: UserCall,
  { askId, lessonId, text, groupLeaderIds }: ParsedInputOf<typeof asksApi.send>,
  { churchId, courseId, role }: CourseAccess,
) {
  if (!churchId || !role) throw forbidden(message('asks.errors.notYourChurch'));
  const member = { churchId, userId: call.userId };
  const { ask, group } = await call.db.transaction(async (db) => {
    const counts = await lockAsksOf(db, member, lessonId);
    const earlier = await selectOwnAsk(db, call.userId, askId);
    if (earlier) return { ask: earlier };
    assertRoomToAsk(counts);

    const { groupLeaders, churchLeaderCount } = await selectLeadersOf(db, member);
    const leaderIds = groupLeaders.map(({ userId }) => userId);
    const readerIds = leaderIds.filter((id) => groupLeaderIds?.includes(id) ?? true);
    if (churchLeaderCount + readerIds.length === 0)
      throw conflict('no_leader', message('asks.errors.nobody'));

    const groupLeftOut = leaderIds.length > 0 && readerIds.length === 0;
    const fields = { ...member, id: askId, courseId, lessonId, text, groupLeftOut, readerIds };
    const added = await insertAsk(db, fields, call.now);
    if (!added) throw conflict('key_reused', message('request.errors.keyReused'));
    return { ask: added, group: { leaderIds, readerIds } };
  });
  if (group && !(await tellOfAsk(call, churchId, group.readerIds)))
    await tellOfAsk(call, churchId, await adminsToTell(call.db, member, group.leaderIds));
  return ask;
}

export async function listMemberAsks(
  call: UserCall,
  { userId, cursor }: ParsedInputOf<typeof asksApi.ofMember>,
  oversight: Oversight,
) {
  await assertMembers(call.db, oversight, [userId]);
  const reader = { churchId: oversight.churchId, userId: call.userId };
  return keyedPage(cursor, askKey, PAGE_SIZE, (page) => selectMemberAsks(call.db, reader, userId, page));
}

export async function closeAsk(
  call: UserCall,
  { churchId, askId, reply }: ParsedInputOf<typeof asksApi.close>,
) {
  const leader = { churchId, userId: call.userId };
  const changed = await saveReply(call.db, leader, askId, reply, call.now);
  const { askerId, ...ask } = found(await selectAskPutTo(call.db, leader, askId), 'question');
  if (reply !== null && ask.reply !== reply)
    throw conflict('already_replied', message('asks.errors.replied'));
  if (changed && reply !== null) await tellOfReply(call, askerId, ask);
  return ask;
}
