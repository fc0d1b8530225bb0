import { button, expect, openAs, setTextSize, test, text } from '../support/browser';
import { longText } from '../support/learner';
import {
  completeAndGoOn,
  lessonFrame,
  lessonText,
  markComplete,
  playhead,
  playUntil,
  scrollTextTo,
} from '../support/player';

async function enrolledIn(world, lessons) {
  const church = await world.church();
  const [course, ruth] = await Promise.all([church.course({ lessons }), church.member()]);
  await ruth.enroll(course);
  return {
    ruth,
    lessons: course.lessons,
    pathOf: (index) => `/course/${course.id}/lesson/${course.lessons[index].id}`,
    onServer: async (index) => (await ruth.get(`/courses/${course.id}`)).lessons[index],
  };
}

test('a video unlocks by what has played across restarts, and not by dragging', async ({ page, world }) => {
  const { ruth, pathOf } = await enrolledIn(world, [{ file: 'video-100s.mp4', durationSec: 100 }]);
  await openAs(page, ruth, pathOf(0));
  const slider = page.getByRole('slider');
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 10 + (width - 20) * 0.955, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect.poll(() => playhead(page)).toBe(95);
  await expect(text(page, 'Watch 90 more seconds to complete this lesson')).toBeVisible();

  await slider.press('Home');
  await playUntil(page, 50);
  await expect(markComplete(page)).toBeDisabled();
  await page.reload();
  await expect.poll(() => playhead(page)).toBeGreaterThanOrEqual(50);
  await playUntil(page, 91);
  await expect(markComplete(page)).toBeEnabled();
  await page.reload();
  await expect(markComplete(page)).toBeEnabled();
  await button(page, 'Full screen').click();
  await expect(page.locator('video:fullscreen')).toHaveAttribute('controls');
});

test('a place past the end of a replaced file starts from the beginning', async ({ page, world }) => {
  const { ruth, lessons, pathOf } = await enrolledIn(world, [
    { file: 'audio-4s.mp3' },
    { file: 'one-page.pdf' },
  ]);
  for (const lesson of lessons) await ruth.stopAt(lesson, 250, { page: 12 });
  await openAs(page, ruth, pathOf(0));
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:00 of 0:04');
  await button(page, 'Play').click();
  await completeAndGoOn(page);
  await expect(text(page, 'Page 1 of 1')).toBeVisible();
});

test('one line of text on a tablet, an image alone and a one-page PDF can each be completed', async ({
  page,
  world,
}) => {
  const { ruth, pathOf } = await enrolledIn(world, [
    {},
    { file: 'image.png', bodyHtml: '' },
    { file: 'one-page.pdf', bodyHtml: '' },
  ]);
  await page.setViewportSize({ width: 820, height: 1180 });
  await openAs(page, ruth, pathOf(0));
  await completeAndGoOn(page);
  await expect(button(page, /Completed Lesson 1/)).toBeVisible();

  await button(page, 'Enlarge the picture').click();
  await button(page, 'Zoom in').click();
  await expect
    .poll(async () => (await page.getByRole('dialog').locator('img').boundingBox()).width)
    .toBe(820 * 1.75);
  await page.keyboard.press('Escape');
  await completeAndGoOn(page);
  await markComplete(page).click();
  await expect.poll(ruth.points).toBe(80);
});

test('text and PDF resume at their place on another device, and links open outside the lesson', async ({
  page,
  context,
  browser,
  world,
}) => {
  const bodyHtml = `<p><a href="${world.origin}/api/health">Further reading</a></p>${'<p>Amen.</p>'.repeat(40)}${longText(60)}`;
  const { ruth, pathOf, onServer } = await enrolledIn(world, [{ bodyHtml }, { file: 'forty-pages.pdf' }]);
  await openAs(page, ruth, pathOf(0));
  const [outside] = await Promise.all([
    context.waitForEvent('page'),
    lessonText(page).getByText('Further reading').click(),
  ]);
  await expect(outside).toHaveURL(/health/);
  await outside.close();

  await lessonText(page)
    .getByText('Part 36.')
    .evaluate((part) => part.scrollIntoView());
  await expect(markComplete(page)).toBeDisabled();
  await button(page, 'Next').click();
  for (let turns = 0; turns < 2; turns++) await button(page, 'Next page').click();
  await expect(page.locator('.pdf-text')).toHaveText(/Reading plan, day 3/);
  await button(page, 'Close lesson').click();
  await expect.poll(async () => (await onServer(1)).page).toBe(3);

  const tablet = await (await browser.newContext({ viewport: { width: 820, height: 1180 } })).newPage();
  await openAs(tablet, ruth);
  await button(tablet, 'Resume').click();
  const paragraphsOff = () =>
    lessonText(tablet)
      .getByText('Part 36.')
      .evaluate((part) => Math.abs(part.getBoundingClientRect().top) / part.offsetHeight);
  await expect.poll(paragraphsOff).toBeLessThan(1);
  await button(tablet, 'Text size and page').click();
  for (let steps = 0; steps < 5; steps++) await button(tablet, 'Larger text').click();
  await tablet.getByRole('radio', { name: 'Sepia' }).click();
  await button(tablet, 'Close').click();
  await expect(lessonText(tablet).locator('html')).toHaveCSS('background-color', 'rgb(248, 241, 224)');
  await expect.poll(paragraphsOff).toBeLessThan(1);
  // As in Safari, which doesn't hold a page's place by itself.
  await lessonText(tablet)
    .locator('body')
    .evaluate((body) => (body.style.overflowAnchor = 'none'));
  await tablet.setViewportSize({ width: 1180, height: 820 });
  await expect.poll(paragraphsOff).toBeLessThan(1);
  await scrollTextTo(tablet, 1);
  await completeAndGoOn(tablet);
  await expect(text(tablet, 'Page 3 of 40')).toBeVisible();
  await expect(markComplete(tablet)).toBeDisabled();
  await tablet.context().close();
});

test('at 200% text on a screen 320 wide, the body scales and "Mark complete" can be reached', async ({
  page,
  world,
}) => {
  const { ruth, pathOf } = await enrolledIn(world, [{ bodyHtml: longText(3) }]);
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextSize(page, 200);
  await openAs(page, ruth, pathOf(0));
  await expect(lessonText(page).getByText('Part 1.')).toHaveCSS('font-size', '36px');
  await scrollTextTo(page, 1);
  await expect(markComplete(page)).toBeEnabled();
  await expect(markComplete(page)).toBeInViewport({ ratio: 1 });
  await markComplete(page).click();
  await expect.poll(ruth.points).toBe(60);
});

test('at 200% text on a screen 320 wide, a recording folds away for reading and plays on', async ({
  page,
  world,
}) => {
  const { ruth, pathOf } = await enrolledIn(world, [{ file: 'video-100s.mp4', bodyHtml: longText(5) }, {}]);
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextSize(page, 200);
  await openAs(page, ruth, pathOf(0));
  await button(page, 'Play').click();
  await button(page, 'Make room to read').click();
  expect((await page.locator('iframe').boundingBox()).height).toBeGreaterThan(320);
  await expect.poll(() => playhead(page)).toBeGreaterThan(1);
  await button(page, 'Show the video').click();
  await button(page, 'Next').click();
  await expect(text(page, '2 of 2')).toBeVisible();
});

test('audio leaves a phone’s screen to the text, and plays on as the phone is turned', async ({
  page,
  world,
}) => {
  const { ruth, pathOf } = await enrolledIn(world, [{ file: 'audio-4s.mp3', bodyHtml: longText(30) }]);
  await openAs(page, ruth, pathOf(0));
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:00 of 0:04');
  expect((await lessonFrame(page).boundingBox()).y).toBeLessThan(170);
  await button(page, 'Play').click();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(markComplete(page)).toBeEnabled();
});

test('a picture scrolls away with its text, enlarges, and is resumed past', async ({ page, world }) => {
  const { ruth, pathOf, onServer } = await enrolledIn(world, [{ file: 'image.png', bodyHtml: longText(40) }]);
  await openAs(page, ruth, pathOf(0));
  const picture = lessonText(page).getByRole('img', { name: 'Lesson 1' });
  await expect(picture).toHaveAttribute('data-state', 'shown');
  await lessonFrame(page).click({ position: { x: 190, y: 200 } });
  await button(page, 'Zoom in').click();
  await button(page, 'Close').click();

  const part = lessonText(page).getByText('Part 20.');
  await part.evaluate((words) => words.scrollIntoView());
  await expect(picture).not.toBeInViewport();
  await button(page, 'Close lesson').click();
  await expect.poll(async () => (await onServer(0)).scrollRatio).toBeGreaterThan(0);
  await page.goto(pathOf(0));
  await expect(picture).toHaveAttribute('data-state', 'shown');
  await expect(part).toBeInViewport();
  await expect(markComplete(page)).toBeDisabled();
  await scrollTextTo(page, 1);
  await expect(markComplete(page)).toBeEnabled();
});

test('a double tap on "Mark complete" stays on its lesson', async ({ page, world }) => {
  const { ruth, pathOf } = await enrolledIn(world, [{}, {}]);
  await openAs(page, ruth, pathOf(0));
  await markComplete(page).dblclick({ delay: 60 });
  await expect.poll(ruth.points).toBe(10);
  await expect(text(page, '1 of 2')).toBeVisible();
});
