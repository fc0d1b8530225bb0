import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Script } from 'node:vm';
import { JSDOM, VirtualConsole } from 'jsdom';

const PATIENCE_MS = 60_000;

interface Visit {
  address: string;
  language: string;
  dark: boolean;
  height: number;
}

/** What jsdom lacks of a browser, on a network that never answers. */
function browserParts({ language, dark, height }: Visit, window: JSDOM['window']) {
  const silent = { addEventListener() {}, removeEventListener() {}, addListener() {}, removeListener() {} };
  window.XMLHttpRequest.prototype.send = () => undefined;
  Object.defineProperties(window.navigator, {
    language: { value: language },
    languages: { value: [language] },
  });
  Object.assign(window, {
    TextEncoder,
    TextDecoder,
    ResizeObserver: class {
      observe() {}
      unobserve() {}
      disconnect() {}
    },
    fetch: () => new Promise(() => undefined),
    requestAnimationFrame: () => 0,
    cancelAnimationFrame() {},
    visualViewport: { ...silent, width: 390, height, scale: 1 },
    matchMedia: (query: string) => ({ ...silent, matches: dark && query.includes('dark') }),
  });
}

export const scriptsOf = (page: string) =>
  [...page.matchAll(/<script src="([^"]+)"/g)].map(([, name = '']) => name);

/** Gives a function that runs the exported web app without a browser, until it shows a given element. */
export async function openRenderer(folder: string) {
  const page = await readFile(path.join(folder, 'index.html'), 'utf8');
  const compile = async (filename: string) =>
    new Script(await readFile(path.join(folder, filename), 'utf8'), { filename });
  const scripts = await Promise.all(scriptsOf(page).map(compile));

  return async function render(visit: Visit, until: string) {
    const faults: unknown[] = [];
    const report = (fault: unknown) => faults.push(fault);
    const browser = new JSDOM(page, {
      virtualConsole: new VirtualConsole().on('error', report).on('jsdomError', report),
      url: `https://pathlamp.invalid${visit.address}`,
      runScripts: 'outside-only',
      beforeParse: (window) => browserParts(visit, window),
    });
    const { document } = browser.window;
    const stylesOf = () => [...document.querySelectorAll('style')];
    const pagesOwn = stylesOf();
    const run = (script: Script) =>
      void script.runInContext(browser.getInternalVMContext(), { displayErrors: false });
    const fetched: string[] = [];

    /** The app takes each script out of the page once it has loaded. */
    async function answerImports() {
      for (const element of [...document.scripts].filter(({ onload }) => onload)) {
        const { pathname } = new URL(element.src);
        fetched.push(pathname);
        run(await compile(pathname));
        element.dispatchEvent(new browser.window.Event('load'));
      }
    }

    try {
      scripts.forEach(run);
      for (const began = Date.now(); !document.querySelector(until); await sleep(5)) {
        if (faults.length > 0 || Date.now() - began > PATIENCE_MS)
          throw new Error(`${visit.address} never showed ${until}.`, { cause: faults[0] });
        await answerImports();
      }
      const rules = stylesOf().flatMap((style) =>
        pagesOwn.includes(style) ? [] : [...(style.sheet?.cssRules ?? [])],
      );
      return {
        fetched,
        markup: document.getElementById('root')?.innerHTML ?? '',
        css: rules.map(({ cssText }) => cssText).join(''),
      };
    } finally {
      browser.window.close();
    }
  };
}
