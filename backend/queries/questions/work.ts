import { type LessonWork, type Ticks, ticksOf, type WorksheetWrite } from '@pathlamp/domain/questions';
import type { Database } from '../../platform/database';
import { answerColumns } from '../answers/answers';
import { askColumns } from '../asks/asks';
import { objectOf } from '../common/json';
import { countingFirst, scoreColumns } from './attempts';

const own = 'a.user_id = $1 AND a.lesson_id = $2';

const lessonWork = `
  SELECT w.step, coalesce(w.ticks, '{}') AS ticks, was_present($1, $2) AS attended,
         ARRAY(SELECT ${objectOf(answerColumns)} FROM answers a WHERE ${own} ORDER BY a.position, a.id) AS answers,
         ARRAY(SELECT ${objectOf(askColumns)} FROM asks a WHERE ${own} ORDER BY a.sequence) AS asks,
         json_build_object(
           'passed', s.passed, 'failures', s.failures, 'retryAt', CASE WHEN s.retry_at > $3 THEN iso(s.retry_at) END,
           'latest', (SELECT ${objectOf(`${scoreColumns}, a.questions`)} FROM attempts a
                      WHERE ${own} ORDER BY ${countingFirst} LIMIT 1)) AS test
  FROM test_standing($1, $2) s LEFT JOIN worksheets w ON w.user_id = $1 AND w.lesson_id = $2`;

export function selectLessonWork(db: Database, userId: string, lessonId: string, now: Date) {
  return db.one<LessonWork>(lessonWork, [userId, lessonId, now]);
}

/** A question may be among the choices more than once, in the order in which they were made. */
export async function upsertWorksheet(db: Database, userId: string, write: WorksheetWrite, occurredAt: Date) {
  await db.run('SELECT save_worksheet(json_populate_record(NULL::worksheets, $1))', [
    {
      user_id: userId,
      lesson_id: write.lessonId,
      step: write.step,
      ticks: ticksOf(write.choices),
      first_choices: ticksOf(write.choices.toReversed()),
      occurred_at: occurredAt,
    },
  ]);
}

export async function noteFirstChoices(db: Database, userId: string, lessonId: string, chosen: Ticks) {
  await db.run('SELECT note_first_choices($1, $2, $3)', [userId, lessonId, chosen]);
}
