import { randomUUID } from 'node:crypto';
import { button, consent, expect, openAs, tab, test, text } from '../support/browser';
import {
  figure,
  fillCredentials,
  completeAndGoOn,
  markComplete,
  playhead,
  playUntil,
  signIn,
} from '../support/player';

async function register(page, name) {
  const email = `${randomUUID()}@example.org`;
  await page.goto('/');
  await button(page, 'Create an account').click();
  await fillCredentials(page, email);
  await button(page, 'Create account').click();
  await page.getByLabel('Your name').fill(name);
  return { email };
}

test('Acceptance check 1: Empty start', async ({ page }) => {
  await register(page, 'Sam Reid');
  await button(page, 'Skip').click();
  await expect(text(page, 'No courses yet – browse the marketplace')).toBeVisible();
  await button(page, 'Browse the marketplace').click();
  await expect(page.getByRole('heading', { name: 'Marketplace' })).toBeVisible();
});

test('Acceptance check 4: Resume', async ({ page, context, browser, world }) => {
  const church = await world.church();
  await church.course({ lessons: [{}, { file: 'video-100s.mp4' }] });
  const ruth = await register(page, 'Ruth Adeyemi');
  await page.getByRole('radio', { name: /Join a church/ }).click();
  await page.getByLabel('Invite code').fill(church.inviteCode.toLowerCase());
  await consent(page, 'Yes').click();
  await button(page, 'Continue').click();
  await button(page, /Foundations of Faith/).click();
  await button(page, 'Enroll').click();
  await button(page, 'Resume').click();
  await completeAndGoOn(page);
  for (let skips = 0; skips < 8; skips++) await button(page, 'Forward 10 seconds').click();
  await playUntil(page, 83);
  await page.close();

  const secondDevice = await browser.newContext();
  for (const device of [context, secondDevice]) {
    const reopened = await device.newPage();
    await reopened.goto('/');
    if (device === secondDevice) await signIn(reopened, ruth);
    await button(reopened, 'Resume at 1:23').click();
    await expect(text(reopened, '2 of 2')).toBeVisible();
    await expect(text(reopened, '1:23')).toBeVisible();
    await expect.poll(() => playhead(reopened)).toBe(83);
  }
  await secondDevice.close();
});

test('Acceptance check 5: Completion and certificate', async ({ page, world }) => {
  const church = await world.church();
  const ruth = await church.member();
  await ruth.enroll(await church.course({ lessons: [{}, { file: 'video-4s.mp4' }] }));
  await openAs(page, ruth);
  await button(page, 'Resume').click();
  await completeAndGoOn(page);
  await expect(markComplete(page)).toBeDisabled();
  for (const speed of [1, 1.25, 1.5]) await button(page, `Speed: ${speed}×`).click();
  await button(page, 'Play').click();
  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 2);
  await markComplete(page).click();

  await expect(text(page, 'Well done, Ruth Adeyemi')).toBeVisible();
  await expect(text(page, '100%')).toBeVisible();
  await button(page, 'Go to Home').click();
  await tab(page, 'Profile').click();
  await expect(figure(page, '70 Church points')).toBeVisible();
  await expect(button(page, /Foundations of Faith/)).toHaveCount(1);
});

test('a slow call shows a spinner, times out at 15 s and offers a retry; a refusal shows its message', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const course = await church.course();
  await page.route('**/api/courses/*', () => undefined, { times: 1 });
  await openAs(page, await world.person(), `/course/${course.id}`);
  await page.waitForRequest('**/api/courses/*');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(text(page, /This is taking too long/)).toBeVisible({ timeout: 25_000 });
  await button(page, 'Retry').click();
  await expect(text(page, 'Course not found')).toBeVisible();
});
