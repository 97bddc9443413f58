import { afterEach, expect } from 'vitest';
import { uncheckedFailures } from './readEnvelope';

// A test whose setup request was rejected could otherwise pass for the wrong reason.
afterEach(() => {
  const failures = [...uncheckedFailures];
  uncheckedFailures.clear();

  expect(failures, 'Failed requests whose response the test discarded').toEqual([]);
});
