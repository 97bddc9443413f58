import { amountSchema } from '@domkrat/core/common/fieldSchemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { isHandoverCovered } from '@domkrat/core/payments/clientTerms';
import { findPaymentViolation, type PaymentState } from '@domkrat/core/payments/paymentRules';
import {
  planTermsSchema,
  pointsSchema,
  receiptContactSchema,
  tenderMethodSchema,
  tenderSchema,
  type PaymentTerms,
} from '@domkrat/core/payments/requestSchemas';
import { sumMethodAmounts } from '@domkrat/core/payments/tenders';
import type { Violation } from '@domkrat/core/payments/violation';
import { z } from 'zod';
import { getCodeMessage } from '../../../api/getErrorMessage';
import { allowBlank } from '../../../common/formValues';

const fieldsSchema = z.object({
  tenders: z.array(
    tenderSchema.extend({ method: tenderMethodSchema.nullable().pipe(tenderMethodSchema) }),
  ),
  /** The cash received from the client. It only determines the change and is never sent. */
  cash_received: amountSchema.nullable(),
  /** False while the first tender holds the amount that the form filled in. It is never sent. */
  is_first_amount_typed: z.boolean(),
  points_spent: pointsSchema.nullable().transform((points) => points ?? 0),
  instalment_plan: planTermsSchema.nullable(),
  hand_over: z.boolean(),
  receipt_contact: allowBlank(receiptContactSchema),
});

export type PaymentFormValues = z.input<typeof fieldsSchema>;
export type PaymentFormOutput = z.output<typeof fieldsSchema>;
export type TenderValues = PaymentFormValues['tenders'][number];

function isMethodMissing(state: PaymentState, terms: PaymentTerms): boolean {
  if (terms.tenders.length > 0 || terms.instalment_plan) {
    return false;
  }
  return terms.hand_over ? !isHandoverCovered(state, terms) : terms.points_spent === 0;
}

/** Returns the path of the field that shows `violation`. */
function getViolationPath({ code }: Violation, terms: PaymentTerms): (string | number)[] {
  switch (code) {
    case 'amount_exceeds_due':
      return ['tenders', terms.tenders.length - 1, 'amount'];
    case 'points_exceed_limit':
    case 'points_after_handover':
      return ['points_spent'];
    case 'instalment_amount_too_small':
    case 'instalment_plan_exists':
      return ['instalment_plan'];
    default:
      return ['hand_over'];
  }
}

/** Validates each field, then the whole payment by the rules that the server applies. */
export function createPaymentFormSchema(
  state: PaymentState,
): z.ZodType<PaymentFormOutput, PaymentFormValues> {
  return fieldsSchema.transform((values, context) => {
    function addIssue(path: (string | number)[], message: string): void {
      context.addIssue({ code: 'custom', path, message });
    }

    const violation = findPaymentViolation(state, values);
    const cashAmount = sumMethodAmounts(values.tenders, 'cash');

    if (isMethodMissing(state, values)) {
      addIssue(['tenders'], 'Выберите способ оплаты');
    } else if (violation) {
      addIssue(getViolationPath(violation, values), getCodeMessage(violation));
    }
    if (values.cash_received !== null && values.cash_received < cashAmount) {
      addIssue(['cash_received'], `Не хватает ${formatMoney(cashAmount - values.cash_received)}`);
    }

    return values;
  });
}
