import { button, expect, openAs, text } from '../support/browser';
import { startGroups } from '../support/groups';
import { addGuest } from '../support/meetings';
import { scene } from '../support/scenes';

scene('removing a new guest', async ({ page, world, capture }) => {
  const { joel, tuesday } = await startGroups(world);
  const guest = await addGuest(joel, tuesday, '2025-03-04');
  await openAs(page, joel, `/attendance?groupId=${tuesday.id}&day=2025-03-04`);
  await expect(button(page, 'Remove Carmne Ortiz')).toBeVisible();
  await capture('guest-on-roll');
  await button(page, 'Remove Carmne Ortiz').click();
  await expect(text(page, /added by mistake/)).toBeVisible();
  await capture('guest-remove');
  await openAs(page, joel, `/lead/members/${guest.id}`);
  await expect(button(page, 'Remove this guest')).toBeVisible();
  await capture('guest-page');
});
