import { expect, type Page } from '@playwright/test';
import { getCenter, startTouch } from './dragByTouch';
import { pauseClock } from './PagePool';

const RIGHT_EDGE = { x: 380, y: 300 };

/** Several times shorter than the interval at which the board scrolls by one column. */
const CLOCK_STEP_MS = 150;

export function getCard(page: Page, columnTitle: string) {
  return page.getByRole('group', { name: columnTitle }).getByRole('button', { name: 'А123ВС77' });
}

/** Holds the card at the right edge until `targetTitle` is the drop target, then releases it. */
export async function dragCardRight(page: Page, sourceTitle: string, targetTitle: string) {
  const card = getCard(page, sourceTitle);
  await expect(card).toBeInViewport({ ratio: 1 });
  const touch = await startTouch(page, await getCenter(card));
  await page.getByText('Потяните к краю экрана').waitFor();

  // The board scrolls only while the page's clock runs, so a slow machine cannot pass the target.
  await pauseClock(page);
  await touch.moveTo(RIGHT_EDGE);
  const dropHint = page.getByText(`Отпустите: этап «${targetTitle}»`);
  while (!(await dropHint.isVisible())) {
    await page.clock.runFor(CLOCK_STEP_MS);
  }
  await touch.endTouch();
  await page.clock.resume();
}
