import { parseArgs } from 'node:util';
import { SetupError } from '../backend/settings';
import { addSampleBible } from './bible';
import { startBundler } from './bundler';
import { startMailReceiver } from './mailReceiver';
import { freePort, lanAddress, LOOPBACK } from './network';
import { seedSample } from './sample';
import { TEST_LOGINS } from './sample/people';
import { startSignInProvider } from './signInProvider';
import { startSourceServer } from './sourceServer';
import { printMail, printWelcome } from './terminal';
import { claimWorkspace, openWorkspace } from './workspace';

function readOptions() {
  const flag = { type: 'boolean', default: false } as const;
  try {
    return parseArgs({ options: { lan: flag, reset: flag } }).values;
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\nUsage: npm run dev -- [--lan] [--reset]`);
  }
}

async function develop() {
  const { lan, reset } = readOptions();
  const [listenOn, host] = lan ? ['0.0.0.0', lanAddress()] : [LOOPBACK, LOOPBACK];
  await claimWorkspace();

  const port = await freePort(Number(process.env.PORT) || 3000, listenOn);
  const bundlerPort = await freePort(Math.max(8081, port + 1), listenOn);
  const publicUrl = `http://${host}:${port}`;
  const bundler = startBundler({ port: bundlerPort, lan, publicUrl });

  async function serve() {
    const mail = await startMailReceiver(printMail);
    const provider = await startSignInProvider({ host, people: TEST_LOGINS });
    const environment = {
      ...provider.environment,
      PUBLIC_URL: publicUrl,
      HOST: listenOn,
      PORT: String(port),
      SMTP_URL: mail.url,
      MAIL_FROM: 'Pathlamp <hello@pathlamp.example>',
      OPERATOR_NAME: 'Riverside Chapel',
      OPERATOR_EMAIL: 'office@riverside.example',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    };
    const storage = await openWorkspace(reset, (fresh) => seedSample({ ...environment, ...fresh }));
    const server = await startSourceServer({ ...environment, ...storage }, { webApp: bundler.proxy });
    await addSampleBible(server.services.db);
    console.log('Bundling the app, which takes a minute or two the first time …');
    await bundler.warmUp();
    await printWelcome(publicUrl, lan ? `exp://${host}:${bundlerPort}` : undefined);
    await bundler.exited;
  }

  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  const bundlerEnded = bundler.exited.then(([code]) => {
    if (code !== 0) throw new SetupError('Expo’s dev server stopped. Its last words are above.');
  });
  await Promise.race([interrupted, bundlerEnded, serve()]).finally(() => bundler.stop());
}

// All but the bundler runs in this process, so leaving it stops everything.
try {
  await develop();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
