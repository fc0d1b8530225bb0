import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['main.ts', 'moderate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain workspace is TypeScript source, so it is the one dependency that goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@pathlamp/domain'),
});
