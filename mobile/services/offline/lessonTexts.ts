import { filesOf, type Lesson } from '@pathlamp/domain/lessons';
import pLimit from 'p-limit';
import { DiskFull, isRetryable } from '@/services/api/errors';
import type { DeviceFiles, StoredFile } from '@/services/device/deviceFiles';
import { upgradeLesson } from '../device/upgrades';

type LessonVersion = Pick<Lesson, 'id' | 'version'>;

const nameOf = ({ id, version }: LessonVersion) => `${id}.${version}.json`;

export const isLessonText = ({ name }: StoredFile) => name.endsWith('.json');

/** Lessons' texts on the device, one file each. A version that is here is never fetched again. */
export function createLessonTexts(
  files: DeviceFiles,
  stored: StoredFile[],
  fetchLesson: (id: string) => Promise<Lesson>,
) {
  const versions = new Map(
    stored.map(({ name }) => {
      const [id = '', version] = name.split('.');
      return [id, Number(version)];
    }),
  );
  const inTurn = pLimit(1);

  const has = ({ id, version }: LessonVersion) => (versions.get(id) ?? 0) >= version;

  async function readStored(id: string) {
    const version = versions.get(id);
    if (!version) return undefined;
    try {
      return upgradeLesson(JSON.parse(await files.readText(nameOf({ id, version }))) as object);
    } catch {
      // Cut short by a crash or a full disk.
      versions.delete(id);
      return undefined;
    }
  }

  async function store(lesson: Lesson) {
    const older = versions.get(lesson.id);
    await files.writeText(nameOf(lesson), JSON.stringify(lesson)).catch(() => Promise.reject(new DiskFull()));
    versions.set(lesson.id, lesson.version);
    if (older && older !== lesson.version) await files.remove(nameOf({ id: lesson.id, version: older }));
  }

  async function read(wanted: LessonVersion) {
    const copy = await readStored(wanted.id);
    if (copy && has(wanted)) return copy;
    try {
      const lesson = await fetchLesson(wanted.id);
      // A full disk doesn't stop the reading.
      await store(lesson).catch(() => undefined);
      return lesson;
    } catch (error) {
      if (copy && isRetryable(error)) return copy;
      throw error;
    }
  }

  /** Fetches what is missing, one lesson at a time, so that a thin connection stays free for the learner. */
  function keep(lessons: LessonVersion[]) {
    return inTurn(async () => {
      for (const lesson of lessons) if (!has(lesson)) await store(await fetchLesson(lesson.id));
    });
  }

  /** Removes a course's texts, and gives the files that they alone used. */
  async function removeCourse(courseId: string) {
    const [own, others] = [new Set<string>(), new Set<string>()];
    for (const id of [...versions.keys()]) {
      const lesson = await readStored(id);
      if (!lesson) continue;
      for (const { key } of filesOf(lesson)) (lesson.courseId === courseId ? own : others).add(key);
      if (lesson.courseId !== courseId) continue;
      versions.delete(id);
      await files.remove(nameOf(lesson));
    }
    return [...own].filter((name) => !others.has(name));
  }

  return { has, read, keep, removeCourse: (courseId: string) => inTurn(removeCourse, courseId) };
}

export type LessonTexts = ReturnType<typeof createLessonTexts>;
