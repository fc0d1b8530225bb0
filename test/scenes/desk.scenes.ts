import { button, expect, openAs, tab, text } from '../support/browser';
import { makePathway, startGroups } from '../support/groups';
import { TEST } from '../support/questions';
import { scene } from '../support/scenes';

scene('screens that have two columns at a desk', async ({ page, world, capture }) => {
  const { church, admin, foundations, tuesday } = await startGroups(world);
  const pathway = await makePathway(church, [foundations, 'Baptised']);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, admin, `/pathways/${pathway.id}`);
  await expect(button(page, /^Mei Lin/)).toBeVisible();
  await capture('desk-pathway');
  await page.goto(`/groups/${tuesday.id}`);
  await expect(text(page, 'Ruth Adeyemi')).toBeVisible();
  await capture('desk-group');
  await page.goto(`/course/${foundations.id}`);
  await expect(text(page, 'Lesson 2')).toBeVisible();
  await capture('desk-course');
  await page.goto('/profile');
  await button(page, 'Privacy').click();
  await expect(text(page, 'What you study is personal')).toBeVisible();
  await expect(tab(page, 'Profile')).toBeVisible();
  await capture('desk-privacy');
});

scene('writing at a desk', async ({ page, world, capture }) => {
  const church = await world.church();
  const { id, lessons } = await church.course({ lessons: [TEST] });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, church.admin, `/editor/${id}/lesson/${lessons[0].id}`);
  await button(page, 'More tools').click();
  await button(page, 'Add a table').click();
  await capture('desk-lesson-tools');
  await button(page, 'Test, 3 questions').click();
  await button(page, /How many adults/).click();
  await capture('desk-questions');
});
