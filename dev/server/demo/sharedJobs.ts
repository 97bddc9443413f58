import { randomUUID } from 'node:crypto';
import { convertToKopecks } from '@domkrat/core/common/money';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import type { MechanicShare } from '@domkrat/core/orders/mechanicShares';
import { listOrderLineRows } from '@domkrat/server/modules/orders/queries';
import { updateLine } from '@domkrat/server/modules/orders/updateLines';
import { reassignLine } from '@domkrat/server/modules/payroll/reassignLine';
import { generateClient } from './ClientPool';
import { REPAIRS } from './data/repairs';
import { scheduleWrite, type DemoShop, type MechanicKey } from './demoShop';
import { addMinutes, getPastTime } from './demoTime';
import { scheduleOrder, type DemoOrder } from './orders';
import { scheduleHandover } from './payments';

function buildShares({ staff }: DemoShop, mechanic: MechanicKey = 'sergey'): MechanicShare[] {
  return [
    { employee_id: staff[mechanic].id, share_pct: 60 },
    { employee_id: staff[mechanic === 'denis' ? 'sergey' : 'denis'].id, share_pct: 40 },
  ];
}

function buildService(name: string, roubles: number): NewLine & { id: string } {
  return { id: randomUUID(), kind: 'service', name, qty: 1, price: convertToKopecks(roubles) };
}

/** One service is shared after the handover, and the other is left without a mechanic. */
function scheduleCorrectedOrder(shop: DemoShop): void {
  const createdAt = getPastTime(shop, 1, 10);
  const clutchLine = {
    ...buildService('Замена сцепления', 9000),
    mechanic_id: shop.staff.sergey.id,
  };
  const order = scheduleOrder(
    shop,
    { client: generateClient(shop.faker), repairs: [], createdAt },
    {
      complaint: 'Буксует сцепление, комплект привёз клиент',
      lines: [clutchLine, buildService('Прокачка привода сцепления', 800)],
    },
  );

  scheduleHandover(shop, addMinutes(createdAt, 400), order, 'card');
  scheduleWrite(shop, addMinutes(createdAt, 450), 'director', (context) =>
    reassignLine(context, order.id, clutchLine.id, { mechanic_shares: buildShares(shop) }),
  );
}

function scheduleSharedLine(shop: DemoShop, { id, mechanic, createdAt }: DemoOrder): void {
  scheduleWrite(shop, addMinutes(createdAt, 1), 'admin', async (context) => {
    const [line] = await listOrderLineRows(context, id);
    const changed_fields = { mechanic_shares: buildShares(shop, mechanic) };

    if (line) await updateLine(context, id, line.id, { changed_fields });
  });
}

export function scheduleSharedJobs(shop: DemoShop, todayOrders: DemoOrder[]): void {
  const strutOrder = todayOrders.find(({ repairs }) => repairs.includes(REPAIRS.frontStruts));

  if (strutOrder) scheduleSharedLine(shop, strutOrder);
  scheduleCorrectedOrder(shop);
}
