import { build } from 'esbuild';
import { BUNDLING, WORKER_BUNDLING } from './bundling';

await build({ ...BUNDLING, entryPoints: ['main.ts', 'moderate.ts'] });
await build(WORKER_BUNDLING);
