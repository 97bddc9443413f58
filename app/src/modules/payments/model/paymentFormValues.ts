// How the fields of the payment form follow each other. An empty or unparsable amount is NaN.
import { amountSchema } from '@domkrat/core/common/fieldSchemas';
import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import {
  calculateOverdueAmount,
  findNextInstalment,
  type Schedule,
} from '@domkrat/core/payments/instalments/schedule';
import { calculatePaymentSchedule } from '@domkrat/core/payments/paymentOutcome';
import type { PaymentState } from '@domkrat/core/payments/paymentRules';
import { planTermsSchema, pointsSchema } from '@domkrat/core/payments/requestSchemas';
import type { PaymentMethod } from '@domkrat/core/payments/schemas';
import { sumBy } from 'es-toolkit';
import { getDefaultPlanTerms } from './openPlans';
import type { PaymentFormValues, TenderValues } from './paymentFormSchema';

export type PaymentFormChanges = Partial<PaymentFormValues>;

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

function sumValidAmounts(tenders: readonly TenderValues[]): number {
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
  method: PaymentMethod,
): PaymentFormChanges {
  if (method === 'instalment') {
    return values.instalment_plan
      ? {}
      : { ...replaceTenders([]), instalment_plan: getDefaultPlanTerms(state.today) };
  }

  const [firstTender, ...otherTenders] = values.instalment_plan ? [] : values.tenders;
  const amount =
    firstTender?.amount ?? getDefaultAmount(state, calculatePreview(state, values).amountDue);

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
  const hasTenders = values.tenders.length > 0;

  if (values.instalment_plan) {
    return values.hand_over ? 'Оформить и выдать' : 'Оформить рассрочку';
  }
  if (values.hand_over) {
    if (amountDue === 0) return 'Выдать автомобиль';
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
