import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { questionsApi } from '@pathlamp/domain/questions';
import { scoreOf } from '@pathlamp/domain/questions/marking';
import { isChoice } from '@pathlamp/domain/questions/question';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { lockEarners } from '../../queries/attendance/attendance';
import { lockCourse } from '../../queries/courses/courses';
import { lockEnrollments } from '../../queries/enrollments/enrollments';
import { completeOnPass, insertAttempt, type Paper, selectPaper } from '../../queries/questions/attempts';
import { followMerges, selectPerson } from '../../queries/people/people';
import { conflict, found, invalid } from '../../refusal';
import { assertMembers } from '../churches/people';
import { enrollMissing } from '../enrollments/enrollments';
import type { GrantOf } from '../permissions/permissions';

type PaperResult = ParsedInputOf<typeof questionsApi.enterPaperResult>;

function markPaper({ questions, passMark }: Paper, entered: PaperResult) {
  const total = questions.filter(isChoice).length;
  if (passMark === null) throw invalid(message('questions.errors.noTest'));
  if ((entered.total ?? total) !== total || (entered.passMark ?? passMark) !== passMark)
    throw conflict('questions_changed', message('questions.errors.paperChanged'));
  if (entered.right > total) throw invalid(message('questions.errors.tooManyRight', { total }));
  return { ...scoreOf(entered.right, total, passMark), passMark };
}

/** Records a test that someone with no account took on paper. A pass completes the lesson for them. */
export function enterPaperResult(call: UserCall, entered: PaperResult, grant: GrantOf<'lessonOverseer'>) {
  const { memberId, utcOffsetMin = 0 } = entered;
  const { churchId } = grant;
  return call.db.transaction(async (db) => {
    const [userId = memberId] = await followMerges(db, churchId, [memberId]);
    const course = found(await lockCourse(db, grant.courseId, 'shared'), 'lesson');
    const paper = found(await selectPaper(db, entered.lessonId), 'lesson');
    const enrollments = await lockEnrollments(db, [userId], course.id);
    await lockEarners(db, churchId, [userId]);
    await assertMembers(db, grant, [userId]);
    if (!(await selectPerson(db, { churchId, userId })))
      throw conflict('has_account', message('questions.errors.hasAccount'));

    const { passMark, ...score } = markPaper(paper, entered);
    await enrollMissing({ ...call, db }, course, [userId], enrollments);
    const attempt = { ...score, passMark, questions: [], madeAt: call.now.toISOString() };
    const { outcome } = await insertAttempt(db, { userId, enteredBy: call.userId }, paper, attempt);
    if (outcome !== 'kept') throw conflict('already_passed', message('questions.errors.alreadyPassed'));
    const completed = score.passed && (await completeOnPass(db, userId, paper, call.now, utcOffsetMin));
    return { ...score, completed };
  });
}
