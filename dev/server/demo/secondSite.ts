import { createOrderSchema } from '@domkrat/core/orders/inputSchemas';
import { createPaymentSchema } from '@domkrat/core/payments/requestSchemas';
import { loadTenantContext } from '@domkrat/server/database/organisationQueries';
import { createClient } from '@domkrat/server/modules/clients/clientWrites';
import { createVehicle } from '@domkrat/server/modules/clients/vehicleWrites';
import { getEmployeeRow } from '@domkrat/server/modules/employees/queries';
import { createOrder } from '@domkrat/server/modules/orders/createOrder';
import { createPayment } from '@domkrat/server/modules/payments/createPayment';
import { openShift } from '@domkrat/server/modules/shifts/openShift';
import { createDevOrganisation, generatePhone } from '../createDevOrganisation';
import { getDemoShopLogins } from '../testLogins';
import { runWrite, waitForRegister, type DemoShop } from './demoShop';
import { TIME_ZONE } from './demoTime';

const VISITS = [
  {
    client: { name: 'Роман Тихонов', phone: '+79005550141' },
    vehicle: { plate: 'К418ТМ196', make: 'Skoda', model: 'Rapid' },
    line: { name: 'Шиномонтаж R16, 4 колеса', price: 320_000 },
    isPaid: true,
  },
  {
    client: { name: 'Елена Гусева', phone: '+79005550142' },
    vehicle: { plate: 'Н072ЕА196', make: 'Renault', model: 'Duster' },
    line: { name: 'Ремонт бокового пореза', price: 240_000 },
    isPaid: false,
  },
];

/** Creates a small second organisation whose director has the logins of the demo shop's. */
export async function seedSecondSite(shop: DemoShop): Promise<void> {
  const { org_id, employees } = await createDevOrganisation(shop.server, {
    name: 'Шиномонтаж на Щорса',
    time_zone: TIME_ZONE,
    getLogins: (role) =>
      role === 'director' ? getDemoShopLogins(role) : { phone: generatePhone() },
  });
  const tenantContext = await loadTenantContext(shop.server.services, org_id);
  const director = await getEmployeeRow(tenantContext, employees.director.id);
  const site = { ...shop, orgId: org_id, staff: { ...shop.staff, director } };

  await runWrite(site, 'director', async (context) => {
    await openShift(context, { float: 300_000 });

    for (const { client, vehicle, line, isPaid } of VISITS) {
      const client_id = await createClient(context, client);
      const vehicle_id = await createVehicle(context, { ...vehicle, client_id });
      const lines = [{ ...line, kind: 'service', qty: 1 }];
      const order_id = await createOrder(
        context,
        createOrderSchema.parse({ client_id, vehicle_id, lines }),
      );

      if (isPaid) {
        const tenders = [{ method: 'cash', amount: line.price }];
        const payment = { order_id, expected_amount_due: line.price, tenders, hand_over: true };
        await createPayment(context, createPaymentSchema.parse(payment));
      }
    }
  });
  await waitForRegister(site);
}
