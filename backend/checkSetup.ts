import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { MEGABYTE } from '@pathlamp/domain/media';
import { pino } from 'pino';
import { operatorOf } from './operator';
import { createDatabase, type Database, openPool } from './platform/database';
import { createMailer } from './platform/mailer';
import { openMediaFolder } from './platform/mediaStore';
import { selectBibleNames } from './queries/bibles/bibles';
import { selectDatabaseFacts } from './queries/health/health';
import { DISK_RESERVE_BYTES } from './services/media/mediaStorage';
import { readSettings, type Settings, SetupError } from './settings';

const USAGE = 'Usage: npm run check-setup -- [--mail-to you@example.org]';

function askDatabase<Answer>({ DATABASE_URL }: Settings, ask: (db: Database) => Promise<Answer>) {
  const pool = openPool(DATABASE_URL, 1, pino({ level: 'silent' }));
  return ask(createDatabase(pool)).finally(() => pool.end());
}

/** Having none is no fault. A database that can't be asked has been reported already. */
async function reportBibles(settings: Settings) {
  const names = await askDatabase(settings, selectBibleNames).catch(() => undefined);
  if (!names) return;
  console.log(
    names.length > 0
      ? `ok    Bibles: ${names.join(', ')}`
      : 'note  There is no Bible, so references in lessons stay plain text. Add one with `npm run bibles`.',
  );
}

async function checkDatabase(settings: Settings) {
  const { version, encoding, hasIcu, mayCreate } = await askDatabase(settings, selectDatabaseFacts);
  if (version < 15) throw new Error(`It is PostgreSQL ${version}, and 15 or later is needed.`);
  if (encoding !== 'UTF8') throw new Error(`Its encoding is ${encoding}. Create it with --encoding UTF8.`);
  if (!hasIcu) throw new Error('This PostgreSQL was built without ICU, which search needs.');
  if (!mayCreate) throw new Error('This role can’t create tables. Make it the database’s owner.');
  return `PostgreSQL ${version}`;
}

async function checkMediaFolder({ MEDIA_DIR }: Settings) {
  const store = await openMediaFolder(MEDIA_DIR);
  await store.withScratchFile((file) => writeFile(file, 'Pathlamp'));
  const free = await store.freeBytes();
  if (free < DISK_RESERVE_BYTES) throw new Error('Under 1 GB is free, so uploads are refused.');
  return `${MEDIA_DIR}, with ${Math.floor(free / MEGABYTE / 1024)} GB free`;
}

async function checkMail(settings: Settings, to: string | undefined) {
  const mailer = createMailer(settings);
  try {
    await mailer.check();
    if (!to) return 'it answers. To send a test mail, add: -- --mail-to you@example.org';
    await mailer.send({
      to,
      subject: 'A test from Pathlamp',
      paragraphs: [`Mail from ${settings.PUBLIC_URL} reaches you.`],
    });
    return `it took a test mail for ${to}. See that it arrives, and not as spam.`;
  } finally {
    await mailer.close();
  }
}

function adviceOn(settings: Settings) {
  const { PUBLIC_URL, TRUSTED_PROXIES, SIGN_UP } = settings;
  const secure = PUBLIC_URL.startsWith('https:');
  return [
    !secure && 'PUBLIC_URL isn’t https, which offline use and the phone apps need.',
    secure &&
      TRUSTED_PROXIES === 0 &&
      'Set TRUSTED_PROXIES=1 behind your proxy, or everyone shares its rate limits.',
    SIGN_UP === 'open'
      ? 'Anyone can make an account. For a church’s own server, set SIGN_UP=invited.'
      : `A new account needs an invite code, except for ${operatorOf(settings).email}.`,
  ].filter(Boolean);
}

async function report(name: string, check: Promise<string>, remedy: string) {
  try {
    console.log(`ok    ${name}: ${await check}`);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.log(`MEND  ${name}: ${message || String(code)}\n      ${remedy}`);
    process.exitCode = 1;
  }
}

try {
  const { values } = parseArgs({ options: { 'mail-to': { type: 'string' } } });
  const settings = readSettings(process.env);
  console.log('ok    Settings');
  await report('Database', checkDatabase(settings), 'Check DATABASE_URL, and that PostgreSQL is running.');
  await report(
    'Media folder',
    checkMediaFolder(settings),
    'MEDIA_DIR needs room, and this user must be able to write there.',
  );
  await report(
    'Mail server',
    checkMail(settings, values['mail-to']),
    'Check SMTP_URL and MAIL_FROM with your mail host.',
  );
  await reportBibles(settings);
  for (const advice of adviceOn(settings)) console.log(`note  ${advice}`);
} catch (error) {
  console.error(error instanceof SetupError ? `${error.message}\nSee pathlamp.env.example.` : USAGE);
  process.exitCode = 1;
}
