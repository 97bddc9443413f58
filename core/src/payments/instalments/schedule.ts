import { clamp, sortBy, sumBy } from 'es-toolkit';
import { addMonths, type LocalDate } from '../../common/localTime';
import { distributeAmount } from '../../common/money';
import type { PlanTerms } from '../requestSchemas';
import type { Instalment, InstalmentPlan } from '../schemas';
import type { Violation } from '../violation';

/** Invariants: the instalments sum to `total`, and `paid` does not exceed it. */
export type Schedule = Pick<InstalmentPlan, 'total' | 'paid' | 'instalments'>;

export interface InstalmentBalance extends Instalment {
  unpaidAmount: number;
}

/** Splits `total` into equal monthly instalments. Earlier ones take the odd kopecks. */
export function createSchedule(total: number, terms: PlanTerms): Schedule {
  const equalWeights = Array.from({ length: terms.instalment_count }, () => 1);
  const instalments = distributeAmount(total, equalWeights).map((amount, index) => ({
    due_date: addMonths(terms.first_due_date, index),
    amount,
  }));

  return { total, paid: 0, instalments };
}

export function findPlanTermsViolation(amount: number, terms: PlanTerms): Violation | null {
  if (amount >= terms.instalment_count) {
    return null;
  }
  return {
    type: 'validation',
    code: 'instalment_amount_too_small',
    message: `Unpaid amount ${amount} is too small for instalment_count ${terms.instalment_count}`,
  };
}

/** Allocates `paid` to the instalments in order. */
export function listInstalmentBalances({
  paid,
  instalments,
}: Omit<Schedule, 'total'>): InstalmentBalance[] {
  let cumulativeAmount = 0;

  return instalments.map((instalment) => {
    cumulativeAmount += instalment.amount;
    return { ...instalment, unpaidAmount: clamp(cumulativeAmount - paid, 0, instalment.amount) };
  });
}

/** Returns the leading instalments that sum to `total`; the last of them may be reduced. */
function truncateInstalments(instalments: Instalment[], total: number): Instalment[] {
  return listInstalmentBalances({ instalments, paid: total })
    .map(({ due_date, amount, unpaidAmount }) => ({ due_date, amount: amount - unpaidAmount }))
    .filter(({ amount }) => amount > 0);
}

export function addSchedulePayment(schedule: Schedule, amount: number): Schedule {
  const { total, paid, instalments } = schedule;
  return { total, paid: Math.min(total, paid + amount), instalments };
}

/** Reduces the unpaid remainder to at most `amountDue`, starting from the last instalment. */
export function shrinkSchedule(schedule: Schedule, amountDue: number): Schedule {
  const { paid, instalments } = schedule;
  const total = Math.min(schedule.total, paid + Math.max(0, amountDue));

  return { total, paid, instalments: truncateInstalments(instalments, total) };
}

/** Takes `reversedAmount` out of `paid`. What the instalments then lack of `amountDue` is due today. */
export function reopenSchedule(
  schedule: Schedule,
  { reversedAmount, amountDue }: { reversedAmount: number; amountDue: number },
  today: LocalDate,
): Schedule {
  const paid = Math.max(0, schedule.paid - reversedAmount);
  const total = paid + amountDue;
  if (total <= schedule.total) {
    return shrinkSchedule({ ...schedule, paid }, amountDue);
  }

  const unpaidInstalments = listInstalmentBalances({ ...schedule, paid })
    .map(({ due_date, unpaidAmount }) => ({ due_date, amount: unpaidAmount }))
    .filter(({ amount }) => amount > 0);
  const addedInstalment = { due_date: today, amount: total - schedule.total };
  return {
    total,
    paid,
    instalments: [
      ...truncateInstalments(schedule.instalments, paid),
      ...sortBy([...unpaidInstalments, addedInstalment], ['due_date']),
    ],
  };
}

/** Keeps the paid part and replaces the unpaid remainder with `amountDue` on new terms. */
export function rescheduleRemainder(
  { paid, instalments }: Schedule,
  amountDue: number,
  terms: PlanTerms,
): Schedule {
  const paidInstalments = truncateInstalments(instalments, paid);
  const newInstalments = createSchedule(amountDue, terms).instalments;

  return { total: paid + amountDue, paid, instalments: [...paidInstalments, ...newInstalments] };
}

/** Returns the first instalment that is not fully paid. */
export function findNextInstalment(schedule: Schedule): InstalmentBalance | undefined {
  return listInstalmentBalances(schedule).find(({ unpaidAmount }) => unpaidAmount > 0);
}

export function calculateOverdueAmount(schedule: Schedule, today: LocalDate): number {
  const overdueBalances = listInstalmentBalances(schedule).filter(
    ({ due_date }) => due_date < today,
  );
  return sumBy(overdueBalances, ({ unpaidAmount }) => unpaidAmount);
}

/** A plan is overdue from the local day after `next_due`. */
export function getPlanState(
  schedule: Schedule,
  today: LocalDate,
): Pick<InstalmentPlan, 'status' | 'next_due'> {
  const next_due = findNextInstalment(schedule)?.due_date;

  if (next_due === undefined) {
    return { status: 'closed', next_due: null };
  }
  return { status: next_due < today ? 'overdue' : 'active', next_due };
}
