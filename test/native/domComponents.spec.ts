import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { findChromium } from '../../dev/chromium';
import { koreanPdf } from '../support/madeMedia';

const FOLDER = 'mobile/.expo/export/www.bundle';
const read = (name) => readFileSync(`${FOLDER}/${name}`, 'utf8');

function pageWhoseScriptHolds(word) {
  const pages = readdirSync(FOLDER).filter((name) => name.endsWith('.html'));
  const found = pages.find((name) => read(/<script src="([^"]+)"/.exec(read(name))[1]).includes(word));
  return pathToFileURL(`${FOLDER}/${found}`).href;
}

/** An export stores each asset under its hash. On a phone they lie beside the page, with their extensions. */
function layOutAssets(system) {
  const { assets } = JSON.parse(read('../metadata.json')).fileMetadata[system];
  for (const { path, ext } of assets.filter((asset) => asset.path.startsWith('assets/')))
    copyFileSync(`${FOLDER}/../${path}`, `${FOLDER}/${path.replace('assets/', '')}.${ext}`);
}

/** How react-native-webview hands a page its first props on iOS, and Expo's web view on Android. */
const WRAPPERS = {
  ios: (json) => `window.ReactNativeWebView.injectedObjectJson = function () { return \`${json}\`; };`,
  android: (json) => `window.ReactNativeWebView.injectedObjectJson = () => ${JSON.stringify(json)};`,
};
const AWKWARD = 'Sum ${6*7} of the `"I am"` sayings \\';

/** Opens a page from the disk, as a phone's web view does, and plays the app's side of Expo's bridge. */
async function openAsPhone(page, system, address, props, actions) {
  const faults = [];
  const names = Object.keys(actions);
  const send = (detail) =>
    page.evaluate((detail) => dispatchEvent(new CustomEvent('$$dom_event', { detail })), detail);
  const setProps = (change) =>
    send({ type: '$$props', data: { names, props: { ready: true, ...props, ...change } } });
  page.on('pageerror', (error) => faults.push(error.message));
  await page.exposeFunction('toApp', async (message) => {
    const { type, data } = JSON.parse(message);
    if (type === '$$dom_ready') await setProps({});
    if (type !== '$$native_action') return;
    await send({
      type: '$$native_action_result',
      data: { ...data, result: actions[data.actionId](...data.args) },
    });
  });
  const first = JSON.stringify({
    EXPO_DOM_HOST_OS: system,
    initialProps: { names: [], props: { ready: false } },
  });
  await page.addInitScript(
    `window.ReactNativeWebView = { postMessage: (text) => window.toApp(text) }; ${WRAPPERS[system](first)}`,
  );
  // As on iOS 16.
  await page.addInitScript(
    'delete Promise.withResolvers; delete ArrayBuffer.prototype.transferToFixedLength',
  );
  await page.goto(address);
  return {
    faults,
    setProps,
  };
}

// Expo's web views let a page read the files beside it.
test.use({ launchOptions: { executablePath: findChromium(), args: ['--allow-file-access-from-files'] } });

for (const system of Object.keys(WRAPPERS)) {
  test(`the ${system} editor bundle loads, shows the text and reports what is typed`, async ({ page }) => {
    let reported;
    const { faults, setProps } = await openAsPhone(
      page,
      system,
      pageWhoseScriptHolds('ProseMirror-'),
      { html: '<p>Grace</p>', revision: '1', locked: false, language: 'en', palette: 'light', fontScale: 1 },
      { onChange: (html) => (reported = html), onFocusChange() {}, onWarning() {} },
    );
    await page.getByRole('textbox').click();
    await page.getByRole('button', { name: 'Bold' }).click();
    await page.keyboard.type(' abounds');
    await expect.poll(() => reported).toBe('<p>Grace<strong> abounds</strong></p>');

    await setProps({ html: `<p>${AWKWARD}</p>`, revision: '2' });
    await expect(page.getByRole('textbox')).toHaveText(AWKWARD);
    expect(faults).toEqual([]);
  });

  test(`the ${system} PDF bundle reads a file across the bridge and draws the page asked for`, async ({
    page,
  }) => {
    const file = readFileSync('test/media/forty-pages.pdf');
    const heard = [];
    const { faults, setProps } = await openAsPhone(
      page,
      system,
      pageWhoseScriptHolds('startxref'),
      { bytes: file.length, page: 3, zoom: 1, label: AWKWARD },
      {
        readRange: (begin, end) => file.subarray(begin, end).toString('base64'),
        onOpened: (pages) => heard.push(`${pages} pages`),
        onFootSeen: (seen) => heard.push(`foot of ${seen}`),
        onFailure: () => heard.push('failure'),
      },
    );
    await expect(page.locator('.pdf-text')).toHaveText(/Reading plan, day 3/);
    await expect(page.getByRole('document', { name: AWKWARD })).toBeVisible();
    await setProps({ page: 40 });
    await expect.poll(() => [...new Set(heard)]).toEqual(['40 pages', 'foot of 3', 'foot of 40']);
    expect(faults).toEqual([]);
  });

  test(`the ${system} PDF bundle has the character maps for Korean`, async ({ page }) => {
    layOutAssets(system);
    const file = koreanPdf();
    await openAsPhone(
      page,
      system,
      pageWhoseScriptHolds('startxref'),
      { bytes: file.length, page: 1, zoom: 1, label: 'Notes' },
      {
        readRange: (begin, end) => file.subarray(begin, end).toString('base64'),
        onOpened() {},
        onFootSeen() {},
      },
    );
    await expect(page.locator('.pdf-text')).toContainText('은혜');
  });
}
