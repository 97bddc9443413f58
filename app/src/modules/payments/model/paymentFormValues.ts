// How the fields of the payment form follow each other. An empty or unparsable amount is NaN.
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import {
  calculateOverdueAmount,
  findNextInstalment,
} from '@domkrat/core/payments/instalments/schedule';
import type { PaymentState } from '@domkrat/core/payments/paymentRules';
import { getDefaultDeferralTerms, getDefaultPlanTerms } from './openPlans';
import type { PaymentFormValues, TenderValues } from './paymentFormSchema';
import type { PaymentChoice } from './paymentLabels';
import {
  calculatePreview,
  previewHandover,
  previewSchedule,
  sumValidAmounts,
} from './paymentPreview';

export type PaymentFormChanges = Partial<PaymentFormValues>;

/** With an open plan it is the overdue amount or the next instalment; otherwise `amountDue`. */
export function getDefaultAmount({ openPlan, today }: PaymentState, amountDue: number): number {
  if (!openPlan) {
    return amountDue;
  }

  const nextAmount = findNextInstalment(openPlan)?.unpaidAmount ?? amountDue;
  return Math.min(amountDue, Math.max(nextAmount, calculateOverdueAmount(openPlan, today)));
}

/** Makes the last tender cover what the others leave of `amountDue`. */
function balanceLastTender(tenders: TenderValues[], amountDue: number): TenderValues[] {
  const remainder = Math.max(0, amountDue - sumValidAmounts(tenders.slice(0, -1)));

  return tenders.map((tender, index) =>
    index === tenders.length - 1 ? { ...tender, amount: remainder } : tender,
  );
}

/** True when the order has an open plan or the form creates one. */
export function hasPlan(state: PaymentState, values: PaymentFormValues): boolean {
  return Boolean(state.openPlan ?? values.instalment_plan);
}

function replaceTenders(tenders: TenderValues[]): PaymentFormChanges {
  const hasCash = tenders.some(({ method }) => method === 'cash');
  return hasCash ? { tenders } : { tenders, cash_received: null };
}

export function selectMethod(
  state: PaymentState,
  values: PaymentFormValues,
  method: PaymentChoice,
): PaymentFormChanges {
  if (method === 'instalment' || method === 'deferral') {
    const instalment_plan =
      method === 'deferral' ? getDefaultDeferralTerms(state) : getDefaultPlanTerms(state.today);
    return values.instalment_plan
      ? { instalment_plan }
      : { ...replaceTenders([]), instalment_plan };
  }

  const [firstTender, ...otherTenders] = values.instalment_plan ? [] : values.tenders;
  const { debtAmount, advanceAmount } = previewHandover(state, { ...values, tenders: [] });
  const amount = firstTender?.amount ?? getDefaultAmount(state, debtAmount || advanceAmount);

  return { ...replaceTenders([{ method, amount }, ...otherTenders]), instalment_plan: null };
}

/** Typed amounts stay as far as `amountDue` allows, and the calculated tender covers the rest. */
function fitTenders(
  { tenders, is_first_amount_typed }: PaymentFormValues,
  amountDue: number,
): TenderValues[] {
  const calculatedTender = tenders.at(is_first_amount_typed ? -1 : 0);
  const typedAmounts = new Map<TenderValues, number>();
  let remainder = amountDue;

  for (const tender of tenders.filter((candidate) => candidate !== calculatedTender)) {
    const amount = Math.min(sumValidAmounts([tender]), remainder);
    typedAmounts.set(tender, amount);
    remainder -= amount;
  }

  return tenders
    .map((tender) => ({ ...tender, amount: typedAmounts.get(tender) ?? remainder }))
    .filter(({ amount }) => amount > 0);
}

/** Tenders that paid the whole amount keep doing so. A partial amount stays as it was typed. */
export function changePoints(
  state: PaymentState,
  values: PaymentFormValues,
  points_spent: number | null,
): PaymentFormChanges {
  const { amountDue } = calculatePreview(state, { ...values, points_spent });

  if (amountDue === 0) {
    return { ...replaceTenders([]), instalment_plan: null, points_spent };
  }
  return calculatePreview(state, values).remainingAmount === 0
    ? { points_spent, tenders: fitTenders(values, amountDue) }
    : { points_spent };
}

/** Adds a tender for the remaining amount, or for the first instalment of a new plan. */
export function addTender(state: PaymentState, values: PaymentFormValues): PaymentFormChanges {
  const schedule = previewSchedule(state, values);
  const nextInstalment = schedule && findNextInstalment(schedule);
  const amount = nextInstalment?.unpaidAmount ?? calculatePreview(state, values).remainingAmount;

  return { tenders: [...values.tenders, { method: null, amount: amount > 0 ? amount : NaN }] };
}

/** Without a plan, a first amount that was not typed covers what the later `tenders` leave. */
function balanceFirstTender(
  state: PaymentState,
  values: PaymentFormValues,
  tenders: TenderValues[],
): TenderValues[] {
  const [firstTender, ...laterTenders] = tenders;
  if (!firstTender || values.is_first_amount_typed || hasPlan(state, values)) {
    return tenders;
  }

  const remainder = calculatePreview(state, values).amountDue - sumValidAmounts(laterTenders);
  return [{ ...firstTender, amount: Math.max(0, remainder) }, ...laterTenders];
}

/** Without a plan, the last tender follows an earlier amount, and the first follows the last. */
export function changeTender(
  state: PaymentState,
  values: PaymentFormValues,
  changedIndex: number,
  changes: Partial<TenderValues>,
): PaymentFormChanges {
  const tenders = values.tenders.map((tender, index) =>
    index === changedIndex ? { ...tender, ...changes } : tender,
  );
  if (!('amount' in changes)) {
    return replaceTenders(tenders);
  }

  const isLastTender = changedIndex === tenders.length - 1;
  if (isLastTender && changedIndex > 0) {
    return { tenders: balanceFirstTender(state, values, tenders) };
  }

  return {
    is_first_amount_typed: values.is_first_amount_typed || changedIndex === 0,
    tenders:
      isLastTender || hasPlan(state, values)
        ? tenders
        : balanceLastTender(tenders, calculatePreview(state, values).amountDue),
  };
}

export function removeTender(
  state: PaymentState,
  values: PaymentFormValues,
  removedIndex: number,
): PaymentFormChanges {
  const tenders = values.tenders.filter((_tender, index) => index !== removedIndex);
  return replaceTenders(balanceFirstTender(state, values, tenders));
}

export function getSubmitLabel(state: PaymentState, values: PaymentFormValues): string {
  const { amountDue, points } = calculatePreview(state, values);
  const { debtAmount, deferredUntil } = previewHandover(state, values);
  const hasTenders = values.tenders.length > 0;

  if (values.instalment_plan?.instalment_count === 1) {
    return values.hand_over ? 'Выдать в долг' : 'Оформить отсрочку';
  }

  if (values.instalment_plan) {
    return values.hand_over ? 'Оформить и выдать' : 'Оформить рассрочку';
  }
  if (values.hand_over) {
    if (amountDue === 0 || (debtAmount === 0 && !hasTenders)) return 'Выдать автомобиль';
    if (deferredUntil && !hasTenders) return 'Выдать с отсрочкой';
    return state.openPlan && !hasTenders ? 'Выдать в рассрочку' : 'Оплатить и выдать';
  }
  if (points > 0 && !hasTenders) {
    return 'Списать баллы';
  }
  return state.openPlan ? 'Принять платёж' : 'Принять предоплату';
}

/** False while the employee has done no more than choose a method or toggle the handover. */
export function hasEnteredValues(state: PaymentState, values: PaymentFormValues): boolean {
  const defaultAmount = getDefaultAmount(state, calculateAmountDue(state.order));

  return (
    values.tenders.some(({ amount }) => amount !== defaultAmount) ||
    values.instalment_plan !== null ||
    values.points_spent !== null ||
    values.receipt_contact !== ''
  );
}
