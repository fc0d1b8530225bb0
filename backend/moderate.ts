import { pino } from 'pino';
import { createDatabase, openPool } from './platform/database';
import { openMediaFolder } from './platform/mediaStore';
import { readCommand, runCommand } from './services/moderation/operatorCommands';
import { readSettings } from './settings';

try {
  const command = readCommand(process.argv.slice(2));
  const settings = readSettings(process.env);
  const mediaStore = await openMediaFolder(settings.MEDIA_DIR);
  const pool = openPool(settings.DATABASE_URL, 1, pino({ level: 'error' }));
  const call = { db: createDatabase(pool), mediaStore, settings, now: new Date() };
  const lines = await runCommand(call, command).finally(() => pool.end());
  console.log(lines.join('\n'));
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || code);
  process.exitCode = 1;
}
