import { ageSessions, answerFrom, openMail, verifyEmail } from '../support/accounts';
import { button, expect, openAs, setTextSize, text } from '../support/browser';
import { scene as base } from '../support/scenes';
import { continueWith, field, withProviders } from '../support/socialBrowser';
import { PASSWORD } from '../support/world';

const scene = base.extend(withProviders());

scene('the ways in', async ({ page, world, capture }) => {
  const { email } = await world.person();
  await page.goto('/');
  await expect(button(page, 'Continue with Apple')).toBeVisible();
  await capture('sign-in');
  await button(page, 'Create an account').click();
  await button(page, 'Create account').click();
  await expect(text(page, /needs at least 8/)).toBeVisible();
  await capture('sign-in-register-errors');
  await button(page, 'I already have an account').click();

  await continueWith(page, 'Google', email);
  await expect(button(page, 'Email me a code')).toBeVisible();
  await capture('sign-in-linking');
  await button(page, 'Back to sign-in').click();

  for (const [name, title] of [
    ['terms', 'Terms of use'],
    ['privacy', 'Privacy'],
  ]) {
    await page.getByRole('link', { name: title }).click();
    await expect(text(page, 'hello@pathlamp.example')).toBeVisible();
    await capture(name);
    await button(page, 'Back').click();
  }

  await button(page, 'Forgot password?').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await field(page, 'Email').fill(email);
  await capture('recovery');
  await button(page, 'Send code').click();
  const mail = await openMail(world, email, /Reset/);
  await field(page, 'Code').fill(mail.code);
  await capture('recovery-code');
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await capture('recovery-mail');
});

scene('account settings', async ({ page, world, capture }) => {
  const church = await world.church();
  const { admin } = church;
  await church.member();
  await openAs(page, admin, '/account');
  await expect(text(page, 'No other devices')).toBeVisible();
  await capture('account-unverified');
  await button(page, 'Confirm now').click();
  await capture('account-verify');

  await verifyEmail(world, admin);
  await world.visitor.post('/auth/social', await answerFrom(world.providers, { email: admin.email }));
  await ageSessions(world, admin.email);
  await page.reload();
  await expect(text(page, 'Linked')).toBeVisible();
  await capture('account');
  await button(page, /^Email/).click();
  await expect(field(page, 'New email')).toBeVisible();
  await capture('account-email');
  await button(page, 'Back').click();
  await button(page, 'Change password').click();
  await field(page, 'New password').fill(PASSWORD);
  await capture('account-password');
  await button(page, 'Save password').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  await capture('account-proof');
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Choose an admin')).toBeVisible();
  await capture('account-delete');
});

scene('large text, the longest name, and no connection', async ({ page, world, capture }) => {
  const account = {
    email: 'oluwadamilola.featherstonehaugh-adeyemi@riverside-chapel.example.org',
    password: PASSWORD,
    displayName: 'Oluwadamilola Featherstonehaugh-Adeyemii',
  };
  await setTextSize(page, 200);
  await page.goto('/');
  await button(page, 'Continue with Apple').scrollIntoViewIfNeeded();
  await capture('sign-in-large-text');
  await openAs(page, await world.visitor.post('/auth/register', account), '/account');
  await expect(text(page, 'No other devices')).toBeVisible();
  await page.context().setOffline(true);
  await expect(text(page, "You're offline")).toBeVisible();
  await capture('account-offline-large-text');
});

scene('a password that was erased, and unlinking', async ({ page, world, capture }) => {
  const { email } = await world.person();
  await page.goto('/');
  await continueWith(page, 'Google', email);
  await button(page, 'Email me a code').click();
  await field(page, 'Code').fill((await openMail(world, email, /Finish signing in/)).code);
  await button(page, 'Confirm').click();
  await expect(text(page, 'Your old password was erased')).toBeVisible();
  await capture('account-password-erased');
  await button(page, 'Set a password').click();
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expect(text(page, 'Your new password is saved')).toBeVisible();

  await page.goto('/account');
  await button(page, /^Google/).click();
  await capture('account-unlink');
  await button(page.getByRole('dialog'), 'Unlink').click();
  await expect(button(page, /^Google/)).toBeHidden();
});
