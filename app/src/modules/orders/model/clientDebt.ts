import type { LocalDate } from '@domkrat/core/common/localTime';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { calculateOverdueAmount } from '@domkrat/core/payments/instalments/schedule';
import { sumBy } from 'es-toolkit';

export interface ClientDebt {
  amount: number;
  overdueAmount: number;
}

/** A client's debt is the `amount_due` of their closed orders. */
export function listDebtOrders(orders: readonly WorkOrder[], clientId: string): WorkOrder[] {
  return orders.filter(
    (order) => order.client_id === clientId && order.status === 'closed' && order.amount_due > 0,
  );
}

export function calculateClientDebt(
  orders: readonly WorkOrder[],
  clientId: string | null | undefined,
  today: LocalDate,
): ClientDebt {
  const debtOrders = clientId ? listDebtOrders(orders, clientId) : [];

  return {
    amount: sumBy(debtOrders, (order) => order.amount_due),
    overdueAmount: sumBy(debtOrders, ({ instalment_plan: plan }) =>
      plan ? calculateOverdueAmount(plan, today) : 0,
    ),
  };
}
