import { randomUUID } from 'node:crypto';
import { loadTenantContext } from '@domkrat/server/database/organisationQueries';
import { reportIntegrationStatus } from '@domkrat/server/modules/organisations/integrations';
import type { CallUpdate } from '@domkrat/server/modules/telephony/pbxRequests';
import { recordCall } from '@domkrat/server/modules/telephony/recordCall';
import { generateClientPhone } from './ClientPool';
import { scheduleWrite, type DemoShop } from './demoShop';
import { addWorkingHours } from './demoTime';
import type { DemoOrder } from './orders';

function scheduleCall(shop: DemoShop, at: Date, call: Omit<CallUpdate, 'pbx_call_id'>): void {
  scheduleWrite(shop, at, 'admin', (context) =>
    recordCall(context, { ...call, pbx_call_id: randomUUID() }),
  );
}

/** Schedules a call before each of `orders`, and one missed call from an unknown number. */
export function scheduleCalls(shop: DemoShop, orders: DemoOrder[]): void {
  const { faker } = shop;

  for (const { client, createdAt } of orders) {
    scheduleCall(shop, addWorkingHours(createdAt, -faker.number.float({ min: 0.5, max: 16 })), {
      direction: faker.datatype.boolean(0.75) ? 'in' : 'out',
      phone: client.phone,
      status: 'answered',
      duration_seconds: faker.number.int({ min: 25, max: 260 }),
    });
  }

  scheduleCall(shop, addWorkingHours(shop.now, -0.3), {
    direction: 'in',
    phone: generateClientPhone(faker),
    status: 'missed',
  });
  shop.timeline.addEvent(shop.now, async () => {
    const context = await loadTenantContext(shop.server.services, shop.orgId);
    await reportIntegrationStatus(context, 'telephony', null);
  });
}
