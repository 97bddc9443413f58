import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readPdf } from '../../support/readPdf';
import { tapButton } from './actions';

/** Taps the button that shares a PDF, which the preview delivers as a download, and reads it. */
export async function readSharedPdf(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return readPdf(await readFile(await download.path()));
}
