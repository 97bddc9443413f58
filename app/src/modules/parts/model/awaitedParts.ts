import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { isPartPriceRequired } from '@domkrat/core/parts/partRules';
import type { Supplier } from '@domkrat/core/suppliers/schemas';
import { groupBy, sortBy } from 'es-toolkit';
import { findRow } from '../../../sync/findRow';
import type { Tables } from '../../../sync/tables';

export interface LineGroup {
  id: string;
  lines: OrderLine[];
}

export interface SupplierGroup extends LineGroup {
  supplier: Supplier | undefined;
}

function listActiveLines(orders: readonly WorkOrder[]): OrderLine[] {
  return sortBy(orders.filter(isOrderActive), ['created_at']).flatMap(({ lines }) => lines);
}

export const listLinesToOrder = memoizeByReference((orders: readonly WorkOrder[]) =>
  listActiveLines(orders).filter((line) => line.supply_status === 'to_order'),
);

export const listOrderedLines = memoizeByReference((orders: readonly WorkOrder[]) =>
  listActiveLines(orders).filter((line) => line.supply_status === 'ordered'),
);

const listZeroPriceLines = memoizeByReference((orders: readonly WorkOrder[]) =>
  listActiveLines(orders).filter((line) => line.price === 0),
);

/** Returns the requested parts that have left `listLinesToOrder` without a sale price. */
export function listLinesToPrice(
  orders: readonly WorkOrder[],
  items: Tables['items'],
): OrderLine[] {
  return listZeroPriceLines(orders).filter(
    (line) =>
      line.supply_status !== 'to_order' && isPartPriceRequired(line, findRow(items, line.item_id)),
  );
}

/** The id of each group is that of its order. */
export function groupLinesByOrder(orderLines: readonly OrderLine[]): LineGroup[] {
  return Object.entries(groupBy(orderLines, (line) => line.order_id)).map(([id, lines]) => ({
    id,
    lines,
  }));
}

/** The parts without an active supplier come last. */
export function groupLinesBySupplier(
  orderLines: readonly OrderLine[],
  { items, suppliers }: Pick<Tables, 'items' | 'suppliers'>,
): SupplierGroup[] {
  const linesBySupplierId = groupBy(orderLines, (line) => {
    const supplier = findRow(suppliers, findRow(items, line.item_id)?.supplier_id ?? null);
    return supplier && !supplier.archived ? supplier.id : 'none';
  });
  const groups = Object.entries(linesBySupplierId).map(([id, lines]) => ({
    id,
    lines,
    supplier: suppliers.get(id),
  }));

  return sortBy(groups, [({ supplier }) => Number(!supplier), ({ supplier }) => supplier?.name]);
}
