import type { Page } from '@playwright/test';

export async function readDeviceStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** IndexedDB runs a read after the writes before it, so two equal reads mean that none is queued. */
async function waitForStorageWrites(page: Page) {
  let previousContent;
  let content = await readDeviceStorage(page);

  while (content !== previousContent) {
    previousContent = content;
    content = await readDeviceStorage(page);
  }
}

/** Loads `url` once the app's writes are committed, because unloading a page aborts them. */
export async function restartApp(page: Page, url = page.url()) {
  await waitForStorageWrites(page);
  await page.goto(url);
}
