export type FinanceResponseCode = 'expense_date_invalid' | 'expense_not_reversible';
