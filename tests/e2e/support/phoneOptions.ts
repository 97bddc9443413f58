import type { BrowserContextOptions } from '@playwright/test';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  // Reanimated then opens and closes sheets in one frame.
  reducedMotion: 'reduce',
  locale: 'ru-RU',
  // Differs from the shop's zone, so a time shown in the phone's zone fails a test.
  timezoneId: 'Asia/Vladivostok',
} satisfies BrowserContextOptions;
