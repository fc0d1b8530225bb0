import sharp from 'sharp';
import { ageSessions, newEmail } from '../support/accounts';
import { button, consent, expect, openAs, tab, test as base, text } from '../support/browser';
import { BROWSERS } from '../support/browserNames';
import { emulateInstalledWindow, travelWith } from '../support/installed';
import { markComplete } from '../support/player';
import { field, withProviders } from '../support/socialBrowser';

const test = base.extend({
  ...withProviders(),
  // Unlike `page`, it may visit the provider's host.
  installed: async ({ context }, use) => {
    const page = await context.newPage();
    await emulateInstalledWindow(page);
    await use(page);
  },
});
test.use({ userAgent: BROWSERS.android });

test('the browser accepts the manifest, and every icon has the size that it claims', async ({
  page,
  context,
}) => {
  await page.goto('/');
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  const { icons, ...manifest } = JSON.parse(data);
  expect([errors, manifest]).toMatchObject([[], { name: 'Pathlamp', display: 'standalone', start_url: '/' }]);
  const apple = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...icons, { src: apple, sizes: '180x180' }]) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('where the browser has a dialog of its own, Profile opens that', async ({ page, world }) => {
  await openAs(page, await world.person(), '/profile');
  await button(page, /^Add to Home Screen/).click();
  await page.evaluate(() => {
    const prompt = async () => dispatchEvent(new Event('appinstalled'));
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(page, 'Install').click();
  await expect(text(page, 'Add to Home Screen')).toHaveCount(0);
});

test('the installed app signs up with Apple in its own window, and keeps the invitation', async ({
  installed: page,
  world,
}) => {
  await page.goto(`/join/${(await world.church()).inviteCode}`);
  await travelWith(page, 'Apple');
  await expect(button(page, 'Continue with Apple')).toHaveText('Continue with Apple');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await travelWith(page, 'Apple', { email: newEmail(), name: 'Naomi Park' });
  await expect(field(page, 'Your name')).toHaveValue('Naomi Park');
  await button(page, 'Continue').click();
  await consent(page, 'No').click();
  await button(page, 'Join Riverside Chapel').click();
  await tab(page, 'Profile').click();
  await expect(text(page, 'Naomi Park')).toBeVisible();
  await expect(text(page, 'Add to Home Screen')).toHaveCount(0);
});

test('the installed app signs in with Google, and later confirms a change with it', async ({
  installed: page,
  world,
}) => {
  const email = newEmail();
  await page.goto('/');
  await travelWith(page, 'Google', { email });
  await field(page, 'Your name').fill('Naomi Park');
  await button(page, 'Skip').click();
  await expect(tab(page, 'Home')).toBeVisible();

  async function deleteAccount() {
    await page.getByRole('checkbox', { name: /I understand/ }).click();
    await button(page, 'Delete my account').click();
  }
  await ageSessions(world, email);
  await page.goto('/account/delete');
  await deleteAccount();
  await travelWith(page, 'Google', { email });
  await expect(text(page, /Make your change once more/)).toBeVisible();
  await deleteAccount();
  await expect(text(page, 'Your account is deleted')).toBeVisible();
});

test('the installed app asks for a fresh tap when a file outlasts the first, and then shares it', async ({
  installed: page,
  world,
}) => {
  const ruth = await world.person();
  const course = await world.course(ruth, { lessons: 1 });
  await ruth.enroll(course);
  await ruth.complete(course.lessons[0]);
  const offered = [];
  await page.exposeFunction('offer', (name) => offered.push(name));
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name }] }) => {
      if ((await window.offer(name)) === 1) throw new DOMException('Too late', 'NotAllowedError');
    };
  });
  await openAs(page, ruth, `/course/${course.id}`);
  await button(page, 'Certificate').click();
  await expect(text(page, 'Your file is ready.')).toBeVisible();
  await button(page.getByRole('dialog'), 'Share').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(offered).toEqual(Array(2).fill('Certificate - Foundations of Faith.pdf'));
});

test('controls stay clear of the notch and the home bar, upright and sideways', async ({
  installed: page,
  world,
  context,
}) => {
  const ruth = await world.person();
  const course = await world.course(ruth);
  await ruth.enroll(course);
  const devtools = await context.newCDPSession(page);
  for (const [viewport, insets] of [
    [
      { width: 390, height: 844 },
      { top: 47, bottom: 34, left: 0, right: 0 },
    ],
    [
      { width: 844, height: 390 },
      { top: 0, bottom: 21, left: 47, right: 47 },
    ],
  ]) {
    async function expectClear(...controls) {
      for (const control of controls) {
        const { x, y, width, height } = await control.boundingBox();
        const room = {
          left: x,
          top: y,
          right: viewport.width - x - width,
          bottom: viewport.height - y - height,
        };
        expect
          .soft(
            Object.keys(insets).filter((edge) => room[edge] < insets[edge]),
            String(control),
          )
          .toEqual([]);
      }
    }
    await page.setViewportSize(viewport);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await openAs(page, ruth, `/course/${course.id}/lesson/${course.lessons[0].id}`);
    await expect(markComplete(page)).toBeEnabled();
    await expectClear(...(await page.getByRole('button').all()));
    await page.goto('/profile');
    await expectClear(page.getByRole('heading', { level: 1 }), tab(page, 'Home'));
    await button(page, 'Sign out').click();
    await expectClear(button(page.getByRole('dialog'), 'Sign out'), button(page, 'Cancel'));
  }
});
