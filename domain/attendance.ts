import { message } from '@pathlamp/locales/message';
import { endpoint, type Page, replies } from './endpoint';
import { id, listOf } from './fields';
import { churchScope } from './groups';
import { progressApi } from './progress';

const MAX_PRESENT = 200;

/** One marking of a lesson for those who did it together. */
export interface Meeting {
  lessonId: string;
  lessonTitle: string;
  courseId: string;
  courseTitle: string;
  markedAt: string;
  /** Null once that leader's account is deleted. */
  markedBy: string | null;
  names: string[];
}

export const attendanceApi = {
  mark: endpoint({
    method: 'POST',
    path: '/attendance',
    access: 'lessonOverseer',
    input: progressApi.save.input.pick({ lessonId: true, utcOffsetMin: true }).extend({
      memberIds: listOf(id, MAX_PRESENT, {
        empty: message('attendance.errors.nobody'),
        tooMany: message('attendance.errors.tooMany', { max: MAX_PRESENT }),
      }),
    }),
    reply: replies<{ marked: number }>(),
  }),
  recent: endpoint({
    method: 'GET',
    path: '/churches/:churchId/attendance',
    access: 'overseer',
    input: churchScope,
    reply: replies<Page<Meeting>>(),
  }),
};
