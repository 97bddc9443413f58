import { requireData, type TestEmployee } from './testClient';

export function createTestSupplier(employee: TestEmployee, fields = {}) {
  return requireData(employee.post('/suppliers', { name: 'Автодеталь-Урал', ...fields }));
}

export async function getSupplierDebt(employee: TestEmployee, supplier: { id: string }) {
  return (await requireData(employee.get(`/suppliers/${supplier.id}`))).debt;
}
