import { writeFile } from 'node:fs/promises';
import { MEGABYTE } from '@pathlamp/domain/media';
import { button, expect, openAs, tab, test, text } from '../support/browser';
import {
  attach,
  chooseFile,
  fileFrom,
  lessonText,
  paste,
  rewrite,
  saveLesson,
  titleField,
} from '../support/editor';
import { receiveFile } from '../support/exports';
import { koreanPdf, mp3Frames } from '../support/madeMedia';
import { drawing, richLesson } from '../support/material';
import { wordListItem } from '../support/pastes';
import { markComplete } from '../support/player';
import { formWith, sampleFile } from '../support/world';

async function editLesson(page, world, lessonFor = async (_author) => ({ title: 'Prayer', bodyHtml: '' })) {
  const church = await world.church();
  const course = await church.course({ lessons: [await lessonFor(church.admin)] });
  const [lesson] = course.lessons;
  await openAs(page, church.admin, `/editor/${course.id}/lesson/${lesson.id}`);
  await expect(lessonText(page)).toBeVisible();
  return { church, course, lesson, stored: () => church.admin.get(`/lessons/${lesson.id}`) };
}

async function openLessonOf(page, world, file) {
  const ruth = await world.person();
  const { key } = await ruth.post('/media', formWith(file, 'file'));
  const course = await world.course(ruth, { lessons: [{ mediaKey: key }, {}] });
  await ruth.enroll(course);
  await openAs(page, ruth, `/course/${course.id}/lesson/${course.lessons[0].id}`);
}

test('a paste keeps its outline, table and pictures, and Markdown is formatted', async ({ page, world }) => {
  const { stored } = await editLesson(page, world);
  await paste(page, '', { 'text/plain': '### Ask\n\n- **Now**\n- Later' });
  await expect(lessonText(page).locator('h3 + ul strong')).toHaveText('Now');
  await rewrite(page, '');

  const picture = await drawing();
  const pictures = `<img src="data:image/jpeg;base64,${picture.toString('base64')}"><img src="file:///clip_image001.jpg">`;
  const rtf = `{\\pict\\jpegblip\\bliptag1{\\*\\blipuid ${'0'.repeat(32)}}${picture.toString('hex')}}`;
  await paste(
    page,
    `${wordListItem('II.', 1, 'On <s>Monday</s>')}<table><tr><td></td><td>A</td></tr></table>${pictures}<p>Amen</p>`,
    { 'text/rtf': rtf },
  );
  await expect(lessonText(page).locator('img[src^="data:image/jpeg"]')).toHaveCount(2);
  await expect(lessonText(page).locator('ol')).toHaveCSS('list-style-type', 'upper-roman');
  await paste(page, '<p>.<img src="https://example.org/seen.png"></p>');
  await expect(text(page, /^Some pictures didn’t come/)).toBeVisible();
  await saveLesson(page);
  expect((await stored()).bodyHtml.replace(/<img [^>]*>/g, '<img>')).toBe(
    '<ol start="2" type="I"><li><p>On <s>Monday</s></p></li></ol><table><tbody><tr><td></td><td><p>A</p></td></tr></tbody></table><img><img><p>Amen.</p>',
  );
});

test('editing a text loses none of what it had', async ({ page, world }) => {
  const { lesson, stored } = await editLesson(page, world, richLesson);
  await lessonText(page).getByText('Thought 40.').click();
  await page.keyboard.press('ControlOrMeta+End');
  await page.keyboard.type(' Amen');
  await saveLesson(page);
  const bare = (html) => html.replace(/<\/?p>| Amen/g, '');
  expect(await stored()).toMatchObject({ version: 2, handouts: lesson.handouts });
  expect(bare((await stored()).bodyHtml)).toBe(bare(lesson.bodyHtml));
});

test('at a desk, an author adds a picture, a table and a handout, and goes from lesson to lesson', async ({
  page,
  world,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const { stored } = await editLesson(page, world);
  await chooseFile(page, button(page, 'Add a picture'), await fileFrom('image.jpg'));
  await page.getByRole('textbox', { name: 'Describe the picture' }).pressSequentially('A map\n');
  await button(page, 'More tools').click();
  await button(page, 'Add a table').click();
  await page.keyboard.type('Day');
  await button(page, 'Add column').click();
  await button(page, /^Add a handout/).click();
  await chooseFile(
    page,
    button(page.getByRole('dialog'), /^PDF/),
    await fileFrom('one-page.pdf', { name: 'Notes.pdf' }),
  );
  await expect(button(page, 'Remove Notes')).toBeVisible();
  await button(page, 'Save and add another').click();
  await expect(titleField(page)).toHaveValue('');
  expect(await stored()).toMatchObject({
    bodyHtml: expect.stringMatching(
      /^<img [^>]*alt="A map"[^>]*><table><tbody><tr><th><p>Day<\/p><\/th><th><\/th><th><\/th><\/tr>/,
    ),
    handouts: [{ name: 'Notes' }],
  });

  await titleField(page).fill('Fasting');
  const outline = page.getByRole('navigation', { name: 'Lessons in this course' });
  await button(outline, /Prayer/).click();
  await expect(titleField(page)).toHaveValue('Prayer');
  await button(outline, /^Fasting/).click();
  await expect(titleField(page)).toHaveValue('Fasting');
});

test('a course gets a drawn cover, is duplicated with a duplicated lesson, and moves to a church', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const course = await world.course(church.admin, { visibility: 'draft' });
  await openAs(page, church.admin, `/editor/${course.id}`);
  await button(page, 'Options for Lesson 1').click();
  await button(page, 'Duplicate lesson').click();
  await expect(text(page, 'Lesson 1 (copy)')).toBeVisible();
  await tab(page, 'Details').click();
  await button(page, 'Gallery').click();
  await button(page, 'A lighthouse').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Course saved')).toBeVisible();
  await button(page, /^Duplicate course/).click();
  await expect(page.getByRole('heading', { name: 'Foundations of Faith (copy)' })).toBeVisible();
  await tab(page, 'Details').click();
  await button(page, 'Move to Riverside Chapel').click();
  await button(page, 'Move course').click();
  await expect(text(page, 'Course moved to Riverside Chapel')).toBeVisible();
  expect((await church.admin.get(`/editor/courses?churchId=${church.id}`)).items).toMatchObject([
    { lessonCount: 3, coverKey: expect.stringMatching(/jpg$/) },
  ]);
});

test('a recording over the limit is shrunk for speech, which can be cancelled', async ({ page, world }) => {
  test.slow();
  const { stored } = await editLesson(page, world);
  const sermon = test.info().outputPath('Sermon.mp3');
  await writeFile(sermon, mp3Frames(25_266, 320));
  await attach(page, 'Audio', sermon);
  await button(page, 'Shrink for speech').click();
  await button(page, 'Cancel shrinking').click();
  await attach(page, 'Audio', sermon);
  await button(page, 'Shrink for speech').click();
  await expect(text(page, /^Shrinking for speech · [1-9]/)).toBeVisible();
  await expect(button(page, /^Sermon.mp3/)).toBeVisible({ timeout: 120_000 });
  await saveLesson(page);
  const { durationSec, mediaBytes } = await stored();
  expect([durationSec, Math.round(mediaBytes / MEGABYTE)]).toEqual([660, 5]);
});

test('an MP3 whose length the browser overrates unlocks once it has played', async ({ page, world }) => {
  await openLessonOf(page, world, Buffer.concat([mp3Frames(100, 32), mp3Frames(140, 320)]));
  await button(page, 'Play').click();
  await expect(markComplete(page)).toBeEnabled();
});

test('a learner whose browser lacks a video’s codec is told, and can save the file', async ({
  page,
  world,
}) => {
  const video = Buffer.from(
    (await sampleFile('../../dev/sample/media/one-story.mp4')).toString('latin1').replace(/avc[1C]/g, 'none'),
    'latin1',
  );
  await openLessonOf(page, world, video);
  await expect(text(page, /can’t show this video’s picture/)).toBeVisible();
  expect((await receiveFile(page, () => button(page, 'Save the file').click())).name).toBe('Lesson 1.mp4');
  await expect(markComplete(page)).toBeEnabled();
});

test('a PDF’s text can be selected, its links open, and keys turn its pages', async ({
  page,
  context,
  world,
}) => {
  const link = `${world.origin}/api/health`;
  await openLessonOf(page, world, koreanPdf({ link }));
  await text(page, '은혜').dblclick();
  expect(await page.evaluate(() => String(getSelection()))).toBe('은혜');
  const [opened] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: 'Our site' }).click(),
  ]);
  await expect(opened).toHaveURL(link);
  await opened.close();
  await page.getByRole('link', { name: 'Read on' }).click();
  await expect(text(page, 'The end')).toBeVisible();
  await page.keyboard.press('Home');
  await expect(text(page, 'Page 1 of 2')).toBeVisible();
});

test('the keyboard alone scrolls a wide table in the editor, and leaves it', async ({ page, world }) => {
  await editLesson(page, world, richLesson);
  const headers = lessonText(page).locator('th');
  await headers.first().click();
  await expect(headers.last()).not.toBeInViewport();
  for (let left = await headers.count(); left > 1; left--) await page.keyboard.press('Tab', { delay: 50 });
  await expect(headers.last()).toBeInViewport();
  for (let line = 0; line < 8; line++) await page.keyboard.press('ArrowDown', { delay: 50 });
  await page.keyboard.type('Selah');
  await expect(lessonText(page)).toContainText('Selah');
  await expect(lessonText(page).locator('table')).not.toContainText('Selah');
});

test('a paste from Word with typed numbers is not taken for Markdown', async ({ page, world }) => {
  await editLesson(page, world);
  await paste(
    page,
    '<p class=MsoNormal>1. The <span style="font-variant:small-caps">Lord</span></p><p class=MsoNormal>2. Pray</p>',
    { 'text/plain': '1. The Lord\n2. Pray' },
  );
  await expect(lessonText(page).locator('p')).toHaveText(['1. The LORD', '2. Pray']);
});
