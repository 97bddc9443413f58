import { getLocalDate } from '@domkrat/core/common/localTime';
import { convertToRoubles } from '@domkrat/core/common/money';
import { UNIT_LABELS } from '@domkrat/core/common/quantity';
import type { ImportField } from '@domkrat/core/imports/fields';
import { and, isNotNull } from 'drizzle-orm';
import { chunk, pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchReference, matchRows, matchTenant } from '../../database/conditions';
import { clients, vehicles } from '../../database/schema/clients';
import { orderLines, workOrders } from '../../database/schema/orders';
import { processInBatches } from '../../spreadsheets/processInBatches';
import type { WorkbookValue } from '../../spreadsheets/writeWorkbook';

export type ExportRow = Partial<Record<ImportField, WorkbookValue>>;

const PAGE_SIZE = 200;

/** Returns a row for each line of the imported history, and one row for an order without lines. */
export async function listPastOrderRows(context: TenantContext): Promise<ExportRow[]> {
  const orders = await context.database
    .select({ id: workOrders.id })
    .from(workOrders)
    .where(and(matchTenant(context, workOrders), isNotNull(workOrders.import_key)))
    .orderBy(workOrders.number);
  const exportRows: ExportRow[] = [];

  for (const ids of chunk(
    orders.map(({ id }) => id),
    PAGE_SIZE,
  )) {
    const rows = await context.database
      .select({
        order: pick(workOrders, [
          'id',
          'number',
          'created_at',
          'mileage',
          'complaint',
          'notes',
        ] as const),
        client: pick(clients, ['name', 'phone'] as const),
        vehicle: pick(vehicles, ['plate', 'make', 'model', 'vin'] as const),
        line: pick(orderLines, ['kind', 'name', 'sku', 'qty', 'unit', 'price', 'total'] as const),
      })
      .from(workOrders)
      .innerJoin(clients, matchReference(workOrders, workOrders.client_id, clients))
      .leftJoin(vehicles, matchReference(workOrders, workOrders.vehicle_id, vehicles))
      .leftJoin(orderLines, matchReference(orderLines, orderLines.order_id, workOrders))
      .where(matchRows(context, workOrders, ids))
      .orderBy(workOrders.number, orderLines.sequence);

    await processInBatches(rows, ({ order, client, vehicle, line }) =>
      exportRows.push({
        ...order,
        ...client,
        ...vehicle,
        order_number: order.number,
        date: getLocalDate(order.created_at, context.organisation.time_zone),
        ...(line && {
          line_kind: line.kind === 'goods' ? 'товар' : 'работа',
          line_name: line.name,
          sku: line.sku,
          qty: line.qty,
          unit: UNIT_LABELS[line.unit],
          price: convertToRoubles(line.price),
          total: convertToRoubles(line.total),
        }),
      }),
    );
  }
  return exportRows;
}
