import type { GroupNews, MeetingGrid, MeetingTime } from '@pathlamp/domain/groupWeek';
import type { Database } from '../../platform/database';
import type { MemberKey } from '../churches/memberships';
import { nameOf } from '../churches/people';
import { objectOf } from '../common/json';
import { groupColumns } from '../groups/groups';
import { noticeColumns } from '../notices/notices';

const GRID = { days: 6, people: 200 };
const MOST_OWN_GROUPS = 20;

const newsColumns = `
  ${groupColumns}, json_build_object('weekday', g.meets_on, 'time', g.meets_at, 'note', g.meets_note) AS meets,
  (SELECT ${objectOf(noticeColumns)} FROM group_notices n WHERE n.group_id = g.id) AS notice`;

const lastDays = `
  SELECT held_on, roll_at, ARRAY(SELECT DISTINCT user_id FROM attendance WHERE meeting_id = ANY(meeting_ids)) AS present
  FROM (SELECT * FROM meeting_days($1) ORDER BY held_on DESC LIMIT ${GRID.days}) latest`;

const gridRows = `
  SELECT json_build_object(
    'userId', gm.user_id, 'displayName', ${nameOf('gm.user_id')}, 'missing', gm.missing_since IS NOT NULL,
    'came', ARRAY(SELECT CASE WHEN gm.user_id = ANY(present) THEN true WHEN gm.joined_at <= roll_at THEN false END
                  FROM days ORDER BY held_on))
  FROM group_members gm WHERE gm.group_id = g.id
  ORDER BY (SELECT folded_name FROM memberships WHERE church_id = g.church_id AND user_id = gm.user_id), gm.user_id
  LIMIT ${GRID.people}`;

export function selectGroupWithGrid(db: Database, groupId: string) {
  return db.maybe<GroupNews & MeetingGrid>(
    `WITH days AS MATERIALIZED (${lastDays})
     SELECT ${newsColumns}, to_json(ARRAY(${gridRows})) AS people,
            to_json(ARRAY(SELECT json_build_object('heldOn', held_on, 'present', cardinality(present))
                          FROM days ORDER BY held_on)) AS days
     FROM groups g WHERE g.id = $1`,
    [groupId],
  );
}

export function selectOwnGroups(db: Database, { churchId, userId }: MemberKey) {
  return db.rows<GroupNews>(
    `SELECT ${newsColumns} FROM group_members own, groups g
     WHERE own.user_id = $2 AND g.id = own.group_id AND g.church_id = $1
     ORDER BY own.joined_at, g.id LIMIT ${MOST_OWN_GROUPS}`,
    [churchId, userId],
  );
}

export async function updateMeetingTime(db: Database, groupId: string, { weekday, time, note }: MeetingTime) {
  const sql = 'UPDATE groups SET meets_on = $2, meets_at = $3, meets_note = $4 WHERE id = $1';
  await db.run(sql, [groupId, weekday, time, note]);
}

export function selectMeetingTime(db: Database, groupId: string) {
  const sql = 'SELECT meets_on AS weekday, meets_at AS time, meets_note AS note FROM groups WHERE id = $1';
  return db.maybe<MeetingTime>(sql, [groupId]);
}
