// Computes on the device what the server will store once it receives an order's operation.
import { isMeasuredUnit } from '@domkrat/core/marking/lineMarking';
import { fillLineDiscount, type OrderPricing } from '@domkrat/core/orders/discounts';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import { buildLine, calculateStockChanges } from '@domkrat/core/orders/lines';
import { calculateMileageChange } from '@domkrat/core/orders/mileage';
import { isOrderActive, isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { calculatePoints } from '@domkrat/core/payments/loyalty/points';
import { sumBy } from 'es-toolkit';
import { listRows, type Tables, type TablesDraft } from '../../../sync/tables';
import { clearOutdatedCosts } from './lineCosts';
import { predictSupply } from './predictSupply';

export type IdentifiedLine = NewLine & { id: string };

export function buildPredictedLine(
  tables: Tables,
  order: OrderPricing & { id: string },
  input: IdentifiedLine,
): OrderLine {
  const item = input.item_id ? tables.items.get(input.item_id) : undefined;
  const service = input.service_id ? tables.services.get(input.service_id) : undefined;

  const line = buildLine(order.id, fillLineDiscount(input, order), item ?? service);
  return { ...line, expected_cost: input.expected_cost };
}

function listPostedLines(order: WorkOrder | undefined): OrderLine[] {
  return order && isOrderActive(order) ? order.lines : [];
}

/** A lower total also lowers the cap on the spent points. */
function recalculateBalance(order: WorkOrder, tables: Tables): WorkOrder {
  const total = sumBy(order.lines, (line) => line.total);
  if (total === order.total) {
    return order;
  }

  const [organisation] = listRows(tables.organisations);
  const pointsCap = calculatePoints(total, organisation?.loyalty_max_pay_pct ?? 0);
  const nextOrder = { ...order, total, points_spent: Math.min(order.points_spent, pointsCap) };

  return { ...nextOrder, amount_due: calculateAmountDue(nextOrder) };
}

/** Stores `order` with recalculated totals, and updates its items' quantities and vehicle's mileage. */
export function storeOrder(draft: TablesDraft, order: WorkOrder): void {
  const previousOrder = draft.tables.work_orders.get(order.id);
  const { previous_mileage, vehicleUpdates } = calculateMileageChange(
    previousOrder ?? null,
    order,
    (vehicleId) => draft.tables.vehicles.get(vehicleId)?.mileage,
  );
  vehicleUpdates.forEach(({ id, mileage }) => draft.updateRow('vehicles', id, { mileage }));

  const stockChanges = calculateStockChanges(
    listPostedLines(previousOrder),
    listPostedLines(order),
  );
  const lines = predictSupply(draft, order, stockChanges);
  draft.setRow(
    'work_orders',
    recalculateBalance({ ...order, previous_mileage, lines }, draft.tables),
  );
}

/** Does nothing for a finished order, because the server will reject the operation. */
export function replaceLines(
  draft: TablesDraft,
  orderId: string,
  changeLines: (lines: OrderLine[], order: WorkOrder) => OrderLine[],
): void {
  const order = draft.tables.work_orders.get(orderId);
  if (order && !isOrderFinished(order)) {
    const lines = clearOutdatedCosts(order.lines, changeLines(order.lines, order));
    storeOrder(draft, { ...order, lines });
  }
}

/** A scan makes its item marked, and the code of measured goods becomes their open container. */
export function markScannedItem(
  draft: TablesDraft,
  { item_id, marking_codes: [code] = [] }: Pick<NewLine, 'item_id' | 'marking_codes'>,
): void {
  const item = item_id ? draft.tables.items.get(item_id) : undefined;

  if (item && code) {
    const container = isMeasuredUnit(item.unit) && { open_container_code: code };
    draft.updateRow('items', item.id, { is_marked: true, ...container });
  }
}
