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
