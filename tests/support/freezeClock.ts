import { onTestFinished, vi } from 'vitest';
import type { TestServer } from './testServer';

/** Stops the clock until the end of the test, so that no retry or batch becomes due. */
export function freezeClock({ clock }: TestServer) {
  const frozenTime = clock.now();
  const clockSpy = vi.spyOn(clock, 'now').mockReturnValue(frozenTime);
  onTestFinished(() => clockSpy.mockRestore());
  return clockSpy;
}
