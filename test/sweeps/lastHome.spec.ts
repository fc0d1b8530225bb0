import { button, expect, openAs, tab, test, text } from '../support/browser';
import { completeAndGoOn, signOut } from '../support/player';

test.use({ serviceWorkers: 'allow' });

const lastHome = (page) => page.locator('#last-home');
const storedPicture = (page) =>
  page.evaluate(() => Object.entries(localStorage).find(([key]) => key.endsWith('/pictures/home'))?.[1]);

/** Headless Chromium hides no page, and closes one without a word. */
const leave = (page) =>
  page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });

async function visitHome(page, person) {
  await openAs(page, person);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => storedPicture(page)).toContain('Resume');
}

/** Opens the app again with its scripts held back, and gives a function that starts them. */
async function comeBack(page, path = '/') {
  await leave(page);
  const next = await page.context().newPage();
  await next.addInitScript(() => {
    const held = [];
    const append = Element.prototype.append;
    HTMLHeadElement.prototype.append = (...parts) => held.push(...parts);
    window.startApp = () => {
      HTMLHeadElement.prototype.append = append;
      document.head.append(...held);
    };
  });
  await page.close();
  await next.goto(path);
  return { next, startApp: () => next.evaluate(() => window.startApp()) };
}

async function learnerWith(world, titles) {
  const church = await world.church();
  const ruth = await church.member();
  const courses = [];
  for (const title of titles) courses.push(await church.course({ title, lessons: 3 }));
  for (const course of courses) await ruth.enroll(course);
  return { church, ruth, courses };
}

test('a return shows Home before the app runs, with what was done since, and Resume waits for it', async ({
  page,
  world,
}) => {
  const { ruth } = await learnerWith(world, ['Grace <img src=x onerror=alert(1)>']);
  await visitHome(page, ruth);
  await button(page, 'Resume').click();
  await completeAndGoOn(page);
  await expect(text(page, '2 of 3')).toBeVisible();

  const { next, startApp } = await comeBack(page);
  await expect(lastHome(next).getByText('33%')).toBeVisible();
  await expect(lastHome(next).getByText('Grace <img src=x onerror=alert(1)>')).toBeVisible();
  await expect(next.locator('#root')).toBeEmpty();
  await button(next, 'Resume').click();
  await startApp();
  await expect(text(next, '2 of 3')).toBeVisible();
  await expect(lastHome(next)).toHaveCount(0);
});

test('nothing moves when the app takes over', async ({ page, world }) => {
  const places = () =>
    [...document.querySelectorAll('svg, [dir=auto]')].map((part) => {
      const { x, y } = part.getBoundingClientRect();
      return [part.textContent, getComputedStyle(part).color, Math.round(x), Math.round(y)].join();
    });
  await visitHome(page, (await learnerWith(world, ['Grace'])).ruth);
  const { next, startApp } = await comeBack(page);
  await next.evaluate(() => document.fonts.load('16px Inter').then(() => undefined));
  const early = await next.evaluate(places);
  expect(early.length).toBeGreaterThan(10);
  await startApp();
  await expect(lastHome(next)).toHaveCount(0);
  await expect.poll(() => next.evaluate(places)).toEqual(expect.arrayContaining(early));
});

test('a press on a course that no longer leads opens no other', async ({ page, world }) => {
  await visitHome(page, (await learnerWith(world, ['Grace', 'Prayer'])).ruth);
  const { next, startApp } = await comeBack(page);
  await lastHome(next)
    .getByRole('button', { name: 'Prayer' })
    .evaluate((card) => (card.ariaLabel = 'Another'));
  await button(next, 'Resume').first().click();
  await startApp();
  await expect(lastHome(next)).toHaveCount(0);
  await tab(next, 'Profile').click();
  await expect(next).toHaveURL('/profile');
});

test('a press on a tab holds, whatever has changed above it', async ({ page, world }) => {
  await visitHome(page, (await learnerWith(world, ['Grace'])).ruth);
  const { next, startApp } = await comeBack(page);
  await button(next, 'Grace').evaluate((card) => (card.ariaLabel = 'Another'));
  await tab(next, 'Profile').click();
  await startApp();
  await expect(next).toHaveURL('/profile');
});

test('hours later it leaves the greeting blank', async ({ page, world }) => {
  await visitHome(page, (await learnerWith(world, ['Grace'])).ruth);
  await leave(page);
  await page.evaluate(() => {
    const [key, json] = Object.entries(localStorage).find(([name]) => name.endsWith('/pictures/home'));
    localStorage.setItem(key, JSON.stringify({ ...JSON.parse(json), hour: 'last night' }));
    Storage.prototype.setItem = () => undefined;
  });
  const next = await page.context().newPage();
  await next.addInitScript(() => void (HTMLHeadElement.prototype.append = () => undefined));
  await next.goto('/');
  await expect(lastHome(next).getByText('Resume')).toBeVisible();
  await expect(lastHome(next).getByText(/^Good /)).toBeHidden();
});

test('it holds nothing of other screens, serves no other address or look, and goes at sign-out', async ({
  page,
  world,
}) => {
  const { church, ruth, courses } = await learnerWith(world, ['Grace']);
  await church.admin.enroll(courses[0]);
  await visitHome(page, church.admin);
  await tab(page, 'Leaderboard').click();
  await expect(text(page, ruth.user.displayName)).toBeVisible();
  await tab(page, 'Home').click();
  await expect.poll(() => storedPicture(page)).toContain('Resume');
  expect(await storedPicture(page)).not.toContain(ruth.user.displayName);

  await page.emulateMedia({ colorScheme: 'dark' });
  const lighter = await comeBack(page);
  await expect(lastHome(lighter.next)).toHaveCount(0);
  await lighter.startApp();
  await expect.poll(() => storedPicture(lighter.next)).toContain('Resume');

  const { next, startApp } = await comeBack(lighter.next, '/marketplace');
  await expect(lastHome(next)).toHaveCount(0);
  await startApp();
  await tab(next, 'Home').click();
  await expect.poll(() => storedPicture(next)).toContain('Resume');
  await signOut(next);
  await leave(next);
  expect(await storedPicture(next)).toBeUndefined();
});
