import { fileURLToPath } from 'node:url';
import { authApi } from '@pathlamp/domain/auth';
import { coursesApi } from '@pathlamp/domain/courses';
import { enrollmentsApi } from '@pathlamp/domain/enrollments';
import { type Lesson, lessonsApi } from '@pathlamp/domain/lessons';
import { pictureAddress } from '@pathlamp/domain/lessons/pictures';
import { progressApi } from '@pathlamp/domain/progress';
import { type ApiClient, apiClient } from '../apiClient';
import type { SampleCourse } from './courses/course';
import { emailOf, PASSWORD, type Story } from './people';
import type { Timeline } from './timeline';

export type Person = ApiClient & { id: string };

export async function register(origin: string, displayName: string): Promise<Person> {
  const account = { email: emailOf(displayName), password: PASSWORD, displayName };
  const { token, user } = await apiClient(origin).call(authApi.register, account);
  return { ...apiClient(origin, token), id: user.id };
}

async function upload(author: Person, file: string | undefined) {
  return file && (await author.upload(fileURLToPath(new URL(`media/${file}`, import.meta.url)))).key;
}

async function uploadExtras(author: Person, lesson: SampleCourse['lessons'][number]) {
  let { bodyHtml } = lesson;
  for (const [, file = ''] of bodyHtml.matchAll(/<img src="([^"]+)"/g))
    bodyHtml = bodyHtml.replace(file, pictureAddress((await upload(author, file)) ?? ''));
  const handouts = [];
  for (const [name, file] of Object.entries(lesson.handouts ?? {}))
    handouts.push({ name, key: (await upload(author, file)) ?? '' });
  return { bodyHtml, handouts };
}

export async function writeCourse(author: Person, churchId: string, sample: SampleCourse) {
  const { title, description, topic, visibility } = sample;
  const coverKey = await upload(author, sample.cover);
  const { id: courseId } = await author.call(coursesApi.create, {
    churchId,
    title,
    description,
    topic,
    language: sample.language,
    coverKey,
  });
  const lessons: Lesson[] = [];
  for (const { file, ...lesson } of sample.lessons) {
    lessons.push(
      await author.call(lessonsApi.create, {
        ...lesson,
        courseId,
        ...(await uploadExtras(author, lesson)),
        mediaKey: await upload(author, file),
      }),
    );
  }
  await author.call(coursesApi.update, { courseId, visibility, allowsCopies: visibility === 'public' });
  return { courseId, lessons };
}

/**
 * Spreads a person's lessons between their joining and their last activity, and leaves them part of the
 * way through a recording if that is what comes next. Gives the day on which they complete each lesson.
 */
export function study(
  timeline: Timeline,
  person: Person,
  path: Lesson[],
  [, joined, done, lastActive]: Story,
) {
  const completedOn = new Map<Lesson | undefined, number>();
  for (const [index, lesson] of path.slice(0, done).entries()) {
    const day = joined - ((joined - lastActive) * (index + 1)) / done;
    completedOn.set(lesson, day);
    timeline.at(day, async () => {
      if (lesson.position === 1) await person.call(enrollmentsApi.enroll, { courseId: lesson.courseId });
      await person.call(progressApi.save, { lessonId: lesson.id, positionSec: 0, completed: true });
    });
  }

  const next = path[done];
  if (next?.durationSec && next.position > 1) {
    const positionSec = Math.round(next.durationSec * 0.4);
    timeline.at(lastActive, () =>
      person.call(progressApi.save, {
        lessonId: next.id,
        positionSec,
        played: [[0, positionSec]],
        completed: false,
      }),
    );
  }
  return completedOn;
}
