import type { Limits } from '@domkrat/server/limits/limits';
import { onTestFinished } from 'vitest';
import type { TestServer } from './testServer';

/** Replaces limits of the server until the current test ends or calls the returned function. */
export function overrideLimits(server: TestServer, overrides: Partial<Limits>) {
  const { limits } = server.services.settings;
  const originalLimits = { ...limits };

  function restoreLimits() {
    Object.assign(limits, originalLimits);
  }

  Object.assign(limits, overrides);
  onTestFinished(restoreLimits);
  return restoreLimits;
}
