import { requireData, type TestEmployee } from './testClient';

export function createTestSupplier(employee: TestEmployee, fields = {}) {
  return requireData(employee.post('/suppliers', { name: 'Автодеталь-Урал', ...fields }));
}

export async function getSupplierDebt(employee: TestEmployee, supplier: { id: string }) {
  return (await requireData(employee.get(`/suppliers/${supplier.id}`))).debt;
}

/** Posts a goods receipt of one line, which holds `qty` and `price` or `total`. */
export function receiveTestGoods(
  employee: TestEmployee,
  supplier: { id: string },
  item: { id: string },
  line: object,
) {
  const lines = [{ item_id: item.id, ...line }];
  return requireData(employee.post('/goods-receipts', { supplier_id: supplier.id, lines }));
}

export function reverseTestEntry(employee: TestEmployee, entry: { id: string }) {
  return requireData(employee.post(`/supplier-entries/${entry.id}/reverse`));
}
