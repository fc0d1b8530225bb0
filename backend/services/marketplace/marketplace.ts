import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import type { marketplaceApi } from '@pathlamp/domain/marketplace';
import { message } from '@pathlamp/locales/message';
import * as z from 'zod';
import type { UserCall } from '../../context';
import { lockCourse } from '../../queries/courses/courses';
import { insertCourseCopy } from '../../queries/lessons/copies';
import { selectPublicCourses } from '../../queries/marketplace/marketplace';
import { forbidden, notFound } from '../../refusal';
import { pageOf, readCursor } from '../common/paging';
import { VOCABULARY } from './vocabulary';

const PAGE_SIZE = 24;
export const COPIES_PER_ACCOUNT = { name: 'course-copy', tries: 100, minutes: 60 };
const TIERS = 24;
const position = z.tuple([z.int().min(1).max(TIERS), z.int32(), id]);

export async function searchMarketplace(
  { db, userId, language: requestLanguage }: UserCall,
  { cursor, ...filters }: ParsedInputOf<typeof marketplaceApi.search>,
) {
  const after = readCursor(cursor, position);
  const hits = await selectPublicCourses(db, {
    ...filters,
    ...VOCABULARY,
    requestLanguage,
    viewerId: userId,
    after,
    limit: PAGE_SIZE + 1,
  });
  const { items, nextCursor } = pageOf(hits, PAGE_SIZE, (hit) => [hit.tier, hit.learnerCount, hit.id]);
  return { items: items.map(({ tier, ...course }) => course), nextCursor };
}

export async function copyCourse(
  call: UserCall,
  { churchId, courseId }: ParsedInputOf<typeof marketplaceApi.copy>,
) {
  await call.limiter.spend([COPIES_PER_ACCOUNT, call.userId]);
  return call.db.transaction(async (db) => {
    const source = await lockCourse(db, courseId, 'shared');
    if (source?.visibility !== 'public') throw notFound('course');
    if (!source.allowsCopies) throw forbidden(message('marketplace.errors.noCopies'));
    const { title, churchName: author } = source;
    const copy = { churchId, authorId: call.userId, title, copiedFrom: { title, author } };
    return insertCourseCopy(db, courseId, copy, call.now);
  });
}
