import type { PassageLinks } from '@pathlamp/domain/bibles/passage';
import type { Course } from '@pathlamp/domain/courses';
import type { Lesson } from '@pathlamp/domain/lessons';
import type { Database } from '../../platform/database';
import { readersBible } from './bibles';
import type { Span } from './verses';

type LessonVersion = Pick<Lesson, 'id' | 'version'>;

/** A lesson's links, with the verses that each OSIS in them stands for. */
export interface FoundReferences extends PassageLinks {
  spans: Record<string, Span>;
}

interface ReadingContext extends Pick<Course, 'language' | 'isReadingPlan'> {
  bibleId: string | null;
  /** Null until this version of the lesson has been searched. */
  found: FoundReferences | null;
}

export function selectReadingContext(db: Database, userId: string, courseId: string, lesson?: LessonVersion) {
  return db.maybe<ReadingContext>(
    `SELECT c.language, c.is_reading_plan AS "isReadingPlan", ${readersBible} AS "bibleId",
            (SELECT found FROM lesson_references WHERE lesson_id = $3 AND version = $4 AND language = c.language)
     FROM courses c WHERE c.id = $2`,
    [userId, courseId, lesson?.id, lesson?.version],
  );
}

/** Does nothing if the lesson has changed or gone since it was read. */
export async function saveLessonReferences(
  db: Database,
  { id, version }: LessonVersion,
  language: string,
  found: FoundReferences,
) {
  await db.run(
    `INSERT INTO lesson_references (lesson_id, version, language, found)
     SELECT id, version, $3, $4 FROM lessons WHERE id = $1 AND version = $2 FOR KEY SHARE SKIP LOCKED
     ON CONFLICT (lesson_id) DO UPDATE SET version = $2, language = $3, found = $4`,
    [id, version, language, found],
  );
}
