import { button, expect, openAs, setTextSize, text } from '../support/browser';
import { addMembers } from '../support/exports';
import { assign, finish, forGroups, makeGroup, makePathway, startGroups, tickPath } from '../support/groups';
import { scene } from '../support/scenes';

const OTHERS = ['Amara Eze', 'Hannah Kim', 'José Álvarez', 'Lydia Chen', 'Peter Novak', 'Tomás Silva'];

/** The Tuesday group is spread along a pathway of four steps. */
async function startWalking(world) {
  const cast = await startGroups(world);
  const { church, admin, foundations, baptism, joel, ruth, tuesday } = cast;
  const others = await addMembers(world, church, OTHERS);
  for (const id of others) await admin.put(`/groups/${tuesday.id}/members/${id}`, { leads: false });
  const pathway = await makePathway(church, [foundations, baptism, 'Baptised', 'Serving on a team'], {
    ...forGroups(tuesday),
    dueOn: '2030-04-21',
  });
  for (const [index, lesson] of [...foundations.lessons, ...baptism.lessons].entries())
    await joel.post('/attendance', { lessonId: lesson.id, memberIds: others.slice(Math.min(index, 2)) });
  await joel.put(tickPath(pathway, 'Baptised', { id: others[5] }), { done: true });
  await finish(ruth, foundations);
  return { ...cast, pathway };
}

function viewer(page, capture) {
  return async (name, landmark) => {
    await text(page, landmark).last().scrollIntoViewIfNeeded();
    await capture(name);
  };
}

scene('a leader arranges pathways and groups', async ({ page, world, capture }) => {
  const show = viewer(page, capture);
  const press = async (...names) => {
    for (const name of names) await button(page, name).click();
  };
  await openAs(page, (await startWalking(world)).admin, '/lead');
  await press('Showing Whole church');
  await show('group-filter', 'Friday youth');
  await press('Close');
  await show('lead-tools', 'A few words on everyone’s Home');
  await press(/^Notice/);
  await show('notice-editor', 'Post notice');

  await press('Back', /^Pathways/, /First steps/);
  await show('pathway', 'Where people stand');
  await press(/^Foundations of Faith/);
  await show('pathway-course-step', 'Amara Eze');
  await press('Back', /^Baptised/);
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await show('pathway-real-life-step', /Ticked by Joel Haddad/);
  await press('Back', 'Edit pathway', /^Baptised/);
  await show('pathway-editor', 'Steps');
  await press(/^Tuesday evening/);
  await show('audience', 'Chosen groups');

  await press('Close', 'Back', 'Back', /^Attendance/, 'Past meetings');
  await show('attendance-recent', 'Past meetings');

  await press('Close', 'Back', /^Groups/);
  await show('groups', 'Friday youth');
  await press(/^Tuesday evening/);
  await show('group', 'Amara Eze');
  await press(/Joel Haddad/);
  await show('group-member', 'See progress');
  await press('Close', 'Add people');
  await page.getByRole('checkbox', { name: 'Mei Lin' }).click();
  await show('group-add-people', 'Added');
  await press('Done', 'Invite');
  await show('group-invite', 'Invite code');
});

scene('a learner on a pathway', async ({ page, world, capture }) => {
  const show = viewer(page, capture);
  const { church, admin, foundations, ruth } = await startWalking(world);
  await admin.put(`/churches/${church.id}/notice`, { text: 'Baptisms are on Easter Sunday. Bring a towel!' });
  await assign(church, await church.course({ title: 'Faith at Home', topic: 'family' }), {
    audience: 'optional',
  });
  const leading = await church.course({ title: 'Leading a Small Group', topic: 'leadership' });
  await assign(church, leading, { audience: 'everyone', dueOn: '2025-12-01' });
  await openAs(page, ruth);
  await show('home-pathway', 'Your pathway');
  await show('home-assignments', 'Faith at Home');
  await button(page, /Foundations of Faith/)
    .first()
    .click();
  await expect(button(page, 'Review')).toBeVisible();
  await page.goto(`/course/${foundations.id}/finished`);
  await show('celebration-next-step', 'Go to the next course');
});

scene(
  'pathways and groups when empty, offline, and with long names in large text',
  async ({ page, world, capture }) => {
    const show = viewer(page, capture);
    const church = await world.church();
    await openAs(page, church.admin, '/groups');
    await show('groups-empty', 'No groups yet');
    await page.goto('/attendance');
    await show('attendance-empty', 'No published course yet');
    await page.goto('/pathways/new');
    await button(page, 'Save').click();
    await page.context().setOffline(true);
    await expect(text(page, "You're offline")).toBeVisible();
    await show('pathway-editor-offline', 'Pathway name is required.');
    await page.context().setOffline(false);

    const long = 'Wednesday morning fellowship of the Northumberland and Tyneside congregations'.padEnd(
      80,
      '!',
    );
    const group = await makeGroup(church, long, { leaders: [church.admin] });
    const pathway = await makePathway(church, [await church.course(), long], {
      title: long,
      ...forGroups(group),
    });
    await setTextSize(page, 200);
    await page.goto(`/groups/${group.id}`);
    await show('group-large-text', 'Add people');
    await page.goto(`/pathways/${pathway.id}`);
    await show('pathway-large-text', 'Foundations of Faith');
    await page.goto('/');
    await show('home-pathway-large-text', /Next step/);
  },
);

scene('two leaders at once', async ({ page, world, capture }) => {
  const { church, admin, foundations } = await startGroups(world);
  const pathway = await makePathway(church, [foundations, 'Baptised']);
  await openAs(page, admin, `/pathways/${pathway.id}/edit`);
  await button(page, /^Everyone/).click();
  await page.getByRole('radio', { name: 'Chosen groups' }).click();
  await page.getByRole('checkbox', { name: 'Friday youth' }).click();
  await button(page, 'Done').click();
  await capture('pathway-narrowed');
  await admin.patch(`/pathways/${pathway.id}`, { title: 'Next steps' });
  await button(page, 'Save').click();
  await expect(button(page, 'Keep mine')).toBeVisible();
  await capture('pathway-conflict');

  await page.goto('/notice');
  await page.getByLabel('What should everyone know?').fill('Lunch follows the service.');
  await admin.put(`/churches/${church.id}/notice`, { text: 'No service tonight.' });
  await page.reload();
  await expect(text(page, 'No service tonight.')).toBeVisible();
  await capture('notice-overtaken');
});
