import type { Pathway } from '@pathlamp/domain/pathways';
import type { Member, MemberPlace } from '@pathlamp/domain/tracking';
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
    if (audience === 'optional' && !steps.some(({ id }) => begun.has(id) || done.has(id))) continue;
    const next = steps.find(({ id }) => !done.has(id));
    if (next) return { title: next.title };
    finished ||= steps.length > 0;
  }
  return finished ? { title: null } : null;
}

/** Gives each member their place. A leader of groups is shown only those groups' names. */
export function addPlaces(
  members: Member[],
  facts: PlaceFacts,
  pathways: Pathway[],
  { groupIds }: MemberScope,
) {
  const people = new Map<string, Walk & { place: MemberPlace }>();
  for (const member of members) {
    member.place = { groups: [], course: null, step: null };
    people.set(member.userId, { place: member.place, groups: new Set(), begun: new Set(), done: new Set() });
  }
  for (const { userId, id, name } of facts.groups) {
    people.get(userId)?.groups.add(id);
    if (groupIds?.includes(id) ?? true) people.get(userId)?.place.groups.push(name);
  }
  for (const { userId, title, percent } of facts.courses) {
    const person = people.get(userId);
    if (person) person.place.course = { title, percent };
  }
  for (const { userId, id } of facts.done) people.get(userId)?.done.add(id);
  for (const { userId, id } of facts.enrolled) people.get(userId)?.begun.add(id);
  for (const person of people.values()) person.place.step = stepOf(pathways, person);
}
