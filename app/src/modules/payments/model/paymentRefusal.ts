import { hasPermission, type Permission, type TillMode } from '@domkrat/core/employees/permissions';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { findOrderStatusViolation } from '@domkrat/core/payments/paymentRules';
import { getCodeMessage } from '../../../api/getErrorMessage';
import { hasOpenPlan } from './openPlans';

export interface PaymentRefusal {
  title: string;
  message: string;
}

/** Returns the reason why the employee can neither take a payment for `order` nor hand it over. */
export function findPaymentRefusal(
  order: WorkOrder,
  permissions: ReadonlySet<Permission>,
  tillMode: TillMode,
): PaymentRefusal | null {
  const statusViolation = findOrderStatusViolation(order);
  if (statusViolation) {
    return { title: 'Оплата недоступна', message: getCodeMessage(statusViolation) };
  }

  if (order.status === 'closed' && order.amount_due === 0) {
    return {
      title: 'Заказ оплачен',
      message: getCodeMessage({ code: 'order_already_handed_over' }),
    };
  }

  if (order.amount_due < 0) {
    const details = { overpaid_amount: -order.amount_due };
    return { title: 'Нужен возврат', message: getCodeMessage({ code: 'order_overpaid', details }) };
  }

  const isHandoverPossible =
    order.status !== 'closed' && (order.amount_due === 0 || hasOpenPlan(order));
  if (
    hasPermission(
      permissions,
      isHandoverPossible ? ['till.operate', 'orders.edit'] : 'till.operate',
    )
  ) {
    return null;
  }

  return {
    title: 'Нет доступа к кассе',
    message:
      tillMode === 'cashier'
        ? 'Оплату принимает кассир или директор. Попросите их провести этот заказ.'
        : 'У вас нет права принимать оплату. Обратитесь к директору.',
  };
}
