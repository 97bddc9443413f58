import { MINUTE_MS } from '@domkrat/core/common/localTime';
import { beforeAll, describe, expect, it } from 'vitest';
import { FAULTS } from './generateRounds';
import { runFaultInjection } from './runFaultInjection';

describe('a shift with every register fault and SIGKILL', () => {
  let report: Awaited<ReturnType<typeof runFaultInjection>>;

  beforeAll(async () => {
    report = await runFaultInjection({
      seed: 54,
      roundCount: FAULTS.length,
      repeatCount: 1,
      killInterval: 5,
    });
  }, 5 * MINUTE_MS);

  it('registers exactly one receipt per payment', () => {
    expect(report).toMatchObject({
      killCount: 3,
      paymentCount: 195,
      lostCount: 0,
      duplicateCount: 0,
    });
  });

  it('closes with equal totals on the server and the register', () => {
    expect(report.serverTotals).toEqual(report.registerTotals);
  });
});
