import type { Attempt, TestResult, TestSummary, Ticks } from '@pathlamp/domain/questions';
import type { Question } from '@pathlamp/domain/questions/question';
import type { Database } from '../../platform/database';
import type { MemberKey } from '../churches/memberships';

export interface Paper {
  lessonId: string;
  courseId: string;
  title: string;
  questions: Question[];
  passMark: number | null;
  version: number;
  /** Every version from this one on has the same multiple-choice questions. */
  choicesVersion: number;
}

/** A lesson's questions, with their key. */
export function selectPaper(db: Database, lessonId: string) {
  return db.maybe<Paper>(
    `SELECT id AS "lessonId", course_id AS "courseId", title, questions, pass_mark AS "passMark", version,
            choices_version AS "choicesVersion"
     FROM lessons WHERE id = $1`,
    [lessonId],
  );
}

export async function hasPassed(db: Database, userId: string, lessonId: string) {
  return (await db.run('SELECT FROM test_standing($1, $2) WHERE passed', [userId, lessonId])) > 0;
}

export const scoreColumns = `
  a.right_count AS "right", a.total, a.passed, a.pass_mark AS "passMark", iso(a.made_at) AS "madeAt"`;

/** Of one person's attempts `a` at one test, the one that counts comes first. */
export const countingFirst = 'a.passed DESC, a.made_at DESC, a.id DESC';

interface Recorded {
  /** Null if they aren't enrolled. */
  outcome: 'kept' | 'too-soon' | 'passed-before' | null;
  failures: number;
  retryAt: string | null;
}

export function insertAttempt(
  db: Database,
  taker: { userId: string; enteredBy?: string },
  paper: Paper,
  attempt: Attempt,
  chosen: Ticks = {},
) {
  return db.one<Recorded>(
    `SELECT outcome, failures, retry_at AS "retryAt" FROM record_attempt(json_populate_record(NULL::attempts, $1), $2)`,
    [
      {
        user_id: taker.userId,
        course_id: paper.courseId,
        lesson_id: paper.lessonId,
        lesson_title: paper.title,
        right_count: attempt.right,
        total: attempt.total,
        pass_mark: attempt.passMark,
        passed: attempt.passed,
        questions: attempt.questions,
        on_paper: taker.enteredBy !== undefined,
        entered_by: taker.enteredBy,
        made_at: attempt.madeAt,
      },
      chosen,
    ],
  );
}

/** For someone who has no device on which to mark it complete. Says whether nothing else stood in the way. */
export async function completeOnPass(
  db: Database,
  userId: string,
  paper: Paper,
  now: Date,
  utcOffsetMin: number,
) {
  const completed = await db.run(
    `SELECT complete_lesson(e, $3, $4, $5) FROM enrollments e
     WHERE user_id = $1 AND course_id = $2 AND NOT lacks_playing(e, $3)`,
    [userId, paper.courseId, paper.lessonId, now, utcOffsetMin],
  );
  return completed > 0;
}

export function selectTestResults(
  db: Database,
  { churchId, userId }: MemberKey,
  { after, limit }: { after?: number; limit: number },
) {
  return db.rows<TestResult & { key: number }>(
    `SELECT a.id AS key, a.lesson_id AS "lessonId", a.lesson_title AS "lessonTitle", c.id AS "courseId",
            c.title AS "courseTitle", ${scoreColumns}, standing.failures, a.on_paper AS "onPaper",
            ARRAY(SELECT question ->> 'prompt' FROM json_array_elements(a.questions) question
                  WHERE (question ->> 'missed')::boolean) AS missed
     FROM (SELECT DISTINCT ON (a.lesson_id) * FROM attempts a WHERE a.user_id = $2
           ORDER BY a.lesson_id, ${countingFirst}) a
     JOIN courses c ON c.id = a.course_id, test_standing($2, a.lesson_id) standing
     WHERE c.church_id = $1 AND ($3::bigint IS NULL OR a.id < $3) ORDER BY a.id DESC LIMIT $4`,
    [churchId, userId, after, limit],
  );
}

type TestKey = [courseId: string, position: number];

export function selectTests(
  db: Database,
  churchId: string,
  { after, limit }: { after?: TestKey; limit: number },
) {
  return db.rows<TestSummary & { key: TestKey }>(
    `SELECT json_build_array(c.id, l.position) AS key, l.id AS "lessonId", l.title AS "lessonTitle",
            c.id AS "courseId", c.title AS "courseTitle", l.pass_mark AS "passMark",
            (SELECT count(*) FROM jsonb_object_keys(choice_revisions(l.questions))) AS total
     FROM courses c JOIN lessons l ON l.course_id = c.id
     WHERE c.church_id = $1 AND c.visibility <> 'draft' AND l.pass_mark IS NOT NULL
       AND ($2::uuid IS NULL OR (c.id, l.position) > ($2, $3::integer))
     ORDER BY c.id, l.position LIMIT $4`,
    [churchId, after?.[0], after?.[1], limit],
  );
}
