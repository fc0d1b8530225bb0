import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_FOLDER = fileURLToPath(new URL('../mobile', import.meta.url));

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Bundling needs nothing from Expo's servers. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(...words: string[]) {
  execFileSync(process.execPath, [EXPO_CLI, ...words], {
    cwd: APP_FOLDER,
    env: EXPO_ENVIRONMENT,
    stdio: 'inherit',
  });
}
