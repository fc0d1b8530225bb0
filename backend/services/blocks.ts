import { isBlockable } from '@pathlamp/domain/moderation';
import type { UserCall } from '../context';
import { deleteBlock, insertBlock, selectBlocks } from '../queries/blocks';
import { lockCourse } from '../queries/courses';
import { selectMemberships } from '../queries/memberships';
import { found, invalid } from '../refusal';

export async function listBlocks({ db, userId }: UserCall) {
  return { items: await selectBlocks(db, userId), nextCursor: null };
}

export function blockAuthor(call: UserCall, { courseId }: { courseId: string }) {
  const { userId, now } = call;
  return call.db.transaction(async (db) => {
    const course = found(await lockCourse(db, courseId, 'shared'), 'Course');
    if (!isBlockable(course, userId, await selectMemberships(db, userId))) {
      throw invalid('You can’t block yourself, your own church, or an author who has left Pathlamp.');
    }
    await insertBlock(db, userId, course, now);
  });
}

export function unblockAuthor({ db, userId }: UserCall, { publisherId }: { publisherId: string }) {
  return deleteBlock(db, userId, publisherId);
}
