import type { LocalDate } from '@domkrat/core/common/localTime';
import { calculateOverdueAmount } from '@domkrat/core/payments/instalments/schedule';
import { groupBy, sumBy } from 'es-toolkit';
import type { ClientDebt } from '../../orders/model/clientDebt';
import type { OrderWithPlan } from '../../payments/model/openPlans';

export interface Debtor {
  /** The client's id. */
  id: string;
  orders: OrderWithPlan[];
}

/** Keeps the order of each client's first plan, so the clients overdue the longest stay first. */
export function groupByDebtor(orders: readonly OrderWithPlan[]): Debtor[] {
  return Object.entries(groupBy(orders, (order) => order.client_id ?? '')).map(
    ([id, clientOrders]) => ({ id, orders: clientOrders }),
  );
}

export function sumPlanDebts(orders: readonly OrderWithPlan[], today: LocalDate): ClientDebt {
  return {
    amount: sumBy(orders, ({ instalment_plan }) => instalment_plan.total - instalment_plan.paid),
    overdueAmount: sumBy(orders, ({ instalment_plan }) =>
      calculateOverdueAmount(instalment_plan, today),
    ),
  };
}
