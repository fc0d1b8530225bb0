import { fileURLToPath } from 'node:url';
import { serveWebApp } from './middleware/webApp';
import { startServer } from './server';
import { readSettings, SetupError } from './settings';

// Relative to the bundle in backend/dist.
const WEB_APP = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

try {
  const settings = readSettings(process.env);
  const server = await startServer(settings, { webApp: serveWebApp(WEB_APP) });
  server.services.log.info({ address: server.http.address() }, `Pathlamp is serving ${settings.PUBLIC_URL}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
