import type { Ticks } from '@pathlamp/domain/questions';
import type { Database } from '../../platform/database';
import { type Condition, hasNotLeft, type MemberScope, scoped } from '../tracking/memberScope';
import type { Paper } from './attempts';

/** For someone who has worked on the lesson `$2`. Its few learners from outside are quicker to list than the church. */
const isMember = (inScope: Condition, userId: string) => `
  ${inScope(userId)} AND ${hasNotLeft(userId)} AND ${userId} NOT IN (
    SELECT user_id FROM enrollments WHERE church_id IS NULL AND course_id = (SELECT course_id FROM lessons WHERE id = $2))`;

export async function isChurchLesson(db: Database, churchId: string, lessonId: string) {
  const sql =
    'SELECT FROM lessons l JOIN courses c ON c.id = l.course_id WHERE l.id = $2 AND c.church_id = $1';
  return (await db.run(sql, [churchId, lessonId])) > 0;
}

/** How many people began each question with each set of options. */
export function countFirstChoices(db: Database, scope: MemberScope, lessonId: string) {
  const { values, inScope } = scoped(scope, lessonId);
  return db.rows<{ questionId: string; chosen: Ticks[string]; people: number }>(
    `SELECT key AS "questionId", value AS chosen, people
     FROM (SELECT digest, min(place) AS one_of_them, count(*) AS people
           FROM (SELECT w.ctid AS place, unnest(first_choice_digests) AS digest FROM worksheets w
                 WHERE w.lesson_id = $2 AND ${isMember(inScope, 'w.user_id')}) made GROUP BY digest) alike,
          jsonb_each((SELECT first_choices FROM worksheets WHERE ctid = one_of_them))
     WHERE choice_digest(key, value) = digest`,
    values,
  );
}

export function countSharedAnswers(db: Database, scope: MemberScope, readerId: string, lessonId: string) {
  const { values, inScope } = scoped(scope, readerId, lessonId);
  return db.rows<{ questionId: string; people: number }>(
    `SELECT a.question_id AS "questionId", count(*) AS people FROM answers_shared_with($1, $2) a
     WHERE a.lesson_id = $3 AND ${inScope('a.user_id')} GROUP BY a.question_id`,
    values,
  );
}

export function countPasses(db: Database, scope: MemberScope, { courseId, lessonId }: Paper) {
  const { values, inScope } = scoped(scope, lessonId, courseId);
  return db.one<{ passed: number; notYet: number }>(
    `SELECT count(*) FILTER (WHERE passed) AS passed, count(*) FILTER (WHERE NOT passed) AS "notYet"
     FROM (SELECT bool_or(a.passed) AS passed FROM attempts a
           WHERE a.course_id = $3 AND a.lesson_id = $2 AND ${isMember(inScope, 'a.user_id')} GROUP BY a.user_id) takers`,
    values,
  );
}
