import { addSmallBible } from '../../support/bibles';
import { makeGroup, makePathway } from '../../support/groups';

export const ADMINS = ['admin'];
export const LEADERS = [...ADMINS, 'leader'];
export const OVERSEERS = [...LEADERS, 'groupLeader'];
export const MEMBERS = [...OVERSEERS, 'disciple', 'learner'];
export const SIGNED_IN = [...MEMBERS, 'removedLeader', 'otherAdmin', 'independent'];
export const EVERYONE = [...SIGNED_IN, 'signedOut'];

/**
 * A church with one church-only course, and a caller in every role. `learner` and `removedLeader` are
 * enrolled. `member` is the person whom requests are about, and is in the group that `groupLeader` leads.
 */
export async function buildStage(world) {
  await addSmallBible(world);
  const church = await world.church();
  const otherChurch = await world.church('Hillside Fellowship');
  const course = await church.course({ lessons: [{ file: 'one-page.pdf' }, {}] });
  const member = await church.member('Daniel Okoro');
  const callers = {
    admin: church.admin,
    leader: await church.member('Leader', 'leader'),
    groupLeader: await church.member('Group leader'),
    disciple: await church.member('Disciple'),
    learner: await church.member('Learner'),
    removedLeader: await church.member('Removed leader', 'leader'),
    otherAdmin: otherChurch.admin,
    independent: await world.person('Independent'),
    signedOut: world.visitor,
  };
  for (const enrolled of [member, callers.learner, callers.removedLeader]) await enrolled.enroll(course);
  await church.admin.delete(`/churches/${church.id}/members/${callers.removedLeader.id}`);

  const group = await makeGroup(church, 'Tuesday', { leaders: [callers.groupLeader], members: [member] });
  // An export reads on its own connections, which can't see what a row adds.
  const exportedPathway = await makePathway(church, ['Welcomed'], { title: 'Welcome', audience: 'optional' });
  return {
    world,
    church,
    otherChurch,
    course,
    lesson: course.lessons[0],
    member,
    group,
    exportedPathway,
    callers,
  };
}
