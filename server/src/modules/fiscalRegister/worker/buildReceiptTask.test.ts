import type { ReceiptContent } from '@domkrat/core/fiscal/schemas';
import { describe, expect, it } from 'vitest';
import { buildReceiptTask, type TaskContext, type TaskSource } from './buildReceiptTask';
import { getReceiptTaskType } from './receiptTaskType';

const CONTEXT: TaskContext = {
  organisation: { tax_system: 'osn', vat_rate: 'vat22', time_zone: 'Europe/Moscow' },
  now: '2027-01-15T10:00:00.000Z',
  ffdVersion: '1.2',
};
const CONTENT: ReceiptContent = {
  payment_method: 'fullPayment',
  positions: [
    {
      line_id: null,
      name: '🔧',
      unit: 'hour',
      price: 100_000,
      quantity: 1,
      amount: 100_000,
      payment_object: 'service',
    },
  ],
  tenders: { cash: 20_000, electronically: 0, prepaid: 30_000, credit: 50_000 },
  contact: null,
};
const DOCUMENT: TaskSource = {
  id: 'document-1',
  kind: 'settlement',
  amount: 100_000,
  content: CONTENT,
  reversed_task_type: null,
  operator_name: 'Ольга Миронова',
  operator_role: 'cashier',
  tax_settings: { tax_system: 'osn', vat_rate: 'vat22' },
  corrected_document_id: null,
  corrected_document: null,
  created_at: CONTEXT.now,
};

describe('buildReceiptTask', () => {
  it.each([
    ['fullPayment', 'vat22'],
    ['credit', 'vat22'],
    ['advance', 'vat122'],
    ['fullPrepayment', 'vat122'],
    ['creditPayment', 'none'],
  ] as const)('taxes payment method %s as %s', (payment_method, type) => {
    const { items } = buildReceiptTask(CONTEXT, DOCUMENT, { ...CONTENT, payment_method });

    expect(items[0]).toMatchObject({ tax: { type } });
  });

  it('lists the non-zero tenders with cash last', () => {
    expect(buildReceiptTask(CONTEXT, DOCUMENT, CONTENT).payments).toEqual([
      { type: 'prepaid', sum: 300 },
      { type: 'credit', sum: 500 },
      { type: 'cash', sum: 200 },
    ]);
  });

  it('replaces a name that has no printable character', () => {
    expect(buildReceiptTask(CONTEXT, DOCUMENT, CONTENT).items[0]).toMatchObject({ name: 'Услуга' });
  });
});

describe('getReceiptTaskType', () => {
  it.each([
    ['2027-01-16T10:00:00.000Z', 'sellReturn'],
    ['2027-01-16T10:00:00.001Z', 'sellReturnCorrection'],
  ])('at %s sends a return of the previous day as %s', (now, type) => {
    expect(getReceiptTaskType({ ...DOCUMENT, kind: 'return' }, { ...CONTEXT, now })).toBe(type);
  });

  it('reverses a duplicate return with a sale', () => {
    const reversal: TaskSource = {
      ...DOCUMENT,
      kind: 'reversal',
      reversed_task_type: 'sellReturn',
    };

    expect(getReceiptTaskType(reversal, CONTEXT)).toBe('sell');
  });
});
