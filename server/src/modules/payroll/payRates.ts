import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import { keepCopiedRates, type PayRate } from '@domkrat/core/payroll/payRates';
import { compact, keyBy } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { findRowById, listRowsByIds } from '../../database/rowsById';
import { employees } from '../../database/schema/employees';
import type { OrderLineRow, WorkOrderRow } from '../../database/schema/orders';
import { orderPayRates } from '../../database/schema/payroll';
import { items } from '../../database/schema/stock';

export type OrderWithLines = WorkOrderRow & { lines: readonly OrderLineRow[] };

async function listCurrentRates(context: TenantContext, order: OrderWithLines): Promise<PayRate[]> {
  const employeeIds = compact([order.advisor_id, ...listOrderMechanicIds(order)]);
  const itemIds = compact(order.lines.map((line) => line.item_id));
  const employeeRows = await listRowsByIds(context, employees, employeeIds);
  const itemRows = await listRowsByIds(context, items, itemIds);
  const employeesById = keyBy(employeeRows, (employee) => employee.id);
  const itemsById = keyBy(itemRows, (item) => item.id);

  const serviceRates = order.lines
    .filter((line) => line.kind === 'service')
    .flatMap((line) =>
      line.mechanic_shares.map(({ employee_id }) => ({
        line_id: line.id,
        employee_id,
        rate_pct: employeesById[employee_id]?.service_rate_pct ?? 0,
      })),
    );
  const promoRates = order.lines.flatMap(({ id, item_id }) =>
    item_id ? { line_id: id, employee_id: null, rate_pct: itemsById[item_id]?.promo_pct ?? 0 } : [],
  );
  const turnoverRates = employeeRows
    .filter((employee) => employee.id === order.advisor_id)
    .map(({ id, turnover_rate_pct }) => ({
      line_id: null,
      employee_id: id,
      rate_pct: turnover_rate_pct,
    }));

  return [...serviceRates, ...promoRates, ...turnoverRates];
}

export async function listCopiedRates(context: TenantContext, orderId: string): Promise<PayRate[]> {
  return (await findRowById(context, orderPayRates, orderId))?.rates ?? [];
}

/** Stores and returns the rates of the order's employees and items. Each of `copiedRates` is kept. */
export async function copyOrderRates(
  context: TenantWriteContext,
  order: OrderWithLines,
  copiedRates: readonly PayRate[] = [],
): Promise<PayRate[]> {
  const rates = keepCopiedRates(await listCurrentRates(context, order), copiedRates);

  await context.database
    .insert(orderPayRates)
    .values({ org_id: context.organisation.id, id: order.id, rates })
    .onConflictDoUpdate({ target: [orderPayRates.org_id, orderPayRates.id], set: { rates } });
  return rates;
}
