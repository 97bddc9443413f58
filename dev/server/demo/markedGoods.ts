import { convertToKopecks } from '@domkrat/core/common/money';
import { convertGtinToBarcode } from '@domkrat/core/marking/gtin';
import { GROUP_SEPARATOR } from '@domkrat/core/marking/markingCode';
import { addLines } from '@domkrat/server/modules/orders/addLines';
import { createItem } from '@domkrat/server/modules/stock/createItem';
import { range } from 'es-toolkit';
import type { ClientPool } from './ClientPool';
import { REPAIRS } from './data/repairs';
import { scheduleWrite, type DemoShop } from './demoShop';
import { getPastTime } from './demoTime';
import { scheduleOrder } from './orders';
import { scheduleHandover } from './payments';

const MARKED_GOODS = [
  {
    gtin: '04601234567893',
    soldQty: 4,
    codeCount: 4,
    fields: {
      name: 'Шина зимняя 205/55 R16',
      manufacturer: 'Кама',
      sku: 'EURO-519',
      unit: 'piece',
      price: convertToKopecks(5900),
      cost: convertToKopecks(4600),
      opening_qty: 12,
    },
  },
  {
    gtin: '04607654321091',
    soldQty: 1.5,
    codeCount: 1,
    fields: {
      name: 'Масло разливное 5W-40',
      manufacturer: 'Лукойл',
      sku: '3148651',
      unit: 'liter',
      price: convertToKopecks(690),
      cost: convertToKopecks(410),
      opening_qty: 60,
      is_excisable: true,
    },
  },
] as const;

function generateMarkingCode({ faker }: DemoShop, gtin: string): string {
  const serial = faker.string.alphanumeric(13);
  const signature = faker.string.alphanumeric(44);
  return [`01${gtin}21${serial}`, '91EE10', `92${signature}`].join(GROUP_SEPARATOR);
}

/** Sells a set of tyres and oil from a barrel yesterday. Their codes make both items marked. */
export function scheduleMarkedSale(shop: DemoShop, clientPool: ClientPool): void {
  const createdAt = getPastTime(shop, 1, 14);
  const client = clientPool.pickClient(createdAt);
  const order = scheduleOrder(shop, {
    client,
    repairs: [REPAIRS.tyres],
    mechanic: 'denis',
    createdAt,
  });

  scheduleWrite(shop, getPastTime(shop, 1, 14.2), 'director', async (context) => {
    for (const { gtin, soldQty, codeCount, fields } of MARKED_GOODS) {
      const { name, price } = fields;
      const item_id = await createItem(context, { ...fields, barcode: convertGtinToBarcode(gtin) });
      const marking_codes = range(codeCount).map(() => generateMarkingCode(shop, gtin));

      await addLines(context, order.id, {
        lines: [{ kind: 'goods', item_id, name, price, qty: soldQty, marking_codes }],
      });
    }
  });
  scheduleHandover(shop, getPastTime(shop, 1, 15.5), order, 'card');
}
