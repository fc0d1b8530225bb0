import type { BuildOptions } from 'esbuild';
import domain from '../domain/package.json' with { type: 'json' };
import locales from '../locales/package.json' with { type: 'json' };
import backend from './package.json' with { type: 'json' };

export const BUNDLING = {
  absWorkingDir: import.meta.dirname,
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The workspaces are TypeScript source, so they are the only dependencies that go into the bundle.
  external: Object.keys({ ...backend.dependencies, ...domain.dependencies, ...locales.dependencies }).filter(
    (name) => !name.startsWith('@pathlamp/'),
  ),
} satisfies BuildOptions;

/** Split, so that a thread loads only the libraries of the tasks that it is given. */
export const WORKER_BUNDLING = {
  ...BUNDLING,
  entryPoints: ['worker.ts'],
  splitting: true,
  chunkNames: 'tasks/[name]-[hash]',
};
