import { randomUUID } from 'node:crypto';
import type { CreateOrderInput } from '@domkrat/core/orders/inputSchemas';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import { and, eq, max, sql } from 'drizzle-orm';
import type { WriteContext } from '../../context';
import { awaitStatements } from '../../database/awaitStatements';
import { definePreparedQuery } from '../../database/connection';
import { resolveEditTime } from '../../writes/mergePatch';
import { boardColumns } from '../board/tables';
import { buildNewLines, insertLines } from './newLines';
import { assertLineCount, assertOrderTotal, assertVehicleOwner } from './orderChecks';
import { copyMileageToVehicle, postLineChange } from './orderEffects';
import { workOrders } from './tables';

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
    .returning()
    .prepare('insert_order');
});

/** Creates an order in the intake column, or a draft that is off the board and moves no stock. */
export async function createOrder(context: WriteContext, input: CreateOrderInput): Promise<string> {
  const { id = randomUUID(), status = 'open', lines: lineInputs = [], edited_at } = input;

  assertLineCount(lineInputs.length);
  const [, lines] = await awaitStatements(
    assertVehicleOwner(context, input),
    buildNewLines(context, id, lineInputs),
  );
  const total = calculateOrderTotal(lines);
  assertOrderTotal(total);

  const [order] = await prepareOrderInsert(context.database).execute({
    orgId: context.organisation.id,
    id,
    client_id: input.client_id,
    vehicle_id: input.vehicle_id,
    status,
    total,
    notes: input.notes ?? '',
    complaint: input.complaint ?? '',
    visible_damage: input.visible_damage ?? '',
    mileage: input.mileage ?? null,
    promised_at: input.promised_at ?? null,
    created_by: context.employee.id,
    created_at: resolveEditTime(context, edited_at),
  });
  if (!order) {
    throw new Error(`The insert of order ${id} returned no row`);
  }
  context.auditEvents.push({
    action: 'order.created',
    entity_id: id,
    order_id: id,
    details: { number: order.number, status, total, line_names: lines.map((line) => line.name) },
  });

  const postedLines = status === 'open' ? lines : [];
  await awaitStatements(
    insertLines(context, lines),
    postLineChange(context, order, {
      previousLines: [],
      nextLines: postedLines,
      editedAt: edited_at,
    }),
  );
  await copyMileageToVehicle(context, order, edited_at);

  return id;
}
