import { randomUUID } from 'node:crypto';
import { calculatePercentage } from '@domkrat/core/common/money';
import { getToday } from '@domkrat/server/context';
import { createBankTransfer } from '@domkrat/server/modules/bankTransfers/createBankTransfer';
import { createInvoice } from '@domkrat/server/modules/invoices/createInvoice';
import { getInvoice } from '@domkrat/server/modules/invoices/queries';
import { createOrder } from '@domkrat/server/modules/orders/createOrder';
import { handOverOrder } from '@domkrat/server/modules/payments/handOverOrder';
import { REPAIRS } from './data/repairs';
import { scheduleWrite, type DemoShop } from './demoShop';
import { getPastTime } from './demoTime';
import { FLEET_CLIENT_ID, FLEET_VEHICLES } from './fleet';
import { buildLines, formatComplaint } from './orders';

/** The days before today of each step. The first period is paid, the second in part and overdue. */
const BILLED_PERIODS = [
  { orderDays: [52, 47, 41], invoiceDay: 39, transferDay: 33, paidPercent: 100 },
  { orderDays: [27, 23, 19], invoiceDay: 18, transferDay: 10, paidPercent: 40 },
];
const UNBILLED_ORDER_DAYS = [9, 6, 4, 2];

/** The fleet brings its own parts, so its orders need no supplies. */
const FLEET_REPAIRS = [
  REPAIRS.frontStruts,
  REPAIRS.majorService,
  REPAIRS.brakeDiscs,
  REPAIRS.rearShocks,
].map((repair) => ({ ...repair, parts: [] }));

function scheduleFleetOrder(shop: DemoShop, daysAgo: number): string {
  const id = randomUUID();
  const createdAt = getPastTime(shop, daysAgo, 11);
  const repairs = FLEET_REPAIRS.slice(daysAgo % FLEET_REPAIRS.length);
  const vehicle = FLEET_VEHICLES[daysAgo % FLEET_VEHICLES.length];

  scheduleWrite(shop, createdAt, 'admin', async (context) => {
    await createOrder(context, {
      id,
      client_id: FLEET_CLIENT_ID,
      vehicle_id: vehicle?.id,
      complaint: formatComplaint(repairs),
      lines: buildLines(shop, { repairs, mechanic: 'denis', createdAt }),
    });
    await handOverOrder(context, id, {});
  });
  return id;
}

export function scheduleFleetBilling(shop: DemoShop): void {
  for (const { orderDays, invoiceDay, transferDay, paidPercent } of BILLED_PERIODS) {
    const invoice = {
      id: randomUUID(),
      client_id: FLEET_CLIENT_ID,
      order_ids: orderDays.map((daysAgo) => scheduleFleetOrder(shop, daysAgo)),
    };

    scheduleWrite(shop, getPastTime(shop, invoiceDay, 12), 'admin', (context) =>
      createInvoice(context, invoice),
    );
    scheduleWrite(shop, getPastTime(shop, transferDay, 12), 'admin', async (context) =>
      createBankTransfer(context, {
        client_id: FLEET_CLIENT_ID,
        invoice_id: invoice.id,
        amount: calculatePercentage((await getInvoice(context, invoice.id)).total, paidPercent),
        date: getToday(context),
        number: String(894 - transferDay),
      }),
    );
  }

  for (const daysAgo of UNBILLED_ORDER_DAYS) {
    scheduleFleetOrder(shop, daysAgo);
  }
}
