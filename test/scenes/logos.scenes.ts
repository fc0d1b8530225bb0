import { drawLogo } from '../../dev/sample/logo';
import { button, expect, openAs, text } from '../support/browser';
import { startLearner } from '../support/learner';
import { addLogo, aPaleBanner } from '../support/logos';
import { scene } from '../support/scenes';

for (const [shape, draw] of Object.entries({ square: drawLogo, wide: aPaleBanner })) {
  scene(`a ${shape} logo, wherever it shows`, async ({ page, world, capture }) => {
    const { church, ruth } = await startLearner(world);
    await addLogo(church, await draw());
    async function show(name) {
      await expect(page.getByTestId('church-logo').locator('img').first()).toBeAttached();
      await capture(`logo-${shape}-${name}`);
    }

    await page.goto(`/join/${church.inviteCode}`);
    await show('invited');
    await openAs(page, await world.person(), `/join/${church.inviteCode}`);
    await show('join');
    await openAs(page, ruth);
    await expect(button(page, /^Resume/)).toBeVisible();
    await show('home');
    await openAs(page, church.admin, '/lead/settings');
    await expect(text(page, 'Invite code')).toBeVisible();
    await show('settings');
    await button(page, /^Logo/).click();
    await show('sheet');
  });
}
