export type PaymentResponseCode = never;
