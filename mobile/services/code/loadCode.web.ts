import { Unreachable } from '@/services/api/errors';
import { unsentWords } from './unsentWords';

const RELOADED_FOR = 'pathlamp/reloaded-for';
const CARRIED_WORDS = 'pathlamp/carried-words';
// A browser ends a worker's task after five minutes, without a word.
const WORKER_PATIENCE_MS = 5 * 60_000;

const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
const workerAtStart = workers?.controller;

// The tab's storage holds them only for as long as the reload takes.
try {
  const carried = JSON.parse(sessionStorage.getItem(CARRIED_WORDS) ?? '[]') as Parameters<
    typeof unsentWords.set
  >[];
  sessionStorage.removeItem(CARRIED_WORDS);
  for (const entry of carried) unsentWords.set(...entry);
} catch {
  // A browser that blocks storage has carried nothing.
}

/** The service worker, once any that is being installed has settled. Only the built app has one. */
async function settledWorker({ update = false } = {}) {
  if (!workers || !document.querySelector('script[src="/offline.js"]')) return undefined;
  const registration = (await workers.getRegistration()) ?? (await workers.register('/worker.js'));
  if (!registration) return undefined;
  if (update) await registration.update();
  const newest = registration.installing ?? registration.waiting ?? registration.active;
  while (newest && !['activated', 'redundant'].includes(newest.state))
    await new Promise((resolve) => newest.addEventListener('statechange', resolve, { once: true }));
  if (newest?.state !== 'activated') throw new Unreachable();
  return newest;
}

/** Whether a file failed to load because this page is of an earlier release, and reloading will bring the new one. */
async function isOutdated(address: string) {
  if (workerAtStart && workers.controller !== workerAtStart) return true;
  if ((await fetch(address, { method: 'HEAD' })).status !== 404) return false;
  await settledWorker({ update: true });
  return true;
}

/**
 * Runs an `import()` that someone is waiting for. If the server has been upgraded under this page, it
 * reloads at the same address. Drafts and unsent progress are on the device, and unsent words are carried over.
 */
export async function loadCode<Code>(load: () => Promise<Code>) {
  try {
    return await load();
  } catch (error) {
    const { request: address } = error as { request?: string };
    if (
      !address ||
      sessionStorage.getItem(RELOADED_FOR) === address ||
      !(await isOutdated(address).catch(() => false))
    )
      throw new Unreachable();
    sessionStorage.setItem(RELOADED_FOR, address);
    sessionStorage.setItem(CARRIED_WORDS, JSON.stringify([...unsentWords]));
    location.reload();
    return new Promise<never>(() => undefined);
  }
}

/** Stores the app so that it can start with no connection. It fills a thin line, so the first screen comes before it. */
export const keepApp = () => void settledWorker().catch(() => undefined);

/** Resolves once a PDF can be opened with no connection, also after a restart. */
export async function keepPdfReader(load: () => Promise<unknown>) {
  const worker = await settledWorker();
  // Without one the app can't restart offline at all, so the page's own copy is enough.
  if (!worker) return load();
  const { port1, port2 } = new MessageChannel();
  worker.postMessage({ type: 'KEEP_PDF_READER' }, [port2]);
  const kept = await new Promise((resolve) => {
    port1.onmessage = ({ data }) => resolve(data);
    setTimeout(resolve, WORKER_PATIENCE_MS);
  });
  if (!kept) throw new Unreachable();
}
