import { newEmail } from '../support/accounts';
import { button, expect, openAs, tab, test, text } from '../support/browser';
import { BROWSERS } from '../support/browserNames';
import { earlyForm, openBeforeApp, watchRequests } from '../support/firstVisit';
import { markComplete } from '../support/player';
import { field } from '../support/socialBrowser';
import { PASSWORD } from '../support/world';

test('a newcomer fills in the form and presses Enter before the app has arrived', async ({ page, world }) => {
  const [{ inviteCode }, email, addresses] = [await world.church(), newEmail(), watchRequests(page)];
  const letAppArrive = await openBeforeApp(page, `/join/${inviteCode}`);
  await expect(page.getByRole('heading', { name: 'Riverside Chapel' })).toBeVisible();
  await field(page, 'Email').click();
  await page.keyboard.type(`${email}\n${PASSWORD}\n`);
  await expect(button(page, 'Create account')).toHaveAttribute('aria-busy', 'true');

  await letAppArrive();
  await field(page, 'Your name').fill('Ruth Adeyemi');
  await button(page, 'Continue').click();
  await expect(button(page, 'Join Riverside Chapel')).toBeVisible();
  await world.logIn(email);
  expect(addresses.join()).not.toMatch(/long.walk/);
});

test.describe('in Safari on an iPhone', () => {
  test.use({ userAgent: BROWSERS.iosSafari });

  test('a learner never sees the form or fetches a leader’s screen, and is offered the Home Screen once', async ({
    page,
    world,
  }) => {
    const church = await world.church();
    const [ruth, addresses] = [await church.member(), watchRequests(page)];
    await ruth.enroll(await church.course());
    await openAs(page, ruth, '/api/health');
    const letAppArrive = await openBeforeApp(page, '/');
    await expect(earlyForm(page)).toHaveCount(0);
    await letAppArrive();

    const offer = button(page, 'Add to Home Screen');
    await expect(button(page, /^Resume/)).toBeVisible();
    await expect(offer).toHaveCount(0);
    await button(page, /^Resume/).click();
    await markComplete(page).click();
    await page.goBack();
    await offer.click();
    await expect(text(page, /Tap Share, the square/)).toBeVisible();

    await page.reload();
    await expect(button(page, /^Resume/)).toBeVisible();
    await expect(offer).toHaveCount(0);
    await tab(page, 'Profile').click();
    await button(page, /^Add to Home Screen/).click();
    await expect(text(page, /erased after seven days/)).toBeVisible();
    expect(addresses.join()).toContain('/learnerScreens-');
    expect(addresses.join()).not.toMatch(/leaderScreens|RichTextEditor|providerRequest/);
  });
});
