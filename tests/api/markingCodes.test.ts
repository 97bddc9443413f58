import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  buildMarkedLine,
  buildMarkingCode,
  createTestBulkOil,
  createTestTyre,
  OIL_GTIN,
} from '../support/markingFixtures';
import { buildGoodsLine, createTestOrder, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import {
  buildPaymentBody,
  buildTenders,
  payTestOrder,
  sendRefund,
} from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { getItemQty } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const [CODE_1, CODE_2] = [buildMarkingCode(1), buildMarkingCode(2)];

let director, mechanic, tyre, order, linePath;
beforeEach(async () => {
  ({ director, mechanic } = await createTestOrganisation(server));
  await openTestShift(director);
  tyre = await createTestTyre(director);
  order = await createTestOrder(director, { lines: [buildGoodsLine(tyre)] });
  linePath = `/orders/${order.id}/lines/${order.lines[0].id}`;
});

function attachCode(marking_code: string, employee = mechanic) {
  return employee.post(`${linePath}/marking-codes`, { marking_code });
}

function handOver(currentOrder = order) {
  return director.post('/payments', buildPaymentBody(currentOrder, { hand_over: true }));
}

function createOrderWithCode1() {
  return createTestOrder(director, { lines: [buildMarkedLine(tyre, [1])] });
}

describe('attaching a code', () => {
  it('stores the normalised scan', async () => {
    const { data } = await attachCode(`]d2${CODE_1.replaceAll('\u001d', '')}`);

    expect(data.lines[0]).toMatchObject({ qty: 1, marking_codes: [CODE_1] });
  });

  it('keeps the scans of two phones and takes both units from stock', async () => {
    await Promise.all([requireData(attachCode(CODE_1)), requireData(attachCode(CODE_2, director))]);

    const [line] = (await getOrder(director, order)).lines;
    expect(line.marking_codes.toSorted()).toEqual([CODE_1, CODE_2]);
    expect(await getItemQty(director, tyre)).toBe(18);
  });

  it('sets is_marked of the item', async () => {
    await requireData(director.patch(`/items/${tyre.id}`, { is_marked: false }));

    await requireData(attachCode(CODE_1));

    expect((await director.get(`/items/${tyre.id}`)).data.is_marked).toBe(true);
  });

  it.each([
    ['4601234567893', 'marking_code_malformed'],
    [buildMarkingCode(1, OIL_GTIN), 'marking_code_item_mismatch'],
  ])('refuses scan %# with its own error code', async (text, errorCode) => {
    expect((await attachCode(text)).error.code).toBe(errorCode);
  });

  it('names the item that the code belongs to', async () => {
    await requireData(director.patch(`/items/${tyre.id}`, { barcode: '' }));
    await createTestBulkOil(director);

    const { error } = await attachCode(buildMarkingCode(1, OIL_GTIN));

    expect(error.details.name).toBe('Масло 5W-40 из бочки');
  });

  it('refuses a repeated code', async () => {
    await requireData(attachCode(CODE_1));

    expect((await attachCode(`]d2${CODE_1}`)).error.code).toBe('marking_code_repeated');
  });

  it('refuses a code of another open order', async () => {
    await createOrderWithCode1();

    expect((await attachCode(CODE_1)).error).toMatchObject({
      code: 'marking_code_in_use',
      details: { order_number: 2 },
    });
  });

  it('accepts a code of a cancelled order', async () => {
    const { id } = await createOrderWithCode1();
    await requireData(director.post(`/orders/${id}/cancel`, { reason: 'Отказ' }));

    expect((await attachCode(CODE_1)).data.lines[0].marking_codes).toEqual([CODE_1]);
  });

  it('refuses a sold code', async () => {
    await payTestOrder(director, await createOrderWithCode1(), { hand_over: true });

    expect((await attachCode(CODE_1)).error.code).toBe('marking_code_sold');
  });

  it('accepts a refunded code', async () => {
    const soldOrder = await payTestOrder(director, await createOrderWithCode1(), {
      hand_over: true,
    });
    await requireData(
      sendRefund(director, soldOrder, {
        tenders: buildTenders({ cash: 500_000 }),
        lines: [{ line_id: soldOrder.lines[0].id, qty: 1, restock: true }],
      }),
    );

    expect((await attachCode(CODE_1)).data.lines[0].marking_codes).toEqual([CODE_1]);
  });

  it('warns when another phone has deleted the line', async () => {
    await requireData(director.delete(linePath));

    expect((await attachCode(CODE_1)).warnings).toMatchObject([{ code: 'line_deleted' }]);
  });
});

describe('removing a code', () => {
  it('keeps the other codes and the quantity', async () => {
    await requireData(attachCode(CODE_1));
    await requireData(attachCode(CODE_2));

    const { data } = await mechanic.sendRequest('DELETE', `${linePath}/marking-codes`, {
      marking_code: CODE_1,
    });

    expect(data.lines[0]).toMatchObject({ qty: 2, marking_codes: [CODE_2] });
  });
});

describe('new lines', () => {
  function addLines(lines: object[], employee = director) {
    return employee.post(`/orders/${order.id}/lines/batch`, { lines });
  }

  it('cannot share a code', async () => {
    const line = buildMarkedLine(tyre, [1]);

    expect((await addLines([line, line])).error.code).toBe('marking_code_repeated');
  });

  it('cannot have more codes than units', async () => {
    const line = { ...buildMarkedLine(tyre, [1, 2]), qty: 1 };

    expect((await addLines([line])).error.code).toBe('marking_codes_exceed_qty');
  });

  it('cannot put a code on a service', async () => {
    const line = { ...SERVICE_LINE, marking_codes: [CODE_1] };

    expect((await addLines([line])).error.code).toBe('marking_not_applicable');
  });

  it('need orders.manage for an exemption', async () => {
    const line = { ...buildGoodsLine(tyre), marking_exemption_reason: 'Код стёрт' };

    expect((await addLines([line], mechanic)).status).toBe(403);
  });
});

describe('a handover', () => {
  function grantExemption() {
    return requireData(director.post(`${linePath}/marking-exemption`, { reason: 'Код стёрт' }));
  }

  it('is refused while a unit has no code', async () => {
    expect((await handOver()).error).toMatchObject({
      code: 'marking_codes_missing',
      details: { missing_count: 1 },
    });
  });

  it('is refused while a lowered quantity leaves an excess code', async () => {
    await requireData(attachCode(CODE_1));
    await requireData(attachCode(CODE_2));
    await requireData(director.patch(linePath, { qty: 1 }));

    expect((await handOver()).error.code).toBe('marking_codes_exceed_qty');
  });

  it('succeeds with an audited exemption', async () => {
    await grantExemption();

    expect((await handOver()).data.status).toBe('closed');
    expect((await director.get('/audit-log', { kind: 'till' })).data[0]).toMatchObject({
      action: 'marking_exemption.granted',
      details: { qty: 1, reason: 'Код стёрт' },
    });
  });

  it('is refused for a unit that was added after the exemption', async () => {
    await grantExemption();
    const largerOrder = await requireData(mechanic.post(`${linePath}/increment`, { qty: 1 }));

    expect((await handOver(largerOrder)).error.code).toBe('marking_codes_missing');
  });
});
