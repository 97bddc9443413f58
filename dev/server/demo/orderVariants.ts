import { randomUUID } from 'node:crypto';
import { convertToKopecks } from '@domkrat/core/common/money';
import type { DamageMark } from '@domkrat/core/orders/damageMarks';
import { updateClient } from '@domkrat/server/modules/clients/clientWrites';
import { createOrder } from '@domkrat/server/modules/orders/createOrder';
import { roundOrderTotal } from '@domkrat/server/modules/orders/roundOrderTotal';
import { updateOrder } from '@domkrat/server/modules/orders/updateOrder';
import { handOverOrder } from '@domkrat/server/modules/payments/handOverOrder';
import { generateClient } from './ClientPool';
import { REPAIRS } from './data/repairs';
import { isRecent, scheduleWrite, type DemoShop } from './demoShop';
import { addMinutes, getPastTime } from './demoTime';
import { buildLines, scheduleOrder, type DemoOrder } from './orders';
import { scheduleHandover } from './payments';

const DAMAGE_MARKS: DamageMark[] = [
  { body_part: 'rear_bumper', kind: 'scratch' },
  { body_part: 'windscreen', kind: 'chip' },
  { body_part: 'front_left_door', kind: 'dent' },
];

function scheduleDiscountAndDamage(shop: DemoShop, { id, client, createdAt }: DemoOrder): void {
  scheduleWrite(shop, addMinutes(createdAt, 2), 'director', async (context) => {
    const discount = { service_discount_pct: 5 };
    await updateClient(context, client.id, { changed_fields: discount });
    await updateOrder(context, id, { changed_fields: { ...discount, damage_marks: DAMAGE_MARKS } });
  });
}

function scheduleWarrantyOrder(shop: DemoShop, originalOrder: DemoOrder): void {
  const id = randomUUID();

  scheduleWrite(shop, getPastTime(shop, 1, 16), 'admin', (context) =>
    createOrder(context, {
      id,
      client_id: originalOrder.client.id,
      vehicle_id: originalOrder.client.vehicle.id,
      original_order_id: originalOrder.id,
      is_mechanic_fault: true,
      complaint: 'Неисправность вернулась после ремонта',
      lines: buildLines(shop, originalOrder).slice(0, 1),
    }),
  );
  scheduleWrite(shop, getPastTime(shop, 1, 17.5), 'admin', (context) =>
    handOverOrder(context, id, {}),
  );
}

function scheduleJobWithoutVehicle(shop: DemoShop): void {
  const createdAt = getPastTime(shop, 1, 11);
  const mechanic_id = shop.staff.denis.id;
  const order = scheduleOrder(
    shop,
    { client: generateClient(shop.faker), repairs: [], createdAt },
    {
      vehicle_id: null,
      mileage: null,
      complaint: 'Принесли стартер: щёлкает и не крутит',
      lines: [
        {
          kind: 'service',
          name: 'Ремонт стартера',
          qty: 1,
          price: convertToKopecks(2800),
          mechanic_id,
        },
      ],
    },
  );

  scheduleWrite(shop, addMinutes(createdAt, 2), 'director', (context) =>
    roundOrderTotal(context, order.id, { target_total: convertToKopecks(2500) }),
  );
  scheduleHandover(shop, addMinutes(createdAt, 180), order, 'card');
}

/** Adds a standing discount, a rounded total, marked damage, warranty work and a job without a car. */
export function scheduleOrderVariants(
  shop: DemoShop,
  pastOrders: DemoOrder[],
  todayOrders: DemoOrder[],
): void {
  const strutOrder = todayOrders.find(({ repairs }) => repairs.includes(REPAIRS.frontStruts));
  const lastWeekOrder = pastOrders.find(({ createdAt }) => isRecent(shop, createdAt));

  if (strutOrder) scheduleDiscountAndDamage(shop, strutOrder);
  if (lastWeekOrder) scheduleWarrantyOrder(shop, lastWeekOrder);
  scheduleJobWithoutVehicle(shop);
}
