import { hash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { SetupError } from '../backend/settings';
import { claimDatabase, createDatabase, databaseExists, databaseUrl, dropDatabase } from './database';

const FOLDER = fileURLToPath(new URL('../.dev', import.meta.url));
const MEDIA_DIR = path.join(FOLDER, 'media');
// Written last, so that it also tells a finished seeding from an interrupted one.
const SECRET_FILE = path.join(FOLDER, 'secret-key');
// Each clone has a media folder of its own, and so a database of its own.
const DATABASE = `pathlamp_dev_${hash('sha256', FOLDER).slice(0, 8)}`;

export type Storage = Record<'DATABASE_URL' | 'MEDIA_DIR' | 'SECRET_KEY', string>;

export async function claimWorkspace() {
  if (await claimDatabase(DATABASE)) return;
  throw new SetupError(
    '`npm run dev` is already running in this folder. Use that one, or stop it with Ctrl-C.',
  );
}

async function isWhole() {
  const hasMedia = existsSync(MEDIA_DIR) && (await readdir(MEDIA_DIR)).length > 0;
  return hasMedia && existsSync(SECRET_FILE) && databaseExists(DATABASE);
}

/** This clone's database and media folder. Unless both are there and fully seeded, both are made afresh. */
export async function openWorkspace(
  reset: boolean,
  seed: (storage: Storage) => Promise<void>,
): Promise<Storage> {
  const places = { DATABASE_URL: databaseUrl(DATABASE), MEDIA_DIR };
  if (!reset && (await isWhole())) return { ...places, SECRET_KEY: await readFile(SECRET_FILE, 'utf8') };

  console.log(`Making a fresh sample church in the database ${DATABASE} and in .dev/ …`);
  await rm(SECRET_FILE, { force: true });
  await rm(MEDIA_DIR, { recursive: true, force: true });
  await dropDatabase(DATABASE);
  await createDatabase(DATABASE);
  const storage = { ...places, SECRET_KEY: randomBytes(32).toString('hex') };
  await seed(storage);
  await writeFile(SECRET_FILE, storage.SECRET_KEY, { mode: 0o600 });
  return storage;
}
