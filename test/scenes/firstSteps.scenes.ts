import { button, expect, openAs, text } from '../support/browser';
import { scene } from '../support/scenes';

scene('a new church takes its first steps', async ({ page, world, capture }) => {
  const church = await world.church();
  await church.admin.patch(`/churches/${church.id}`, { timeZone: 'Europe/London' });
  await openAs(page, church.admin, '/lead');
  await expect(text(page, 'Nobody else has started yet')).toBeVisible();
  await capture('lead-empty');
  await church.admin.post(`/churches/${church.id}/people`, { displayName: 'Edna Pruitt' });
  await church.admin.post('/courses', { churchId: church.id, title: 'Learning to Pray', topic: 'other' });
  await page.reload();
  await expect(button(page, /Learning to Pray” is a draft/)).toBeVisible();
  await capture('lead-first-steps');
  await button(page, /^Invite people/).click();
  await expect(button(page, 'Copy code')).toBeVisible();
  await capture('lead-invite');
});
