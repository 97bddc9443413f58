import { randomUUID } from 'node:crypto';
import { startWriteReporting } from '@domkrat/app/modules/shifts/services/startWriteReporting';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createMemoryStorage, startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let cashier, director, shift, write, device;

// The device holds a collection of 1,000 roubles in the format of release 1.0.0.
beforeEach(async () => {
  ({ cashier, director } = await createTestOrganisation(server));
  shift = await openTestShift(cashier, 500_000);
  write = {
    scope: `cash-transfer:${shift.id}`,
    idempotencyKey: randomUUID(),
    request: { method: 'post', path: `/shifts/${shift.id}/collections`, body: { amount: 100_000 } },
    description: 'Инкассация 1 000 ₽',
  };
  const storage = createMemoryStorage(
    new Map([[`unconfirmed:${cashier.id}:${write.idempotencyKey}`, JSON.stringify(write)]]),
  );
  device = await startTestDevice(server.apiUrl, cashier, { storage });
});
afterEach(() => device.stop());

function deliverRequest() {
  return cashier.post(write.request.path, write.request.body, {
    'Idempotency-Key': write.idempotencyKey,
  });
}

describe('an unconfirmed write that never arrived', () => {
  it('stays unconfirmed after a check', async () => {
    expect(await device.checkMoneyWrite(write)).toBe('not_received');
    expect(device.getState().unconfirmedWrites).toEqual([write]);
  });

  it("stops a colleague's close of the shift once the device has reported it", async () => {
    const report = await new Promise((resolve) => {
      startWriteReporting(device.store, shift.id, async ({ path, body }) =>
        resolve(await cashier.put(path, body)),
      );
      void device.runSync();
    });

    const { error } = await director.post(`/shifts/${shift.id}/close`, { counted_cash: 0 });

    expect(report).toMatchObject({ status: 200 });
    expect(error.code).toBe('writes_not_received');
  });

  it('is removed from the device when it is discarded', async () => {
    expect(await device.discardMoneyWrite(write)).toBe('discarded');
    expect(device.getState().unconfirmedWrites).toEqual([]);
  });

  it('is refused when it arrives after the discard', async () => {
    await device.discardMoneyWrite(write);

    expect((await deliverRequest()).error.code).toBe('write_discarded');
  });

  it('has an audit entry when it is discarded', async () => {
    await device.discardMoneyWrite(write);
    const [entry] = await requireData(director.get('/audit-log'));

    expect(entry).toMatchObject({
      action: 'money_write.discarded',
      details: { description: 'Инкассация 1 000 ₽' },
    });
  });

  it('is reported as discarded after the response to the discard is lost', async () => {
    await device.setNetworkMode('response_lost');
    await expect(device.discardMoneyWrite(write)).rejects.toMatchObject({
      code: 'network_failure',
    });

    expect(await device.checkMoneyWrite(write)).toBe('discarded');
  });

  it('is not discarded by another employee', async () => {
    await requireData(director.post('/writes/discard', { idempotency_key: write.idempotencyKey }));

    expect((await deliverRequest()).status).toBe(200);
  });
});

describe('an unconfirmed write that was applied', () => {
  beforeEach(async () => {
    await requireData(deliverRequest());
  });

  it('is removed from the device by a check', async () => {
    expect(await device.checkMoneyWrite(write)).toBe('applied');
    expect(device.getState().unconfirmedWrites).toEqual([]);
  });

  it('stays applied after a discard', async () => {
    expect(await device.discardMoneyWrite(write)).toBe('applied');
    expect(await getExpectedCash(cashier, shift)).toBe(400_000);
  });
});
