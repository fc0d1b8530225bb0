export async function makeGroup({ id, admin }, name, { leaders = [], members = [] } = {}) {
  const group = await admin.post(`/churches/${id}/groups`, { name });
  for (const person of [...leaders, ...members])
    await admin.put(`/groups/${group.id}/members/${person.id}`, { leads: leaders.includes(person) });
  return group;
}

/** Each step is a course, or the name of a real-life step. */
export function makePathway({ id, admin }, steps, fields = {}) {
  return admin.post(`/churches/${id}/pathways`, {
    title: 'First steps',
    steps: steps.map((step) => (typeof step === 'string' ? { title: step } : { courseId: step.id })),
    ...fields,
  });
}

export function forGroups(...groups) {
  return { audience: 'groups', groupIds: groups.map(({ id }) => id) };
}

export function assign({ admin }, course, assignment) {
  return admin.put(`/courses/${course.id}/assignment`, assignment);
}

export function tickPath(pathway, stepTitle, person) {
  const step = pathway.steps.find(({ title }) => title === stepTitle);
  return `/pathways/${pathway.id}/steps/${step.id}/members/${person.id}`;
}

export async function finish(person, ...courses) {
  for (const course of courses) {
    await person.enroll(course);
    for (const lesson of course.lessons) await person.complete(lesson);
  }
}

/** Joel leads Tuesday, where Ruth is. Daniel is in Friday, and Mei is in no group. */
export async function startGroups(world) {
  const church = await world.church();
  const foundations = await church.course();
  const baptism = await church.course({ title: 'Preparing for Baptism', topic: 'baptism' });
  const [joel, ruth, daniel, mei] = await Promise.all(
    ['Joel Haddad', 'Ruth Adeyemi', 'Daniel Okoro', 'Mei Lin'].map((name) => church.member(name)),
  );
  const tuesday = await makeGroup(church, 'Tuesday evening', { leaders: [joel], members: [ruth] });
  const friday = await makeGroup(church, 'Friday youth', { members: [daniel] });
  return { church, admin: church.admin, foundations, baptism, joel, ruth, daniel, mei, tuesday, friday };
}
