import {
  type Answer,
  type AnswerWrite,
  MAX_ANSWER_LENGTH,
  type SharedAnswer,
} from '@pathlamp/domain/answers';
import type { Database } from '../../platform/database';
import { nameOf } from '../churches/people';
import { shutOut } from '../permissions/access';
import { allOf, type MemberScope, scoped } from '../tracking/memberScope';

const writtenColumns = `
  a.id, a.course_id AS "courseId", a.course_title AS "courseTitle", a.lesson_id AS "lessonId",
  a.lesson_title AS "lessonTitle", nullif(a.question_id, a.lesson_id) AS "questionId", a.prompt, a.text,
  iso(a.updated_at) AS "updatedAt"`;

export const answerColumns = `
  ${writtenColumns}, a.version, a.shared_with IS NOT NULL AS shared,
  CASE WHEN a.shared_with IS NULL THEN '{}' ELSE readers_of_answer(a.id) END AS "groupLeaderIds"`;

interface Writer {
  userId: string;
  courseId: string;
  /** The church that the answer could be shared with. */
  churchId: string | null;
}

export function upsertAnswer(db: Database, writer: Writer, write: AnswerWrite, now: Date) {
  const questionId = write.questionId ?? write.lessonId;
  const isNote = questionId === write.lessonId;
  return db.one<Answer & { refusal: 'no-question' | 'too-long' | 'too-many' | null }>(
    `SELECT ${answerColumns}, r.refusal
     FROM save_answer(json_populate_record(NULL::answers, $1), $2, $3, $4) r, LATERAL (SELECT (r.saved).*) a`,
    [
      {
        user_id: writer.userId,
        course_id: writer.courseId,
        lesson_id: write.lessonId,
        question_id: questionId,
        lesson_title: write.seen?.lessonTitle,
        prompt: isNote ? '' : write.seen?.prompt,
        text: write.text,
        version: write.baseVersion,
        edit_id: write.editId,
        edit_number: write.editNumber,
        shared_with: isNote ? null : writer.churchId,
        updated_at: now,
      },
      write.shared,
      write.groupLeaderIds,
      MAX_ANSWER_LENGTH,
    ],
  );
}

type OwnKey = [age: number, courseId: string, lesson: number, lessonId: string, question: number, id: string];

export function selectOwnAnswers(
  db: Database,
  userId: string,
  { lessonId, courseId, query }: { lessonId?: string; courseId?: string; query?: string },
  { after, limit }: { after?: OwnKey; limit: number },
) {
  const values: unknown[] = [userId];
  const bind = (value: unknown) => `$${values.push(value)}`;
  const order = 'a.age, a.course_id, a.lesson_order, a.lesson_id, a.position, a.id';
  const own = allOf([
    `a.user_id = $1 AND a.text <> ''`,
    lessonId && `a.lesson_id = ${bind(lessonId)}`,
    courseId && `a.course_id = ${bind(courseId)}`,
  ]);
  const wanted = allOf([
    'true',
    after && `(${order}) > (${after.map(bind).join()})`,
    query &&
      `NOT EXISTS (SELECT FROM fold_name(concat_ws(' ', a.text, a.prompt, a.lesson_title, a.course_title)) folded,
                               string_to_table(fold_name(${bind(query)}), ' ') word WHERE strpos(folded, word) = 0)`,
  ]);
  return db.rows<Answer & { lessonOpens: boolean; key: OwnKey }>(
    `SELECT ${answerColumns}, json_build_array(${order}) AS key,
            EXISTS (SELECT FROM lessons l JOIN courses c ON c.id = l.course_id JOIN enrollments e ON e.course_id = c.id
                    WHERE l.id = a.lesson_id AND e.user_id = $1 AND NOT ${shutOut}) AS "lessonOpens"
     FROM (SELECT * FROM (
             SELECT a.*, -(extract(epoch FROM min(a.created_at) OVER (PARTITION BY a.course_id)) * 1000)::bigint AS age,
                    coalesce((SELECT position FROM lessons WHERE id = a.lesson_id), a.lesson_position) AS lesson_order
             FROM answers a WHERE ${own}) a
           WHERE ${wanted} ORDER BY ${order} LIMIT ${bind(limit)}) a
     ORDER BY ${order}`,
    values,
  );
}

export function deleteAnswer(db: Database, userId: string, answerId: string, seenVersion?: number) {
  return db.one<{ gone: boolean }>('SELECT delete_answer($1, $2, $3) AS gone', [
    userId,
    answerId,
    seenVersion,
  ]);
}

export interface SharedFilter {
  userId?: string;
  lessonId?: string;
  questionId?: string;
}

type SharedKey = [sharedAt: string, id: string];

/** What a leader may read of the scope's answers, the latest shared first. */
export function selectSharedAnswers(
  db: Database,
  reader: { scope: MemberScope; userId: string },
  { userId, lessonId, questionId }: SharedFilter,
  { after, limit }: { after?: SharedKey; limit: number },
) {
  const { values, bind, inScope } = scoped(reader.scope, reader.userId);
  const wanted = allOf([
    inScope('a.user_id'),
    userId && `a.user_id = ${bind(userId)}`,
    lessonId && `a.lesson_id = ${bind(lessonId)}`,
    questionId && `a.question_id = ${bind(questionId)}`,
    after && `(iso(a.shared_at) COLLATE "C", a.id) < (${after.map(bind).join()})`,
  ]);
  return db.rows<SharedAnswer & { key: SharedKey }>(
    `SELECT ${writtenColumns}, a.user_id AS "userId", ${nameOf('a.user_id')} AS "displayName",
            json_build_array(iso(a.shared_at), a.id) AS key
     FROM answers_shared_with($1, $2) a WHERE ${wanted} ORDER BY a.shared_at DESC, a.id DESC LIMIT ${bind(limit)}`,
    values,
  );
}

/** For courses that are taken down: attempts quote them, so they go, and answers become private. */
export async function withdrawWork(db: Database, courseIds: string[]) {
  await db.run('DELETE FROM attempts WHERE course_id = ANY($1)', [courseIds]);
  await db.run(
    'SELECT unshare_answers(ARRAY(SELECT id FROM answers WHERE course_id = ANY($1) AND shared_with IS NOT NULL))',
    [courseIds],
  );
}
