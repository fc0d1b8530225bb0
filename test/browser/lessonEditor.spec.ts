import { readdir } from 'node:fs/promises';
import { button, expect, openAs, test as base, text } from '../support/browser';
import { attach, fileFrom, lessonText, paste, rewrite, saveLesson, uploadReaches } from '../support/editor';
import { GOOGLE_DOCS_PASTE, GOOGLE_DOCS_TIDIED, SERMON_WORDS, WORD_PASTE } from '../support/pastes';
import { THROUGH_UPLINK } from '../support/uplink';

const test = base.extend(THROUGH_UPLINK);
const MEGABYTE = 1024 * 1024;

async function editLesson(page, world, bodyHtml = '') {
  const church = await world.church();
  const course = await church.course({ lessons: [{ title: 'Prayer', bodyHtml }, {}] });
  const address = `/lessons/${course.lessons[0].id}`;
  await openAs(page, church.admin, `/editor/${course.id}/lesson/${course.lessons[0].id}`);
  await lessonText(page).click();
  return { church, address, stored: () => church.admin.get(address) };
}

test('pastes from Google Docs and Word, and every tool, give what the learner will read', async ({
  page,
  world,
}) => {
  const { stored } = await editLesson(page, world);
  const { keyboard } = page;

  async function startAgain() {
    await button(page, /^Prayer/).click();
    await lessonText(page).click();
    await expect(text(page, 'All changes saved')).toBeVisible();
    await rewrite(page, '');
  }

  await paste(page, GOOGLE_DOCS_PASTE);
  await expect(lessonText(page).locator('strong')).toHaveText('listens');
  await saveLesson(page);
  expect((await stored()).bodyHtml).toBe(GOOGLE_DOCS_TIDIED);

  await startAgain();
  await paste(page, WORD_PASTE);
  await expect(lessonText(page).getByRole('listitem')).toHaveText(['Read', 'Pray']);
  await saveLesson(page);
  expect((await stored()).bodyHtml.match(/word\d+/g)).toEqual(SERMON_WORDS);

  await startAgain();
  await keyboard.press('ControlOrMeta+a');
  await button(page, 'Scripture quotation').click();
  await expect(lessonText(page).locator('blockquote cite')).toHaveCount(1);
  await keyboard.press('Backspace');
  await expect(lessonText(page).locator('blockquote')).toHaveCount(0);
  for (const [tool, typed] of [
    ['Heading', 'Ask\n'],
    ['Scripture quotation', 'Lord, teach us.\nLuke 11:1\n'],
    ['Numbered list', 'Sit\n\n'],
    ['Italic', 'Then'],
    ['Italic', ' '],
    ['Scripture quotation', 'go '],
    ['Scripture quotation', 'to '],
    ['Link', 'example.org\n'],
  ]) {
    await button(page, tool).click();
    await keyboard.type(typed);
  }
  await button(page, 'Undo').click();
  await expect(lessonText(page)).not.toContainText('example.org');
  await button(page, 'Redo').click();
  await button(page, 'Preview as a learner').click();
  await expect(page.frameLocator('iframe').locator('cite')).toHaveText('Luke 11:1');
  await button(page, 'Close').click();
  await saveLesson(page);
  expect((await stored()).bodyHtml).toBe(
    '<h2>Ask</h2><blockquote><p>Lord, teach us.</p><cite>Luke 11:1</cite></blockquote><ol><li><p>Sit</p></li></ol><p><em>Then</em> go to <a href="https://example.org">example.org</a></p>',
  );
});

test('an upload can be refused, cancelled, cut and slow, and the draft outlasts it all', async ({
  page,
  world,
  uplink,
}) => {
  await page.clock.install();
  const { church, stored } = await editLesson(page, world);
  await rewrite(page, 'Watch this first.');
  const uploads = () => world.sql('SELECT key FROM media WHERE owner_id = $1', [church.admin.id]);
  let sent = 0;
  page.on('request', (request) => (sent += Number(request.url().endsWith('/api/media'))));

  for (const [kind, sample, name, megabytes, message] of [
    ['Video', 'video-4s.mp4', 'long.mp4', 501, '500 MB'],
    ['PDF', 'one-page.pdf', 'long.pdf', 26, '25 MB'],
    ['Image', 'image.heic', 'photo.heic', 0, 'jpg, png, mp4'],
    ['Video', 'notes.txt', 'notes.mp4', 0, 'jpg, png, mp4'],
  ]) {
    await attach(page, kind, await fileFrom(sample, { name, megabytes }));
    await expect(page.getByRole('alert').filter({ hasText: name })).toContainText(message);
    await expect(button(page, 'Retry')).toBeHidden();
  }
  expect(sent, 'only the file whose bytes are wrong was sent').toBe(1);

  const halfWritten = () => readdir(`${world.environment.MEDIA_DIR}/incoming`);
  const video = await fileFrom('video-4s.mp4', { name: 'sermon.mp4', megabytes: 100 });
  uplink.allow(MEGABYTE);
  await attach(page, 'Video', video);
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await button(page, 'Cancel upload').click();

  await attach(page, 'Video', video);
  uplink.allow(50 * MEGABYTE);
  await uploadReaches(page, 30);
  await expect.poll(halfWritten).toHaveLength(1);
  uplink.cut();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect.poll(halfWritten).toEqual([]);
  expect(await uploads()).toEqual([]);

  uplink.allow(MEGABYTE);
  await button(page, 'Retry').click();
  for (const percent of [15, 35, 55, 75]) {
    await page.clock.fastForward(6000);
    uplink.allow(22 * MEGABYTE);
    await uploadReaches(page, percent);
  }
  uplink.allow(Infinity);
  await expect(button(page, /^sermon.mp4/)).toBeVisible();

  await attach(page, 'Video', await fileFrom('video-hevc.mov'));
  await expect(text(page, 'Some learners may not be able to play this')).toBeVisible();
  await expect.poll(uploads).toHaveLength(1);
  await page.reload();
  await saveLesson(page);
  expect(await stored()).toMatchObject({
    bodyHtml: '<p>Watch this first.</p>',
    mediaKey: (await uploads())[0].key,
  });
});

test('of two leaders editing one lesson, the second is told, keeps their text and chooses', async ({
  page,
  world,
}) => {
  const { church, address, stored } = await editLesson(page, world, '<p>First words.</p>');
  const peter = await church.member('Peter Novak', 'leader');

  async function clash(mine, theirs) {
    await rewrite(page, mine);
    await peter.patch(address, { bodyHtml: `<p>${theirs}</p>` });
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toContainText(
      new RegExp(`Someone else saved first.*${theirs}.*${mine}`),
    );
  }

  await clash('Grace wrote this', 'Peter wrote this');
  await page.reload();
  await expect(lessonText(page)).toHaveText('Grace wrote this');
  await button(page, 'Save').click();
  await button(page, 'Keep mine').click();
  await button(page, /^Prayer/).click();
  expect((await stored()).bodyHtml).toBe('<p>Grace wrote this</p>');

  await clash('Grace again', 'Peter again');
  await button(page, 'Keep theirs, discard mine').click();
  await expect(lessonText(page)).toHaveText('Peter again');
  await expect(button(page, 'Save')).toBeDisabled();

  await rewrite(page, 'Written as it was deleted');
  await peter.delete(address);
  await button(page, 'Save').click();
  await expect(text(page, /^Someone has deleted this lesson/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Prayer.*Not saved yet/).click();
  await expect(text(page, /^Someone has deleted this lesson/)).toBeVisible();
  await saveLesson(page);
  await button(page, /^Prayer.*Lesson 2/).click();
  await expect(lessonText(page)).toHaveText('Written as it was deleted');
});
