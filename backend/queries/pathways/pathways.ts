import type { Assignment } from '@pathlamp/domain/assignments';
import type { Pathway } from '@pathlamp/domain/pathways';
import type { Database } from '../../platform/database';
import { type MemberScope, THE_CHURCH } from '../tracking/memberScope';

/** Whether the step `s`, with its course `c`, is open to learners. */
export const isPublished = `c.visibility IS DISTINCT FROM 'draft'`;

/** The steps of the pathway `p` as a JSON list, each with one more column. */
export function stepsOf(column: string, condition = 'true') {
  return `(SELECT coalesce(json_agg(step), '[]') FROM (
    SELECT s.id, s.course_id AS "courseId", c.lesson_count AS "lessonCount", ${column},
           coalesce(c.title, (SELECT title FROM milestones WHERE id = s.milestone_id)) AS title
    FROM pathway_steps s LEFT JOIN courses c ON c.id = s.course_id
    WHERE s.pathway_id = p.id AND ${condition} ORDER BY s.position) step)`;
}

const pathways = `
  SELECT p.id, p.church_id AS "churchId", p.title, p.audience, p.group_ids AS "groupIds", p.due_on AS "dueOn",
         p.version, ${stepsOf(`${isPublished} AS published`)} AS steps
  FROM pathways p`;

export function selectPathway(db: Database, pathwayId: string) {
  return db.maybe<Pathway>(`${pathways} WHERE p.id = $1`, [pathwayId]);
}

const isOpenToGroups = `(p.audience <> 'groups' OR p.group_ids && ($2::uuid[] || ARRAY(
  SELECT also.group_id FROM group_members own JOIN group_members also USING (user_id) WHERE own.group_id = ANY($2))))`;

/** For a scope of groups, those that are open to any of their members. */
export function selectPathways(db: Database, { churchId, groupIds }: MemberScope) {
  return db.rows<Pathway>(
    `${pathways} WHERE p.church_id = ${THE_CHURCH} AND ${groupIds ? isOpenToGroups : 'true'} ORDER BY p.created_at, p.id`,
    groupIds ? [churchId, groupIds] : [churchId],
  );
}

export function countPathways(db: Database, churchId: string) {
  return db.run('SELECT FROM pathways WHERE church_id = $1', [churchId]);
}

type PathwayFields = Assignment & { title: string };

export function insertPathway(db: Database, churchId: string, fields: PathwayFields, now: Date) {
  return db.one<{ id: string }>(
    `INSERT INTO pathways (church_id, title, audience, group_ids, due_on, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [churchId, fields.title, fields.audience, fields.groupIds, fields.dueOn, now],
  );
}

export async function savePathway(db: Database, pathwayId: string, fields: PathwayFields) {
  await db.run(
    'UPDATE pathways SET title = $2, audience = $3, group_ids = $4, due_on = $5, version = version + 1 WHERE id = $1',
    [pathwayId, fields.title, fields.audience, fields.groupIds, fields.dueOn],
  );
}

export async function deletePathway(db: Database, pathwayId: string) {
  await db.run('DELETE FROM pathways WHERE id = $1', [pathwayId]);
}

/** Each id is a course's or a milestone's. */
export async function replaceSteps(db: Database, pathwayId: string, stepIds: string[]) {
  await db.run('DELETE FROM pathway_steps WHERE pathway_id = $1', [pathwayId]);
  await db.run(
    `INSERT INTO pathway_steps (pathway_id, position, course_id, milestone_id)
     SELECT $1, position, (SELECT id FROM courses WHERE id = step.id), (SELECT id FROM milestones WHERE id = step.id)
     FROM unnest($2::uuid[]) WITH ORDINALITY step (id, position)`,
    [pathwayId, stepIds],
  );
}
