import { hasPermission, type Permission, type TillMode } from '@domkrat/core/employees/permissions';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import {
  HANDOVER_ONLY_TERMS,
  isHandoverCovered,
  type ClientTermsState,
} from '@domkrat/core/payments/clientTerms';
import { findOrderStatusViolation } from '@domkrat/core/payments/paymentRules';
import { getCodeMessage } from '../../../api/getErrorMessage';

export interface PaymentRefusal {
  title: string;
  message: string;
}

/** Returns the reason why the employee can neither take a payment for the order nor hand it over. */
export function findPaymentRefusal(
  state: ClientTermsState,
  permissions: ReadonlySet<Permission>,
  tillMode: TillMode,
): PaymentRefusal | null {
  const { order } = state;
  const amountDue = calculateAmountDue(order);

  const statusViolation = findOrderStatusViolation(order);
  if (statusViolation) {
    return { title: 'Оплата недоступна', message: getCodeMessage(statusViolation) };
  }

  if (order.status === 'closed' && amountDue === 0) {
    return {
      title: 'Заказ оплачен',
      message: getCodeMessage({ code: 'order_already_handed_over' }),
    };
  }

  if (amountDue < 0) {
    const details = { overpaid_amount: -amountDue };
    return { title: 'Нужен возврат', message: getCodeMessage({ code: 'order_overpaid', details }) };
  }

  const isHandoverPossible =
    order.status !== 'closed' && isHandoverCovered(state, HANDOVER_ONLY_TERMS);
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
