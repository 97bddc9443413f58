import { randomUUID } from 'node:crypto';
import { recordPastOrders } from '@domkrat/server/modules/balances/pastOrders';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { requireData, type TestEmployee } from './testClient';
import type { TestServer } from './testServer';

export function createOilChangeService(employee: TestEmployee) {
  const fields = { name: 'Замена масла', price: 200_000, labour_hours: 0.5 };
  return requireData(
    employee.post('/services', { ...fields, interval_months: 12, interval_km: 10_000 }),
  );
}

/** Adds an imported order whose line has a name and no `service_id`. */
export function importPastService(
  server: TestServer,
  orgId: string,
  vehicle: { id: string; client_id: string },
  date: string,
  name = 'замена  масла',
) {
  const owner = { client_id: vehicle.client_id, vehicle_id: vehicle.id };
  const lines = [{ kind: 'service' as const, name, qty: 1, price: 150_000 }];

  return runTenantWrite(server.services, orgId, (context) =>
    recordPastOrders(context, [{ ...owner, import_key: randomUUID(), date, lines }]),
  );
}
