import { button, expect, openAs, tab, text } from '../support/browser';
import { chooseFile, fileFrom, rewrite } from '../support/editor';
import { assign, finish, forGroups, startGroups } from '../support/groups';
import { scene } from '../support/scenes';
import { trackingAs } from '../support/tracking';

scene('writing that goes wrong', async ({ page, world, capture }) => {
  const church = await world.church();
  const course = await church.course({ lessons: [{ title: 'Learning to pray' }] });
  await openAs(page, church.admin, '/editor/drafts');
  await expect(text(page, 'Nothing is waiting to be saved')).toBeVisible();
  await capture('drafts-empty');

  await page.goto(`/editor/${course.id}`);
  await page.route('**/api/media', (route) => route.abort());
  await tab(page, 'Details').click();
  await chooseFile(page, button(page, 'Add cover'), await fileFrom('image.jpg'));
  await tab(page, 'Visibility').click();
  await page.getByRole('radio', { name: /^Public/ }).click();
  await button(page, 'Save').click();
  await capture('editor-visibility-question');
  await button(page, 'Cancel').click();

  await page.goto(`/editor/${course.id}/lesson/${course.lessons[0].id}`);
  await rewrite(page, 'Begin with five quiet minutes.');
  await church.admin.patch(`/lessons/${course.lessons[0].id}`, { bodyHtml: '' });
  await button(page, 'Save').click();
  await expect(button(page, 'Keep mine')).toBeVisible();
  await capture('editor-conflict-deleted');

  await church.admin.delete(`/courses/${course.id}`);
  await page.goto('/editor/drafts');
  await button(page, /^Learning to pray/).click();
  await expect(button(page, 'Add to another course')).toBeVisible();
  await capture('drafts-stranded');
});

scene('what a leader is told before acting', async ({ page, world, capture }) => {
  const { church, admin, foundations, baptism, ruth, tuesday } = await startGroups(world);
  await finish(ruth, foundations);
  await ruth.patch('/me', { displayName: 'Ruth Adeyemi-Cole' });
  await trackingAs(admin, church).followUp(ruth, {
    checkAgainOn: new Date(Date.now() + 5e8).toISOString().slice(0, 10),
  });
  for (const course of [foundations, baptism]) await assign(church, course, forGroups(tuesday));
  await admin.put(`/churches/${church.id}/notice`, { text: 'Lunch on Sunday' });

  await openAs(page, admin, `/lead/members/${ruth.id}`);
  await button(page, 'Mark followed up').click();
  await page.getByRole('radio', { name: 'Pick a day' }).click();
  await capture('follow-up-reminder');
  await button(page, 'Close').click();
  await button(page, 'Correct the name').click();
  await expect(button(page, 'Correct it')).toBeVisible();
  await capture('certificate-correction');

  await page.goto('/notice');
  await button(page, 'Remove notice').click();
  await expect(button(page, 'Export CSV')).toBeVisible();
  await capture('notice-undo');
  await button(page, 'Export CSV').click();
  await expect(text(page, /^3 members have no row/)).toBeVisible();
  await capture('export-without-rows');
});
