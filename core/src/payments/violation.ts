import type { Details } from '../api/envelope';
import type { PaymentConflictCode, PaymentValidationCode } from './contract';

/** A broken rule. The server answers with it as an error, and a form shows it before sending. */
export type Violation = { message: string; details?: Details } & (
  | { type: 'conflict'; code: PaymentConflictCode }
  | { type: 'validation'; code: PaymentValidationCode }
);
