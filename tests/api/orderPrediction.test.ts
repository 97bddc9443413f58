import { randomUUID } from 'node:crypto';
import {
  addLinesOperation,
  deleteLineOperation,
  incrementLineOperation,
  roundTotalOperation,
  updateAllLinesOperation,
  updateLineOperation,
} from '@domkrat/app/modules/orders/services/lineOperations';
import {
  addOrderPhotosOperation,
  createOrderOperation,
  updateOrderOperation,
} from '@domkrat/app/modules/orders/services/orderOperations';
import { createEmptyTables, TablesDraft } from '@domkrat/app/sync/tables';
import { addMilliseconds, MINUTE_MS } from '@domkrat/core/common/localTime';
import { maxBy, omit } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  buildGoodsLine,
  createTestOrder,
  getColumnId,
  getOrder,
  SERVICE_LINE,
} from '../support/orderFixtures';
import { createTestItem, getItemQty } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const EDIT_TIME = '2020-03-01T09:00:00.000Z';
const { orgId, admin, mechanic } = await createTestOrganisation(server);
const employee = await createTestEmployee(server, orgId, {
  permissions: { 'orders.manage': true },
});
const readyColumnId = await getColumnId(admin, 'ready');

async function pullTables() {
  const draft = new TablesDraft(createEmptyTables());
  const { changes } = await requireData(employee.get('/sync'));
  for (const name of [
    'organisations',
    'board_columns',
    'clients',
    'vehicles',
    'items',
    'work_orders',
  ] as const) {
    changes[name].forEach((row) => draft.setRow(name, row));
  }
  return draft;
}

describe('the predicted result of an operation', () => {
  let item, order, lineKey;
  beforeEach(async () => {
    item = await createTestItem(admin, { unit: 'liter', price: 89_990, opening_qty: 20 });
    order = await createTestOrder(admin, { lines: [buildGoodsLine(item, 4.3), SERVICE_LINE] });
    lineKey = { orderId: order.id, lineId: order.lines[0].id };
  });

  async function expectServerResult(definition, payload, orderId = order.id) {
    const selectState = ({ tables }: TablesDraft) => ({
      order: omit(tables.work_orders.get(orderId), ['number', 'revision']),
      itemQty: tables.items.get(item.id).qty,
      vehicleMileage: tables.vehicles.get(order.vehicle_id).mileage,
    });
    const prediction = await pullTables();
    definition.applyEdit(prediction, payload, { editedAt: EDIT_TIME, employeeId: employee.id });

    const { method, path, body } = definition.buildRequest(payload);
    await requireData(
      employee.sendRequest(method.toUpperCase(), path, { ...body, edited_at: EDIT_TIME }),
    );

    expect(selectState(prediction)).toEqual(selectState(await pullTables()));
  }

  it.each(['open', 'draft'])("equals the server's for a new %s order", async (status) => {
    const { client_id, vehicle_id } = order;
    const id = randomUUID();
    const lines = [{ ...buildGoodsLine(item, 5), id: randomUUID(), discount_pct: 7 }];

    await expectServerResult(
      createOrderOperation,
      { id, client_id, vehicle_id, status, mileage: 84_500, lines },
      id,
    );
  });

  it("equals the server's for a move and a new mileage", async () => {
    await expectServerResult(updateOrderOperation, {
      id: order.id,
      changed_fields: { column_id: readyColumnId, mileage: 90_000 },
    });
  });

  it("equals the server's for an opened draft", async () => {
    const { id } = await createTestOrder(admin, {
      status: 'draft',
      lines: [buildGoodsLine(item, 5)],
    });

    await expectServerResult(
      updateOrderOperation,
      { id, changed_fields: { column_id: readyColumnId } },
      id,
    );
  });

  it("equals the server's for added lines", async () => {
    const lines = [{ ...buildGoodsLine(item, 5), id: randomUUID() }];

    await expectServerResult(addLinesOperation, { orderId: order.id, lines });
  });

  it("equals the server's for a changed line", async () => {
    await expectServerResult(updateLineOperation, {
      ...lineKey,
      changed_fields: { qty: 0.1, discount_pct: 5.5 },
    });
  });

  it("equals the server's for an increment", async () => {
    await expectServerResult(incrementLineOperation, { ...lineKey, qty: 0.1 });
  });

  it("equals the server's for a discount on all lines", async () => {
    await expectServerResult(updateAllLinesOperation, {
      orderId: order.id,
      changed_fields: { discount_pct: 7 },
    });
  });

  it("equals the server's for a rounded total", async () => {
    await expectServerResult(roundTotalOperation, {
      orderId: order.id,
      target_total: 550_000,
      expected_total: 586_957,
    });
  });

  it("equals the server's for a changed line of a rounded order", async () => {
    await requireData(admin.post(`/orders/${order.id}/discount`, { target_total: 550_000 }));

    await expectServerResult(incrementLineOperation, { ...lineKey, qty: 1 });
  });

  it.each([
    { goods_discount_pct: 7.5 },
    { advisor_id: mechanic.id },
    { vehicle_id: null },
    { damage_marks: [{ body_part: 'hood', kind: 'chip' }] },
  ])("equals the server's for changed fields %#", async (changed_fields) => {
    await expectServerResult(updateOrderOperation, { id: order.id, changed_fields });
  });

  it("equals the server's for a client with a standing discount", async () => {
    const { client, vehicle } = await createTestClientWithVehicle(admin, { goods_discount_pct: 7 });

    await expectServerResult(updateOrderOperation, {
      id: order.id,
      changed_fields: { client_id: client.id, vehicle_id: vehicle.id },
    });
  });

  it("equals the server's for a new order with every intake field", async () => {
    const { client } = await createTestClientWithVehicle(admin, { goods_discount_pct: 7 });
    const id = randomUUID();
    const fields = {
      id,
      client_id: client.id,
      mechanic_id: mechanic.id,
      promised_at: '2020-03-01T15:00:00.000Z',
      photo_ids: [randomUUID()],
      lines: [{ ...buildGoodsLine(item, 4.3), id: randomUUID() }],
    };

    await expectServerResult(createOrderOperation, fields, id);
  });

  it("equals the server's for a deleted line", async () => {
    await expectServerResult(deleteLineOperation, lineKey);
  });

  it("equals the server's for added photos", async () => {
    await expectServerResult(addOrderPhotosOperation, { id: order.id, photo_ids: [randomUUID()] });
  });
});

describe('offline edits of one line', () => {
  const editsArbitrary = fc.uniqueArray(
    fc.record({
      minute: fc.nat(600),
      qty: fc.integer({ min: 1, max: 30 }),
      isFromMechanic: fc.boolean(),
    }),
    { selector: (edit) => edit.minute, minLength: 2, maxLength: 5 },
  );

  it('converge on the latest quantity and its stock, in any order of arrival', async () => {
    const property = fc.asyncProperty(editsArbitrary, async (edits) => {
      const item = await createTestItem(admin, { opening_qty: 20 });
      const order = await createTestOrder(admin, { lines: [buildGoodsLine(item)] });

      for (const { minute, qty, isFromMechanic } of edits) {
        const edited_at = addMilliseconds(EDIT_TIME, minute * MINUTE_MS);
        await requireData(
          (isFromMechanic ? mechanic : admin).patch(
            `/orders/${order.id}/lines/${order.lines[0].id}`,
            { qty },
            { edited_at },
          ),
        );
      }

      const { qty } = maxBy(edits, (edit) => edit.minute);
      const { total } = await getOrder(admin, order);
      expect([total, await getItemQty(admin, item)]).toEqual([qty * 64_950, 20 - qty]);
    });

    await fc.assert(property, { seed: 1, numRuns: 10 });
  });
});
