import { RECORD_COLUMNS } from '@pathlamp/domain/reports';
import { idleCutoff, type Member, type MemberFilter } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { nameOf } from '../churches/people';
import { countingFirst } from '../questions/attempts';
import { type MemberScope, THE_CHURCH } from '../tracking/memberScope';
import { trackedMembers } from '../tracking/trackedMembers';

type Listed = Pick<Member, 'userId' | 'status' | 'joined'>;

export function selectRoll(db: Database, scope: MemberScope, filter: MemberFilter, now: Date) {
  const { sql, values } = trackedMembers(scope, filter, now);
  return db.rows<Listed>(
    `SELECT user_id AS "userId", status, has_account AS joined FROM (${sql}) m ORDER BY folded_name COLLATE "C", user_id`,
    values,
  );
}

/** For each test, the attempt that passed or else the latest. */
const testScores = `(
  SELECT string_agg(format('%s: %s/%s %s', lesson_title, right_count, total, CASE WHEN passed THEN 'passed' ELSE 'failed' END),
                    '; ' ORDER BY (SELECT position FROM lessons WHERE id = lesson_id), made_at)
  FROM (SELECT DISTINCT ON (lesson_id) * FROM attempts a WHERE user_id = e.user_id AND course_id = e.course_id
        ORDER BY lesson_id, ${countingFirst}) counted)`;

const CELLS = {
  id: 'person.id',
  name: 'person.name',
  groups: 'person.groups',
  course: 'c.title',
  status: `CASE WHEN c.id IS NULL THEN person.status
                ELSE course_status(e.completed_at, coalesce(e.last_activity_at <= $7, c.id = ANY(person.long_ago))) END`,
  percent: 'CASE WHEN c.id IS NOT NULL THEN coalesce(e.percent, 0) END',
  startedAt: 'iso(e.started_at)',
  lastActivityAt: 'iso(e.last_activity_at)',
  completedAt: 'iso(e.completed_at)',
  serial: '(SELECT serial FROM certificates WHERE enrollment_id = e.id AND e.completed_at IS NOT NULL)',
  testScores,
  joined: 'person.joined',
  formerIds: 'person.former_ids',
};

const people = `
  SELECT roll.*, assigned.long_ago, ${nameOf('roll.id')} AS name,
         array_to_string(ARRAY(
           SELECT g.name FROM group_members gm JOIN groups g ON g.id = gm.group_id
           WHERE gm.user_id = roll.id AND g.church_id = ${THE_CHURCH} AND ($5::uuid[] IS NULL OR g.id = ANY($5))
           ORDER BY g.name), '; ') AS groups,
         (SELECT string_agg(former_id::text, ' ') FROM merged_people WHERE church_id = $1 AND user_id = roll.id) AS former_ids,
         ARRAY(SELECT course_id FROM enrollments WHERE user_id = roll.id AND church_id = $1)
           || CASE WHEN roll.status <> 'not-joined' THEN assigned.courses END AS course_ids
  FROM unnest($2::uuid[], $3::member_status[], $4::boolean[]) WITH ORDINALITY roll (id, status, joined, place),
       member_assignments($1, roll.id, $7) assigned`;

/** A row for each course that a person has started or is meant to, and one with no course for anyone else. */
export async function selectRecords(
  db: Database,
  { churchId, groupIds }: MemberScope,
  batch: { people: Listed[]; courseId: string | undefined },
  now: Date,
) {
  const column = (field: keyof Listed) => batch.people.map((person) => person[field]);
  const records = await db.rows<{ cells: (string | null)[] }>(
    `WITH person AS MATERIALIZED (${people})
     SELECT json_build_array(${RECORD_COLUMNS.map((name) => `(${CELLS[name]})::text`).join()}) AS cells
     FROM person LEFT JOIN courses c ON c.church_id = $1 AND c.id = ANY(person.course_ids) AND c.id = coalesce($6, c.id)
     LEFT JOIN enrollments e ON e.user_id = person.id AND e.course_id = c.id
     ORDER BY person.place, c.visibility = 'draft', c.published_at, c.title, c.id`,
    [
      churchId,
      column('userId'),
      column('status'),
      column('joined'),
      groupIds,
      batch.courseId,
      idleCutoff(now),
    ],
  );
  return records.map(({ cells }) => cells);
}
