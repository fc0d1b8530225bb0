import type { Ticks } from '@pathlamp/domain/questions';
import type { Database } from '../../platform/database';
import { type Condition, type MemberScope, scoped } from '../tracking/trackedMembers';
import type { Paper } from './attempts';

const isMember = (inScope: Condition, userId: string) => `
  ${inScope(userId)} AND EXISTS (SELECT FROM memberships WHERE church_id = $1 AND user_id = ${userId} AND left_at IS NULL)`;

export async function isChurchCourse(db: Database, churchId: string, courseId: string) {
  return (await db.run('SELECT FROM courses WHERE id = $2 AND church_id = $1', [churchId, courseId])) > 0;
}

/** How many people began each question with each set of options. */
export function countFirstChoices(db: Database, scope: MemberScope, lessonId: string) {
  const { values, inScope } = scoped(scope, lessonId);
  return db.rows<{ questionId: string; chosen: Ticks[string]; people: number }>(
    `WITH alike AS MATERIALIZED (
       SELECT (array_agg(w.user_id))[1] AS one_of_them, count(*) AS people FROM worksheets w
       WHERE w.lesson_id = $2 AND ${isMember(inScope, 'w.user_id')} GROUP BY first_choices_digest)
     SELECT key AS "questionId", value::json AS chosen, sum(people)::int AS people
     FROM alike, jsonb_each_text((SELECT first_choices FROM worksheets WHERE user_id = one_of_them AND lesson_id = $2))
     GROUP BY key, value`,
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
  const { values, inScope } = scoped(scope, courseId, lessonId);
  return db.one<{ passed: number; notYet: number }>(
    `SELECT count(*) FILTER (WHERE passed) AS passed, count(*) FILTER (WHERE NOT passed) AS "notYet"
     FROM (SELECT bool_or(a.passed) AS passed FROM attempts a
           WHERE a.course_id = $2 AND a.lesson_id = $3 AND ${isMember(inScope, 'a.user_id')} GROUP BY a.user_id) takers`,
    values,
  );
}
