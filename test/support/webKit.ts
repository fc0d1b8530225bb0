import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder } from 'selenium-webdriver';
import { freePort, LOOPBACK } from '../../dev/network';
import { expect, test as base } from './browser';

const PATIENCE = { timeout: 30_000, intervals: [200] };

/** Runs in the page: the last visible, enabled element whose name starts with the words. */
function findControl(selector, words) {
  return [...document.querySelectorAll(selector)].findLast(
    (element) =>
      (element.getAttribute('aria-label') ?? element.textContent).startsWith(words) &&
      getComputedStyle(element).visibility === 'visible' &&
      element.getClientRects().length > 0 &&
      !element.matches(':disabled, [aria-disabled=true]'),
  );
}

function steer(driver, origin) {
  const run = (script, ...values) => driver.executeScript(script, ...values);
  const shown = () => run(() => document.body.innerText);
  const onControl = (selector, words, act) =>
    expect(async () => {
      const control = await run(findControl, selector, words);
      if (!control) throw new Error(`No “${words}” among:\n${await shown()}`);
      await act(control);
    }).toPass(PATIENCE);

  return {
    run,
    open: (path) => driver.get(origin + path),
    press: (words) => onControl('button, [role=tab]', words, (control) => control.click()),
    type: (label, words) =>
      onControl('#root :is(input, [role=textbox])', label, (field) => field.sendKeys(words)),
    see: (words) => expect.poll(shown, PATIENCE).toContain(words),
    until: (script) => expect.poll(() => run(script), PATIENCE).toBeTruthy(),
    /** WebKitGTK has no share sheet, so one that keeps its file takes the place of Safari's. */
    async share(act) {
      await run(() => {
        window.shared = undefined;
        navigator.canShare = () => true;
        navigator.share = async ({ files: [file] }) => {
          const reader = new FileReader();
          reader.onload = () => (window.shared = { name: file.name, base64: reader.result.split(',')[1] });
          reader.readAsDataURL(file);
        };
      });
      await act();
      await this.until(() => window.shared !== undefined);
      const { name, base64 } = await run(() => window.shared);
      return { name, bytes: Buffer.from(base64, 'base64') };
    },
  };
}

/** `webKit` is a window of WebKitGTK, the open-source engine behind Safari. Driven like this, it is always private. */
export const test = base.extend({
  webKit: async ({ world }, use) => {
    const port = await freePort();
    const address = `http://${LOOPBACK}:${port}`;
    const server = spawn('WebKitWebDriver', [`--host=${LOOPBACK}`, `--port=${port}`], { stdio: 'ignore' });
    await once(server, 'spawn');
    try {
      await expect(() => fetch(`${address}/status`)).toPass(PATIENCE);
      const driver = await new Builder()
        .disableEnvironmentOverrides()
        .usingServer(address)
        .withCapabilities({ browserName: 'MiniBrowser' })
        .build();
      await use(steer(driver, world.origin));
      await driver.quit();
    } finally {
      server.kill();
    }
  },
});
