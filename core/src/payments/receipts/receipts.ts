import type { ReceiptContent, ReceiptKind } from '../../fiscal/schemas';
import { PAYMENT_METHOD_RULES } from '../methods';
import type { Tender } from '../requestSchemas';
import type { TenderMethod } from '../schemas';
import { sumMoney } from '../tenders';
import { buildLinePositions, buildPaymentPosition, type LineAmount } from './positions';

export interface Receipt {
  kind: ReceiptKind;
  amount: number;
  content: ReceiptContent;
  /** The receipt that this one cancels or reissues. */
  corrected_document_id?: string;
}

interface ReceiptPayment {
  tenders: readonly Tender[];
  /** Money received before the handover, which this receipt offsets. */
  prepaid?: number;
  credit?: number;
  contact?: string | null;
}

function buildReceipt(
  kind: ReceiptKind,
  payment_method: ReceiptContent['payment_method'],
  positions: ReceiptContent['positions'],
  { tenders, prepaid = 0, credit = 0, contact = null }: ReceiptPayment,
): Receipt {
  const registerTenders = { cash: 0, electronically: 0, prepaid, credit };
  for (const { method, amount } of tenders) {
    registerTenders[PAYMENT_METHOD_RULES[method].registerTender] += amount;
  }

  return {
    kind,
    amount: sumMoney(tenders) + prepaid + credit,
    content: { payment_method, positions, tenders: registerTenders, contact },
  };
}

/** Money before handover is an advance, because the lines of the order can still change. */
export function buildPrepaymentReceipt(
  kind: 'prepayment' | 'return',
  orderNumber: number,
  payment: ReceiptPayment,
): Receipt {
  const name = `Предоплата по заказ-наряду № ${orderNumber}`;
  const position = buildPaymentPosition(name, sumMoney(payment.tenders));

  return buildReceipt(kind, 'advance', [position], payment);
}

/** A transfer that pays a client's advance back. */
export function buildRepaymentReceipt(amount: number, contact: string | null): Receipt {
  const tenders = [{ method: 'bank_transfer', amount }] as const;

  return buildReceipt('return', 'advance', [buildPaymentPosition('Аванс', amount)], {
    tenders,
    contact,
  });
}

export function buildCreditPaymentReceipt(
  kind: 'credit_payment' | 'return',
  orderNumber: number,
  payment: ReceiptPayment,
): Receipt {
  const name = `Оплата рассрочки по заказ-наряду № ${orderNumber}`;
  const position = buildPaymentPosition(name, sumMoney(payment.tenders));

  return buildReceipt(kind, 'creditPayment', [position], payment);
}

function getSettlementMethod({
  tenders,
  prepaid = 0,
  credit = 0,
}: ReceiptPayment): ReceiptContent['payment_method'] {
  if (credit === 0) return 'fullPayment';
  return sumMoney(tenders) + prepaid > 0 ? 'partialPayment' : 'credit';
}

/** The receipt of a handover, or of a return of lines after it. */
export function buildItemisedReceipt(
  kind: 'settlement' | 'return',
  lineAmounts: readonly LineAmount[],
  payment: ReceiptPayment,
): Receipt {
  const positions = lineAmounts.flatMap(buildLinePositions);
  return buildReceipt(kind, getSettlementMethod(payment), positions, payment);
}

/** Returns a copy of `content` in which `tender` is paid by `newMethod`. */
export function replaceTenderMethod(
  content: ReceiptContent,
  tender: Tender,
  newMethod: TenderMethod,
): ReceiptContent {
  const tenders = { ...content.tenders };
  tenders[PAYMENT_METHOD_RULES[tender.method].registerTender] -= tender.amount;
  tenders[PAYMENT_METHOD_RULES[newMethod].registerTender] += tender.amount;

  return { ...content, tenders };
}
