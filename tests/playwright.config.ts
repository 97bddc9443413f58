import { availableParallelism } from 'node:os';
import { getChromiumLaunchOptions } from '@domkrat/dev/chromium';
import { defineConfig } from '@playwright/test';
import { PHONE_OPTIONS } from './e2e/support/phoneOptions';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/servePreview.ts',
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  workers: Math.min(3, availableParallelism()),
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    contextOptions: PHONE_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
