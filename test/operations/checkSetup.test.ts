import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv, promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from '../../backend/settings';
import { freePort } from '../../dev/network';
import { createSandbox } from '../../dev/sandbox';

const sandbox = await createSandbox('setup');
afterAll(sandbox.remove);

const checkSetup = (settings, ...words) =>
  promisify(execFile)('npm', ['run', '--silent', 'check-setup', '--', ...words], {
    env: { ...process.env, ...sandbox.environment, ...settings },
  }).catch((failure) => failure);

test('a sound setup passes, and can send a test mail', async () => {
  const { code, stdout } = await checkSetup({}, '--mail-to', 'pastor@example.org');
  expect(code).toBeUndefined();
  expect(stdout.match(/^ok /gm)).toHaveLength(4);
  expect(sandbox.mails).toMatchObject([{ recipients: ['pastor@example.org'] }]);
});

test('each part that fails is named with its setting, and no password is shown', async () => {
  const closed = `user:s3cret@127.0.0.1:${await freePort()}`;
  const { code, stdout } = await checkSetup({
    DATABASE_URL: `postgres://${closed}/db`,
    SMTP_URL: `smtp://${closed}`,
    MEDIA_DIR: 'package.json',
  });
  expect(code).toBe(1);
  expect(stdout).toMatch(/MEND {2}Database.*DATABASE_URL.*MEND {2}Media.*MEDIA_DIR.*MEND {2}Mail.*SMTP_URL/s);
  expect(stdout).not.toContain('s3cret');
});

test('the example settings lack only a key of the operator’s own', () => {
  expect(() => readSettings(parseEnv(readFileSync('pathlamp.env.example', 'utf8')))).toThrow(
    /^SECRET_KEY is not set\.$/,
  );
});
