import { hash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { APP_FOLDER } from './expo';

/** Bundles one of `mobile/page/`'s scripts, and ends a page with it, so that it runs before the app's own. */
export async function addPageScript(pageFile: string, name: string, markup = '') {
  const { outputFiles } = await build({
    entryPoints: [path.join(APP_FOLDER, `page/${name}.ts`)],
    bundle: true,
    minify: true,
    target: 'safari15',
    write: false,
  });
  const code = outputFiles.map(({ text }) => text).join('');
  const file = `${name}-${hash('md5', code)}.js`;
  await writeFile(path.join(path.dirname(pageFile), file), code);
  const page = await readFile(pageFile, 'utf8');
  await writeFile(
    pageFile,
    page.replace('</body>', (end) => `${markup}<script src="/${file}"></script>${end}`),
  );
}
