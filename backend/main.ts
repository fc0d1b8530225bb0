import { fileURLToPath } from 'node:url';
import { serveWebApp } from './middleware/webApp';
import { startServer } from './server';
import { readSettings, SetupError } from './settings';

// Relative to the bundle in backend/dist.
const WEB_APP = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

try {
  const settings = readSettings(process.env);
  const server = await startServer(settings, { webApp: serveWebApp(WEB_APP) });
  const { log } = server.services;
  // The listeners stay, because npm passes on a Ctrl-C that the terminal has already delivered.
  const signal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info({ address: server.http.address() }, `Pathlamp is serving ${settings.PUBLIC_URL}`);
  log.info({ signal: await signal }, 'Finishing the requests under way');
  await server.stop();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
