import type { Pathway, PersonOnPathway } from '@pathlamp/domain/pathways';
import type { Database } from '../../platform/database';
import { nameOf, peopleOf, type PeoplePage, selectPeople } from '../churches/people';
import type { Bind, MemberScope } from '../tracking/memberScope';

const publishedOf = (steps: Pathway['steps']) => steps.filter(({ published }) => published);
const idsOf = (steps: Pathway['steps']) => publishedOf(steps).map(({ id }) => id);

/** Whether the member `m` is on the pathway. Nobody is until it has a published step or, if it is optional, until they begin one. `stepOf` is its twin. */
function isOn({ audience, groupIds, steps }: Pathway, bind: Bind) {
  if (idsOf(steps).length === 0) return 'false';
  if (audience === 'everyone') return 'true';
  if (audience === 'groups')
    return `m.user_id IN (SELECT user_id FROM group_members WHERE group_id = ANY(${bind(groupIds)}))`;
  const stepIds = bind(idsOf(steps));
  return `(EXISTS (SELECT FROM enrollments WHERE user_id = m.user_id AND course_id = ANY(${stepIds}))
        OR EXISTS (SELECT FROM milestones_reached WHERE user_id = m.user_id AND milestone_id = ANY(${stepIds})))`;
}

/** Each published step, with the test of whether the member `m` has yet to do it. */
function stepTests({ steps }: Pathway, bind: Bind) {
  return publishedOf(steps).map(({ id, courseId }) => {
    const step = `(SELECT ${bind(id)}::uuid)`;
    // Both ways are written for every step, so that the statement differs only with the number of steps.
    const undone = `CASE WHEN (SELECT ${bind(Boolean(courseId))}::boolean) THEN ${step} <> ALL(m.completed_course_ids)
                      ELSE m.user_id NOT IN (SELECT user_id FROM milestones_reached WHERE milestone_id = ${step}) END`;
    return { step, undone };
  });
}

/** The first of these steps that `m` has not done, or null once they have finished. `nextStep` and `stepOf` are its twins. */
function firstUndone(tests: ReturnType<typeof stepTests>) {
  if (tests.length === 0) return 'NULL::uuid';
  return `CASE ${tests.map(({ step, undone }) => `WHEN ${undone} THEN ${step}`).join(' ')} END`;
}

const standsAt = (pathway: Pathway, bind: Bind) => firstUndone(stepTests(pathway, bind));

export async function selectStandingCounts(db: Database, scope: MemberScope, pathway: Pathway) {
  const { where, values, bind } = peopleOf(scope, (bind) => isOn(pathway, bind));
  const [first, ...later] = stepTests(pathway, bind);
  if (!first) return [];
  // The first step often holds most people, and counting them takes far less than grouping them.
  return db.rows<{ stepId: string | null; people: number }>(
    `WITH counted AS (
       SELECT count(*) AS everyone, array_agg(${firstUndone(later)}) FILTER (WHERE NOT ${first.undone}) AS further
       FROM memberships m WHERE ${where})
     SELECT ${first.step} AS "stepId", everyone - coalesce(cardinality(further), 0) AS people FROM counted
     UNION ALL SELECT step, count(*) FROM (SELECT unnest(further) FROM counted) standing (step) GROUP BY 1`,
    values,
  );
}

export function selectPeopleOnPathway(
  db: Database,
  scope: MemberScope,
  { pathway, stepId, who }: { pathway: Pathway; stepId?: string; who: 'standing' | 'everyone' },
  page: PeoplePage,
) {
  const people = peopleOf(scope, (bind) => {
    if (who === 'standing')
      return `${isOn(pathway, bind)} AND ${standsAt(pathway, bind)} IS NOT DISTINCT FROM ${bind(stepId)}`;
    // A tick may be how someone begins an optional pathway.
    return pathway.audience === 'groups' ? isOn(pathway, bind) : 'true';
  });
  const step = people.bind(stepId);
  const tick = `milestones_reached r WHERE r.milestone_id = ${step} AND r.user_id = m.user_id`;
  return selectPeople<PersonOnPathway>(db, people, page, [
    `(SELECT percent FROM enrollments WHERE user_id = m.user_id AND course_id = ${step}) AS percent`,
    `(SELECT iso(r.marked_at) FROM ${tick}) AS "markedAt"`,
    `(SELECT ${nameOf('r.marked_by')} FROM ${tick}) AS "markedBy"`,
  ]);
}

interface StepOfMember {
  stepId: string;
  userId: string;
}

export async function insertMilestoneReached(
  db: Database,
  { stepId, userId }: StepOfMember,
  markedBy: string,
  now: Date,
) {
  await db.run(
    `INSERT INTO milestones_reached (milestone_id, user_id, marked_by, marked_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [stepId, userId, markedBy, now],
  );
}

export async function deleteMilestoneReached(db: Database, { stepId, userId }: StepOfMember) {
  await db.run('DELETE FROM milestones_reached WHERE milestone_id = $1 AND user_id = $2', [stepId, userId]);
}
