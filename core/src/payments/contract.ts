import type { ModuleContract } from '../api/moduleContract';
/** The request does not fit the state of the order, its plan or the shift. */
const PAYMENT_CONFLICT_CODES = [
  'order_not_payable',
  'order_already_handed_over',
  'order_not_paid',
  'order_overpaid',
  'amount_due_changed',
  'points_after_handover',
  'instalment_plan_exists',
  'instalment_plan_not_open',
  'reschedule_required',
  'payment_not_correctable',
  'payment_shift_closed',
] as const;
export type PaymentConflictCode = (typeof PAYMENT_CONFLICT_CODES)[number];

/** A value of the request is outside its limit. */
const PAYMENT_VALIDATION_CODES = [
  'amount_exceeds_due',
  'points_exceed_limit',
  'instalment_amount_too_small',
  'refund_exceeds_paid',
  'refund_amount_mismatch',
  'refund_lines_required',
  'refund_lines_before_handover',
  'refund_qty_exceeds_sold',
  'refund_qty_not_whole',
  'refund_marking_codes_mismatch',
  'payment_method_unchanged',
  'company_transfer_at_till',
] as const;
export type PaymentValidationCode = (typeof PAYMENT_VALIDATION_CODES)[number];

export const paymentContract = {
  responseCodes: [...PAYMENT_CONFLICT_CODES, ...PAYMENT_VALIDATION_CODES, 'excess_points_restored'],
  syncedTables: {},
} as const satisfies ModuleContract;

export type PaymentResponseCode = (typeof paymentContract.responseCodes)[number];
