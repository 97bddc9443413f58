import { expect, type Page } from '@playwright/test';
import { getCenter, startTouch } from './dragByTouch';

const RIGHT_EDGE = { x: 380, y: 300 };

export function getCard(page: Page, columnTitle: string) {
  return page.getByRole('group', { name: columnTitle }).getByRole('button', { name: 'А123ВС77' });
}

/** Holds the card at the right edge until `targetTitle` scrolls into view, then releases it. */
export async function dragCardRight(page: Page, sourceTitle: string, targetTitle: string) {
  const card = getCard(page, sourceTitle);
  await expect(card).toBeInViewport({ ratio: 1 });
  const touch = await startTouch(page, await getCenter(card));
  await page.getByText('Потяните к краю экрана').waitFor();

  await touch.moveTo(RIGHT_EDGE);
  // Checked on every frame, because the board keeps scrolling while the card is held.
  await page.waitForFunction(
    (hint) => document.body.textContent.includes(hint),
    `Отпустите: этап «${targetTitle}»`,
  );
  await touch.endTouch();
}
