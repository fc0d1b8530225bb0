import { button, expect, openAs, tab, test, text } from '../support/browser';
import { chooseFile, fileFrom, lessonText, rewrite, titleField } from '../support/editor';

async function openCourse(page, world, lessons = 2) {
  const church = await world.church();
  const course = await church.course({ lessons });
  await openAs(page, church.admin, `/editor/${course.id}`);
  await expect(button(page, 'Add lesson')).toBeVisible();
  return { church, admin: church.admin, course, stored: () => church.admin.get(`/courses/${course.id}`) };
}

test('a forgotten tap on Public is asked about, and a failed or interrupted cover is never “saved”', async ({
  page,
  world,
}) => {
  const { stored } = await openCourse(page, world);
  await tab(page, 'Visibility').click();
  await page.getByRole('radio', { name: /^Public/ }).click();
  await page.reload();
  await titleField(page).fill('First Steps');
  await button(page, 'Save').click();
  await expect(text(page, 'Make “First Steps” public?')).toBeVisible();
  for (const name of ['Cancel', 'Discard', 'Discard changes']) await button(page, name).click();
  expect((await stored()).visibility).toBe('church');

  const uploads = [];
  await page.route('**/api/media', (route) => void uploads.push(route));
  await chooseFile(page, button(page, 'Add cover'), await fileFrom('image.jpg'));
  await tab(page, 'Visibility').click();
  await expect.poll(() => uploads).toHaveLength(1);
  await uploads[0].abort();
  await expect(text(page, 'An upload failed')).toBeVisible();
  await button(page, 'Retry').click();
  await expect.poll(() => uploads).toHaveLength(2);
  await page.reload();
  await expect(text(page, 'image.jpg wasn’t uploaded')).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(text(page, 'All changes saved')).toBeVisible();
});

test('moving and deleting warn of what another leader has just done', async ({ page, world }) => {
  const { admin, course, stored } = await openCourse(page, world, 3);
  const [a, b, c] = course.lessons.map(({ id }) => id);
  await button(page, 'Options for Lesson 3').click();
  await admin.put(`/courses/${course.id}/lesson-order`, { lessonIds: [b, a, c] });
  await admin.patch(`/lessons/${c}`, { bodyHtml: '<p>An evening’s work.</p>' });
  await button(page, 'Move up').click();
  await expect(text(page, /^Someone else has just moved/)).toBeVisible();
  for (const name of ['Delete lesson', 'Delete']) await button(page, name).click();
  await expect(text(page, /^Someone has just changed this lesson/)).toBeVisible();
  await button(page, 'Cancel').click();

  await tab(page, 'Details').click();
  await button(page, 'Delete course').click();
  const added = await admin.post(`/courses/${course.id}/lessons`, { title: 'Added' });
  await button(page, 'Delete').click();
  await expect(text(page, /^Someone has just worked on this course/)).toBeVisible();
  expect((await stored()).lessons.map(({ id }) => id)).toEqual([b, a, c, added.id]);
});

test('a missing space makes no link, and a conflict shows what the other took out', async ({
  page,
  world,
}) => {
  const { admin, course } = await openCourse(page, world, [{ bodyHtml: '<p>Ask.</p><p>Seek.</p>' }]);
  await button(page, /^Lesson 1/).click();
  await lessonText(page).click();
  await page.keyboard.press('ControlOrMeta+End');
  await page.keyboard.type('\nGod is love.So we read example.org today');
  await expect(lessonText(page).locator('a')).toHaveText(['example.org']);

  await admin.patch(`/lessons/${course.lessons[0].id}`, { bodyHtml: '<p>Ask.</p><p>Knock.</p>' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(/Their changes.*Knock\.Taken outSeek\.Your changes/);
});

test('the drafts of two tabs outlast each other and their course', async ({ page, context, world }) => {
  const { church, admin, course } = await openCourse(page, world);
  const prayer = await church.course({ title: 'Prayer', lessons: 1 });
  await button(page, 'Add lesson').click();
  await expect(titleField(page)).toBeVisible();
  const other = await context.newPage();
  await other.goto(page.url());
  await titleField(other).fill('On fasting');
  await other.close();
  await titleField(page).fill('On giving');
  await rewrite(page, 'Give gladly.');
  await admin.delete(`/courses/${course.id}`);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/profile');
  await button(page, /^Unsaved work.*2 drafts/).click();
  await expect(button(page, /^On fasting/)).toBeVisible();
  await button(page, /^On giving/).click();
  await expect(text(page, 'Give gladly.')).toBeVisible();

  await page.unrouteAll();
  for (const name of ['Add to another course', /^Prayer/, 'Save']) await button(page, name).click();
  await expect(text(page, 'Lesson saved')).toBeVisible();
  expect((await admin.get(`/courses/${prayer.id}`)).lessons[1].title).toBe('On giving');
});
