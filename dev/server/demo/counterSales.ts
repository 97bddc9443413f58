import { randomUUID } from 'node:crypto';
import { convertToKopecks } from '@domkrat/core/common/money';
import { createCounterSale } from '@domkrat/server/modules/payments/createCounterSale';
import { createItem } from '@domkrat/server/modules/stock/createItem';
import { scheduleTillWrite, scheduleWrite, type DemoShop } from './demoShop';
import { interpolateTime } from './demoTime';

const ITEM_FIELDS = {
  name: 'Размораживатель замков',
  manufacturer: 'Lavr',
  sku: 'Ln1304',
  price: convertToKopecks(240),
  cost: convertToKopecks(130),
  opening_qty: 24,
};

const SALES = [
  { shiftFraction: 0.35, qty: 1, method: 'cash' },
  { shiftFraction: 0.8, qty: 3, method: 'card' },
] as const;

/** Sells to two walk-in buyers during the open shift, which lasts from `start` to `end`. */
export function scheduleCounterSales(shop: DemoShop, start: Date, end: Date): void {
  const { name, price } = ITEM_FIELDS;
  const item_id = randomUUID();

  scheduleWrite(shop, start, 'director', (context) =>
    createItem(context, { ...ITEM_FIELDS, id: item_id }),
  );
  for (const { shiftFraction, qty, method } of SALES) {
    scheduleTillWrite(shop, interpolateTime(start, end, shiftFraction), 'cashier', (context) =>
      createCounterSale(context, {
        lines: [{ kind: 'goods', item_id, name, price, qty }],
        tenders: [{ method, amount: price * qty }],
        points_spent: 0,
      }),
    );
  }
}
