import { button, consent, expect, openAs, tab, text } from '../support/browser';
import { scene } from '../support/scenes';
import { startLearner } from '../support/learner';

scene('onboarding and an empty start', async ({ page, world, capture }) => {
  await openAs(page, await world.person(null));
  await page.getByLabel('Your name').fill('Ruth Adeyemi');
  await capture('onboarding');
  await page.getByRole('radio', { name: /Join a church/ }).click();
  await page.getByLabel('Invite code').fill('WRONG123');
  await consent(page, 'No').click();
  await button(page, 'Continue').click();
  await expect(text(page, 'Code not found')).toBeVisible();
  await capture('onboarding-wrong-code');
  await button(page, 'Skip').click();
  await expect(button(page, 'Browse the marketplace')).toBeVisible();
  await capture('home-empty');
  await tab(page, 'Profile').click();
  await expect(text(page, 'No certificates yet')).toBeVisible();
  await capture('profile-empty');
  await page.goto('/no/such/place');
  await expect(button(page, 'Go to Home')).toBeVisible();
  await capture('unknown-address');
  await page.goto('/course/mistyped');
  await expect(button(page, 'Go to Home')).toBeVisible();
  await capture('course-refused');
});

scene('a learner part of the way through', async ({ page, world, capture }) => {
  const { ruth } = await startLearner(world);
  await openAs(page, ruth);
  await expect(button(page, 'Resume at 0:42')).toBeVisible();
  await capture('home');
  await button(page, 'Foundations of Faith').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await capture('course');
  await button(page, 'Back').click();
  await button(page, /Preparing for Baptism/).click();
  await expect(button(page, 'Enroll')).toBeVisible();
  await capture('course-not-enrolled');
  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await expect(button(page, /Faith at Home.*Riverside Chapel/)).toBeVisible();
  await capture('profile');
  await button(page, 'Sign out').click();
  await capture('profile-sign-out');
});
