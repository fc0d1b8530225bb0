import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

const scenes = { testDir: 'test/scenes', testMatch: '*.scenes.ts' };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // A test that needed a second try is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    // A test that starts the app offline allows them.
    serviceWorkers: 'block',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'acceptance', testDir: 'test/browser', grep: /Acceptance/ },
    { name: 'journeys', testDir: 'test/browser', grepInvert: /Acceptance/ },
    { name: 'sweeps', testDir: 'test/sweeps', testMatch: '*.spec.ts' },
    { name: 'webkit-gtk', testDir: 'test/webkit', timeout: 180_000 },
    { name: 'native', testDir: 'test/native' },
    { name: 'accessibility', ...scenes },
    { name: 'pictures', ...scenes, testMatch: '*.{scenes,pictures}.ts', timeout: 300_000 },
  ],
});
