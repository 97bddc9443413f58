import { getDayStart, type LocalDate } from '@domkrat/core/common/localTime';
import { calculateLineTotal } from '@domkrat/core/orders/totals';
import { and, eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { employees } from '../../database/schema/employees';
import {
  type orderLines,
  type OrderLineRow,
  type WorkOrderRow,
} from '../../database/schema/orders';
import { insertLines } from '../orderLines/lineWrites';
import { insertImportedOrders } from '../orders/orderWrites';

export type ImportedLine = Pick<OrderLineRow, 'kind' | 'name' | 'qty' | 'price'> &
  Partial<Pick<OrderLineRow, 'unit' | 'sku' | 'service_id' | 'discount_pct' | 'discount_amount'>>;

export interface ImportedOrder extends Partial<
  Pick<WorkOrderRow, 'vehicle_id' | 'mileage' | 'complaint' | 'notes' | 'import_key'>
> {
  id: string;
  client_id: string;
  date: LocalDate;
  lines: readonly ImportedLine[];
  isPaid: boolean;
}

/** A CLI import has no employee, so its entries belong to a director. */
export async function getAuthorId(context: TenantWriteContext): Promise<string> {
  if (context.employee) {
    return context.employee.id;
  }

  const [director] = await context.database
    .select({ id: employees.id })
    .from(employees)
    .where(and(matchTenant(context, employees), eq(employees.role, 'director')))
    .limit(1);
  if (!director) {
    throw new Error(`Organisation ${context.organisation.id} has no director`);
  }
  return director.id;
}

function buildLineRow(
  orderId: string,
  line: ImportedLine,
): Omit<typeof orderLines.$inferInsert, 'org_id'> {
  const pricedLine = {
    ...line,
    discount_pct: line.discount_pct ?? 0,
    discount_amount: line.discount_amount ?? 0,
  };

  return {
    ...pricedLine,
    order_id: orderId,
    unit: line.unit ?? 'piece',
    sku: line.sku ?? '',
    total: calculateLineTotal(pricedLine),
    cost: 0,
  };
}

/** Writes closed orders with their lines, and no sale, payment, stock movement, pay or receipt. */
export async function recordImportedOrders(
  context: TenantWriteContext,
  orders: readonly ImportedOrder[],
): Promise<void> {
  if (orders.length === 0) {
    return;
  }
  const authorId = await getAuthorId(context);

  const records = orders.map(({ date, lines, isPaid, ...order }) => {
    const lineRows = lines.map((line) => buildLineRow(order.id, line));
    const total = sumBy(lineRows, (line) => line.total);
    const dayStart = getDayStart(date, context.organisation.time_zone).toISOString();

    const orderRow = {
      ...order,
      complaint: order.complaint ?? '',
      notes: order.notes ?? '',
      total,
      paid: isPaid ? total : 0,
      created_by: authorId,
      created_at: dayStart,
      accepted_at: dayStart,
      closed_at: dayStart,
    };
    return { orderRow, lineRows };
  });

  await insertImportedOrders(
    context,
    records.map(({ orderRow }) => orderRow),
  );
  await insertLines(
    context,
    records.flatMap(({ lineRows }) => lineRows),
  );
}
