import { button, expect, openAs, tab } from '../support/browser';
import { BROWSERS } from '../support/browserNames';
import { largeVideoLesson } from '../support/installed';
import { playUntil } from '../support/player';
import { scene as base } from '../support/scenes';
import { withProviders } from '../support/socialBrowser';

const scene = base.extend(withProviders());
scene.use({ userAgent: BROWSERS.iosSafari });

scene('the way in, and adding the app to the Home Screen', async ({ page, world, capture }) => {
  const church = await world.church();
  await page.goto(`/join/${church.inviteCode}`);
  await expect(button(page, 'Continue with Apple')).toBeVisible();
  await capture('install-sign-up');

  const [ruth, course] = [await church.member(), await church.course()];
  await ruth.enroll(course);
  await ruth.complete(course.lessons[0]);
  await openAs(page, ruth);
  await expect(button(page, 'Add to Home Screen')).toBeVisible();
  await capture('install-offer');
  await button(page, 'Add to Home Screen').click();
  await capture('install-steps');
  await button(page, 'Done').click();
  await tab(page, 'Profile').click();
  await button(page, /^Add to Home Screen/).scrollIntoViewIfNeeded();
  await capture('install-row');
});

scene('keeping a large video', async ({ page, world, capture }) => {
  const { ruth, path } = await largeVideoLesson(world);
  await openAs(page, ruth, path);
  await playUntil(page, 96);
  await expect(button(page, /^Keep this video/)).toBeVisible();
  await capture('install-keep-video');
});
