import { pino } from 'pino';
import { createDatabase, openPool } from './platform/database';
import { migrate } from './platform/migrate';
import { readCommand } from './services/bibles/operatorCommands';
import { readSettings } from './settings';

try {
  // npm runs a script in the project's folder, and notes where it was typed.
  const command = await readCommand(process.argv.slice(2), process.env.INIT_CWD ?? '.');
  const { DATABASE_URL } = readSettings(process.env);
  const log = pino({ level: 'error' });
  // A Bible may be added before the server has ever started.
  await migrate(DATABASE_URL, log);
  const pool = openPool(DATABASE_URL, 1, log);
  for (const line of await command(createDatabase(pool)).finally(() => pool.end())) console.log(line);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || code);
  process.exitCode = 1;
}
