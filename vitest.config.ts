import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    projects: [
      {
        extends: true,
        test: { name: 'server', include: ['test/{domain,api,operations,upgrade}/**/*.test.ts'] },
      },
      { extends: true, test: { name: 'sweeps', include: ['test/sweeps/**/*.test.ts'] } },
    ],
    // Each file has a server and a database of its own, so the modules need loading only once.
    isolate: false,
    maxWorkers: Math.min(4, availableParallelism()),
    setupFiles: ['test/support/seed.ts', 'test/support/nodeDoubles.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
