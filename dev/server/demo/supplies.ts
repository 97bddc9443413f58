import { randomUUID } from 'node:crypto';
import type { SupplyDocumentInput } from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import type { WriteContext } from '@domkrat/server/context';
import { listRowsByIds } from '@domkrat/server/database/rowsById';
import { items } from '@domkrat/server/database/schema/stock';
import { postStocktake } from '@domkrat/server/modules/stock/postStocktake';
import {
  createSupplierOrder,
  updateSupplierOrder,
} from '@domkrat/server/modules/suppliers/orderWrites';
import { receiveGoods } from '@domkrat/server/modules/suppliers/receiveGoods';
import { recordSupplierEntry } from '@domkrat/server/modules/suppliers/recordSupplierEntries';
import { createSupplier } from '@domkrat/server/modules/suppliers/supplierWrites';
import { getItemCost } from './catalogue';
import { ITEMS } from './data/items';
import { SUPPLIERS, type DemoSupplier } from './data/suppliers';
import { scheduleWrite, type DemoShop } from './demoShop';
import { addWorkingHours, getPastTime } from './demoTime';
import type { Delivery } from './supplyPlan';

const AWAITED_LINES = [
  { item: ITEMS.frontPads, qty: 6 },
  { item: ITEMS.stabiliserLink, qty: 8 },
];

const STOCKTAKE_DIFFERENCES = new Map([
  [ITEMS.brakeCleaner.id, -2],
  [ITEMS.w5wBulb.id, -3],
  [ITEMS.hoseClamp.id, 2],
]);

export async function createSuppliers(context: WriteContext): Promise<void> {
  for (const { fields } of SUPPLIERS) {
    await createSupplier(context, fields);
  }
}

/** Orders the lines that `supplier` sells. Returns undefined when there are none. */
function scheduleSupplierOrder(
  shop: DemoShop,
  supplier: DemoSupplier,
  { at, lines }: Delivery,
): SupplyDocumentInput | undefined {
  const order = {
    id: randomUUID(),
    supplier_id: supplier.fields.id,
    lines: lines
      .filter(({ item }) => supplier.categoryNames.includes(item.category.name))
      .map(({ item, qty }) => ({ item_id: item.id, qty, price: getItemCost(shop, item, at) })),
  };
  if (order.lines.length === 0) {
    return undefined;
  }

  scheduleWrite(shop, at, 'admin', async (context) => {
    await createSupplierOrder(context, order);
    await updateSupplierOrder(context, order.id, { status: 'sent' });
  });
  return order;
}

function scheduleDelivery(
  shop: DemoShop,
  supplier: DemoSupplier,
  delivery: Delivery,
  deliveryIndex: number,
): void {
  const order = scheduleSupplierOrder(shop, supplier, {
    ...delivery,
    at: addWorkingHours(delivery.at, -5),
  });
  if (!order) {
    return;
  }

  const { supplier_id, lines } = order;
  const invoice_no = `${supplier.invoicePrefix}-${1200 + deliveryIndex * 90 + shop.faker.number.int(80)}`;
  scheduleWrite(shop, delivery.at, 'admin', (context) =>
    receiveGoods(context, { supplier_id, supplier_order_id: order.id, lines, invoice_no }),
  );

  const paidAt = addWorkingHours(delivery.at, shop.faker.number.int({ min: 55, max: 105 }));
  scheduleWrite(shop, paidAt, 'director', (context) =>
    recordSupplierEntry(context, {
      supplier_id,
      type: 'payment',
      amount: calculateSupplyTotal(lines),
      payment_source: 'external',
      comment: `По накладной № ${invoice_no}`,
    }),
  );
}

/** The last delivery stays unpaid, and one order stays undelivered. */
export function scheduleDeliveries(shop: DemoShop, deliveries: Delivery[]): void {
  for (const supplier of SUPPLIERS) {
    deliveries.forEach((delivery, index) => scheduleDelivery(shop, supplier, delivery, index));
    scheduleSupplierOrder(shop, supplier, {
      at: addWorkingHours(shop.now, -1.2),
      lines: AWAITED_LINES,
    });
  }
}

export function scheduleStocktake(shop: DemoShop): void {
  scheduleWrite(shop, getPastTime(shop, 18, 20.7), 'admin', async (context) => {
    const itemRows = await listRowsByIds(
      context,
      items,
      Object.values(ITEMS).map((item) => item.id),
    );
    const lines = itemRows.map(({ id, qty }) => ({
      item_id: id,
      counted_qty: qty + (STOCKTAKE_DIFFERENCES.get(id) ?? 0),
    }));
    await postStocktake(context, { lines });
  });
}
