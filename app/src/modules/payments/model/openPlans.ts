import { addDays, addMonths, type LocalDate } from '@domkrat/core/common/localTime';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { PaymentState } from '@domkrat/core/payments/paymentRules';
import type { PlanTerms } from '@domkrat/core/payments/requestSchemas';
import type { InstalmentPlan } from '@domkrat/core/payments/schemas';
import { sortBy } from 'es-toolkit';

export type OrderWithPlan = WorkOrder & { instalment_plan: InstalmentPlan };

export function getOpenPlan({
  instalment_plan,
}: Pick<WorkOrder, 'instalment_plan'>): InstalmentPlan | null {
  return instalment_plan?.status === 'closed' ? null : instalment_plan;
}

export function hasOpenPlan(order: WorkOrder): order is OrderWithPlan {
  return getOpenPlan(order) !== null;
}

/** Sorted by `next_due`, so the plans that are overdue the longest come first. */
export const listOrdersWithOpenPlan = memoizeByReference((orders: readonly WorkOrder[]) =>
  sortBy(orders.filter(hasOpenPlan), [(order) => order.instalment_plan.next_due, 'number']),
);

export function getDefaultPlanTerms(today: LocalDate): PlanTerms {
  return { instalment_count: 3, first_due_date: addMonths(today, 1) };
}

const DEFAULT_DEFERRAL_DAYS = 7;

export function getDefaultDeferralTerms({ client, today }: PaymentState): PlanTerms {
  return {
    instalment_count: 1,
    first_due_date: addDays(today, client?.payment_term_days ?? DEFAULT_DEFERRAL_DAYS),
  };
}
