import { button, expect, openAs, tab, test, text } from '../support/browser';
import {
  completeAndGoOn,
  expectFilesOnDevice,
  figure,
  lessonText,
  markComplete,
  playUntil,
  signIn,
  signOut,
} from '../support/player';

/** Ruth is on Home, and her device has the text of every lesson. */
async function openEnrolled(page, world, lessons = [{}, {}, {}]) {
  const church = await world.church();
  const [course, ruth] = await Promise.all([church.course({ lessons }), church.member()]);
  await ruth.enroll(course);
  await openAs(page, ruth);
  await expectFilesOnDevice(page, ruth, lessons.length);
  return { church, course, ruth };
}

async function finishFromHome(page, count) {
  await button(page, 'Resume').click();
  for (let done = 0; done < count; done++) await completeAndGoOn(page);
  await button(page, 'Close lesson').click();
}

test('Acceptance check 10: Offline progress', async ({ page, context, world }) => {
  const { church, ruth } = await openEnrolled(page, world, [{}]);
  await context.setOffline(true);
  await button(page, 'Resume').click();
  await markComplete(page).click();
  await button(page, 'Go to Home').click();
  await expect(text(page, '1 lesson waiting to sync')).toBeVisible();
  await expect(figure(page, '60 Points')).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(figure(page, '60 Church points')).toBeVisible();
  await tab(page, 'Home').click();
  expect(await ruth.points()).toBe(0);

  await context.setOffline(false);
  await expect(text(page, '1 lesson waiting to sync')).toBeHidden();
  await expect(figure(page, '60 Points')).toBeVisible();
  await openAs(page, church.admin, '/lead');
  await expect(text(page, '1 enrolled · 1 active · 1 completed')).toBeVisible();
  expect(await ruth.points()).toBe(60);
});

test('a course finished offline says why it is open again when it has grown meanwhile', async ({
  page,
  context,
  world,
}) => {
  const { church, course } = await openEnrolled(page, world, [{}]);
  await context.setOffline(true);
  await church.admin.post(`/courses/${course.id}/lessons`, { title: 'One more', bodyHtml: '<p>Amen.</p>' });
  await button(page, 'Resume').click();
  await markComplete(page).click();
  await expect(text(page, 'Well done, Ruth Adeyemi')).toBeVisible();

  await context.setOffline(false);
  await expect(text(page, /^This course has grown/)).toBeVisible();
  await button(page, 'Resume').click();
  await markComplete(page).click();
  await button(page, 'Go to Home').click();
  await expect(figure(page, '70 Points')).toBeVisible();
  await expect(text(page, /^This course has grown/)).toBeHidden();
});

test('progress left in a closed tab is sent by one that stayed open', async ({ page, context, world }) => {
  const other = await context.newPage();
  const { ruth } = await openEnrolled(other, world);
  await page.goto('/');
  await expect(figure(page, '0 Points')).toBeVisible();
  await context.setOffline(true);
  await finishFromHome(other, 1);
  await other.close();

  await context.setOffline(false);
  await expect.poll(ruth.points).toBe(10);
  await expect(figure(page, '10 Points')).toBeVisible();
});

test('unsent progress belongs to its account, and waits for it through another’s visit', async ({
  page,
  context,
  world,
}) => {
  const { church, ruth } = await openEnrolled(page, world);
  const daniel = await church.member('Daniel Okoro');
  await context.setOffline(true);
  await finishFromHome(page, 1);
  expect(await signOut(page)).toContain('Your progress in 1 lesson hasn’t been sent yet');
  await expectFilesOnDevice(page, ruth, 0);
  expect(
    await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/reads/'))),
  ).toEqual([]);

  await context.setOffline(false);
  await signIn(page, daniel);
  await expect(figure(page, '0 Points')).toBeVisible();
  await expect(figure(page, '0 In progress')).toBeVisible();
  await signOut(page);
  const elsewhere = await world.logIn(ruth.email);
  expect([await daniel.points(), await elsewhere.points()]).toEqual([0, 0]);

  await signIn(page, ruth);
  await expect(figure(page, '10 Points')).toBeVisible();
  expect([await daniel.points(), await elsewhere.points()]).toEqual([0, 10]);
});

test('a Wi-Fi login page, a lost reply, a 401 and a refusal in the middle lose, double and block nothing', async ({
  page,
  world,
}) => {
  const { ruth, course } = await openEnrolled(page, world, [{}, {}, {}, {}]);
  let answer = (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Welcome to Café Wi-Fi</h1>' });
  await page.route('**/api/progress', (route) => answer(route));
  await finishFromHome(page, 3);
  await expect(text(page, '3 lessons waiting to sync')).toBeVisible();

  answer = (route) => route.fetch().then(() => route.abort());
  await page.reload();
  await expect.poll(ruth.points).toBe(10);
  await ruth.post('/auth/logout');

  const refusal = {
    status: 403,
    headers: { 'pathlamp-api': '1' },
    json: { error: { code: 'forbidden', message: 'Not just now.' } },
  };
  answer = (route) =>
    route.request().postDataJSON().lessonId === course.lessons[1].id
      ? route.fulfill(refusal)
      : route.continue();
  await page.reload();
  await signIn(page, ruth);
  await expect(page.getByRole('alert')).toContainText(
    'Your progress in “Lesson 2” wasn’t savedNot just now.',
  );
  await expect(figure(page, '20 Points')).toBeVisible();

  answer = (route) => route.continue();
  await button(page, 'Try again').click();
  await expect(figure(page, '30 Points')).toBeVisible();
  await expect.poll((await world.logIn(ruth.email)).points).toBe(30);
});

test.describe('after one visit', () => {
  test.use({ serviceWorkers: 'allow' });

  async function goOffline(page) {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.context().setOffline(true);
  }

  test('2 of 3 finished offline survive the app being killed, and sync from Home', async ({
    page,
    context,
    browser,
    world,
  }) => {
    const { ruth } = await openEnrolled(page, world);
    await goOffline(page);
    await finishFromHome(page, 2);
    await page.close();

    const reopened = await context.newPage();
    await reopened.goto('/');
    await expect(text(reopened, '67%')).toBeVisible();
    await expect(text(reopened, "You're offline")).toBeVisible();
    await context.setOffline(false);
    await expect.poll(ruth.points).toBe(20);
    await expect(text(reopened, "You're offline")).toBeHidden();

    const secondDevice = await browser.newPage();
    await openAs(secondDevice, ruth);
    await button(secondDevice, 'Resume').click();
    await expect(text(secondDevice, '3 of 3')).toBeVisible();
    await secondDevice.close();
  });

  test('a cold start offline opens what is cached or was played, and offers Retry for the rest', async ({
    page,
    context,
    world,
  }) => {
    const { ruth, church, course } = await openEnrolled(page, world, [
      { file: 'audio-4s.mp3' },
      { file: 'video-4s.mp4' },
    ]);
    const added = await church.admin.post(`/courses/${course.id}/lessons`, {
      title: 'Added later',
      bodyHtml: '<p>New words.</p>',
    });
    await context.route(`**/api/lessons/${added.id}`, (route) => route.abort());
    await page.reload();
    await button(page, 'Resume').click();
    await expect(text(page, '1 of 3')).toBeVisible();
    await playUntil(page, 1);
    await expectFilesOnDevice(page, ruth, 3);
    await goOffline(page);
    await context.unrouteAll();

    await page.reload();
    await expect(lessonText(page).getByText('Grace comes first.')).toBeVisible();
    await playUntil(page, 2);
    await button(page, 'Next').click();
    await expect(text(page, 'This recording isn’t on this device. Connect to play it.')).toBeVisible();
    await button(page, 'Next').click();
    await expect(text(page, /This lesson isn’t on this device yet/)).toBeVisible();
    await button(page, 'Retry').click();
    await context.setOffline(false);
    await expect(lessonText(page).getByText('New words.')).toBeVisible();
  });

  test('a course is downloaded ahead, works offline, and is removed from Profile', async ({
    page,
    world,
  }) => {
    const { ruth } = await openEnrolled(page, world, [
      { file: 'image.jpg' },
      { file: 'one-page.pdf' },
      { file: 'video-4s.mp4' },
    ]);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await button(page, 'Foundations of Faith').click();
    await button(page, /Download · \d+\sKB/).click();
    await button(page, 'Download').click();
    await expect(text(page, /Downloaded · \d+\sKB/)).toBeVisible();
    await goOffline(page);

    await page.goto('/');
    await button(page, 'Resume').click();
    await completeAndGoOn(page);
    await completeAndGoOn(page);
    await playUntil(page, 1);
    await button(page, 'Close lesson').click();
    await tab(page, 'Profile').click();
    await button(page, /^Downloads/).click();
    await button(page, /Foundations of Faith/).click();
    await button(page, 'Remove download').click();
    await expect(text(page, 'No downloads yet')).toBeVisible();
    await expectFilesOnDevice(page, ruth, 3);
  });
});
