import type { Locator, Page } from '@playwright/test';

const MOVE_STEP_COUNT = 10;

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger on `startPoint`. Await the effect of the long press before moving it. */
export async function startTouch(page: Page, startPoint: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [startPoint] });
  let currentPoint = startPoint;

  return {
    async moveTo(targetPoint: { x: number; y: number }) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const x = currentPoint.x + ((targetPoint.x - currentPoint.x) * step) / MOVE_STEP_COUNT;
        const y = currentPoint.y + ((targetPoint.y - currentPoint.y) * step) / MOVE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x, y }],
        });
      }
      currentPoint = targetPoint;
    },
    endTouch: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}
