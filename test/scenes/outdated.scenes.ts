import { button, expect, openAs, tab, text } from '../support/browser';
import { assign, forGroups, makePathway, startGroups } from '../support/groups';
import { scene } from '../support/scenes';

scene('what a leader could mistake', async ({ page, world, capture }) => {
  const { church, admin, foundations, baptism, tuesday } = await startGroups(world);
  const namesake = await church.member('Ruth Adeyemi');
  await namesake.put(`/churches/${church.id}/my-contact`, { sharesContact: true, phone: '+44 7700 900123' });
  await namesake.enroll(foundations);
  await assign(church, baptism, forGroups(tuesday));
  const pathway = await makePathway(church, [foundations, baptism], forGroups(tuesday));

  await openAs(page, admin, '/lead');
  await button(page, /^Church settings/).click();
  await button(page, new RegExp(`#${namesake.id.slice(0, 4).toUpperCase()}`)).click();
  await expect(text(page, /900123/)).toBeVisible();
  await capture('role-namesake');
  await button(page, 'Remove from church').click();
  await capture('remove-namesake');

  const json = { error: { code: 'unavailable', message: 'Try again soon.' } };
  await page.route('**/dashboard*', (route) =>
    route.fulfill({ status: 503, headers: { 'pathlamp-api': '1' }, json }),
  );
  await button(page, 'Remove').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
  await text(page, 'This couldn’t be refreshed').scrollIntoViewIfNeeded();
  await capture('lead-not-refreshed');

  await page.goto(`/pathways/${pathway.id}/edit`);
  await button(page, /^Tuesday evening/).click();
  await page.getByRole('radio', { name: /^Everyone/ }).click();
  await button(page, 'Done').click();
  await text(page, /^These courses stay with the audience/).scrollIntoViewIfNeeded();
  await capture('pathway-widened');
});

scene('a course in Downloads', async ({ page, world, capture }) => {
  const church = await world.church();
  const [course, ruth] = [await church.course({ lessons: [{ file: 'image.jpg' }] }), await church.member()];
  await ruth.enroll(course);
  await openAs(page, ruth, `/course/${course.id}`);
  for (const name of [/^Download · /, 'Download']) await button(page, name).click();
  await expect(text(page, /^Downloaded · /)).toBeVisible();
  await page.goto('/downloads');
  await button(page, /Foundations of Faith/).click();
  await expect(button(page, 'Open course')).toBeVisible();
  await capture('downloads-course');
});

scene('two leaders choose an audience', async ({ page, world, capture }) => {
  const { church, admin, baptism, tuesday } = await startGroups(world);
  await openAs(page, admin, `/editor/${baptism.id}`);
  await tab(page, 'Visibility').click();
  await button(page, /^Everyone/).click();
  await page.getByRole('radio', { name: /^Optional/ }).click();
  await assign(church, baptism, forGroups(tuesday));
  await button(page, 'Save assignment').click();
  await expect(text(page, /^It is now “Tuesday evening”/)).toBeInViewport();
  await capture('audience-changed-meanwhile');
});
