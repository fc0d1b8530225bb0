import type { Lesson } from '@pathlamp/domain/lessons';
import type { Database } from '../../platform/database';
import { planForOrder } from '../pace/pace';

export const outlineColumns = `
  l.id, l.course_id AS "courseId", l.position, l.title, l.media_key AS "mediaKey", l.media_type AS "mediaType",
  l.media_bytes AS "mediaBytes", l.duration_sec AS "durationSec", l.length_sec AS "lengthSec", l.version, l.stamp,
  l.extra_files AS "extraFiles", l.question_count AS "questionCount", l.pass_mark AS "passMark",
  l.must_play AS "mustPlay"`;

const lessonColumns = `${outlineColumns}, l.body_html AS "bodyHtml", l.text_length AS "textLength", l.handouts,
  l.questions, l.leader_notes AS "leaderNotes"`;

export type LessonContent = Omit<
  Lesson,
  'id' | 'courseId' | 'position' | 'lengthSec' | 'questionCount' | 'version' | 'stamp'
>;

/** The column for each part of a lesson that is saved and copied. */
const CONTENT: Record<keyof LessonContent, string> = {
  title: 'title',
  bodyHtml: 'body_html',
  textLength: 'text_length',
  mediaKey: 'media_key',
  mediaType: 'media_type',
  mediaBytes: 'media_bytes',
  durationSec: 'duration_sec',
  handouts: 'handouts',
  extraFiles: 'extra_files',
  questions: 'questions',
  passMark: 'pass_mark',
  mustPlay: 'must_play',
  leaderNotes: 'leader_notes',
};

export const contentColumns = Object.values(CONTENT).join(', ');

const contentParameters = (first: number) =>
  Object.keys(CONTENT)
    .map((_, index) => `$${first + index}`)
    .join(', ');

function contentValues(lesson: LessonContent) {
  const values = Object.keys(CONTENT).map((field) => lesson[field as keyof LessonContent]);
  return values.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));
}

export function selectLesson(db: Database, lessonId: string) {
  return db.maybe<Lesson>(`SELECT ${lessonColumns} FROM lessons l WHERE l.id = $1`, [lessonId]);
}

export function insertLesson(db: Database, courseId: string, position: number, content: LessonContent) {
  return db.one<Lesson>(
    `INSERT INTO lessons AS l (course_id, position, ${contentColumns})
     VALUES ($1, $2, ${contentParameters(3)}) RETURNING ${lessonColumns}`,
    [courseId, position, ...contentValues(content)],
  );
}

export function saveLesson(db: Database, lessonId: string, content: LessonContent) {
  return db.one<Lesson>(
    `UPDATE lessons l SET (${contentColumns}) = (${contentParameters(2)}), version = version + 1
     WHERE l.id = $1 RETURNING ${lessonColumns}`,
    [lessonId, ...contentValues(content)],
  );
}

export async function selectLessonIds(db: Database, courseId: string) {
  const rows = await db.rows<{ id: string }>(
    'SELECT id FROM lessons WHERE course_id = $1 ORDER BY position',
    [courseId],
  );
  return rows.map(({ id }) => id);
}

export async function saveLessonOrder(db: Database, lessonIds: string[]) {
  await planForOrder(db, lessonIds);
  await db.run(
    `UPDATE lessons l SET position = wanted.position
     FROM unnest($1::uuid[]) WITH ORDINALITY wanted (id, position)
     WHERE l.id = wanted.id AND l.position <> wanted.position`,
    [lessonIds],
  );
}

export async function deleteLesson(db: Database, { id, courseId, position }: Lesson) {
  await db.run('SELECT delete_lessons($1)', [[id]]);
  await db.run('UPDATE lessons SET position = position - 1 WHERE course_id = $1 AND position > $2', [
    courseId,
    position,
  ]);
}
