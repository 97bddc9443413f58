import { availableParallelism } from 'node:os';
import { getChromiumLaunchOptions } from '@domkrat/dev/chromium';
import { defineConfig } from '@playwright/test';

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
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    // Reanimated then opens and closes sheets in one frame.
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'ru-RU',
    // Differs from the shop's zone, so a time shown in the phone's zone fails a test.
    timezoneId: 'Asia/Vladivostok',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
