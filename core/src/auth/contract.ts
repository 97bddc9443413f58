export type AuthResponseCode =
  | 'no_access'
  | 'phone_sign_in_unavailable'
  | 'code_delivery_failed'
  | 'code_incorrect'
  | 'code_expired';
