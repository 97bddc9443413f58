export const PAY_ENTRY_TYPES = ['accrual', 'bonus', 'fine', 'advance', 'salary'] as const;
export type PayEntryType = (typeof PAY_ENTRY_TYPES)[number];

export const PAY_ENTRY_STATUSES = ['pending', 'confirmed'] as const;

export const ACCRUAL_KINDS = ['service', 'promo', 'base_pay'] as const;
