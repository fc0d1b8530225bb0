import { assignmentsApi } from '@pathlamp/domain/assignments';
import { churchesApi } from '@pathlamp/domain/churches';
import { followUpsApi } from '@pathlamp/domain/followUps';
import { groupsApi } from '@pathlamp/domain/groups';
import type { Lesson } from '@pathlamp/domain/lessons';
import { logosApi } from '@pathlamp/domain/logos';
import { noticesApi } from '@pathlamp/domain/notices';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { type Person, register, study, writeCourse } from './actions';
import { planAnswers } from './answers';
import { listCongregation } from './congregation';
import { baptism } from './courses/baptism';
import { foundations } from './courses/foundations';
import { generosity } from './courses/generosity';
import { home } from './courses/home';
import { leading } from './courses/leading';
import { rest } from './courses/rest';
import { story } from './courses/story';
import { planGroupLife } from './groupLife';
import { drawLogo } from './logo';
import { setPaces } from './pace';
import { FOLLOW_UPS, GROUPS, IN_NO_GROUP, type Story } from './people';
import type { Timeline } from './timeline';

const NOTICE =
  'Baptisms are on the last Sunday of the month, with lunch afterwards. Bring a dish and a friend.';

async function foundChurch(grace: Person) {
  const { id: churchId, inviteCode } = await grace.call(churchesApi.create, {
    name: 'Riverside Chapel',
    city: 'Leeds',
    timeZone: 'Europe/London',
  });
  await grace.sendFile(logosApi.save, { churchId }, new Blob([new Uint8Array(await drawLogo())]));
  const courses = {
    foundations: await writeCourse(grace, churchId, foundations),
    baptism: await writeCourse(grace, churchId, baptism),
    story: await writeCourse(grace, churchId, story),
    home: await writeCourse(grace, churchId, home),
    rest: await writeCourse(grace, churchId, rest),
    leading: await writeCourse(grace, churchId, leading),
  };
  for (const { courseId } of [courses.home, courses.rest, courses.leading]) {
    await grace.call(assignmentsApi.save, { courseId, audience: 'optional' });
  }
  const pathway = await grace.call(pathwaysApi.create, {
    churchId,
    title: 'First steps',
    steps: [
      { courseId: courses.foundations.courseId },
      { courseId: courses.baptism.courseId },
      { title: 'Baptised' },
      { courseId: courses.story.courseId },
      { title: 'Serving on a team' },
    ],
  });
  return { churchId, inviteCode, courses, pathway };
}

/** Founds Riverside Chapel now, and puts the twelve weeks that follow on the timeline. */
export async function startRiverside(origin: string, timeline: Timeline, grace: Person) {
  const { churchId, inviteCode, courses, pathway } = await foundChurch(grace);
  const usualPath = Object.values(courses).flatMap(({ lessons }) => lessons);
  const people = new Map([['Grace Mensah', grace]]);

  /** Each real-life step is ticked a week after the course before it. */
  function walk(person: Person, path: Lesson[], life: Story) {
    const completedOn = study(timeline, person, path, life);
    for (const [index, step] of pathway.steps.entries()) {
      const readyOn = completedOn.get(
        path.findLast(({ courseId }) => courseId === pathway.steps[index - 1]?.id),
      );
      if (step.courseId || !readyOn || readyOn < 7) continue;
      const tick = { pathwayId: pathway.id, stepId: step.id, userId: person.id, done: true };
      timeline.at(readyOn - 7, () => grace.call(pathwaysApi.tick, tick));
    }
  }

  function arrive(
    life: Story,
    code: string,
    appoint?: (userId: string) => Promise<unknown>,
    path = usualPath,
  ) {
    const [name, joined] = life;
    timeline.at(joined, async () => {
      const person = await register(origin, name);
      people.set(name, person);
      const sharesContact = people.size % 7 !== 0;
      // These numbers are set aside for fiction, so they ring nobody.
      const phone = sharesContact ? `+44 7700 900${100 + people.size}` : null;
      await person.call(churchesApi.join, { code, sharesContact, phone });
      await appoint?.(person.id);
      walk(person, path, life);
      for (const { daysAgo, note, checkAgain } of FOLLOW_UPS[name] ?? []) {
        const checkAgainOn = checkAgain === undefined ? null : timeline.dayOf(checkAgain);
        timeline.at(daysAgo, () =>
          grace.call(followUpsApi.create, { churchId, memberId: person.id, note, checkAgainOn }),
        );
      }
    });
  }

  const groupCodes: string[] = [];
  for (const [name, members] of Object.entries(GROUPS)) {
    const group = await grace.call(groupsApi.create, { churchId, name });
    const makeLeader = (userId: string) =>
      grace.call(groupsApi.putMember, { groupId: group.id, userId, leads: true });
    members.forEach((life, index) => arrive(life, group.inviteCode, index === 0 ? makeLeader : undefined));
    groupCodes.push(group.inviteCode);
  }
  await setPaces(timeline, grace, { churchId, daily: courses.rest, weekly: courses.foundations });
  for (const life of IN_NO_GROUP) arrive(life, inviteCode);
  arrive(['David Thornton', 88, 20, 19], inviteCode, (userId) =>
    grace.call(churchesApi.changeRole, { churchId, userId, role: 'leader' }),
  );
  const ruthsPath = [courses.home, courses.rest, courses.foundations].flatMap(({ lessons }) => lessons);
  arrive(['Ruth Adeyemi', 37, 6, 0.6], groupCodes[0] ?? inviteCode, undefined, ruthsPath);
  walk(grace, usualPath, ['Grace Mensah', 88, 16, 1]);

  planGroupLife(timeline, grace, { churchId, people, courses });
  listCongregation(timeline, grace, churchId, courses.foundations.lessons);
  planAnswers(timeline, churchId, courses.foundations.lessons, people);
  timeline.at(3, () => writeCourse(grace, churchId, generosity));
  timeline.at(2, () => grace.call(noticesApi.post, { churchId, text: NOTICE }));
}
