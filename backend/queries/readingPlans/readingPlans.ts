import type { Database } from '../../platform/database';

interface Day {
  title: string;
  bodyHtml: string;
  /** 0 without a Bible. */
  readingLength: number;
}

/** Turns a new, empty course into a plan with these days. */
export async function makeReadingPlan(db: Database, courseId: string, days: Day[]) {
  await db.run(`UPDATE courses SET is_reading_plan = true, pace = 'day' WHERE id = $1`, [courseId]);
  await db.run(
    `INSERT INTO lessons (course_id, title, body_html, text_length, position)
     SELECT $1, day.* FROM unnest($2::text[], $3::text[], $4::integer[]) WITH ORDINALITY day`,
    [
      courseId,
      days.map(({ title }) => title),
      days.map(({ bodyHtml }) => bodyHtml),
      days.map(({ title, readingLength }) => title.length + readingLength),
    ],
  );
}
