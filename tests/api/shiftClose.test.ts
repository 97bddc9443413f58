import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createTestSale,
  createTestTill,
  listRegisteredTypes,
  restoreRegisterAndRetry,
  waitForFiscalWorker,
} from '../support/fiscalFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let till, shiftPath;
beforeEach(async () => {
  till = await createTestTill(server, 500_000);
  shiftPath = `/shifts/${till.shift.id}`;
});

function postClose(body: object = { counted_cash: 500_000 }) {
  return till.cashier.post(`${shiftPath}/close`, body);
}

describe('POST /shifts/:id/close', () => {
  it('stores the totals and the cash difference', async () => {
    await createTestSale(till);
    await waitForFiscalWorker(till);

    const { data } = await postClose({ counted_cash: 685_000 });

    expect(data).toMatchObject({
      status: 'closed',
      totals: { takings: { cash: 200_000 } },
      expected_cash: 700_000,
      cash_difference: -15_000,
    });
  });

  it.each([{}, { counted_cash: null }, { counted_cash: '' }])(
    'rejects the body %j',
    async (body) => {
      expect((await postClose(body)).status).toBe(422);
    },
  );

  it('registers the Z report and sets z_ref', async () => {
    await requireData(postClose());
    await waitForFiscalWorker(till);

    expect(listRegisteredTypes(till).at(-1)).toBe('closeShift');
    expect((await till.cashier.get(shiftPath)).data.z_ref).toMatch(/^\d+$/);
  });

  it('closes a shift without receipts while the register is unreachable', async () => {
    till.register.setMode('unreachable');

    expect((await postClose()).data).toMatchObject({ status: 'closed', z_ref: null });
  });
});

describe('a shift with a failed receipt', () => {
  let payment;
  beforeEach(async () => {
    till.register.setMode('unreachable');
    payment = await createTestSale(till);
    await waitForFiscalWorker(till);
  });

  it('rejects the close and lists the receipt', async () => {
    expect((await postClose()).error).toMatchObject({
      code: 'receipts_unresolved',
      details: { receipts: [{ id: payment.fiscal_document_id, status: 'failed' }] },
    });
  });

  it('closes once the receipt is fiscalised', async () => {
    await restoreRegisterAndRetry(till, payment);

    expect((await postClose()).data.status).toBe('closed');
  });
});

describe('GET /shifts/:id of a closed shift', () => {
  it('returns 0 for a method and a collection kind that the stored totals lack', async () => {
    await requireData(postClose());
    await runTenantWrite(server.services, till.orgId, ({ database }) =>
      database.$client.query(
        `update cash_shifts set totals = totals #- '{takings,fps}' #- '{collections,expense}' where id = $1`,
        [till.shift.id],
      ),
    );

    const { data } = await till.cashier.get(shiftPath);

    expect(data.totals).toMatchObject({ takings: { fps: 0 }, collections: { expense: 0 } });
  });
});

describe('a write that another phone has reported as unconfirmed', () => {
  function reportKeys(employee, idempotency_keys: string[]) {
    return requireData(employee.put(`${shiftPath}/unconfirmed-writes`, { idempotency_keys }));
  }

  beforeEach(async () => {
    await reportKeys(till.mechanic, ['payment-1']);
  });

  it('stops the close and names its author', async () => {
    await reportKeys(await createTestEmployee(server, till.orgId, { name: 'Пётр' }), ['sale-1']);

    expect((await postClose()).error).toMatchObject({
      code: 'writes_not_received',
      details: { employee_names: expect.arrayContaining(['Пётр']) },
    });
  });

  it('is passed over with ignore_unconfirmed_writes', async () => {
    const { status } = await postClose({ counted_cash: 0, ignore_unconfirmed_writes: true });

    expect(status).toBe(200);
  });

  it('allows the close once it is discarded', async () => {
    await requireData(till.mechanic.post('/writes/discard', { idempotency_key: 'payment-1' }));

    expect((await postClose()).status).toBe(200);
  });

  it("allows the close once that phone's next report omits it", async () => {
    await reportKeys(till.mechanic, []);

    expect((await postClose()).status).toBe(200);
  });

  it('does not stop that phone from resending its own close', async () => {
    expect((await till.mechanic.post(`${shiftPath}/close`, { counted_cash: 0 })).status).toBe(200);
  });
});
