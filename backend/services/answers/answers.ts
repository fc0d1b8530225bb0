import { type answersApi, type AnswerWrite, MAX_ANSWER_LENGTH } from '@pathlamp/domain/answers';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { id } from '@pathlamp/domain/fields';
import { message } from '@pathlamp/locales/message';
import * as z from 'zod';
import type { UserCall } from '../../context';
import {
  deleteAnswer,
  selectOwnAnswers,
  selectSharedAnswers,
  type SharedFilter,
  upsertAnswer,
} from '../../queries/answers/answers';
import type { CourseAccess } from '../../queries/permissions/access';
import { conflict, forbidden, notFound } from '../../refusal';
import { assertMembers } from '../churches/people';
import { keyedPage } from '../common/paging';
import type { Oversight } from '../permissions/permissions';

const OWN_PAGE_SIZE = 50;
const SHARED_PAGE_SIZE = 30;

const ownKey = z.tuple([z.int(), id, z.int32(), id, z.int32(), id]);
const sharedKey = z.tuple([z.iso.datetime(), id]);

export async function saveAnswer({ db, userId, now }: UserCall, write: AnswerWrite, course: CourseAccess) {
  const churchId = course.role && course.churchId;
  // What was typed on a device before its owner left the church is still kept, as private.
  if (write.shared && !churchId && !write.seen) throw forbidden(message('answers.errors.noChurch'));
  const { refusal, ...answer } = await upsertAnswer(
    db,
    { userId, courseId: course.courseId, churchId },
    write,
    now,
  );
  if (refusal === 'no-question') throw notFound('question');
  if (refusal === 'too-many') throw conflict('too_many_answers', message('answers.errors.tooMany'));
  if (refusal === 'too-long')
    throw conflict(
      'too_long_together',
      message('answers.errors.tooLongTogether', { max: MAX_ANSWER_LENGTH }),
    );
  return answer;
}

export function listOwnAnswers(
  { db, userId }: UserCall,
  { cursor, ...filter }: ParsedInputOf<typeof answersApi.mine>,
) {
  return keyedPage(cursor, ownKey, OWN_PAGE_SIZE, (page) => selectOwnAnswers(db, userId, filter, page));
}

export async function removeAnswer(
  { db, userId }: UserCall,
  { answerId, version }: ParsedInputOf<typeof answersApi.remove>,
) {
  const { gone } = await deleteAnswer(db, userId, answerId, version);
  if (!gone) throw conflict('stale_version', message('answers.errors.changedElsewhere'));
}

export async function listSharedAnswers(
  { db, userId }: UserCall,
  { cursor, ...filter }: SharedFilter & { cursor?: string },
  scope: Oversight,
) {
  if (filter.userId) await assertMembers(db, scope, [filter.userId]);
  return keyedPage(cursor, sharedKey, SHARED_PAGE_SIZE, (page) =>
    selectSharedAnswers(db, { scope, userId }, filter, page),
  );
}
