/** The request does not fit the state of the order, its plan or the shift. */
export type PaymentConflictCode =
  | 'order_not_payable'
  | 'order_already_handed_over'
  | 'order_not_paid'
  | 'order_overpaid'
  | 'amount_due_changed'
  | 'points_after_handover'
  | 'instalment_plan_exists'
  | 'instalment_plan_not_open'
  | 'reschedule_required'
  | 'payment_not_correctable'
  | 'payment_shift_closed';

/** A value of the request is outside its limit. */
export type PaymentValidationCode =
  | 'amount_exceeds_due'
  | 'points_exceed_limit'
  | 'instalment_amount_too_small'
  | 'refund_exceeds_paid'
  | 'refund_amount_mismatch'
  | 'refund_lines_required'
  | 'refund_lines_before_handover'
  | 'refund_qty_exceeds_sold'
  | 'payment_method_unchanged';

export type PaymentResponseCode =
  PaymentConflictCode | PaymentValidationCode | 'excess_points_restored';
