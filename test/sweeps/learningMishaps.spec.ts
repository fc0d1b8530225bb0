import { button, expect, openAs, tab, test, text } from '../support/browser';
import { finish } from '../support/groups';
import { longText } from '../support/learner';
import { expectFilesOnDevice, lessonText, markComplete, scrollTextTo } from '../support/player';

const cutOff = (page) => page.route('**/api/**', (route) => route.abort());

async function enroll(world, lessons) {
  const church = await world.church();
  const [course, ruth] = [await church.course({ lessons }), await church.member()];
  await ruth.enroll(course);
  return { church, course, ruth };
}

test('scrolling a video’s notes offline leaves another device’s place alone, and hints say what is left', async ({
  page,
  world,
}) => {
  const { course, ruth } = await enroll(world, [{ file: 'video-100s.mp4', bodyHtml: longText(40) }, {}]);
  await openAs(page, ruth);
  await expectFilesOnDevice(page, ruth, 2);
  await cutOff(page);
  await ruth.stopAt(course.lessons[0], 63);

  await button(page, 'Resume').click();
  await expect(text(page, 'Watch 90 more seconds · Or read the notes to the end')).toBeVisible();
  await expect(lessonText(page).getByText('A gift first')).toBeVisible();
  await scrollTextTo(page, 0.5);
  await expect(lessonText(page).getByText('A gift first')).not.toBeInViewport();
  await page.unrouteAll();
  await button(page, 'Next').click();
  const place = async () => (await ruth.get(`/courses/${course.id}`)).lessons[0];
  await expect.poll(async () => (await place()).scrollRatio).toBeGreaterThan(0);
  expect((await place()).positionSec).toBe(63);
});

test('on a PDF’s last page, all that is asked for is its end', async ({ page, world }) => {
  const { course, ruth } = await enroll(world, [{ file: 'one-page.pdf' }]);
  await page.setViewportSize({ width: 700, height: 500 });
  await openAs(page, ruth, `/course/${course.id}/lesson/${course.lessons[0].id}`);
  await expect(text(page, /^Scroll to the end of this page/)).toBeVisible();
});

test('offline, courses stay on Home in another church and once finished, and open from Downloads', async ({
  page,
  world,
}) => {
  const { course, ruth } = await enroll(world, [{ file: 'image.jpg' }]);
  await ruth.post('/churches/join', { code: (await world.church('Hillside Fellowship')).inviteCode });
  await openAs(page, ruth, `/course/${course.id}`);
  for (const name of [/^Download · /, 'Download']) await button(page, name).click();
  await expect(text(page, /^Downloaded · /)).toBeVisible();
  await cutOff(page);

  await page.goto('/');
  await button(page, /Switch church/).click();
  await page.getByRole('radio', { checked: false }).click();
  await button(page, 'Resume').click();
  await markComplete(page).click();
  await expect(page).toHaveURL(/finished/);
  await page.goto('/');
  await button(page, /^Foundations of Faith.*Review/).click();
  await expect(button(page, 'Review')).toBeVisible();

  await page.goto('/downloads');
  for (const name of [/Foundations of Faith/, 'Open course']) await button(page, name).click();
  await expect(button(page, 'Review')).toBeVisible();
});

test('a long course’s outline is kept in a file, and opens offline', async ({ page, world }) => {
  const { course, ruth } = await enroll(world, 50);
  await openAs(page, ruth);
  await expectFilesOnDevice(page, ruth, 51);
  await cutOff(page);
  await page.goto(`/course/${course.id}/lesson/${course.lessons[49].id}`);
  await expect(lessonText(page).getByText('Grace comes first.')).toBeVisible();
});

test('after leaving a church, Home offers none of its finished courses', async ({ page, world }) => {
  const { course, ruth } = await enroll(world, 1);
  await finish(ruth, course);
  await openAs(page, ruth);
  await expect(button(page, /^Foundations of Faith/)).toBeVisible();
  await tab(page, 'Profile').click();
  await button(page, 'Leave Riverside Chapel').click();
  await button(page.getByRole('dialog'), /^Leave/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await tab(page, 'Home').click();
  await expect(button(page, 'Browse the marketplace')).toBeVisible();
  await expect(button(page, /^Foundations of Faith/)).toBeHidden();
});
