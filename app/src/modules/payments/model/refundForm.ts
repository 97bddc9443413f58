import { amountSchema, positiveQtySchema } from '@domkrat/core/common/fieldSchemas';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import {
  calculateLineRefund,
  getReturnableQty,
  type LineRefund,
} from '@domkrat/core/payments/refunds/lineRefund';
import {
  hasSettlementReceipt,
  splitRefundMoney,
} from '@domkrat/core/payments/refunds/refundOutcome';
import {
  findRefundViolation,
  isRefundedByLines,
  suggestRefundTenders,
} from '@domkrat/core/payments/refunds/refundRules';
import {
  refundReasonSchema,
  returnedLineSchema,
  tenderMethodSchema,
  type CreateRefundInput,
  type ReturnedLine,
  type Tender,
} from '@domkrat/core/payments/requestSchemas';
import { TENDER_METHODS } from '@domkrat/core/payments/schemas';
import type { Violation } from '@domkrat/core/payments/violation';
import { zipObject } from 'es-toolkit';
import { z } from 'zod';
import { getCodeMessage } from '../../../api/getErrorMessage';

const fieldsSchema = z.object({
  lines: z.array(returnedLineSchema.extend({ restock: z.boolean() })),
  amounts: z.record(tenderMethodSchema, amountSchema.nullable()),
  reason: refundReasonSchema,
});
export type RefundFormValues = z.input<typeof fieldsSchema>;

/** An imported past order is paid, but has no payment to refund. */
export function isRefundable(order: WorkOrder): boolean {
  return isRefundedByLines(order)
    ? order.total > 0 && order.lines.some((line) => getReturnableQty(line) > 0)
    : order.paid > 0 && order.payments.length > 0;
}

/** Values the selected lines while the form is being filled. An invalid quantity counts as 0. */
export function previewLineRefund(
  order: WorkOrder,
  returnedLines: ReturnedLine[],
): LineRefund<OrderLine> {
  const validLines = returnedLines.filter(
    ({ line_id, qty }) =>
      positiveQtySchema.safeParse(qty).success &&
      order.lines.some((line) => line.id === line_id && qty <= getReturnableQty(line)),
  );
  return calculateLineRefund(order, order.lines, validLines);
}

export function suggestAmounts(order: WorkOrder, total: number): RefundFormValues['amounts'] {
  const tenders = suggestRefundTenders(order.payments, total);

  return zipObject(
    TENDER_METHODS,
    TENDER_METHODS.map(
      (method) => tenders.find((tender) => tender.method === method)?.amount ?? null,
    ),
  );
}

/** Before handover the form offers the overpayment, or else the whole prepayment. */
export function getDefaultRefundValues(order: WorkOrder): RefundFormValues {
  const prepaymentAmount = order.amount_due < 0 ? -order.amount_due : order.paid;

  return {
    lines: [],
    amounts: suggestAmounts(order, isRefundedByLines(order) ? 0 : prepaymentAmount),
    reason: order.amount_due < 0 ? 'Переплата' : '',
  };
}

function listTenders(amounts: RefundFormValues['amounts']): Tender[] {
  return TENDER_METHODS.map((method) => ({ method, amount: amounts[method] ?? 0 })).filter(
    ({ amount }) => amount > 0,
  );
}

/** False for a refund that has no receipt, and so needs no open shift. */
export function needsReceipt(order: WorkOrder, { amounts }: RefundFormValues): boolean {
  const { tenders } = splitRefundMoney(order.payments, listTenders(amounts));
  return tenders.length > 0 || hasSettlementReceipt(order);
}

/** Returns the path of the field that shows `violation`. */
function getViolationPath(
  { code, details }: Violation,
  lines: ReturnedLine[],
): (string | number)[] {
  switch (code) {
    case 'refund_lines_required':
      return ['lines'];
    case 'refund_qty_exceeds_sold':
    case 'refund_qty_not_whole':
    case 'refund_marking_codes_mismatch':
      return ['lines', lines.findIndex(({ line_id }) => line_id === details?.line_id), 'qty'];
    case 'refund_exceeds_paid':
      return ['amounts', String(details?.method)];
    default:
      return ['amounts'];
  }
}

/** Validates each field, then the whole refund by the rules that the server applies. */
export function createRefundFormSchema(
  order: WorkOrder,
): z.ZodType<CreateRefundInput, RefundFormValues> {
  return fieldsSchema.transform(({ lines, amounts, reason }, context) => {
    const tenders = listTenders(amounts);

    const violation = findRefundViolation(order, { lines, tenders });
    if (violation) {
      const path = getViolationPath(violation, lines);
      context.addIssue({ code: 'custom', path, message: getCodeMessage(violation) });
    } else if (tenders.length === 0 && lines.length === 0) {
      context.addIssue({ code: 'custom', path: ['amounts'], message: 'Введите сумму возврата' });
    }

    return { lines, tenders, reason };
  });
}
