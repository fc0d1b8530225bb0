import type { Assignment } from '../assignments';
import type { Pathway } from '../pathways';

type Plan = Pick<Assignment, 'audience' | 'groupIds'> & Pick<Pathway, 'steps'>;
type Reach = 'everyone' | string[];

/** Whom a course with no audience of its own is assigned to. `spread_courses` is its twin. */
function reachOf(courseId: string, pathways: Plan[]): Reach {
  const holding = pathways.filter(({ steps }) => steps.some(({ id }) => id === courseId));
  if (holding.length === 0 || holding.some(({ audience }) => audience === 'everyone')) return 'everyone';
  return holding.flatMap(({ audience, groupIds }) => (audience === 'groups' ? groupIds : []));
}

const covers = (wider: Reach, reach: Reach) =>
  wider === 'everyone' || (reach !== 'everyone' && reach.every((groupId) => wider.includes(groupId)));

interface Edit {
  /** The church's pathways as they are stored, and as they will be. */
  before: Plan[];
  after: Plan[];
  /** The courses that have an audience of their own. */
  ownAudience: string[];
}

/** The titles of the published courses that an edit takes from someone, opens to everyone, or would but for their own audience. */
export function reachChanges({ before, after, ownAudience }: Edit) {
  const courses = [...before, ...after].flatMap(({ steps }) =>
    steps.filter((step) => step.courseId && step.published),
  );
  const changes = { narrows: [] as string[], widens: [] as string[], keeps: [] as string[] };
  for (const [id, title] of new Map(courses.map((step) => [step.id, step.title]))) {
    const [was, will] = [reachOf(id, before), reachOf(id, after)];
    const opens = will === 'everyone' && was !== 'everyone';
    if (covers(will, was) && !opens) continue;
    if (ownAudience.includes(id)) changes.keeps.push(title);
    else changes[opens ? 'widens' : 'narrows'].push(title);
  }
  return changes;
}
