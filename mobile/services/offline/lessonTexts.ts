import type { CourseLesson } from '@pathlamp/domain/courses';
import { filesOf, type LessonWithPassages } from '@pathlamp/domain/lessons';
import pLimit from 'p-limit';
import { DiskFull, isRetryable } from '@/services/api/errors';
import type { DeviceFiles, StoredFile } from '@/services/device/deviceFiles';
import { upgradeLesson } from '../device/upgrades';

/** What 1.0.0 stored has no stamp. */
export type LessonVersion = Pick<CourseLesson, 'id' | 'version' | 'bibleId'> & { stamp?: number };

const nameOf = ({ id, version, stamp, bibleId }: LessonVersion) =>
  [id, version, stamp, bibleId, 'json'].filter(Boolean).join('.');

const fileOf = (lesson: LessonWithPassages) => nameOf({ ...lesson, bibleId: lesson.bible?.id });

export const isLessonText = ({ name }: StoredFile) => name.endsWith('.json');

/** Lessons' texts on the device, one file each. A version that is here is never fetched again. */
export function createLessonTexts(
  files: DeviceFiles,
  stored: StoredFile[],
  fetchLesson: (id: string) => Promise<LessonWithPassages>,
) {
  /** By lesson: its file, and the one that was asked for when the server gave that. */
  const held = new Map<string, { name: string; asked?: string }>(
    stored.map(({ name }) => [name.split('.')[0] ?? '', { name }]),
  );
  const inTurn = pLimit(1);

  // Not "this version or a later one", since a server that is restored from a backup goes back to earlier ones.
  const has = (wanted: LessonVersion) => Object.values(held.get(wanted.id) ?? {}).includes(nameOf(wanted));

  async function readStored(id: string) {
    const name = held.get(id)?.name;
    if (!name) return undefined;
    try {
      return upgradeLesson(JSON.parse(await files.readText(name)) as object);
    } catch {
      // Cut short by a crash or a full disk.
      held.delete(id);
      return undefined;
    }
  }

  async function store(lesson: LessonWithPassages, asked: LessonVersion) {
    const older = held.get(lesson.id)?.name;
    await files.writeText(fileOf(lesson), JSON.stringify(lesson)).catch(() => Promise.reject(new DiskFull()));
    held.set(lesson.id, { name: fileOf(lesson), asked: nameOf(asked) });
    if (older && older !== fileOf(lesson)) await files.remove(older);
  }

  async function read(wanted: LessonVersion, willDo = (_copy: LessonWithPassages) => true) {
    // Asked first, since a newer text may be stored while the older one is being read.
    const isCurrent = has(wanted);
    const copy = await readStored(wanted.id);
    if (copy && isCurrent && willDo(copy)) return copy;
    try {
      const lesson = await fetchLesson(wanted.id);
      // A full disk doesn't stop the reading.
      await store(lesson, wanted).catch(() => undefined);
      return lesson;
    } catch (error) {
      if (copy && isRetryable(error)) return copy;
      throw error;
    }
  }

  /** Fetches what is missing, one lesson at a time, so that a thin connection stays free for the learner. */
  function keep(lessons: LessonVersion[]) {
    return inTurn(async () => {
      for (const lesson of lessons) if (!has(lesson)) await store(await fetchLesson(lesson.id), lesson);
    });
  }

  /** Removes a course's texts, and gives the files that they alone used. */
  async function removeCourse(courseId: string) {
    const [own, others] = [new Set<string>(), new Set<string>()];
    for (const id of [...held.keys()]) {
      const lesson = await readStored(id);
      if (!lesson) continue;
      for (const { key } of filesOf(lesson)) (lesson.courseId === courseId ? own : others).add(key);
      if (lesson.courseId !== courseId) continue;
      held.delete(id);
      await files.remove(fileOf(lesson));
    }
    return [...own].filter((name) => !others.has(name));
  }

  return { has, read, keep, removeCourse: (courseId: string) => inTurn(removeCourse, courseId) };
}

export type LessonTexts = ReturnType<typeof createLessonTexts>;
