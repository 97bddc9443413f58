import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestExpense } from '../support/financeFixtures';
import { closeTestShift, openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, cashier, shift;
beforeEach(async () => {
  ({ director, cashier } = await createTestOrganisation(server));
  shift = await openTestShift(cashier, 50_000);
});

async function createTransfer(kind: string, amount = 20_000) {
  const { collections } = await requireData(
    cashier.post(`/shifts/${shift.id}/collections`, { kind, amount }),
  );
  return collections[0];
}

function reverseTransfer({ id }: { id: string }) {
  return cashier.post(`/cash-collections/${id}/reverse`);
}

describe('POST /cash-collections/:id/reverse', () => {
  it.each(['collection', 'deposit'])("removes a %s from the shift's totals", async (kind) => {
    const { data } = await reverseTransfer(await createTransfer(kind));

    expect(data).toMatchObject({
      expected_cash: 50_000,
      totals: { collections: { collection: 0, deposit: 0 } },
    });
  });

  it('accepts one of two concurrent reversals', async () => {
    const transfer = await createTransfer('collection');

    const responses = await Promise.all([reverseTransfer(transfer), reverseTransfer(transfer)]);

    expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual([
      'cash_transfer_not_reversible',
    ]);
  });

  it('rejects a reversal', async () => {
    const { data } = await reverseTransfer(await createTransfer('deposit'));

    const { error } = await reverseTransfer(data.collections[0]);

    expect(error.code).toBe('cash_transfer_not_reversible');
  });

  it('rejects the movement of an expense', async () => {
    await createTestExpense(director, { amount: 10_000, payment_source: 'till' });
    const { collections } = await requireData(cashier.get(`/shifts/${shift.id}`));

    const { error } = await reverseTransfer(collections[0]);

    expect(error.code).toBe('cash_transfer_not_reversible');
  });

  it('rejects a deposit whose cash has left the till', async () => {
    const deposit = await createTransfer('deposit');
    await createTransfer('collection', 60_000);

    expect((await reverseTransfer(deposit)).error.code).toBe('insufficient_cash');
  });

  it('rejects a transfer of a closed shift', async () => {
    const transfer = await createTransfer('collection');
    await closeTestShift(cashier, shift);
    await openTestShift(cashier);

    expect((await reverseTransfer(transfer)).error.code).toBe('shift_closed');
  });
});
