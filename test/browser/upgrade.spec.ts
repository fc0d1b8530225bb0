import { createSandbox } from '../../dev/sandbox';
import { bearerOf } from '../support/accounts';
import { button, expect, test as base, text, withBuiltServer } from '../support/browser';
import { recordedRelease } from '../upgrade/release';
import { restore } from '../upgrade/restore';

const release = recordedRelease('1.0.0');
const ruth = release.people.ruth;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  upgraded: async ({}, use) => {
    const sandbox = await createSandbox('upgrade');
    await restore(sandbox, release);
    await withBuiltServer(sandbox, async (world) => {
      await world.sql(`UPDATE sessions SET expires_at = now() + interval '1 day'`);
      await use(world);
    });
  },
  baseURL: ({ upgraded }, use) => use(upgraded.origin),
});

/** Runs in the page. */
async function fillBrowser({ storage, files, userId }) {
  Object.assign(localStorage, storage);
  const opening = indexedDB.open(`pathlamp-v1/${userId}`);
  opening.onupgradeneeded = () => {
    const store = opening.result.createObjectStore('files');
    for (const { name, type, bytes } of files)
      store.put(new File([new Uint8Array(bytes)], name, { type }), name);
  };
  await new Promise((resolve) => (opening.onsuccess = resolve));
}

test('a browser that 1.0.0 left with a sign-in, an unsent completion, a download and a draft loses none', async ({
  page,
  upgraded,
}) => {
  const { storage, files } = release.device;
  const idsAfter = (prefix) =>
    Object.keys(storage)
      .find((key) => key.includes(prefix))
      .split(prefix)[1]
      .split('/');
  const [courseId] = idsAfter('/downloads/');
  await page.goto('/api/health');
  await page.evaluate(fillBrowser, {
    storage,
    userId: ruth.id,
    files: files.map((file) => ({ ...file, bytes: [...file.bytes] })),
  });

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(text(page, '1 lesson waiting to sync')).toBeVisible();
  await button(page, 'Resume').click();
  await expect(page.getByRole('document', { name: 'A reading plan' }).locator('canvas')).toBeVisible();
  await page.goto('/downloads');
  await expect(text(page, /^Downloaded/)).toBeVisible();

  await page.unroute('**/api/**');
  await page.goto(`/editor/${idsAfter('/drafts/').join('/lesson/')}`);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Psalm 121, slowly');
  await expect(page.getByRole('textbox', { name: 'Lesson text' })).toHaveText(/I lift up my eyes\./);
  const completed = async () =>
    (await upgraded.visitor.get(`/courses/${courseId}`, undefined, bearerOf(ruth))).enrollment
      .completedLessons;
  await expect.poll(completed).toBe(2);
  await page.goto('/account');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
