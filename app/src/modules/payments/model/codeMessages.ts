import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import type { PaymentResponseCode } from '@domkrat/core/payments/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const paymentCodeMessages: CodeMessages<PaymentResponseCode> = {
  order_not_payable: ({ status }) =>
    status === 'draft'
      ? 'Это предварительный расчёт. Чтобы принять оплату, откройте по нему заказ.'
      : 'Заказ отменён, расчёты по нему закрыты.',
  order_already_handed_over: 'Автомобиль по этому заказу уже выдан.',
  order_not_paid: ({ amount_due }) =>
    `Для выдачи не хватает ${formatMoney(Number(amount_due))}. Примите оплату или оформите рассрочку.`,
  order_overpaid: ({ overpaid_amount }) =>
    `Клиент переплатил ${formatMoney(Number(overpaid_amount))}. Верните разницу перед выдачей.`,
  amount_due_changed: ({ amount_due }) =>
    `Заказ изменился, теперь к оплате ${formatMoney(Number(amount_due))}. Проверьте сумму и повторите.`,
  points_after_handover: 'Баллы можно списать только до выдачи автомобиля.',
  instalment_plan_exists: 'По заказу уже есть рассрочка. Вы можете изменить её график.',
  instalment_plan_not_open: 'По этому заказу нет действующей рассрочки.',
  reschedule_required:
    'Рассрочка просрочена или не покрывает остаток. Измените её график перед выдачей.',
  payment_not_correctable: 'Способ этой оплаты уже исправлен или не может быть изменён.',
  payment_shift_closed: 'Смена с этой оплатой закрыта, поэтому способ изменить нельзя.',
  amount_exceeds_due: ({ amount_due }) =>
    `Сумма больше остатка: к оплате ${formatMoney(Number(amount_due))}.`,
  points_exceed_limit: ({ max_points }) =>
    `Можно списать не больше ${formatNumber(Number(max_points))}.`,
  instalment_amount_too_small: 'На рассрочку ничего не остаётся. Выберите обычную оплату.',
  refund_exceeds_paid: ({ max_amount }) =>
    `Этим способом можно вернуть не больше ${formatMoney(Number(max_amount))}.`,
  refund_amount_mismatch: ({ expected_amount }) =>
    `За выбранные позиции нужно вернуть ровно ${formatMoney(Number(expected_amount))}.`,
  refund_lines_required: 'Выберите работы или запчасти, которые возвращает клиент.',
  refund_lines_before_handover:
    'До выдачи возвращается только предоплата. Позиции измените в заказе.',
  refund_qty_exceeds_sold: ({ max_qty }) =>
    `Можно вернуть не больше ${formatNumber(Number(max_qty))}.`,
  refund_qty_not_whole: 'Штучная позиция возвращается целиком. Введите целое число.',
  refund_marking_codes_mismatch: 'Отметьте коды маркировки тех штук, которые возвращает клиент.',
  payment_method_unchanged: 'Оплата уже проведена этим способом. Выберите другой.',
  company_transfer_at_till:
    'Перевод от организации проходит без кассы. Внесите его в карточке клиента.',
  excess_points_restored: ({ points }) =>
    `Заказ подешевел, лишние баллы вернулись клиенту: ${formatNumber(Number(points))}.`,
};
