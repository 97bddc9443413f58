export type FiscalResponseCode =
  | 'register_unavailable'
  | 'receipt_already_resolved'
  | 'receipt_already_recorded'
  | 'receipt_amount_mismatch'
  | 'receipt_operation_mismatch';
