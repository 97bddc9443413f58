import type { Browser, Page } from '@playwright/test';
import { PHONE_OPTIONS } from './phoneOptions';

/** Playwright cannot uninstall its fake clock, so these pages are not reused. */
const pagesWithFakeClock = new WeakSet<Page>();

export async function pauseClock(page: Page) {
  pagesWithFakeClock.add(page);
  await page.clock.pauseAt(Date.now());
}

/** Stops the app and removes its storage, the routes and the offline mode. */
async function resetPage(page: Page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.goto('/blank');

  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: process.env.PREVIEW_URL,
    storageTypes: 'local_storage,indexeddb',
  });
  await session.detach();
}

/**
 * Reuses pages between the tests of a worker, because a new one compiles the whole preview again,
 * which costs more than most tests. Each page has its own browser context.
 */
export class PagePool {
  private readonly idlePages: Page[] = [];

  constructor(private readonly browser: Browser) {}

  async acquirePage() {
    return (
      this.idlePages.pop() ??
      this.browser.newPage({ ...PHONE_OPTIONS, baseURL: process.env.PREVIEW_URL })
    );
  }

  async releasePage(page: Page) {
    if (pagesWithFakeClock.has(page)) {
      await page.close();
      return;
    }

    await resetPage(page);
    this.idlePages.push(page);
  }
}
