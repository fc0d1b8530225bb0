import { randomUUID } from 'node:crypto';
import { NO_SCRIPTURE } from '@pathlamp/domain/bibles/passage';
import { NO_PROGRESS } from '@pathlamp/domain/progress';

const USER_ID = '0b0e7c0e-5a54-4c0b-9d5e-0d6a1f1c2a01';
const CHURCH_ID = '6f1d2c3b-8e7a-4b69-a1c0-3e5f7a9b1c02';
const LONG_AGO = '2026-01-05T10:00:00.000Z';

export function aUser(fields = {}) {
  return {
    id: USER_ID,
    email: 'ruth@example.org',
    emailVerified: true,
    displayName: 'Ruth Adeyemi',
    showsNameGlobally: true,
    answeredAboutName: true,
    timeZone: null,
    locale: null,
    totalPoints: 0,
    createdAt: LONG_AGO,
    ...fields,
  };
}

export function aMembership(fields = {}) {
  return {
    id: randomUUID(),
    churchId: CHURCH_ID,
    userId: USER_ID,
    role: 'disciple',
    points: 0,
    joinedAt: LONG_AGO,
    churchName: 'Riverside Chapel',
    churchCity: 'Leeds',
    churchLogo: null,
    timeZone: null,
    leadsGroup: false,
    ...fields,
  };
}

export function anEnrollment(courseId) {
  return {
    id: randomUUID(),
    userId: USER_ID,
    courseId,
    churchId: CHURCH_ID,
    status: 'active',
    startedAt: LONG_AGO,
    lastActivityAt: LONG_AGO,
    completedAt: null,
    completedLessons: 0,
    percent: 0,
  };
}

export function aCourse({ lessons = [{}, {}], ...fields } = {}) {
  const id = randomUUID();
  return {
    id,
    churchId: CHURCH_ID,
    churchName: 'Riverside Chapel',
    authorId: randomUUID(),
    title: 'Foundations of Faith',
    description: 'Grace, Scripture, prayer and life together.',
    topic: 'foundations',
    language: 'en',
    isReadingPlan: false,
    coverKey: null,
    visibility: 'church',
    allowsCopies: false,
    copiedFrom: null,
    archived: false,
    lessonCount: lessons.length,
    lengthSec: 60 * lessons.length,
    pace: null,
    learnerCount: 0,
    version: 1,
    publishedAt: LONG_AGO,
    updatedAt: LONG_AGO,
    enrollment: null,
    resume: null,
    plan: null,
    canEdit: false,
    lessons: lessons.map((lesson, index) => ({
      id: randomUUID(),
      courseId: id,
      position: index + 1,
      title: `Lesson ${index + 1}`,
      bodyHtml: '<p>Grace comes first.</p>',
      textLength: 18,
      handouts: [],
      extraFiles: [],
      questions: [],
      questionCount: lesson.questions?.length ?? 0,
      passMark: null,
      mustPlay: false,
      mediaKey: null,
      mediaType: 'none',
      mediaBytes: 0,
      durationSec: null,
      lengthSec: 60,
      version: 1,
      stamp: 0,
      plannedOn: null,
      ...NO_SCRIPTURE,
      ...NO_PROGRESS,
      ...lesson,
    })),
    ...fields,
  };
}
