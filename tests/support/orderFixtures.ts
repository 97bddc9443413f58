import { createTestClientWithVehicle } from './clientFixtures';
import { listSyncedRows, requireData, type TestEmployee } from './testClient';

export const SERVICE_LINE = { kind: 'service', name: 'Замена масла', qty: 1, price: 200_000 };

export function buildGoodsLine(item: { id: string; name: string; price: number }, qty = 1) {
  return { kind: 'goods', item_id: item.id, name: item.name, qty, price: item.price };
}

/** By default the order has one service of 2,000 roubles, a new client and a new vehicle. */
export async function createTestOrder(employee: TestEmployee, fields = {}) {
  const owner = 'vehicle_id' in fields ? undefined : await createTestClientWithVehicle(employee);

  return requireData(
    employee.post('/orders', {
      client_id: owner?.client.id,
      vehicle_id: owner?.vehicle.id,
      lines: [SERVICE_LINE],
      ...fields,
    }),
  );
}

export function getOrder(employee: TestEmployee, order: { id: string }) {
  return requireData(employee.get(`/orders/${order.id}`));
}

export async function getColumnId(employee: TestEmployee, systemStatus: string) {
  const rows = await listSyncedRows(employee, 'board_columns');
  return rows.find((column) => column.system_status === systemStatus).id;
}

export async function moveOrderToReady(employee: TestEmployee, order: { id: string }) {
  const column_id = await getColumnId(employee, 'ready');
  return requireData(employee.patch(`/orders/${order.id}`, { column_id }));
}
