import { range, sumBy } from 'es-toolkit';
import { ITEMS, type DemoItem } from './data/items';
import type { DemoShop } from './demoShop';
import { getPastTime } from './demoTime';
import type { DemoOrder } from './orders';

const DELIVERY_INTERVAL_DAYS = 10;
const LAST_DELIVERY_DAYS_AGO = 3;
const CANISTER_LITRES = 5;

export interface Delivery {
  at: Date;
  lines: { item: DemoItem; qty: number }[];
}

export interface SupplyPlan {
  openingStock: Delivery;
  deliveries: Delivery[];
}

/** Sizes each delivery to cover the orders until the next one, and to end at `targetQty` today. */
export function planSupplies(shop: DemoShop, createdAt: Date, orders: DemoOrder[]): SupplyPlan {
  const openingStock: Delivery = { at: createdAt, lines: [] };
  const deliveries = range(
    LAST_DELIVERY_DAYS_AGO,
    shop.historyDates.length + 1,
    DELIVERY_INTERVAL_DAYS,
  )
    .reverse()
    .map((daysAgo): Delivery => ({ at: getPastTime(shop, daysAgo, 8.7), lines: [] }));
  const usages = orders.flatMap((order) =>
    order.repairs.flatMap(({ parts }) => parts.map((part) => ({ ...part, at: order.createdAt }))),
  );

  for (const item of Object.values(ITEMS)) {
    const itemUsages = usages.filter((usage) => usage.item === item);
    const packQty = item.unit === 'liter' ? CANISTER_LITRES : 1;
    let stockQty = 0;

    for (const [index, delivery] of [openingStock, ...deliveries].entries()) {
      const nextDelivery = deliveries[index];
      const usedQty = sumBy(
        itemUsages.filter(({ at }) => at >= delivery.at && (!nextDelivery || at < nextDelivery.at)),
        (usage) => usage.qty,
      );
      const closingQty = nextDelivery ? Math.max(item.targetQty, item.minQty) : item.targetQty;
      const qty = Math.max(0, Math.ceil((closingQty + usedQty - stockQty) / packQty) * packQty);

      if (qty > 0) {
        delivery.lines.push({ item, qty });
      }
      stockQty += qty - usedQty;
    }
  }

  return { openingStock, deliveries };
}
