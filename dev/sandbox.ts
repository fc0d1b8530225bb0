import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createScratchDatabase } from './database';
import { type ReceivedMail, startMailReceiver } from './mailReceiver';
import { freePort } from './network';

/** A database, media folder, mail receiver and port that last for one test file or benchmark run. */
export async function createSandbox(purpose: string) {
  const database = await createScratchDatabase(purpose);
  const mediaFolder = await mkdtemp(path.join(tmpdir(), 'pathlamp-media-'));
  const mails: ReceivedMail[] = [];
  const mailReceiver = await startMailReceiver((mail) => mails.push(mail));
  const port = await freePort();
  return {
    mails,
    environment: {
      DATABASE_URL: database.url,
      SECRET_KEY: randomBytes(32).toString('hex'),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      SMTP_URL: mailReceiver.url,
      MAIL_FROM: 'Pathlamp <hello@pathlamp.example>',
      MEDIA_DIR: mediaFolder,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
    async remove() {
      await Promise.all([
        mailReceiver.stop(),
        database.drop(),
        rm(mediaFolder, { recursive: true, force: true }),
      ]);
    },
  };
}

export const BUILT_SERVER = fileURLToPath(new URL('../backend/dist/main.js', import.meta.url));

/** Runs the built server as `npm start` does, or by the given command, and waits until it listens. */
export async function startBuiltServer(
  environment: Record<string, string>,
  [command, ...words]: [string, ...string[]] = [process.execPath, BUILT_SERVER],
) {
  const child = spawn(command, words, { env: { ...process.env, ...environment } });
  const exited = once(child, 'close');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        if (text.includes('Pathlamp is serving')) resolve();
      });
    }
    exited.then(() => reject(new Error(`The server stopped:\n${output}`)), reject);
  });
  return {
    pid: child.pid,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
