// Run as a child process: serves the sample church until its parent disconnects, with the built app if given --web.
import { resolve } from 'node:path';
import { serveWebApp } from '../../backend/middleware/webApp';
import { seedSample } from '../../dev/sample';
import { createSandbox } from '../../dev/sandbox';
import { startSourceServer } from '../../dev/sourceServer';

const sandbox = await createSandbox('sample');
await seedSample(sandbox.environment);
const webApp = process.argv.includes('--web') ? serveWebApp(resolve('mobile/dist')) : undefined;
const server = await startSourceServer({ ...sandbox.environment, LOG_LEVEL: 'error' }, { webApp });
process.on('disconnect', () => server.stop().then(sandbox.remove));
process.send(sandbox.environment.PUBLIC_URL);
