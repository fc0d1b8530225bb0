import { button, expect, openAs, tab, test, text } from '../support/browser';
import { earlyForm, openBeforeApp, watchRequests } from '../support/firstVisit';
import { addLogo, aPaleBanner } from '../support/logos';
import { field } from '../support/socialBrowser';

/** Runs in the page: each visible word and field, with its place and colour. */
function describeLook() {
  return [...document.body.querySelectorAll('input, svg, [dir=auto]')].map((part) => {
    const { x, y, width, height } = part.getBoundingClientRect();
    return [part.textContent, getComputedStyle(part).color, ...[x, y, width, height].map(Math.round)].join();
  });
}

for (const [path, colorScheme, width, height] of [
  ['/', 'light', 390, 664],
  ['/join/CODE', 'dark', 320, 640],
  ['/course/any', 'dark', 1280, 1000],
  ['/sign-in', 'light', 820, 1180],
]) {
  test(`nothing moves when the app takes over ${path}, ${colorScheme}, at ${width}`, async ({
    page,
    world,
  }) => {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    const letAppArrive = await openBeforeApp(page, path.replace('CODE', (await world.church()).inviteCode));
    await expect(earlyForm(page)).toContainText(path.startsWith('/join') ? 'Riverside Chapel' : 'Welcome');
    await expect(earlyForm(page)).not.toContainText('Welcome back');
    await page.evaluate(() => document.fonts.load('16px Inter').then(() => undefined));
    const early = await page.evaluate(describeLook);
    expect(early.length).toBeGreaterThan(10);
    await letAppArrive();
    await expect.poll(() => page.evaluate(describeLook)).toEqual(early);
  });
}

test('the form doesn’t wait for the church’s name or move for it, and the app doesn’t ask again', async ({
  page,
  world,
}) => {
  const church = await world.church(
    'The Parish Church of St Mary the Virgin and All Saints, Upper Riverside',
  );
  const { image } = await addLogo(church, await aPaleBanner());
  let answer;
  const [answering, addresses] = [new Promise((resolve) => (answer = resolve)), watchRequests(page)];
  await page.route('**/api/invitations/**', (route) => answering.then(() => route.fallback()));
  await page.setViewportSize({ width: 320, height: 640 });
  const letAppArrive = await openBeforeApp(page, `/join/${church.inviteCode}`);
  await field(page, 'Email').fill('ruth@example.org');
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  const place = await field(page, 'Email').boundingBox();

  answer();
  await expect(page.getByRole('heading', { name: church.name })).toBeVisible();
  const logo = page.locator(`img[src="${image}"]`);
  await expect(logo).toBeVisible();
  const logoPlace = await logo.boundingBox();
  expect(await field(page, 'Email').boundingBox()).toEqual(place);

  await letAppArrive();
  await expect(page.getByRole('heading', { name: church.name })).toBeVisible();
  expect((await logo.boundingBox()).y).toBe(logoPlace.y);
  expect(addresses.filter((address) => address.includes('/api/invitations/'))).toHaveLength(1);
});

test('a dead invitation says so before an account is made, and one that can’t be looked up still leads in', async ({
  page,
  world,
}) => {
  await page.goto('/join/ACDE3467');
  await expect(text(page, /This invitation no longer works/)).toBeVisible();
  await page.route('**/api/invitations/**', (route) => route.abort());
  await page.goto(`/join/${(await world.church()).inviteCode}`);
  await expect(page.locator('#root').getByRole('heading', { name: 'a church' })).toBeVisible();
  await expect(button(page, 'Create account')).toBeVisible();
});

test('a dead invitation costs one guess, however late the reply and however often its tab is looked at', async ({
  page,
  world,
}) => {
  const addresses = watchRequests(page);
  const guessesAt = (code) =>
    addresses.filter((address) => address.includes('/api/') && address.includes(code));
  async function lookAgain() {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
    await page.context().setOffline(true);
    await page.context().setOffline(false);
  }

  const letAppArrive = await openBeforeApp(page, '/join/ACDE3467');
  await letAppArrive();
  await expect(text(page, /This invitation no longer works/)).toBeVisible();
  await lookAgain();
  await button(page, 'Create account').click();
  expect(guessesAt('ACDE3467')).toHaveLength(1);

  let answer;
  const answering = new Promise((resolve) => (answer = resolve));
  await page.route('**/api/invitations/**', (route) => answering.then(() => route.fallback()));
  const letAppArriveFirst = await openBeforeApp(page, '/join/ACDE3468');
  await letAppArriveFirst();
  answer();
  await expect(text(page, /This invitation no longer works/)).toBeVisible();
  expect(guessesAt('ACDE3468')).toHaveLength(1);

  await openAs(page, await world.person(), '/join/ACDE3469');
  await expect(text(page, 'Code not found')).toBeVisible();
  await lookAgain();
  await button(page, 'Go to Home').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(guessesAt('ACDE3469')).toHaveLength(1);
});

test('typing goes on where it was when the app arrives, and an Enter that was typed over sends nothing', async ({
  page,
}) => {
  const addresses = watchRequests(page);
  const letAppArrive = await openBeforeApp(page, '/');
  await field(page, 'Email').fill('ruth@example.org');
  await field(page, 'Password').pressSequentially('a long\n home');
  for (let back = 0; back < 4; back++) await page.keyboard.press('ArrowLeft');
  await letAppArrive();
  await page.keyboard.type('walk ');
  await expect(field(page, 'Password')).toHaveValue('a long walk home');
  await expect(field(page, 'Email')).toHaveValue('ruth@example.org');
  expect(addresses.join()).not.toContain('/auth/login');
});

test('a press that is under way as the app arrives is not lost', async ({ page }) => {
  const letAppArrive = await openBeforeApp(page, '/');
  await field(page, 'Email').fill('ruth@example.org');
  await button(page, 'Forgot password?').hover();
  await page.mouse.down();
  const arrived = letAppArrive();
  await expect(page.locator('#root input')).toHaveCount(2);
  await page.mouse.up();
  await arrived;
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue('ruth@example.org');
});

test('a page that needs no sign-in shows no form first', async ({ page }) => {
  const letAppArrive = await openBeforeApp(page, '/privacy');
  await expect(earlyForm(page)).toHaveCount(0);
  await letAppArrive();
  await expect(page.getByRole('heading', { name: 'Privacy', level: 1 })).toBeVisible();
});

test('if the app fails to arrive, a press asks for it again', async ({ page }) => {
  await page.route('**/_expo/static/js/web/index-*', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(page.locator('#root input')).toHaveCount(2);
});

test('a screen whose code didn’t arrive can be tried again', async ({ page, world }) => {
  await page.route('**/leaderScreens-*', (route) => route.abort());
  await openAs(page, (await world.church()).admin, '/lead/settings');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(button(page, 'Share link')).toBeVisible();
});

test.describe('after one visit to Home', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the offline copy is fetched, and not before Home shows', async ({ page, world }) => {
    await page.addInitScript(() => {
      const { serviceWorker } = navigator;
      const register = serviceWorker.register.bind(serviceWorker);
      serviceWorker.register = (address) => {
        window.shownAtRegistering ??= document.body.innerText;
        return register(address);
      };
    });
    await openAs(page, await world.person());
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    expect(await page.evaluate(() => window.shownAtRegistering)).toMatch(/In progress/i);
  });

  test('a leader’s other tabs open offline, in a page without the forms', async ({
    page,
    world,
    context,
  }) => {
    await openAs(page, (await world.church()).admin);
    const keptScripts = async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      return (await Promise.all(stores.map((store) => store.keys())))
        .flat()
        .map(({ url }) => url)
        .join();
    };
    await expect.poll(() => page.evaluate(keptScripts)).toContain('/leaderScreens-');
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await page.reload();
    await tab(page, 'Profile').click();
    await expect(text(page, 'Grace Mensah')).toBeVisible();
    await tab(page, 'Lead').click();
    await expect(page).toHaveTitle(/^Lead/);
    await expect(page.locator('template')).toHaveCount(0);
  });
});

test('a device with no copy opens on the Home that the page read while the app was on its way', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const ruth = await church.member();
  await ruth.enroll(await church.course({ title: 'Grace' }));
  await openAs(page, ruth, '/api/health');
  const read = page.waitForResponse('**/api/home?*');
  const letAppArrive = await openBeforeApp(page, '/');
  await (await read).finished();
  await page.route(/\/api\/(me|home)\b/, (route) => route.abort());
  await letAppArrive();
  await expect(button(page, 'Resume')).toBeVisible();
});
