// Safari's habits, played by Chromium. test/webkit/ runs the engine itself.
import { button, expect, openAs, test as base, text } from '../support/browser';
import { largeVideoLesson } from '../support/installed';
import { completeAndGoOn, lessonText, expectFilesOnDevice, markComplete, playUntil } from '../support/player';
import { withProviders } from '../support/socialBrowser';

const test = base.extend(withProviders());

/** Whole copies are fetched by script, where the player streams by itself. */
const isCopy = (request) => request.resourceType() === 'xhr' && request.url().includes('/api/media/');

function watchCopies(page) {
  const copies = [];
  page.on('request', (request) => {
    if (isCopy(request)) copies.push(request.url());
  });
  return copies;
}

for (const [browser, hinder] of Object.entries({
  'can’t estimate its storage': () => delete StorageManager.prototype.estimate,
  'has no room': () => (navigator.storage.estimate = async () => ({ quota: 1000, usage: 0 })),
  'stores no file, as in a private tab': () => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Error preparing Blob/File data to be stored in object store', 'UnknownError');
    };
  },
})) {
  test(`picture and PDF lessons are completed, each fetched once, in a browser that ${browser}`, async ({
    page,
    world,
  }) => {
    const [ruth, copies] = [await world.person(), watchCopies(page)];
    const course = await world.course(ruth, {
      lessons: [{ file: 'image.png' }, { file: 'one-page.pdf', bodyHtml: '' }],
    });
    await ruth.enroll(course);
    await page.addInitScript(hinder);
    await openAs(page, ruth, `/course/${course.id}/lesson/${course.lessons[0].id}`);
    await expect(lessonText(page).getByRole('img')).toHaveAttribute('data-state', 'shown');
    await completeAndGoOn(page);
    await expect(page.getByRole('document').locator('canvas').first()).toBeVisible();
    await markComplete(page).click();
    await expect.poll(ruth.points).toBe(70);
    expect(copies).toHaveLength(2);
  });
}

test('the provider’s window opens within the tap itself', async ({ page }) => {
  await page.addInitScript(() => {
    window.open = () => void (window.openedDuring = window.event?.type);
  });
  await page.goto('/');
  await button(page, 'Continue with Google').click();
  await expect(text(page, /blocked Google’s window/)).toBeVisible();
  expect(await page.evaluate(() => window.openedDuring)).toBe('click');
});

test('a browser that can’t tell its connection has no Wi-Fi switch, and asks before it keeps a large video', async ({
  page,
  world,
}) => {
  const [{ ruth, path }, copies] = [await largeVideoLesson(world), watchCopies(page)];
  await openAs(page, ruth, path);
  await playUntil(page, 96);
  const offer = button(page, 'Keep this video offline · 26 MB');
  await expect(offer).toBeVisible();
  expect(copies).toEqual([]);
  await offer.click();
  await expect(text(page, 'This video is kept on this device.')).toBeVisible();
  await expectFilesOnDevice(page, ruth, 2);

  await page.goto('/downloads');
  await expect(text(page, /^26\sMB/)).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('a video that is being kept can still be cancelled after its lesson was left', async ({
  page,
  world,
}) => {
  const { ruth } = await largeVideoLesson(world);
  await page.route('**/api/media/*', (route) => isCopy(route.request()) || route.fallback());
  await openAs(page, ruth);
  await button(page, /^Resume/).click();
  await playUntil(page, 96);
  const offer = button(page, /^Keep this video offline/);
  await offer.click();
  await page.goBack();
  await button(page, /^Resume/).click();

  await Promise.all([page.waitForEvent('requestfailed', isCopy), button(page, 'Cancel').click()]);
  await expect(offer).toBeVisible();
});

test('one that can tell has the switch, keeps a watched video on Wi-Fi, and asks for lasting storage on Download', async ({
  page,
  world,
}) => {
  const { ruth, course, path } = await largeVideoLesson(world);
  await page.addInitScript(() => {
    navigator.connection.type = 'wifi';
    navigator.storage.persist = async () => (window.askedToLast = true);
  });
  await openAs(page, ruth, path);
  await playUntil(page, 96);
  await expectFilesOnDevice(page, ruth, 2);

  await page.goto(`/course/${course.id}`);
  await button(page, /^Download · /).click();
  await expect(page.getByRole('switch', { name: /Wi-Fi only/ })).toBeChecked();
  await button(page, 'Download').click();
  await expect.poll(() => page.evaluate(() => window.askedToLast)).toBe(true);
});
