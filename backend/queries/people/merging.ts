import type { CertificateFace } from '@pathlamp/domain/certificates';
import type { Database } from '../../platform/database';
import type { MemberKey } from '../churches/memberships';

// In every statement here, $1 is the record and $2 is the member whom it becomes.

/** The courses that both have started: the record's enrollment is `theirs`, and the member's is `own`. */
const bothStarted = `
  enrollments theirs JOIN enrollments own ON own.course_id = theirs.course_id AND theirs.user_id = $1 AND own.user_id = $2`;

/** Hands over the record's rows, but for those of which the member has the like. */
function handOver(table: string, ...key: string[]) {
  const alike = key.map((column) => `own.${column} = theirs.${column}`).join(' AND ') || 'false';
  return `UPDATE ${table} theirs SET user_id = $2
          WHERE user_id = $1 AND NOT EXISTS (SELECT FROM ${table} own WHERE own.user_id = $2 AND ${alike})`;
}

/** What a merge does to each table that can hold rows about a person with no account, in order. */
export const CARRIED_OVER = {
  group_members: [handOver('group_members', 'group_id')],
  attendance: [
    handOver('attendance', 'meeting_id'),
    `SELECT recount_absences(g.id, ARRAY[gm.user_id])
     FROM people p JOIN groups g USING (church_id) JOIN group_members gm ON gm.group_id = g.id
     WHERE p.user_id = $1 AND gm.user_id = $2`,
  ],
  personal_assignments: [handOver('personal_assignments', 'course_id')],
  handed_calls: [
    'DELETE FROM handed_calls WHERE user_id IN ($1, $2) AND ended_by IS NOT NULL',
    'UPDATE handed_calls SET leader_id = NULL WHERE user_id = $1 AND leader_id = $2',
    handOver('handed_calls', 'church_id'),
  ],
  milestones_reached: [handOver('milestones_reached', 'milestone_id')],
  activity_days: [
    `UPDATE activity_days SET by_meeting = false
     WHERE user_id = $2 AND (church_id, day) IN (SELECT church_id, day FROM activity_days WHERE user_id = $1 AND NOT by_meeting)`,
    handOver('activity_days', 'church_id', 'day'),
  ],
  merged_people: [handOver('merged_people')],
  attempts: [handOver('attempts')],
  follow_ups: ['UPDATE follow_ups SET member_id = $2 WHERE member_id = $1'],
  // Inserted and not handed over, so that the member is paid for them.
  awards: [
    `INSERT INTO awards AS own (user_id, source_id, church_id, points, awarded_at, by_meeting)
     SELECT $2, source_id, church_id, points, awarded_at, by_meeting FROM awards WHERE user_id = $1
     ON CONFLICT (user_id, source_id) DO UPDATE SET by_meeting = own.by_meeting AND excluded.by_meeting`,
  ],
  lesson_progress: [
    `UPDATE lesson_progress p
     SET unlocked = p.unlocked OR done.unlocked, completed_at = coalesce(p.completed_at, done.completed_at),
         utc_offset_min = CASE WHEN p.completed_at IS NULL THEN done.utc_offset_min ELSE p.utc_offset_min END
     FROM ${bothStarted} JOIN lesson_progress done ON done.enrollment_id = theirs.id AND done.completed_at IS NOT NULL
     WHERE p.enrollment_id = own.id AND p.lesson_id = done.lesson_id`,
    `UPDATE lesson_progress p SET enrollment_id = own.id FROM ${bothStarted}
     WHERE p.enrollment_id = theirs.id
       AND NOT EXISTS (SELECT FROM lesson_progress WHERE enrollment_id = own.id AND lesson_id = p.lesson_id)`,
  ],
  certificates: [
    `WITH doubled AS (
       SELECT printed.*, kept.id AS kept_id FROM ${bothStarted}
       JOIN certificates printed ON printed.enrollment_id = theirs.id JOIN certificates kept ON kept.enrollment_id = own.id
     ), earlier AS (
       UPDATE merged_certificates SET certificate_id = kept_id FROM doubled WHERE certificate_id = doubled.id
     )
     INSERT INTO merged_certificates (serial, certificate_id, course_title, holder_name, church_name, issued_on)
     SELECT serial, kept_id, course_title, holder_name, church_name, issued_on FROM doubled`,
    `UPDATE certificates c SET user_id = $2, enrollment_id = coalesce(own.id, theirs.id)
     FROM enrollments theirs LEFT JOIN enrollments own ON own.course_id = theirs.course_id AND own.user_id = $2
     WHERE theirs.user_id = $1 AND c.enrollment_id = theirs.id
       AND NOT EXISTS (SELECT FROM certificates WHERE enrollment_id = own.id)`,
  ],
  enrollments: [
    `UPDATE enrollments e
     SET started_at = least(own.started_at, theirs.started_at),
         last_activity_at = greatest(own.last_activity_at, theirs.last_activity_at),
         own_span = range_merge(own_span_of(own), own_span_of(theirs)),
         completed_at = coalesce(own.completed_at, theirs.completed_at),
         finished_with = CASE WHEN own.completed_at IS NULL THEN theirs.finished_with ELSE own.finished_with END,
         completed_lessons = cardinality(done), percent = percent_of(cardinality(done), c.lesson_count)
     FROM ${bothStarted} JOIN courses c ON c.id = own.course_id, completed_lesson_ids(own.id) done WHERE e.id = own.id`,
    `SELECT finish_enrollments(ARRAY(SELECT own.id FROM ${bothStarted} WHERE own.percent = 100 AND own.completed_at IS NULL))`,
    // A member's courses are counted as they are tied to the church, so these change hands untied.
    `UPDATE enrollments SET church_id = NULL
     WHERE user_id = $1 AND course_id NOT IN (SELECT course_id FROM enrollments WHERE user_id = $2)`,
    `UPDATE enrollments SET user_id = $2, church_id = (SELECT church_id FROM people WHERE user_id = $1)
     WHERE user_id = $1 AND church_id IS NULL`,
  ],
  void_certificates: [
    handOver('void_certificates'),
    'SELECT revive_serials(ARRAY(SELECT id FROM enrollments WHERE user_id IN ($1, $2)))',
  ],
  memberships: [
    `UPDATE memberships m
     SET last_activity_at = greatest(m.last_activity_at, theirs.last_activity_at),
         followed_up_at = greatest(m.followed_up_at, theirs.followed_up_at),
         check_again_on = least(m.check_again_on, theirs.check_again_on),
         check_again_at = least(m.check_again_at, theirs.check_again_at)
     FROM memberships theirs WHERE theirs.user_id = $1 AND m.church_id = theirs.church_id AND m.user_id = $2`,
  ],
  // Only between two records. A member's contact is their own to give.
  people: [
    `UPDATE people p SET email = coalesce(p.email, theirs.email), phone = coalesce(p.phone, theirs.phone)
     FROM people theirs WHERE theirs.user_id = $1 AND p.user_id = $2`,
  ],
};

export async function carryOver(db: Database, recordId: string, memberId: string) {
  for (const sql of Object.values(CARRIED_OVER).flat()) await db.run(sql, [recordId, memberId]);
}

export async function insertMerge(
  db: Database,
  record: { id: string; fingerprints: string[] },
  { churchId, userId }: MemberKey,
  now: Date,
) {
  await db.run(
    'INSERT INTO merged_people (former_id, church_id, user_id, fingerprints, merged_at) VALUES ($1, $2, $3, $4, $5)',
    [record.id, churchId, userId, record.fingerprints, now],
  );
}

/** The records that have become this member. */
export async function selectFormerIds(db: Database, { churchId, userId }: MemberKey) {
  const merges = await db.rows<{ id: string }>(
    'SELECT former_id AS id FROM merged_people WHERE church_id = $1 AND user_id = $2',
    [churchId, userId],
  );
  return merges.map(({ id }) => id);
}

export function selectMergedCertificate(db: Database, serial: string) {
  return db.maybe<{ keptSerial: string; printed: CertificateFace }>(
    `SELECT kept.serial AS "keptSerial",
            json_build_object('holderName', c.holder_name, 'courseTitle', c.course_title, 'churchName', c.church_name,
                              'issuedOn', c.issued_on, 'serial', c.serial) AS printed
     FROM merged_certificates c JOIN certificates kept ON kept.id = c.certificate_id WHERE c.serial = $1`,
    [serial],
  );
}
