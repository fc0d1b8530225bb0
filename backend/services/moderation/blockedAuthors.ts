import { isBlockable } from '@pathlamp/domain/moderation';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { selectMemberships } from '../../queries/churches/memberships';
import { lockCourse } from '../../queries/courses/courses';
import {
  deleteBlockedAuthor,
  insertBlockedAuthor,
  selectBlockedAuthors,
} from '../../queries/moderation/blockedAuthors';
import { found, invalid } from '../../refusal';

export async function listBlockedAuthors({ db, userId }: UserCall) {
  return { items: await selectBlockedAuthors(db, userId), nextCursor: null };
}

export function blockAuthor(call: UserCall, { courseId }: { courseId: string }) {
  const { userId, now } = call;
  return call.db.transaction(async (db) => {
    const course = found(await lockCourse(db, courseId, 'shared'), 'course');
    if (!isBlockable(course, userId, await selectMemberships(db, userId))) {
      throw invalid(message('moderation.errors.unblockable'));
    }
    await insertBlockedAuthor(db, userId, course, now);
  });
}

export function unblockAuthor({ db, userId }: UserCall, { publisherId }: { publisherId: string }) {
  return deleteBlockedAuthor(db, userId, publisherId);
}
