import { button, expect, openAs, setTextSize, tab, text } from '../support/browser';
import { attach, fileFrom, lessonText, titleField, uploadReaches } from '../support/editor';
import { startLearner } from '../support/learner';
import { scene } from '../support/scenes';
import { THROUGH_UPLINK } from '../support/uplink';

scene.extend(THROUGH_UPLINK)('a first course', async ({ page, world, uplink, capture }) => {
  await openAs(page, (await world.church()).admin, '/editor');
  await expect(text(page, 'Write your first course')).toBeVisible();
  await capture('editor-list-empty');
  await button(page, 'New course').click();
  await titleField(page).fill('Learning to Pray');
  await capture('editor-new-course');
  await button(page, 'Create').click();
  await expect(text(page, 'No lessons yet')).toBeVisible();
  await capture('editor-no-lessons');
  await button(page, 'Add lesson').click();
  await expect(lessonText(page)).toBeVisible();
  await capture('editor-new-lesson');
  await button(page, /^Add media/).click();
  await capture('editor-media-kinds');
  await button(page, 'Close').click();

  await titleField(page).fill('Why we pray');
  await button(page, 'Scripture quotation').click();
  await page.keyboard.insertText('“Lord, teach us to pray.”');
  uplink.allow(20_000_000);
  await attach(page, 'Video', await fileFrom('video-4s.mp4', { name: 'Sunday sermon.mp4', megabytes: 64 }));
  await uploadReaches(page, 25);
  await capture('editor-uploading');
  uplink.cut();
  await expect(text(page, "You're offline")).toBeVisible();
  await capture('editor-offline');
});

scene('a course that has learners', async ({ page, world, capture }) => {
  const { church, foundations } = await startLearner(world);
  await church.course({ title: 'Leading a Small Group', topic: 'leadership', visibility: 'draft' });
  await openAs(page, church.admin, `/editor?churchId=${church.id}`);
  await expect(text(page, /^Your uploads use/)).toBeVisible();
  await capture('editor-list');
  await button(page, /^Foundations of Faith/).click();
  await expect(button(page, 'Add lesson')).toBeVisible();
  await capture('editor-lessons');
  await button(page, 'Options for Reading the Bible').click();
  await capture('editor-lesson-options');
  await button(page, 'Delete lesson').click();
  await expect(text(page, /keeps the points/)).toBeVisible();
  await capture('editor-delete-lesson');
  await button(page, 'Cancel').click();
  await tab(page, 'Visibility').click();
  await page.getByRole('radio', { name: /^Public/ }).click();
  await capture('editor-visibility');

  await tab(page, 'Lessons').click();
  await button(page, /^Learning to pray/).click();
  await expect(lessonText(page)).toBeVisible();
  await capture('editor-lesson');
  await titleField(page).fill('Learning to pray each day');
  await button(page, 'Preview as a learner').click();
  await expect(page.frameLocator('iframe').locator('cite')).toBeVisible();
  await capture('editor-preview');
  await button(page, 'Close').click();
  await church.admin.patch(`/lessons/${foundations.lessons[2].id}`, {
    title: 'Teach us to pray',
    bodyHtml: '<p>Begin with five quiet minutes.</p>',
  });
  await button(page, 'Save').click();
  await expect(button(page, 'Keep mine')).toBeVisible();
  await capture('editor-conflict');
});

scene('a year of lessons with the longest titles, in large text', async ({ page, world, capture }) => {
  const title =
    'Walking Through the Whole Story of Scripture Together, from the Garden to the City, in a Single Year';
  const church = await world.church();
  const course = await church.course({ title, lessons: [{ title, file: 'image.jpg' }] });
  await world.sql(
    `INSERT INTO lessons (course_id, position, title, text_length, body_html)
     SELECT $1, day, 'Day ' || day, 0, '' FROM generate_series(2, 365) day`,
    [course.id],
  );
  await setTextSize(page, 200);
  await openAs(page, church.admin, `/editor/${course.id}`);
  await expect(text(page, '365 lessons')).toBeVisible();
  await capture('editor-lessons-large-text');
  expect(await page.getByTestId('drag-handle').count(), 'only rows near the screen are drawn').toBeLessThan(
    60,
  );
  await button(page, /^Walking Through/).click();
  await button(page, 'Link').click();
  await capture('editor-lesson-large-text');
});
