import { existsSync } from 'node:fs';
import which from 'which';

// The headless shell draws no window of its own, which makes the tests much quicker.
const COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** The system's Chromium, for Playwright to drive. */
export function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
    MAC_APPS.find((app) => existsSync(app));
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return found;
}
