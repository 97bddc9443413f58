import type { Page } from '@playwright/test';

/** Returns a function that reads the number of taps made since this call. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('touchend', () => state.tapCount++, { capture: true });
    return state;
  });

  return () => counter.evaluate(({ tapCount }) => tapCount);
}
