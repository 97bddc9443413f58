import { isRefundable } from './refundForm';

const IMPORTED_ORDER = { kind: 'imported', status: 'closed', total: 50_000, paid: 50_000 };

describe('isRefundable', () => {
  it('is false for an imported past order', () => {
    expect(isRefundable({ ...IMPORTED_ORDER, payments: [] })).toBe(false);
  });

  it('is true for an opening debt that was paid at the till', () => {
    const payments = [{ method: 'cash', amount: 50_000 }];

    expect(isRefundable({ ...IMPORTED_ORDER, payments })).toBe(true);
  });
});
