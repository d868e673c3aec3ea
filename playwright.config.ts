import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser.js';

/** Runs the web build in `dist/web`, which `npm run build` makes. Each file starts its own servers. */
export default defineConfig({
  testDir: 'e2e',
  workers: Math.min(3, availableParallelism()),
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
