import { requireData, type TestEmployee } from './testClient';

/** Creates an oil filter with price 649.50, cost 400.00 and 5 in stock. */
export function createTestItem(employee: TestEmployee, fields = {}) {
  return requireData(
    employee.post('/items', {
      name: 'Фильтр масляный',
      sku: 'W712/95',
      manufacturer: 'MANN',
      price: 64_950,
      cost: 40_000,
      opening_qty: 5,
      ...fields,
    }),
  );
}

export function getItem(employee: TestEmployee, item: { id: string }) {
  return requireData(employee.get(`/items/${item.id}`));
}

export async function getItemQty(employee: TestEmployee, item: { id: string }) {
  return (await getItem(employee, item)).qty;
}

/** Returns up to 200 movements, newest first. */
export function listItemMovements(employee: TestEmployee, item: { id: string }) {
  return requireData(employee.get(`/items/${item.id}/movements`, { limit: 200 }));
}
