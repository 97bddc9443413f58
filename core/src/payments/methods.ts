import { keyBy } from 'es-toolkit';

interface PaymentMethodRule {
  method: string;
  label: string;
  /** Money counts towards an order's `paid`. Any other method records credit. */
  isMoney: boolean;
  /** The tender of a fiscal receipt that holds the amount. */
  registerTender: 'cash' | 'electronically' | 'prepaid' | 'credit';
  /** The total of the cash shift that includes the amount; null for a method outside shifts. */
  shiftTotal: 'takings' | 'credit_amount' | null;
}

/** The lists, types and labels of methods in `schemas.ts` are derived from these rows. */
export const PAYMENT_METHOD_TABLE = [
  {
    method: 'cash',
    label: 'Наличные',
    isMoney: true,
    registerTender: 'cash',
    shiftTotal: 'takings',
  },
  {
    method: 'card',
    label: 'Карта',
    isMoney: true,
    registerTender: 'electronically',
    shiftTotal: 'takings',
  },
  {
    method: 'fps',
    label: 'СБП',
    isMoney: true,
    registerTender: 'electronically',
    shiftTotal: 'takings',
  },
  {
    method: 'bank_transfer',
    label: 'Перевод',
    isMoney: true,
    registerTender: 'electronically',
    shiftTotal: 'takings',
  },
  {
    method: 'instalment',
    label: 'Рассрочка',
    isMoney: false,
    registerTender: 'credit',
    shiftTotal: 'credit_amount',
  },
] as const satisfies readonly PaymentMethodRule[];

export const PAYMENT_METHOD_RULES = keyBy(PAYMENT_METHOD_TABLE, (rule) => rule.method);

const CREDIT_RULES = PAYMENT_METHOD_TABLE.filter((rule) => !rule.isMoney);

/** Also true for a method that only a newer server knows. */
export function isMoneyMethod(method: string): boolean {
  return !CREDIT_RULES.some((rule) => rule.method === method);
}
