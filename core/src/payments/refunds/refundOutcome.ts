import type { FiscalDocumentKind } from '../../fiscal/schemas';
import type { PayableOrder } from '../paymentOutcome';
import type { ReceiptLine } from '../receipts/positions';
import {
  buildCreditPaymentReceipt,
  buildItemisedReceipt,
  buildPrepaymentReceipt,
  type Receipt,
} from '../receipts/receipts';
import type { Tender } from '../requestSchemas';
import { sumAllocations, sumMethodAmounts, sumMoney, type LedgerAmount } from '../tenders';
import type { LineRefund } from './lineRefund';

export interface RefundMoney {
  /** The money that leaves through the till. */
  tenders: Tender[];
  /** The transferred money that returns to the client's advance. */
  advanceAmount: number;
}

interface RefundedOrder extends PayableOrder {
  number: number;
  receipts: readonly { kind: FiscalDocumentKind }[];
}

/** A return to the advance moves no money, so a request may omit its `bank_transfer` tender. */
export function addOmittedAdvanceTender(
  payments: readonly LedgerAmount[],
  tenders: Tender[],
  moneyAmount: number,
): Tender[] {
  const amount = moneyAmount - sumMoney(tenders);
  const isOmitted = amount > 0 && sumMethodAmounts(tenders, 'bank_transfer') === 0;

  return isOmitted && amount <= sumAllocations(payments)
    ? [...tenders, { method: 'bank_transfer', amount }]
    : tenders;
}

/** A `bank_transfer` tender returns allocations first, and then transfers taken at the till. */
export function splitRefundMoney(
  payments: readonly LedgerAmount[],
  tenders: Tender[],
): RefundMoney {
  const transferAmount = sumMethodAmounts(tenders, 'bank_transfer');
  const advanceAmount = Math.min(transferAmount, sumAllocations(payments));

  const tillTenders: Tender[] = [
    ...tenders.filter(({ method }) => method !== 'bank_transfer'),
    { method: 'bank_transfer', amount: transferAmount - advanceAmount },
  ];
  return { tenders: tillTenders.filter(({ amount }) => amount > 0), advanceAmount };
}

export function hasSettlementReceipt({ receipts }: Pick<RefundedOrder, 'receipts'>): boolean {
  return receipts.some(({ kind }) => kind === 'settlement');
}

/** A receipt returns only what a receipt has registered: the sold lines, or money at the till. */
export function buildRefundReceipt(
  order: RefundedOrder,
  lineRefund: LineRefund<ReceiptLine> | null,
  { tenders, advanceAmount }: RefundMoney,
): Receipt | null {
  if (lineRefund && hasSettlementReceipt(order)) {
    return buildItemisedReceipt('return', lineRefund.returnedAmounts, {
      tenders,
      prepaid: advanceAmount,
      credit: lineRefund.creditAmount + lineRefund.writtenOffAmount,
    });
  }
  if (tenders.length === 0) {
    return null;
  }

  return order.status === 'closed'
    ? buildCreditPaymentReceipt('return', order.number, { tenders })
    : buildPrepaymentReceipt('return', order.number, { tenders });
}
