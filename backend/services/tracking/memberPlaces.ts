import type { Pathway } from '@pathlamp/domain/pathways';
import type { MemberPlace } from '@pathlamp/domain/tracking';
import type { MemberScope } from '../../queries/tracking/memberScope';
import type { PlaceFacts } from '../../queries/tracking/memberTable';

/** What decides where someone stands on any pathway. The steps are courses and real-life steps, by id. */
type Walk = Record<'groups' | 'begun' | 'done', Set<string>>;

/** Someone's next step, on the oldest of their pathways that they haven't finished. `isOn` and `firstUndone` are its twins. */
function stepOf(pathways: Pathway[], { groups, begun, done }: Walk): MemberPlace['step'] {
  let finished = false;
  for (const { audience, groupIds, steps: all } of pathways) {
    if (audience === 'groups' && !groupIds.some((id) => groups.has(id))) continue;
    const steps = all.filter(({ published }) => published);
    if (audience === 'optional' && !steps.some(({ id }) => begun.has(id))) continue;
    const next = steps.find(({ id }) => !done.has(id));
    if (next) return { title: next.title };
    finished ||= steps.length > 0;
  }
  return finished ? { title: null } : null;
}

const idsOf = (rows: { id: string }[]) => new Set(rows.map(({ id }) => id));

/** A leader of groups is shown only those groups' names. */
export function placeOf(
  person: string,
  facts: PlaceFacts,
  pathways: Pathway[],
  { groupIds }: MemberScope,
): MemberPlace {
  const isOwn = ({ userId }: { userId: string }) => userId === person;
  const course = facts.courses.find(isOwn);
  const groups = facts.groups.filter(isOwn);
  const done = facts.done.filter(isOwn);
  const begun = [...facts.enrolled.filter(isOwn), ...done];
  return {
    groups: groups.filter(({ id }) => groupIds?.includes(id) ?? true).map(({ name }) => name),
    course: course ? { title: course.title, percent: course.percent } : null,
    step: stepOf(pathways, { groups: idsOf(groups), begun: idsOf(begun), done: idsOf(done) }),
  };
}
