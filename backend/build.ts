import { build } from 'esbuild';
import domain from '../domain/package.json' with { type: 'json' };
import backend from './package.json' with { type: 'json' };

await build({
  entryPoints: ['main.ts', 'worker.ts', 'moderate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain workspace is TypeScript source, so it is the one dependency that goes into the bundle.
  external: Object.keys({ ...backend.dependencies, ...domain.dependencies }).filter(
    (name) => name !== domain.name,
  ),
});
