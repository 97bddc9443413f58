import { HOUR_MS, MINUTE_MS } from '@domkrat/core/common/localTime';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  advanceTillTime,
  createTestSale,
  createTestTill,
  listRegisteredTypes,
  restoreRegisterAndRetry,
  waitForFiscalWorker,
  waitForReceipt,
  type TestTill,
} from '../support/fiscalFixtures';
import { closeTestShift, openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function waitForZReference(till: TestTill) {
  await waitForFiscalWorker(till);
  return (await till.cashier.get(`/shifts/${till.shift.id}`)).data.z_ref;
}

describe("the register's cash counter", () => {
  it('is adjusted to each float by the difference', async () => {
    const till = await createTestTill(server, 500_000);
    await closeTestShift(till.cashier, till.shift, 500_000);

    await openTestShift(till.cashier, 300_000);
    await waitForFiscalWorker(till);

    expect(till.register.listDocuments()).toMatchObject([
      { type: 'openShift' },
      { type: 'cashIn', cashSum: 5000 },
      { type: 'closeShift' },
      { type: 'openShift' },
      { type: 'cashOut', cashSum: 2000 },
    ]);
  });

  it('receives the shortfall after an outflow fails with error 80', async () => {
    const till = await createTestTill(server, 500_000);
    till.register.setMode('pending');
    await requireData(
      till.cashier.post(`/shifts/${till.shift.id}/collections`, { amount: 400_000 }),
    );
    await expect.poll(() => till.register.queueLength).toBe(1);

    till.register.device.cashAmount = 100_000;
    till.register.setMode('fiscalised');
    await waitForFiscalWorker(till);

    expect(till.register.listDocuments().slice(2)).toMatchObject([
      { type: 'cashIn', cashSum: 3000 },
      { type: 'cashOut', cashSum: 4000 },
    ]);
  });
});

describe('after 24 hours', () => {
  it('the expired register shift is closed and reopened before a receipt', async () => {
    const till = await createTestTill(server);
    await advanceTillTime(till, 25 * HOUR_MS);

    await waitForReceipt(till, await createTestSale(till));

    expect(listRegisteredTypes(till)).toEqual(['openShift', 'closeShift', 'openShift', 'sell']);
  });

  it('the cash shift stores the reference of each Z report', async () => {
    const till = await createTestTill(server);
    await advanceTillTime(till, 25 * HOUR_MS);
    await waitForReceipt(till, await createTestSale(till));

    await closeTestShift(till.cashier, till.shift, 200_000);

    expect(await waitForZReference(till)).toBe('3, 6');
  });

  it('an unregistered receipt is sent as a correction', async () => {
    server.clock.setTime('2027-03-10T22:30:00Z');
    const till = await createTestTill(server);
    till.register.setMode('unreachable');
    const payment = await createTestSale(till);
    await advanceTillTime(till, 25 * HOUR_MS);
    await waitForFiscalWorker(till);

    await restoreRegisterAndRetry(till, payment);

    expect(till.register.listDocuments().at(-1)).toMatchObject({
      type: 'sellCorrection',
      correctionType: 'self',
      correctionBaseDate: '2027.03.11',
    });
  });

  it('an attempt that proves to be registered gets no correction', async () => {
    const till = await createTestTill(server);
    till.register.setMode('queue_blocked');
    const payment = await createTestSale(till);
    await waitForFiscalWorker(till);
    await advanceTillTime(till, 25 * HOUR_MS);
    await waitForFiscalWorker(till);

    await restoreRegisterAndRetry(till, payment);

    expect(listRegisteredTypes(till)).toEqual(['openShift', 'sell']);
  });

  it('unsent documents of an earlier shift are skipped', async () => {
    const till = await createTestTill(server);
    till.register.setMode('unreachable');
    await requireData(
      till.cashier.post(`/shifts/${till.shift.id}/collections`, {
        kind: 'deposit',
        amount: 50_000,
      }),
    );
    await closeTestShift(till.cashier, till.shift, 50_000);
    await advanceTillTime(till, 25 * HOUR_MS);
    await openTestShift(till.cashier, 0);
    await waitForFiscalWorker(till);

    till.register.setMode('fiscalised');
    await advanceTillTime(till, MINUTE_MS);

    // The expired register shift is still closed, and its Z report belongs to the earlier shift.
    expect(await waitForZReference(till)).toBe('3');
    expect(listRegisteredTypes(till)).toEqual(['openShift', 'closeShift', 'openShift']);
  });
});
