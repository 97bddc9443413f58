import { requireData, type TestEmployee } from './testClient';

export const TEST_PART = {
  name: 'Стойка передняя',
  sku: '339196',
  manufacturer: 'KYB',
  qty: 2,
  expected_cost: 470_000,
  price: 635_000,
};

export const ALTERNATIVES_OFFER = {
  kind: 'goods',
  name: 'Рычаг',
  unit: 'piece',
  qty: 2,
  price: 540_000,
  item_id: null,
  service_id: null,
  alternatives: [
    { manufacturer: 'Febest', price: 540_000, delivery_days: 0 },
    { manufacturer: 'CTR', sku: 'CQN-41L', price: 725_000, delivery_days: 2 },
  ],
};

/** Adds a made-to-order part and returns its line. */
export async function addTestPart(employee: TestEmployee, order: { id: string }, fields = {}) {
  const { lines } = await requireData(
    employee.post(`/orders/${order.id}/parts`, { ...TEST_PART, ...fields }),
  );
  return lines.at(-1);
}

/** Builds the body of a supplier order or a goods receipt for `orderLines`, at 4,700 roubles each. */
export function buildPartDocument(
  supplier: { id: string },
  orderLines: { id: string; item_id: string; qty: number }[],
) {
  return {
    supplier_id: supplier.id,
    lines: orderLines.map(({ id, item_id, qty }) => ({
      item_id,
      order_line_id: id,
      qty,
      price: 470_000,
    })),
  };
}
