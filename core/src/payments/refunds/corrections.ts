import { isTenderMethod, type Payment, type TenderMethod } from '../schemas';
import { sumMethodAmounts } from '../tenders';

type LedgerPayment = Pick<
  Payment,
  'id' | 'method' | 'amount' | 'corrected_payment_id' | 'fiscal_document_id'
>;

export function isCorrected(payments: readonly LedgerPayment[], payment: LedgerPayment): boolean {
  return payments.some(({ corrected_payment_id }) => corrected_payment_id === payment.id);
}

/** Returns the part of `payment` that has not been refunded. */
export function getCorrectableAmount(
  payments: readonly LedgerPayment[],
  payment: LedgerPayment,
): number {
  const tillPayments = payments.filter(({ fiscal_document_id }) => fiscal_document_id !== null);

  return Math.min(payment.amount, sumMethodAmounts(tillPayments, payment.method));
}

/** True for money received at the till that no correction has replaced and no refund has returned. */
export function isCorrectable<Entry extends LedgerPayment>(
  payments: readonly LedgerPayment[],
  payment: Entry,
): payment is Entry & { method: TenderMethod; fiscal_document_id: string } {
  return (
    payment.fiscal_document_id !== null &&
    isTenderMethod(payment.method) &&
    getCorrectableAmount(payments, payment) > 0 &&
    !isCorrected(payments, payment)
  );
}

function getOriginalReceiptId(
  payments: readonly LedgerPayment[],
  payment: LedgerPayment,
): string | null {
  const correctedPayment = payments.find(({ id }) => id === payment.corrected_payment_id);
  return correctedPayment
    ? getOriginalReceiptId(payments, correctedPayment)
    : payment.fiscal_document_id;
}

/**
 * Returns the receipt that now holds `payment`. It differs from the payment's own once another
 * tender of the same receipt has been corrected. `payments` are in creation order.
 */
export function getCurrentReceiptId(
  payments: readonly LedgerPayment[],
  payment: LedgerPayment & { fiscal_document_id: string },
): string {
  const originalId = getOriginalReceiptId(payments, payment);
  const relatedPayments = payments.filter(
    (entry) => entry.amount > 0 && getOriginalReceiptId(payments, entry) === originalId,
  );

  return relatedPayments.at(-1)?.fiscal_document_id ?? payment.fiscal_document_id;
}
