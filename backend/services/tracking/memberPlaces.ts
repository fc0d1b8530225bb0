import type { Pathway } from '@pathlamp/domain/pathways';
import type { MemberPlace } from '@pathlamp/domain/tracking';
import type { PlaceFacts, Walk } from '../../queries/tracking/memberTable';

/** Someone's next step, on the oldest of their pathways that they haven't finished. `isOn` and `firstUndone` are its twins. */
function stepOf(pathways: Pathway[], walk: Walk): MemberPlace['step'] {
  const groups = new Set(walk.groupIds);
  const done = new Set(walk.done);
  const begun = new Set([...walk.enrolled, ...done]);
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

export function placeOf(pathways: Pathway[], facts: PlaceFacts): MemberPlace {
  return { groups: facts.groups, course: facts.course, step: stepOf(pathways, facts) };
}
