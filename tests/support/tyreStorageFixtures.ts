import { requireData, type TestEmployee } from './testClient';

export const TYRE_SET_FIELDS = {
  season: 'summer',
  size: '205/55 R16',
  tyre_count: 4,
  location: 'Ш-12',
  end_date: '2027-04-30',
};

export function enableTyreStorage(director: TestEmployee) {
  return requireData(director.patch('/organisation', { is_tyre_storage_enabled: true }));
}

export function createTestTyreSet(employee: TestEmployee, order: { id: string }, fields = {}) {
  return requireData(
    employee.post('/tyre-sets', { ...TYRE_SET_FIELDS, order_id: order.id, ...fields }),
  );
}
