import { getChromiumLaunchOptions } from './chromium';

/** Stands in for the phone's PDF printer. The page can load nothing and runs no script. */
export async function printPdf(markup: string): Promise<Buffer> {
  // Playwright takes a second to load, and most servers print nothing.
  const { chromium } = await import('playwright-core');
  const browser = await chromium.launch(getChromiumLaunchOptions());

  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(markup);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}
