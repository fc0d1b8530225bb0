import { button, expect, loseReplies, openAs, tab, test, text } from '../support/browser';
import { receiveFile } from '../support/exports';
import { addLogo, aDisc, aPaleBanner } from '../support/logos';

const logoOf = async ({ admin }) => (await admin.get('/me')).memberships[0].churchLogo;
const shown = (page, { image }) => page.locator(`img[src="${image}"]`).first();

async function choose(page, action, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, action).click()]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('an admin adds a logo through a lost reply, and is shown another admin’s before removing it', async ({
  page,
  world,
}) => {
  const church = await world.church();
  await openAs(page, church.admin, '/lead/settings');
  await button(page, /^Logo/).click();
  await choose(page, 'Add a logo', Buffer.from('Not a picture'));
  await expect(text(page, 'A logo must be a jpg or png picture.')).toBeVisible();

  await loseReplies(page, 'POST', '/churches/*/logo*');
  await choose(page, 'Add a logo', await aDisc());
  await expect(button(page, 'Replace logo')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(text(page, 'Logo saved')).toBeVisible();

  await button(page, 'Remove logo').click();
  await expect(text(page, 'Remove the logo?')).toBeVisible();
  const theirs = await addLogo(church, await aPaleBanner());
  await button(page, 'Remove logo').click();
  await expect(shown(page.getByRole('dialog'), theirs)).toBeAttached();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  expect((await logoOf(church)).key).toBe(theirs.key);

  await button(page, 'Remove logo').click();
  await expect(text(page, 'Remove the logo?')).toBeVisible();
  await button(page, 'Remove logo').click();
  await expect(text(page, 'Logo removed')).toBeVisible();
  expect(await logoOf(church)).toBeNull();
});

test('a browser’s certificate has the logo drawn in, and is made without one that can’t be fetched', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const [course, ruth] = [await church.course({ lessons: 1 }), await church.member()];
  await ruth.enroll(course);
  await ruth.complete(course.lessons[0]);
  async function certificate() {
    await openAs(page, ruth, '/profile');
    return (await receiveFile(page, () => button(page, /Foundations of Faith/).click())).bytes;
  }
  const plain = await certificate();
  await addLogo(church, await aPaleBanner());
  await page.route('**/api/logos/*', (route) => route.abort());
  expect((await certificate()).length).toBeCloseTo(plain.length, -2);
  await page.unrouteAll();
  expect((await certificate()).length).toBeGreaterThan(plain.length + 2000);
});

test.describe('with the offline copy', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Home shows the logo after a restart with no signal', async ({ page, context, world }) => {
    const church = await world.church();
    const logo = await addLogo(church, await aPaleBanner());
    await openAs(page, await church.member());
    await expect(shown(page, logo)).toBeAttached();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await expect(tab(page, 'Home')).toBeVisible();
    await expect(shown(page, logo)).toBeAttached();
  });
});
