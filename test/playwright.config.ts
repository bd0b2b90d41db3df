import { defineConfig } from '@playwright/test';
import { findChromium } from '../dev/findChromium.ts';
import { WORKER_COUNT } from './support/workerCount.js';

export default defineConfig({
  globalSetup: './support/browser/buildWebApp.ts',
  outputDir: '../artifacts/playwright',
  workers: Math.min(2, WORKER_COUNT),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    // Only the offline tests need the worker, and it downloads the whole app for each browser context.
    serviceWorkers: 'block',
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'browser', testDir: 'browser', testMatch: '*.spec.ts', use: { viewport: { width: 1440, height: 900 } } },
    { name: 'screenshots', testDir: 'screenshots', testMatch: '*.screenshots.ts' },
  ],
});
