import type { Payment } from '../payments/schemas';

export const PAYMENT_KIND_LABELS: Record<Payment['kind'], string> = {
  payment: 'Оплата',
  refund: 'Возврат',
  correction: 'Исправление',
};
