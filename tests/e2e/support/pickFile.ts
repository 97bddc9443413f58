import type { Page } from '@playwright/test';
import { tapButton } from './actions';

/** Taps the button that opens the system file picker, and selects a file with `content`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Buffer,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
