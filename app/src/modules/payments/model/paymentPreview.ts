import { amountSchema } from '@domkrat/core/common/fieldSchemas';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { applyClientTerms } from '@domkrat/core/payments/clientTerms';
import type { Schedule } from '@domkrat/core/payments/instalments/schedule';
import { calculatePaymentSchedule } from '@domkrat/core/payments/paymentOutcome';
import type { PaymentState } from '@domkrat/core/payments/paymentRules';
import { planTermsSchema, pointsSchema } from '@domkrat/core/payments/requestSchemas';
import { sumBy } from 'es-toolkit';
import type { PaymentFormValues, TenderValues } from './paymentFormSchema';

/** The figures that the sheet shows while it is being filled. An invalid field counts as 0. */
export interface PaymentPreview {
  points: number;
  /** After the points and before the tenders. */
  amountDue: number;
  moneyAmount: number;
  remainingAmount: number;
  cashAmount: number;
  changeAmount: number;
}

export function sumValidAmounts(tenders: readonly TenderValues[]): number {
  return sumBy(tenders, ({ amount }) => amountSchema.safeParse(amount).data ?? 0);
}

export function calculatePreview(state: PaymentState, values: PaymentFormValues): PaymentPreview {
  const enteredPoints = pointsSchema.safeParse(values.points_spent).data ?? 0;
  const points = Math.min(enteredPoints, state.spendablePoints);
  const amountDue = calculateAmountDue(state.order) - points * KOPECKS_PER_ROUBLE;
  const moneyAmount = sumValidAmounts(values.tenders);
  const cashAmount = sumValidAmounts(values.tenders.filter(({ method }) => method === 'cash'));
  const cashReceived = amountSchema.safeParse(values.cash_received).data ?? 0;

  return {
    points,
    amountDue,
    moneyAmount,
    remainingAmount: amountDue - moneyAmount,
    cashAmount,
    changeAmount: Math.max(0, cashReceived - cashAmount),
  };
}

/** Returns the schedule of the plan that the form would create; null without valid terms. */
export function previewSchedule(state: PaymentState, values: PaymentFormValues): Schedule | null {
  const { points, moneyAmount, amountDue } = calculatePreview(state, values);
  const planTerms = planTermsSchema.safeParse(values.instalment_plan).data;
  if (!planTerms || amountDue <= 0) {
    return null;
  }

  return calculatePaymentSchedule(state.order, null, {
    // The schedule depends only on the sum of the tenders, whose methods may not be chosen yet.
    tenders: [{ method: 'cash', amount: moneyAmount }],
    points_spent: points,
    instalment_plan: planTerms,
    hand_over: values.hand_over,
  });
}

interface HandoverPreview {
  advanceAmount: number;
  debtAmount: number;
  /** The due date of the plan that the client's payment term creates. */
  deferredUntil: LocalDate | undefined;
}

export function previewHandover(state: PaymentState, values: PaymentFormValues): HandoverPreview {
  const { points, moneyAmount, remainingAmount } = calculatePreview(state, values);
  const { advanceAmount, terms } = applyClientTerms(state, {
    tenders: [{ method: 'cash', amount: moneyAmount }],
    points_spent: points,
    hand_over: values.hand_over,
  });

  return {
    advanceAmount,
    debtAmount: remainingAmount - advanceAmount,
    deferredUntil: values.instalment_plan ? undefined : terms.instalment_plan?.first_due_date,
  };
}
