import { randomUUID } from 'node:crypto';
import type { CreateOrderInput } from '@domkrat/core/orders/inputSchemas';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import { and, eq, max, sql } from 'drizzle-orm';
import type { WriteContext } from '../../context';
import { awaitStatements } from '../../database/awaitStatements';
import { definePreparedQuery } from '../../database/connection';
import { boardColumns } from '../../database/schema/board';
import { workOrders, type WorkOrderRow } from '../../database/schema/orders';
import { resolveEditTime } from '../../writes/mergePatch';
import { buildNewLines, insertLines } from './newLines';
import { assertLineCount, assertOrderTotal, getClientVehicle } from './orderChecks';
import { copyMileageToVehicle, notifyAssignedMechanics, postStockChanges } from './orderEffects';

const prepareOrderInsert = definePreparedQuery((database) => {
  const orgId = sql.placeholder('orgId');
  const lastNumber = database
    .select({ number: max(workOrders.number) })
    .from(workOrders)
    .where(eq(workOrders.org_id, orgId));
  const intakeColumnId = database
    .select({ id: boardColumns.id })
    .from(boardColumns)
    .where(and(eq(boardColumns.org_id, orgId), eq(boardColumns.system_status, 'intake')));

  return database
    .insert(workOrders)
    .values({
      org_id: orgId,
      id: sql.placeholder('id'),
      // The organisation's lock serialises inserts, so the numbers have no gaps.
      number: sql`coalesce(${lastNumber}, 0) + 1`,
      client_id: sql.placeholder('client_id'),
      vehicle_id: sql.placeholder('vehicle_id'),
      column_id: sql`case when ${sql.placeholder('status')} = 'open' then ${intakeColumnId} end`,
      status: sql.placeholder('status'),
      total: sql.placeholder('total'),
      notes: sql.placeholder('notes'),
      complaint: sql.placeholder('complaint'),
      visible_damage: sql.placeholder('visible_damage'),
      mileage: sql.placeholder('mileage'),
      promised_at: sql.placeholder('promised_at'),
      created_by: sql.placeholder('created_by'),
      created_at: sql.placeholder('created_at'),
    })
    .returning({ number: workOrders.number })
    .prepare('insert_order');
});

/** Returns the number of the new order. */
async function insertOrder(
  context: WriteContext,
  order: CreateOrderInput & Pick<WorkOrderRow, 'id' | 'status' | 'total' | 'mileage'>,
): Promise<number> {
  const [row] = await prepareOrderInsert(context.database).execute({
    ...order,
    orgId: context.organisation.id,
    notes: order.notes ?? '',
    complaint: order.complaint ?? '',
    visible_damage: order.visible_damage ?? '',
    promised_at: order.promised_at ?? null,
    created_by: context.employee.id,
    created_at: resolveEditTime(context, order.edited_at),
  });

  if (!row) {
    throw new Error(`The insert of order ${order.id} returned no row`);
  }
  return row.number;
}

/** Creates an order in the intake column, or a draft that is off the board and moves no stock. */
export async function createOrder(context: WriteContext, input: CreateOrderInput): Promise<string> {
  const { id = randomUUID(), status = 'open', mileage = null, lines: lineInputs = [] } = input;

  assertLineCount(lineInputs.length);
  const [vehicle, lines] = await awaitStatements(
    getClientVehicle(context, input),
    buildNewLines(context, id, lineInputs),
  );
  const total = calculateOrderTotal(lines);
  assertOrderTotal(total);

  const order = { ...input, id, status, total, mileage };
  const lineChange = {
    previousLines: [],
    nextLines: status === 'open' ? lines : [],
    editedAt: input.edited_at,
  };

  async function insertOrderWithLines(): Promise<void> {
    const number = await insertOrder(context, order);
    context.auditEvents.push({
      action: 'order.created',
      entity_id: id,
      order_id: id,
      details: { number, status, total, line_names: lines.map((line) => line.name) },
    });

    await awaitStatements(
      insertLines(context, lines),
      notifyAssignedMechanics(context, { ...order, number, vehicle }, lineChange),
    );
  }

  await awaitStatements(insertOrderWithLines(), postStockChanges(context, id, lineChange));
  await copyMileageToVehicle(context, order, input.edited_at);

  return id;
}
