import { randomUUID } from 'node:crypto';
import type { CreateOrderInput, NewLine } from '@domkrat/core/orders/inputSchemas';
import { listBoardColumns } from '@domkrat/server/modules/board/queries';
import { createOrder } from '@domkrat/server/modules/orders/createOrder';
import { updateOrder } from '@domkrat/server/modules/orders/updateOrder';
import { lowerFirst, sumBy, upperFirst } from 'es-toolkit';
import { getItemPrice } from './catalogue';
import { calculateMileage, ensureClientSaved, type DemoClient } from './ClientPool';
import { PROMO_ITEMS } from './data/items';
import type { Repair } from './data/repairs';
import { scheduleWrite, type DemoShop, type MechanicKey } from './demoShop';

export interface DemoOrder {
  id: string;
  client: DemoClient;
  repairs: Repair[];
  mechanic?: MechanicKey;
  createdAt: Date;
  discountPercent?: number;
}

export function formatComplaint(repairs: Repair[]): string {
  return upperFirst(repairs.map((repair) => lowerFirst(repair.complaint)).join(', '));
}

/** Rounds the labour time up to half an hour, with a minimum of one hour. */
export function calculateDurationHours(repairs: Repair[]): number {
  const services = repairs.flatMap((repair) => repair.services);
  return Math.max(1, Math.ceil(sumBy(services, (service) => service.labour_hours) * 2) / 2);
}

export function buildLines(shop: DemoShop, order: Omit<DemoOrder, 'id' | 'client'>): NewLine[] {
  const { repairs, mechanic, createdAt, discountPercent: discount_pct = 0 } = order;
  const mechanic_id = mechanic ? shop.staff[mechanic].id : null;

  const serviceLines = repairs
    .flatMap((repair) => repair.services)
    .map(({ id, name, price }): NewLine => ({
      kind: 'service',
      service_id: id,
      name,
      qty: 1,
      price,
      discount_pct,
      mechanic_id,
    }));
  const goodsLines = repairs
    .flatMap((repair) => repair.parts)
    .map(({ item, qty }): NewLine => ({
      kind: 'goods',
      item_id: item.id,
      name: item.name,
      unit: item.unit,
      qty,
      price: getItemPrice(shop, item, createdAt),
      discount_pct,
      mechanic_id: PROMO_ITEMS.includes(item) ? mechanic_id : null,
    }));

  return [...serviceLines, ...goodsLines];
}

export function scheduleOrder(
  shop: DemoShop,
  plan: Omit<DemoOrder, 'id'>,
  fields: Partial<CreateOrderInput> = {},
): DemoOrder {
  const order = { ...plan, id: randomUUID() };
  const { client, createdAt } = order;

  scheduleWrite(shop, createdAt, 'admin', async (context) => {
    await ensureClientSaved(context, client);
    await createOrder(context, {
      id: order.id,
      client_id: client.id,
      vehicle_id: client.vehicle.id,
      complaint: formatComplaint(order.repairs),
      mileage: calculateMileage(client, createdAt, shop.now),
      lines: buildLines(shop, order),
      ...fields,
    });
  });

  return order;
}

export function scheduleColumnMove(
  shop: DemoShop,
  at: Date,
  order: DemoOrder,
  systemStatus: 'in_progress' | 'ready',
): void {
  scheduleWrite(shop, at, order.mechanic ?? 'admin', async (context) => {
    const columns = await listBoardColumns(context);
    const column = columns.find(({ system_status }) => system_status === systemStatus);
    await updateOrder(context, order.id, { changed_fields: { column_id: column?.id } });
  });
}
