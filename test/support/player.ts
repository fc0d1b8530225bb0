import { button, expect, tab } from './browser';
import { PASSWORD } from './world';

export const lessonText = (page) => page.frameLocator('iframe[title="Lesson text"]');

export const markComplete = (page) => button(page, 'Mark complete');

export const playhead = (page) => page.locator('video').evaluate((video) => Math.floor(video.currentTime));

/** Really plays the recording up to a second, many times as fast as a person would. */
export async function playUntil(page, second) {
  await button(page, 'Play').click();
  await page.locator('video').evaluate(
    (video, target) =>
      new Promise((resolve) => {
        const watch = setInterval(() => {
          video.playbackRate = target - video.currentTime > 3 ? 16 : 2;
          if (video.currentTime < target) return;
          video.pause();
          resolve(clearInterval(watch));
        }, 10);
      }),
    second,
  );
  await expect(button(page, 'Play')).toBeVisible();
}

export function scrollTextTo(page, ratio) {
  return lessonText(page)
    .locator('html')
    .evaluate(async (html, wanted) => {
      await document.fonts.ready;
      html.scrollTo(0, wanted * (html.scrollHeight - html.clientHeight));
    }, ratio);
}

export async function completeAndGoOn(page) {
  await markComplete(page).click();
  await button(page, 'Next lesson').click();
}

/** Waits until the device holds this many lesson texts and media files for the person. */
export function expectFilesOnDevice(page, person, count) {
  const countFiles = (name) =>
    new Promise((resolve) => {
      const opening = indexedDB.open(name);
      opening.onupgradeneeded = () => opening.transaction.abort();
      opening.onerror = () => resolve(0);
      opening.onsuccess = () => {
        opening.result.transaction('files').objectStore('files').count().onsuccess = ({ target }) =>
          resolve(target.result);
        opening.result.close();
      };
    });
  return expect.poll(() => page.evaluate(countFiles, `pathlamp-v1/${person.id}`)).toBe(count);
}

export async function fillCredentials(page, email) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
}

export async function signIn(page, { email }) {
  await fillCredentials(page, email);
  await button(page, 'Sign in').click();
}

export async function signOut(page) {
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  const warning = await page.getByRole('dialog').innerText();
  await button(page.getByRole('dialog'), 'Sign out').click();
  return warning;
}

export const figure = (page, name) => page.getByRole('group', { name, exact: true });

export const lessonFrame = (page) => page.locator('iframe[title="Lesson text"]');

/** From outside, since a locator within the lesson's frame adds listeners that it refuses to run on a click. */
export async function tapWords(page, words) {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(async () => {
    const { x, y } = await lessonFrame(page).evaluate((frame, wanted) => {
      const links = [...frame.contentDocument.querySelectorAll('label')];
      const link = links.find(({ textContent }) => textContent === wanted);
      const [outer, line] = [frame.getBoundingClientRect(), [...link.getClientRects()].at(-1)];
      return { x: outer.x + line.x + line.width / 2, y: outer.y + line.y + line.height / 2 };
    }, words);
    await page.mouse.click(x, y);
    await expect(page.getByRole('dialog')).toBeVisible({ timeout: 4000 });
  }).toPass();
}
