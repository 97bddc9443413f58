import type { CashFlowEntry } from '@domkrat/core/finance/reportSchemas';
import { describeCashFlowEntry } from './cashFlowLabels';

describe('describeCashFlowEntry', () => {
  it('returns a generic title for an unknown source', () => {
    const entry = { id: 'entry-1', source: 'loan', amount: 50_000 };

    expect(describeCashFlowEntry(entry as CashFlowEntry)).toEqual({
      title: 'Другая операция',
      details: '',
    });
  });

  it('omits an unknown payment method', () => {
    const entry = {
      source: 'order',
      order_number: 12,
      kind: 'payment',
      method: 'voucher',
      client_name: 'Андрей',
    };

    expect(describeCashFlowEntry(entry as CashFlowEntry).details).toBe('Андрей');
  });
});
