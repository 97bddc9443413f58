import { MINUTE_MS } from '@domkrat/core/common/localTime';
import { beforeAll, describe, expect, it } from 'vitest';
import { runFaultInjection } from './runFaultInjection';

describe('a shift with three register faults and a SIGKILL', () => {
  let report: Awaited<ReturnType<typeof runFaultInjection>>;

  beforeAll(async () => {
    report = await runFaultInjection({
      seed: 54,
      roundCount: 3,
      faults: ['response_lost', 'shift_expired', 'request_records_lost'],
      repeatCount: 1,
      killInterval: 3,
    });
  }, 5 * MINUTE_MS);

  it('registers exactly one receipt per payment', () => {
    expect(report).toMatchObject({
      killCount: 1,
      paymentCount: 45,
      lostCount: 0,
      duplicateCount: 0,
    });
  });

  it('closes with equal totals on the server and the register', () => {
    expect(report.serverTotals).toEqual(report.registerTotals);
  });
});
