import { applyClientTerms, findTenderMethodViolation, type ClientTermsState } from './clientTerms';
import { findPlanTermsViolation, getPlanState } from './instalments/schedule';
import {
  calculatePaymentSchedule,
  calculateRemainingAmount,
  type PayableOrder,
} from './paymentOutcome';
import type { PaymentTerms } from './requestSchemas';
import { sumMoney } from './tenders';
import type { Violation } from './violation';

export interface PaymentState extends ClientTermsState {
  /** The result of `calculateSpendablePoints`. */
  spendablePoints: number;
}

export function findOrderStatusViolation({ status }: PayableOrder): Violation | null {
  if (status !== 'draft' && status !== 'cancelled') {
    return null;
  }
  return {
    type: 'conflict',
    code: 'order_not_payable',
    message: `An order with status ${status} accepts no payment, refund or handover`,
    details: { status },
  };
}

function findPointsViolation(
  { order, spendablePoints }: PaymentState,
  { points_spent }: PaymentTerms,
): Violation | null {
  if (points_spent > 0 && order.status === 'closed') {
    return {
      type: 'conflict',
      code: 'points_after_handover',
      message: `points_spent ${points_spent} is not accepted for a closed order`,
    };
  }
  if (points_spent > spendablePoints) {
    return {
      type: 'validation',
      code: 'points_exceed_limit',
      message: `points_spent ${points_spent} exceeds the limit ${spendablePoints}`,
      details: { max_points: spendablePoints },
    };
  }
  return null;
}

function findTenderViolation({ order }: PaymentState, terms: PaymentTerms): Violation | null {
  const amount = sumMoney(terms.tenders);
  const amountDue = Math.max(0, calculateRemainingAmount(order, { ...terms, tenders: [] }));

  if (amount <= amountDue) {
    return null;
  }
  return {
    type: 'validation',
    code: 'amount_exceeds_due',
    message: `Tender amount ${amount} exceeds amount_due ${amountDue}`,
    details: { amount_due: amountDue },
  };
}

function findNewPlanViolation(
  { order, openPlan }: PaymentState,
  terms: PaymentTerms,
): Violation | null {
  if (!terms.instalment_plan) {
    return null;
  }
  if (openPlan) {
    return {
      type: 'conflict',
      code: 'instalment_plan_exists',
      message: 'instalment_plan is not accepted for an order that has an open plan',
    };
  }
  return findPlanTermsViolation(calculateRemainingAmount(order, terms), terms.instalment_plan);
}

function findCreditViolation(
  { order, openPlan, today }: PaymentState,
  terms: PaymentTerms,
): Violation | null {
  const amountDue = calculateRemainingAmount(order, terms);
  const schedule = calculatePaymentSchedule(order, openPlan, terms);
  if (!schedule) {
    return {
      type: 'conflict',
      code: 'order_not_paid',
      message: `Handover leaves amount_due ${amountDue} without an instalment plan`,
      details: { amount_due: amountDue },
    };
  }

  const { status } = getPlanState(schedule, today);
  const unpaidAmount = schedule.total - schedule.paid;
  if (status !== 'active' || unpaidAmount < amountDue) {
    return {
      type: 'conflict',
      code: 'reschedule_required',
      message: `A plan with status ${status} and remainder ${unpaidAmount} does not cover amount_due ${amountDue}`,
    };
  }
  return null;
}

function findHandoverViolation(state: PaymentState, terms: PaymentTerms): Violation | null {
  if (!terms.hand_over) {
    return null;
  }
  if (state.order.status === 'closed') {
    return {
      type: 'conflict',
      code: 'order_already_handed_over',
      message: 'An order with status closed cannot be handed over again',
    };
  }

  const amountDue = calculateRemainingAmount(state.order, terms);
  if (amountDue < 0) {
    return {
      type: 'conflict',
      code: 'order_overpaid',
      message: `amount_due ${amountDue} is negative and must be refunded before handover`,
      details: { overpaid_amount: -amountDue },
    };
  }
  return amountDue > 0 ? findCreditViolation(state, terms) : null;
}

/** Returns the first rule that a payment or a handover breaks. */
export function findPaymentViolation(
  initialState: PaymentState,
  requestedTerms: PaymentTerms,
): Violation | null {
  const { state, terms } = applyClientTerms(initialState, requestedTerms);
  const methods = terms.tenders.map(({ method }) => method);

  return (
    findOrderStatusViolation(state.order) ??
    findPointsViolation(state, terms) ??
    findTenderMethodViolation(state.client, methods) ??
    findTenderViolation(state, terms) ??
    findNewPlanViolation(state, terms) ??
    findHandoverViolation(state, terms)
  );
}
