import { expect } from './browser';

export const earlyForm = (page) => page.locator('#early-form');

/** Opens an address with the app's scripts held back, and gives a function that lets them arrive. */
export async function openBeforeApp(page, path) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/_expo/static/js/**', (route) => held.then(() => route.fallback()));
  await page.goto(path, { waitUntil: 'commit' });
  await page.waitForFunction(() => document.readyState !== 'loading');
  return async () => {
    release();
    await expect(earlyForm(page)).toHaveCount(0);
  };
}

/** The addresses that the page asks for from now on. */
export function watchRequests(page) {
  const addresses = [];
  page.on('request', (request) => addresses.push(decodeURIComponent(request.url())));
  return addresses;
}
