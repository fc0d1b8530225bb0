import { button, consent, expect, openAs, tab, test, text } from '../support/browser';
import { listCourses } from '../support/catalogue';
import { crowdBoards, stockMarketplace } from '../support/marketplace';
import { PASSWORD } from '../support/world';

const cards = (page) => button(page, /\d+ lessons?/);
const myPlace = (page) => page.getByRole('region', { name: 'Your place' }).getByRole('group');

async function sendReport(page, world, subject) {
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Thank you. Your report has been sent.')).toBeVisible();
  await expect.poll(() => world.mails.map((mail) => mail.subject).join()).toContain(subject);
}

test('Acceptance check 7: Marketplace', async ({ page, world }) => {
  const { story } = await stockMarketplace(world);
  const { ruth } = await crowdBoards(world);
  await openAs(page, ruth, '/marketplace');
  await page.getByRole('searchbox').pressSequentially('bibel sto');
  await expect(cards(page)).toHaveText([
    /The Story of the Bible.*Hillside Fellowship.*2 lessons · 2 min · 1,204 learners/,
  ]);
  await cards(page).click();
  await expect(button(page, 'Share')).toBeVisible();
  await expect(button(page, 'Copy to my church')).toBeHidden();
  await button(page, 'Enroll').click();
  await expect(text(page, '0 of 2 · 0%')).toBeVisible();
  await ruth.complete(story.lessons[0]);

  await button(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('bibel sto');
  await tab(page, 'Leaderboard').click();
  await expect(myPlace(page)).toHaveAccessibleName('You · Rank 122, Ruth Adeyemi, 0 points');
  await expect(myPlace(page)).toBeInViewport();
  await tab(page, 'Global').click();
  await expect(myPlace(page)).toHaveAccessibleName(/Ruth Adeyemi, 10 points/);

  await button(page, 'Show my name').click();
  await tab(page, 'Profile').click();
  await page.getByRole('switch', { name: /Show my name/, checked: true }).click();
  await expect.poll(async () => (await ruth.get('/me')).user.showsNameGlobally).toBe(false);
  await tab(page, 'Leaderboard').click();
  await expect(myPlace(page)).toHaveAccessibleName(/A learner, 10 points/);
});

test('the marketplace pages to its end, filters by topic, and searches saved courses offline', async ({
  page,
  world,
}) => {
  await stockMarketplace(world);
  const psalms = Array.from({ length: 60 }, (_, index) => ({
    title: `Psalm ${index + 1}`,
    learners: 60 - index,
  }));
  await listCourses(world, psalms);
  await openAs(page, await world.person(), '/marketplace');
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(text(page, 'Rest and Work')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await page.getByRole('searchbox').fill('psalm');
  await expect(text(page, 'Psalm 1')).toBeInViewport();
  await button(page, 'Clear').click();
  await page.getByRole('radio', { name: 'Family' }).click();
  await expect(cards(page)).toHaveText([/Faith at Home/]);

  await page.route('**/api/**', (request) => request.abort());
  await page.reload();
  await expect(text(page, "You're offline")).toBeVisible();
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('searchbox').fill('baptsim');
  await expect(cards(page)).toHaveText([/Preparing for Baptism/]);
  await page.getByRole('searchbox').fill('psalm 60');
  await expect(cards(page).first()).toHaveText(/Psalm/);
  await page.getByRole('searchbox').fill('60');
  await expect(text(page, 'No saved course to show')).toBeVisible();
  await page.unrouteAll();
  await expect(cards(page)).toHaveText([/Psalm 60/]);
});

test('a shared link opens its course after sign-in, and a leader copies it', async ({
  page,
  context,
  world,
}) => {
  const { story } = await stockMarketplace(world);
  const { admin, id: churchId } = await world.church();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, await world.person(), `/course/${story.id}`);
  await button(page, 'Share').click();
  await expect(text(page, 'Copied')).toBeVisible();
  const [link] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);

  await page.evaluate(() => localStorage.clear());
  await page.goto(link);
  await page.getByLabel('Email', { exact: true }).fill(admin.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, 'Copy to my church').click();
  await button(page, 'Make a copy').click();

  await expect(page).toHaveURL(/\/editor\//);
  const copy = await admin.get(`/courses/${new URL(page.url()).pathname.split('/').at(-1)}`);
  expect(copy).toMatchObject({ churchId, visibility: 'draft', lessonCount: 2 });
  await page.goto(`/course/${copy.id}`);
  await expect(text(page, 'Adapted from “The Story of the Bible” by Hillside Fellowship.')).toBeVisible();

  await page.goto(link);
  await button(page, 'Copy to my church').click();
  await button(page, 'Open your copy').click();
  await expect(page).toHaveURL(`/editor/${copy.id}`);
});

test('a learner reports a course, blocks its author, joins a church and reports a name', async ({
  page,
  world,
}) => {
  const { hillside } = await stockMarketplace(world);
  await openAs(page, await world.person(), '/marketplace');
  await button(page, /The Story of the Bible/).click();
  await button(page, 'Report or block').click();
  await button(page, /Report this course/).click();
  await sendReport(page, world, 'the course “The Story of the Bible”');

  await button(page, 'Report or block').click();
  await button(page, /Block this author/).click();
  await button(page, 'Block').click();
  await expect(button(page, 'Unblock Hillside Fellowship')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveText([/Rest and Work/]);

  await tab(page, 'Profile').click();
  await button(page, 'Blocked authors').click();
  await button(page, 'Unblock Hillside Fellowship').click();
  await expect(text(page, 'You haven’t blocked anyone')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Marketplace').click();
  await expect(button(page, /The Story of the Bible/)).toBeVisible();

  await tab(page, 'Leaderboard').click();
  await expect(tab(page, 'Global')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Church').click();
  await button(page, 'Join a church').click();
  await consent(page, 'No').click();
  await page.getByLabel('Invite code').fill(hillside.inviteCode);
  await page.keyboard.press('Enter');
  await button(page, 'Rank 1, Grace Mensah, 0 points').click();
  await button(page, 'Report this name').click();
  await sendReport(page, world, 'the name “Grace Mensah”');
});
