import { createTestClientWithVehicle } from './clientFixtures';
import { requireData, type TestEmployee } from './testClient';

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

export async function getColumnId(employee: TestEmployee, systemStatus: string) {
  const { changes } = await requireData(employee.get('/sync'));
  return changes.board_columns.find((column) => column.system_status === systemStatus).id;
}
