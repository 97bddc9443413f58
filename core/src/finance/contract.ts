export type FinanceResponseCode = never;
