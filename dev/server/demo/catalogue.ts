import { convertToKopecks } from '@domkrat/core/common/money';
import type { WriteContext } from '@domkrat/server/context';
import { createPackage } from '@domkrat/server/modules/catalogue/createPackage';
import { createService } from '@domkrat/server/modules/catalogue/serviceWrites';
import { createCategory } from '@domkrat/server/modules/stock/categoryWrites';
import { createItem } from '@domkrat/server/modules/stock/createItem';
import { updateItem } from '@domkrat/server/modules/stock/updateItem';
import { pick, sumBy, uniq } from 'es-toolkit';
import { ITEMS, PROMO_ITEMS, type DemoItem } from './data/items';
import { PACKAGES } from './data/repairs';
import { SERVICES } from './data/services';
import { scheduleWrite, type DemoShop } from './demoShop';
import { getPastTime } from './demoTime';
import type { Delivery } from './supplyPlan';

const EARLIER_PRICE_RATIO = 0.94;
const COST_RATIO = 0.62;
const PROMO_PERCENT = 10;
const RACK_LETTERS = 'АБВГДЕЖИК';

/** Rounds an amount in kopecks down to a multiple of `stepRoubles`. */
export function roundAmountDown(amount: number, stepRoubles: number): number {
  const step = convertToKopecks(stepRoubles);
  return Math.floor(amount / step) * step;
}

function getPriceChangeTime(shop: DemoShop): Date {
  return getPastTime(shop, 40, 8.5);
}

export function getItemPrice(shop: DemoShop, item: DemoItem, at: Date): number {
  return at < getPriceChangeTime(shop)
    ? roundAmountDown(item.price * EARLIER_PRICE_RATIO, 10)
    : item.price;
}

export function getItemCost(shop: DemoShop, item: DemoItem, at: Date): number {
  return roundAmountDown(getItemPrice(shop, item, at) * COST_RATIO, 1);
}

/** Returns an EAN-13 with the prefix 200, which is reserved for use inside one company. */
function buildBarcode(itemIndex: number): string {
  const digits = `200${String(itemIndex + 1).padStart(9, '0')}`;
  const checksum = sumBy([...digits], (digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return `${digits}${(10 - (checksum % 10)) % 10}`;
}

export async function createCatalogue(
  context: WriteContext,
  shop: DemoShop,
  openingStock: Delivery,
): Promise<void> {
  const items = Object.values(ITEMS);
  const categories = uniq(items.map((item) => item.category));

  for (const category of categories) {
    await createCategory(context, category);
  }

  for (const [index, item] of items.entries()) {
    await createItem(context, {
      ...pick(item, ['id', 'name', 'manufacturer', 'sku', 'unit']),
      category_id: item.category.id,
      barcode: buildBarcode(index),
      storage_location: `${RACK_LETTERS.charAt(categories.indexOf(item.category))}-${(index % 4) + 1}`,
      min_qty: item.minQty,
      price: getItemPrice(shop, item, openingStock.at),
      cost: getItemCost(shop, item, openingStock.at),
      promo_pct: PROMO_ITEMS.includes(item) ? PROMO_PERCENT : null,
      opening_qty: openingStock.lines.find((line) => line.item === item)?.qty,
    });
  }

  for (const service of Object.values(SERVICES)) {
    await createService(context, { ...service, unit: 'piece' });
  }

  for (const [name, { services, parts }] of Object.entries(PACKAGES)) {
    const serviceLines = services.map(
      ({ id }) => ({ kind: 'service', service_id: id, item_id: null, qty: 1 }) as const,
    );
    const goodsLines = parts.map(
      ({ item, qty }) => ({ kind: 'goods', service_id: null, item_id: item.id, qty }) as const,
    );
    await createPackage(context, { name, lines: [...serviceLines, ...goodsLines] });
  }
}

export function schedulePriceChange(shop: DemoShop): void {
  scheduleWrite(shop, getPriceChangeTime(shop), 'director', async (context) => {
    for (const { id, price } of Object.values(ITEMS)) {
      await updateItem(context, id, { changed_fields: { price } });
    }
  });
}
