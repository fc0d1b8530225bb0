import { button, expect, openAs, setTextSize, text } from '../support/browser';
import { addMembers } from '../support/exports';
import { assign, makePathway, startGroups } from '../support/groups';
import { meetingsAs } from '../support/meetings';
import { answer, ask } from '../support/questions';
import { scene } from '../support/scenes';
import { trackingAs } from '../support/tracking';

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

/** The Tuesday group is in its fourth week, and Hannah has missed the last two. */
async function startMeeting(world) {
  const cast = await startGroups(world);
  const { church, admin, baptism, joel, ruth, tuesday } = cast;
  const questions = [{ kind: 'open', prompt: 'Who has carried you through a hard time?' }];
  const leaderNotes = 'Begin with the question, and leave ten minutes to pray in pairs.';
  const titles = [
    'Saved by grace',
    'Reading the Bible',
    'Learning to pray',
    'Life together',
    'Your next step',
  ];
  const course = await church.course({
    title: 'Rooted',
    lessons: titles.map((title) => ({ title, questions, leaderNotes })),
  });
  const userIds = await addMembers(world, church, ['Amara Eze', 'Hannah Kim', 'José Álvarez', 'Lydia Chen']);
  const [amara, hannah, jose, lydia] = userIds.map((id) => ({ id }));
  await admin.post(`/groups/${tuesday.id}/members`, { userIds });
  await joel.put(`/courses/${course.id}/pace`, { groupId: tuesday.id, every: 'week', startsOn: daysAgo(22) });
  await joel.put(`/groups/${tuesday.id}/meeting-time`, { weekday: 2, time: '19:30', note: '14 Alder Road' });
  await joel.put(`/churches/${church.id}/notice`, {
    groupId: tuesday.id,
    text: 'Supper is at seven this week.',
  });
  for (const [week, came] of [
    [amara, hannah, jose, lydia],
    [amara, lydia],
    [amara, jose],
  ].entries())
    await meetingsAs(joel, tuesday).mark(daysAgo(21 - 7 * week), course.lessons[week], joel, ruth, ...came);
  await ruth.complete(course.lessons[3]);
  await answer(ruth, course.lessons[3], 'My neighbour, who never asked for thanks.', { shared: true });
  await assign(church, baptism, { audience: 'optional' });
  await makePathway(church, [course, 'Baptised', 'Serving on a team']);
  return { ...cast, course, hannah };
}

function stageOf(page, capture) {
  return {
    async show(name, landmark) {
      await text(page, landmark)
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await capture(name);
    },
    async press(...names) {
      for (const name of names) await button(page, name).click();
    },
  };
}

scene('a group’s leader in their week', async ({ page, context, world, capture }) => {
  const { show, press } = stageOf(page, capture);
  const { church, admin, joel, hannah } = await startMeeting(world);
  await admin.put(`/churches/${church.id}/calls`, { memberIds: [hannah.id], leaderId: joel.id });
  await openAs(page, joel, '/lead');
  await show('week', 'Tuesday evening');
  await press(/^Who has done it/, 'Answers shared', /^Read /, 'Notes for leaders');
  await show('week-lesson', /^My neighbour/);
  await show('week-grid', 'Last meetings');
  await press(/^When it meets/);
  await show('week-time', 'No set day');

  await press('Close', 'Attendance');
  await page.getByRole('checkbox', { name: 'Amara Eze' }).click();
  await expect(text(page, 'Saved')).toBeVisible();
  await capture('attendance');
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Joel Haddad' }).click();
  await press(/^Life together/);
  await show('attendance-lesson', 'No lesson');
});

scene('a pastor looks at the groups and one member', async ({ page, world, capture }) => {
  const { show, press } = stageOf(page, capture);
  const { church, admin, ruth, course } = await startMeeting(world);
  await ask(ruth, course.lessons[3], { text: 'Could I be baptised at Easter?' });
  await trackingAs(admin, church).followUp(ruth, { note: 'Met for coffee, and talked about baptism.' });
  await openAs(page, admin, '/groups');
  await show('groups-health', /on average/);
  await page.goto(`/lead/members/${ruth.id}`);
  await press('Ask someone to call');
  await show('call-handing', 'Leads their group');
  await press('Close', 'Assign a course');
  await show('member-assign', 'Preparing for Baptism');
  await press('Close', /^First steps/);
  await show('member-story', 'Their story');
  await openAs(page, ruth);
  await show('home-my-group', 'Supper is at seven this week.');
});

scene('a group’s week when empty, and in large text', async ({ page, world, capture }) => {
  const { show } = stageOf(page, capture);
  const { admin, joel, friday } = await startMeeting(world);
  await openAs(page, admin, `/groups/${friday.id}/week`);
  await show('week-empty', 'Choose a course');
  await setTextSize(page, 200);
  await openAs(page, joel, '/lead');
  await show('week-large-text', 'Missed the last two');
  await page.goto('/attendance');
  await show('attendance-large-text', 'Add a guest');
});
