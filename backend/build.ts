import { build } from 'esbuild';
import domain from '../domain/package.json' with { type: 'json' };
import locales from '../locales/package.json' with { type: 'json' };
import backend from './package.json' with { type: 'json' };

await build({
  entryPoints: ['main.ts', 'worker.ts', 'moderate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The workspaces are TypeScript source, so they are the only dependencies that go into the bundle.
  external: Object.keys({ ...backend.dependencies, ...domain.dependencies, ...locales.dependencies }).filter(
    (name) => !name.startsWith('@pathlamp/'),
  ),
});
