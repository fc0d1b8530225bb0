import type { StoryEvent } from '@pathlamp/domain/story';
import type { Database } from '../../platform/database';
import { lessonTitleOf } from '../attendance/meetings';
import { nameOf } from '../churches/people';
import { objectOf } from '../common/json';
import { followUpColumns } from '../followUps/followUps';
import type { MemberScope } from '../tracking/memberScope';

// $1 is the church, $2 the member, $3 the viewer, and $4 the viewer's groups unless they oversee all.

const overseen = (groupId: string) => `($4::uuid[] IS NULL OR ${groupId} = ANY($4))`;
const inOrder = (sequence: string) => `lpad(${sequence}::text, 19, '0')`;
const enrollments = 'enrollments e WHERE e.user_id = $2 AND e.church_id = $1';
const courseTitle = `'title', (SELECT title FROM courses WHERE id = e.course_id)`;

/** In the order in which things that share a moment happened. */
const SOURCES: Record<StoryEvent['kind'], { at: string; id: string; facts?: string; from: string }> = {
  joined: { at: 'joined_at', id: 'id', from: 'memberships WHERE church_id = $1 AND user_id = $2' },
  joinedGroup: {
    at: 'gm.joined_at',
    id: 'g.id',
    facts: `'title', g.name`,
    from: `group_members gm, LATERAL (SELECT * FROM groups WHERE id = gm.group_id OFFSET 0) g
           WHERE gm.user_id = $2 AND g.church_id = $1 AND ${overseen('g.id')}`,
  },
  started: { at: 'e.started_at', id: 'e.id', facts: courseTitle, from: enrollments },
  attended: {
    at: 'coalesce(a.counted_at, a.marked_at)',
    id: inOrder('m.sequence'),
    facts: `'title', ${lessonTitleOf('m')}, 'heldOn', m.held_on, 'groupName', (SELECT name FROM groups WHERE id = m.group_id)`,
    from: `attendance a, LATERAL (SELECT * FROM meetings WHERE id = a.meeting_id OFFSET 0) m
           WHERE a.user_id = $2 AND m.church_id = $1 AND (m.group_id IS NULL OR ${overseen('m.group_id')})`,
  },
  finished: { at: 'e.completed_at', id: 'e.id', facts: courseTitle, from: enrollments },
  step: {
    at: 'r.marked_at',
    id: 's.id',
    facts: `'title', s.title, 'markedBy', ${nameOf('r.marked_by')}`,
    from: 'milestones_reached r JOIN milestones s ON s.id = r.milestone_id WHERE r.user_id = $2 AND s.church_id = $1',
  },
  asked: {
    at: 'asked_at',
    id: inOrder('sequence'),
    facts: `'title', coalesce(lesson_title, course_title), 'text', text`,
    from: 'asks_put_to($1, $3) WHERE user_id = $2',
  },
  followedUp: {
    at: 'f.created_at',
    id: inOrder('f.sequence'),
    facts: `'followUp', ${objectOf(followUpColumns)}`,
    from: 'follow_ups f WHERE f.church_id = $1 AND f.member_id = $2 AND f.member_id <> $3',
  },
};

export const TIMELINE_PAGE = 20;

const newest = `ORDER BY at DESC, id DESC LIMIT ${TIMELINE_PAGE + 1}`;
const until = `coalesce(timestamptz 'epoch' + $5::bigint * interval '1 microsecond', 'infinity')`;

// Each source gives at most a page, so a long history costs no more than a short one.
const pages = Object.entries(SOURCES).map(
  ([kind, { at, id, facts, from }], rank) => `(
    SELECT * FROM (SELECT ${at} AS at, ('${rank}' || ${id}::text) COLLATE "C" AS id,
                          json_build_object('kind', '${kind}'${facts ? `, ${facts}` : ''}) AS facts FROM ${from}) event
    WHERE at <= ${until} AND (at < ${until} OR id < $6)
    ORDER BY at DESC FETCH FIRST ${TIMELINE_PAGE + 1} ROWS WITH TIES)`,
);

const timeline = `
  SELECT facts, id, at, json_build_array((extract(epoch FROM at) * 1e6)::bigint, id) AS key
  FROM (${pages.join(' UNION ALL ')}) event ${newest}`;

type EventKey = [micros: number, id: string];

/** A page and one more. */
export async function selectTimeline(
  db: Database,
  scope: MemberScope,
  userId: string,
  after: EventKey | undefined,
) {
  const rows = await db.rows<{ facts: StoryEvent; id: string; at: string; key: EventKey }>(timeline, [
    scope.churchId,
    userId,
    scope.viewerId,
    scope.groupIds,
    after?.[0],
    after?.[1],
  ]);
  return rows.map(({ facts, ...event }) => ({ ...facts, ...event }));
}
