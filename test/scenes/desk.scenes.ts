import { button, expect, openAs, text } from '../support/browser';
import { makePathway, startGroups } from '../support/groups';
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
});
