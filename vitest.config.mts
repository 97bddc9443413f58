import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev,tests}/**/*.test.ts'],
    setupFiles: ['tests/support/rejectUncheckedFailures.ts'],
    // Test files share no state, so a worker loads the server's modules once.
    isolate: false,
    // Each worker holds up to 25 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    experimental: { fsModuleCache: true },
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
