import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  createTestTill,
  listRegisteredReceipts,
  waitForFiscalWorker,
} from '../support/fiscalFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-15T12:00:00+03:00');

let till, clientPath;
beforeEach(async () => {
  till = await createTestTill(server);
  const { client } = await createTestClientWithVehicle(till.director);
  clientPath = `/clients/${client.id}`;
  await requireData(
    till.director.post(`${clientPath}/opening-balances`, { kind: 'advance', amount: 500_000 }),
  );
});

async function repayAdvance() {
  const response = await till.director.post(`${clientPath}/advance-repayments`, {
    amount: 200_000,
    date: '2027-01-15',
  });
  await waitForFiscalWorker(till);
  return response;
}

describe("the repayment of a person's advance", () => {
  it('registers the non-cash return of an advance', async () => {
    await repayAdvance();

    expect(listRegisteredReceipts(till)).toMatchObject([
      {
        type: 'sellReturn',
        items: [{ paymentMethod: 'advance', amount: 2000 }, { type: 'userAttribute' }],
        payments: [{ type: 'electronically', sum: 2000 }],
      },
    ]);
  });

  it('registers the opposite receipt when it is reversed', async () => {
    const { data } = await repayAdvance();

    await requireData(till.director.post(`/bank-transfers/${data.id}/reverse`));
    await waitForFiscalWorker(till);

    expect(listRegisteredReceipts(till)).toMatchObject([{ type: 'sellReturn' }, { type: 'sell' }]);
  });

  it('syncs its failed receipt with the shift', async () => {
    const { cursor } = await requireData(till.cashier.get('/sync'));
    till.register.setMode('no_paper');

    await repayAdvance();

    const { changes } = await requireData(till.cashier.get('/sync', { since: cursor }));
    expect(changes.cash_shifts).toMatchObject([{ receipts: [{ status: 'failed' }] }]);
  });

  it('needs an open shift', async () => {
    await requireData(till.cashier.post(`/shifts/${till.shift.id}/close`, { counted_cash: 0 }));

    expect((await repayAdvance()).error.code).toBe('shift_not_open');
  });
});
