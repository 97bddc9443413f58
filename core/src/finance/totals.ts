import { sumBy } from 'es-toolkit';
import type { FinanceTotals } from './reportSchemas';

/** The totals that are read from the ledgers. The two results are calculated from them. */
export type LedgerTotals = Omit<FinanceTotals, 'profit' | 'cash_flow'>;

export interface StatementLine {
  field: keyof LedgerTotals;
  sign: 1 | -1;
  label: string;
  /** Hidden on the screen while its amount is 0. */
  isOptional?: boolean;
}

export const PROFIT_LINES: readonly StatementLine[] = [
  { field: 'sales', sign: 1, label: 'Продажи' },
  { field: 'returns', sign: -1, label: 'Возвраты', isOptional: true },
  { field: 'cost_of_goods', sign: -1, label: 'Себестоимость запчастей' },
  { field: 'stock_losses', sign: -1, label: 'Списания и недостачи', isOptional: true },
  { field: 'bad_debts', sign: -1, label: 'Списанные долги', isOptional: true },
  { field: 'pay', sign: -1, label: 'Зарплата' },
  { field: 'expenses', sign: -1, label: 'Расходы' },
  { field: 'cash_difference', sign: 1, label: 'Расхождения в кассе', isOptional: true },
];

export const CASH_FLOW_LINES: readonly StatementLine[] = [
  { field: 'revenue', sign: 1, label: 'Выручка' },
  { field: 'supplier_payments', sign: -1, label: 'Поставщикам' },
  { field: 'payouts', sign: -1, label: 'Сотрудникам' },
  { field: 'expenses', sign: -1, label: 'Расходы' },
  { field: 'cash_difference', sign: 1, label: 'Расхождения в кассе', isOptional: true },
];

/** Returns the line's contribution to the result of its statement. */
export function getLineAmount(totals: LedgerTotals, { field, sign }: StatementLine): number {
  // Adding 0 converts -0 to 0.
  return sign * totals[field] + 0;
}

/** Adds up `rows`, in which a missing field counts as 0. */
export function sumLedgerTotals(rows: readonly Partial<LedgerTotals>[]): LedgerTotals {
  function sumField(field: keyof LedgerTotals): number {
    return sumBy(rows, (row) => row[field] ?? 0);
  }

  return {
    revenue: sumField('revenue'),
    sales: sumField('sales'),
    returns: sumField('returns'),
    cost_of_goods: sumField('cost_of_goods'),
    stock_losses: sumField('stock_losses'),
    bad_debts: sumField('bad_debts'),
    pay: sumField('pay'),
    expenses: sumField('expenses'),
    cash_difference: sumField('cash_difference'),
    supplier_payments: sumField('supplier_payments'),
    payouts: sumField('payouts'),
  };
}

/** Adds up `rows` and calculates profit and cash flow. */
export function calculateFinanceTotals(rows: readonly Partial<LedgerTotals>[]): FinanceTotals {
  const totals = sumLedgerTotals(rows);

  return {
    profit: sumBy(PROFIT_LINES, (line) => getLineAmount(totals, line)),
    cash_flow: sumBy(CASH_FLOW_LINES, (line) => getLineAmount(totals, line)),
    ...totals,
  };
}
