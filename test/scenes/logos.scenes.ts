import { asHtml, LOGO_ID } from '../../backend/platform/mailLayout';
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

scene('an invitation’s mail', async ({ page, world, capture }) => {
  const { aspect, image } = await addLogo(await world.church(), await aPaleBanner());
  const letter = {
    logo: { aspect },
    subject: 'Riverside Chapel invites you',
    paragraphs: ['Hello Edna,'],
    link: { label: 'Open the invitation', url: world.origin },
  };
  await page.setContent(asHtml(letter, 'Sent by Riverside Chapel').replace(`cid:${LOGO_ID}`, image));
  await capture('logo-mail');
});

scene.describe('in Spanish', () => {
  scene.use({ locale: 'es-MX' });

  scene('a long name, a dead link and an unanswered question', async ({ page, world, capture }) => {
    const church = await world.church('Iglesia Cristiana Evangélica Camino de Emaús del Valle');
    await page.goto(`/join/${church.inviteCode}`);
    await expect(page.locator('#root').getByRole('heading', { name: church.name })).toBeVisible();
    await capture('invited-long-name');
    await page.goto('/join/OUTDATED');
    await expect(text(page, /Esta invitación ya no sirve/)).toBeVisible();
    await capture('invited-dead');
    const guest = await world.person();
    await guest.patch('/me', { locale: 'es' });
    await openAs(page, guest, `/join/${church.inviteCode}`);
    await button(page, /^Únete a/).click();
    await expect(text(page, 'Elige Sí o No.')).toBeVisible();
    await capture('invited-unanswered');
  });
});
