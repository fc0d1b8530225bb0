import { createSandbox } from '../../dev/sandbox';
import { startSignInProvider } from '../../dev/signInProvider';
import { button, withBuiltServer } from './browser';

/** For `extend`: a world whose server is set up for Google and Apple, both played by the local provider. */
export const withProviders = (settings = {}) => ({
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const [sandbox, providers] = await Promise.all([createSandbox('browser'), startSignInProvider()]);
      Object.assign(sandbox.environment, providers.environment, settings);
      await withBuiltServer(sandbox, (world) => use({ ...world, providers }));
      await providers.stop();
    },
    { scope: 'worker' },
  ],
});

export function field(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Goes through the provider's window as this person or, without one, cancels there. */
export async function continueWith(page, provider, email = undefined) {
  const [window] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, `Continue with ${provider}`).click(),
  ]);
  if (email) await field(window, 'Email').fill(email);
  await Promise.all([window.waitForEvent('close'), button(window, email ? 'Continue' : 'Cancel').click()]);
}
