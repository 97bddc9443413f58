import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { PayrollResponseCode } from '@domkrat/core/payroll/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const payrollCodeMessages: CodeMessages<PayrollResponseCode> = {
  payout_exceeds_balance: ({ excess_amount }) =>
    `Переплата ${formatMoney(Number(excess_amount))} уменьшит следующую выплату.`,
  payout_recipient_required: 'Подтвердить выплату может только тот, кто её получил.',
  payout_confirmed: 'Сотрудник уже подтвердил выплату, отменить её нельзя.',
  pay_entry_reversed: 'Эту запись уже отменили.',
  pay_entry_not_reversible:
    'Начисление нельзя отменить. Исправьте механика в заказе или оклад в данных сотрудника.',
  order_pay_not_accrued:
    'По этому заказу зарплата не начислялась. До выдачи механика меняют в самой работе.',
  order_not_warranty: 'Вину механика отмечают только в гарантийном ремонте.',
};
