import { idleCutoff, type Member, type MemberCourse, type MemberDetail } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { callAbout } from '../calls/calls';
import type { MemberKey } from '../churches/memberships';
import { nameOf } from '../churches/people';
import { type MemberScope, THE_CHURCH } from './memberScope';
import { seenFrom, trackedMembers, type Viewpoint, withDue } from './trackedMembers';

const ASK = `json_build_object('courseTitle', course_title, 'lessonTitle', lesson_title, 'text', text, 'askedAt', iso(asked_at))`;

export const memberColumns = ({ fromAsk, lastActivity }: ReturnType<typeof seenFrom>) => `
  m.user_id AS "userId", ${nameOf('m.user_id')} AS "displayName", m.role, m.status, iso(${lastActivity}) AS "lastActivityAt",
  iso(m.joined_at) AS "joinedAt", iso(m.followed_up_at) AS "followedUpAt", m.check_again_on AS "checkAgainOn", m.due,
  m.has_account AS joined, ${fromAsk(ASK)} AS ask,
  CASE WHEN m.due IS NOT NULL AND m.user_id IN (SELECT user_id FROM open_calls WHERE church_id = ${THE_CHURCH})
       THEN ${callAbout('m.user_id')} END AS call`;

/** These members, in this order, as they stand in the church or in one of its courses. */
export function selectMembers(db: Database, viewpoint: Viewpoint, userIds: string[]) {
  const scope = { ...viewpoint.scope, groupIds: null };
  const seen = seenFrom({ ...viewpoint, scope }, { among: 'few' });
  const { values, bind, statuses } = seen;
  return db.rows<Member>(
    `SELECT ${memberColumns(seen)} FROM unnest((SELECT ${bind(userIds)}::uuid[])) WITH ORDINALITY person (id, place),
       LATERAL (${withDue(`SELECT * FROM ${statuses} m WHERE user_id = person.id`)}) m ORDER BY place`,
    values,
  );
}

export function selectMember(db: Database, scope: MemberScope, userId: string, now: Date) {
  const seen = trackedMembers(scope, { joined: 'any' }, now, { among: 'few' });
  const { sql, values, bind } = seen;
  return db.maybe<Omit<MemberDetail, 'courses' | 'followUps'>>(
    `SELECT ${memberColumns(seen)},
            (SELECT json_build_object('email', u.email, 'phone', phone) FROM memberships
             WHERE church_id = ${bind(scope.churchId)} AND user_id = u.id AND shares_contact
             UNION ALL SELECT json_build_object('email', email, 'phone', phone) FROM people WHERE user_id = u.id) AS contact
     FROM (${withDue(`${sql} AND m.user_id = ${bind(userId)}`)}) m JOIN users u ON u.id = m.user_id`,
    values,
  );
}

/** The church's courses that a member has started or is meant to: open ones, then unstarted, then finished. */
export function selectMemberCourses(db: Database, { churchId, userId }: MemberKey, now: Date) {
  return db.rows<MemberCourse>(
    `SELECT c.id AS "courseId", c.title,
            course_status(e.completed_at, coalesce(e.last_activity_at <= $3, c.id = ANY(assigned.long_ago))) AS status,
            coalesce(e.percent, 0) AS percent, e.last_activity_at AS "lastActivityAt", e.completed_at AS "completedAt",
            (SELECT json_build_object('position', position, 'title', title) FROM current_lesson(e.id, e.course_id)
             WHERE e.completed_at IS NULL) AS lesson,
            (SELECT json_build_object('serial', serial, 'issuedOn', issued_on, 'holderName', holder_name,
                                      'correctedOn', corrected_on) FROM certificates
             WHERE enrollment_id = e.id) AS certificate
     FROM courses c
     LEFT JOIN enrollments e ON e.course_id = c.id AND e.user_id = $2
     CROSS JOIN member_assignments($1, $2, $3) assigned
     WHERE c.church_id = $1 AND (e.id IS NOT NULL OR c.id = ANY(assigned.courses))
     ORDER BY e.completed_at DESC NULLS FIRST, e.last_activity_at DESC NULLS LAST, c.published_at, c.title, c.id`,
    [churchId, userId, idleCutoff(now)],
  );
}
