import type { Client } from '../clients/schemas';
import { addDays, type LocalDate } from '../common/localTime';
import { addSchedulePayment, type Schedule } from './instalments/schedule';
import { calculateRemainingAmount, type PayableOrder } from './paymentOutcome';
import type { PaymentTerms, PlanTerms } from './requestSchemas';
import { TENDER_METHODS, type TenderMethod } from './schemas';
import type { Violation } from './violation';

type PayingClient = Pick<Client, 'kind' | 'payment_term_days' | 'advance_balance'>;

export interface ClientTermsState {
  order: PayableOrder;
  client?: PayingClient | null;
  openPlan: Schedule | null;
  today: LocalDate;
}

export const HANDOVER_ONLY_TERMS: PaymentTerms = { tenders: [], points_spent: 0, hand_over: true };

export interface ResolvedPayment<State> {
  /** The part of the client's advance that the handover uses. */
  advanceAmount: number;
  /** The state with `advanceAmount` paid. */
  state: State;
  terms: PaymentTerms;
}

/** A company's transfer is recorded from the bank statement and not at the till. */
export function listTenderMethods(client: Pick<Client, 'kind'> | null | undefined): TenderMethod[] {
  return TENDER_METHODS.filter(
    (method) => method !== 'bank_transfer' || client?.kind !== 'company',
  );
}

export function findTenderMethodViolation(
  client: Pick<Client, 'kind'> | null | undefined,
  methods: readonly TenderMethod[],
): Violation | null {
  if (methods.every((method) => listTenderMethods(client).includes(method))) {
    return null;
  }
  return {
    type: 'validation',
    code: 'company_transfer_at_till',
    message: 'A company cannot pay with method bank_transfer; use POST /bank-transfers',
  };
}

function getDeferredPlanTerms(
  { payment_term_days }: PayingClient,
  today: LocalDate,
): PlanTerms | null {
  return payment_term_days
    ? { instalment_count: 1, first_due_date: addDays(today, payment_term_days) }
    : null;
}

/**
 * Covers what a handover leaves unpaid: first from the client's advance, then by a deferred payment
 * of `payment_term_days`. A counter sale takes neither.
 */
export function applyClientTerms<State extends ClientTermsState>(
  state: State,
  terms: PaymentTerms,
): ResolvedPayment<State> {
  const { order, client, openPlan, today } = state;
  const remainingAmount = calculateRemainingAmount(order, terms);
  if (!client || !terms.hand_over || order.kind === 'counter_sale' || remainingAmount <= 0) {
    return { advanceAmount: 0, state, terms };
  }

  const advanceAmount = Math.min(client.advance_balance, remainingAmount);
  const planTerms =
    terms.instalment_plan ?? (openPlan ? null : getDeferredPlanTerms(client, today));
  return {
    advanceAmount,
    state: {
      ...state,
      order: { ...order, paid: order.paid + advanceAmount },
      openPlan: openPlan && addSchedulePayment(openPlan, advanceAmount),
    },
    terms: { ...terms, instalment_plan: advanceAmount < remainingAmount ? planTerms : null },
  };
}

/** True when an advance, a payment term or a plan covers what a handover with `terms` leaves unpaid. */
export function isHandoverCovered(
  initialState: ClientTermsState,
  requestedTerms: PaymentTerms,
): boolean {
  const { state, terms } = applyClientTerms(initialState, requestedTerms);

  return (
    calculateRemainingAmount(state.order, terms) <= 0 ||
    Boolean(state.openPlan ?? terms.instalment_plan)
  );
}
