// Run as a child process: serves the sample church until its parent disconnects.
import { seedSample } from '../../dev/sample';
import { createSandbox } from '../../dev/sandbox';
import { startSourceServer } from '../../dev/sourceServer';

const sandbox = await createSandbox('sample');
await seedSample(sandbox.environment);
const server = await startSourceServer({ ...sandbox.environment, LOG_LEVEL: 'error' });
process.on('disconnect', () => server.stop().then(sandbox.remove));
process.send(sandbox.environment.PUBLIC_URL);
