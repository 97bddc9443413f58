import { createItem } from '@domkrat/server/modules/stock/createItem';
import { scheduleWrite, type DemoShop } from './demoShop';
import { getPastTime } from './demoTime';

/** Adds stock without a purchase price, which Finance asks to complete. */
export function scheduleUnknownCost(shop: DemoShop): void {
  scheduleWrite(shop, getPastTime(shop, 2, 11), 'admin', (context) =>
    createItem(context, {
      name: 'Клипса крепления подкрылка',
      manufacturer: 'Masuma',
      sku: 'KJ-318',
      price: 4000,
      opening_qty: 46,
    }),
  );
}
