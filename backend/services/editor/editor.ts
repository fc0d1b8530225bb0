import type { editorApi } from '@pathlamp/domain/editor';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import * as z from 'zod';
import type { UserCall } from '../../context';
import { selectEditableCourses, selectLessonImpact } from '../../queries/editor/editor';
import { found } from '../../refusal';
import { pageOf, readCursor } from '../common/paging';

const PAGE_SIZE = 50;
const sortKey = z.tuple([z.boolean(), z.iso.datetime().regex(/^[1-9]/), id]);

export async function listEditableCourses(
  { db, userId }: UserCall,
  { query = '', cursor, ...filter }: ParsedInputOf<typeof editorApi.courses>,
) {
  const after = readCursor(cursor, sortKey);
  const rows = await selectEditableCourses(db, { ...filter, userId, query, after, limit: PAGE_SIZE + 1 });
  return pageOf(rows, PAGE_SIZE, (course) => [!course.archived, course.updatedAt, course.id]);
}

export async function getLessonImpact({ db }: UserCall, { lessonId }: { lessonId: string }) {
  return found(await selectLessonImpact(db, lessonId), 'lesson');
}
