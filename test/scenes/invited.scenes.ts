import { newEmail, openMail } from '../support/accounts';
import { button, expect, text } from '../support/browser';
import { scene as base } from '../support/scenes';
import { continueWith, field, withProviders } from '../support/socialBrowser';
import { PASSWORD } from '../support/world';

const OPERATOR = 'pastor@example.org';
const scene = base.extend(withProviders({ SIGN_UP: 'invited', OPERATOR_EMAIL: OPERATOR }));

scene(
  'a church’s own server, from its operator to a member who comes by Google',
  async ({ page, world, capture }) => {
    await page.goto('/');
    await button(page, 'Create an account').click();
    await field(page, 'Email').fill(newEmail());
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await expect(text(page, /needs the invite code/)).toBeVisible();
    await capture('sign-in-invited');

    await field(page, 'Email').fill(OPERATOR);
    await button(page, 'Create account').click();
    const { code } = await openMail(world, OPERATOR, /Confirm/);
    await expect(button(page, 'Confirm now')).toBeVisible();
    await capture('onboarding-operator');
    await button(page, 'Confirm now').click();
    await field(page, 'Code').fill(code);
    await button(page, 'Confirm email').click();
    await expect(page.getByRole('radio', { name: /Create a church/ })).toBeVisible();
    await button(page, 'Sign out').click();

    const { inviteCode } = await (
      await world.logIn(OPERATOR)
    ).post('/churches', { name: 'Riverside Chapel' });
    await continueWith(page, 'Google', newEmail());
    await expect(text(page, /needs the invite code/)).toBeVisible();
    await field(page, 'Invite code').fill(inviteCode);
    await capture('sign-in-invited-google');
    await button(page, 'Create account').click();
    await field(page, 'Your name').fill('Ruth Adeyemi');
    await button(page, 'Continue').click();
    await expect(button(page, 'Join Riverside Chapel')).toBeVisible();
  },
);
