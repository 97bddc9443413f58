import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { PayrollResponseCode } from '@domkrat/core/payroll/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const payrollCodeMessages: CodeMessages<PayrollResponseCode> = {
  payout_exceeds_balance: ({ excess_amount }) =>
    `Переплата ${formatMoney(Number(excess_amount))} перейдёт на следующий месяц.`,
  payout_recipient_required: 'Подтвердить выплату может только тот, кто её получил.',
  payout_confirmed: 'Сотрудник уже подтвердил выплату, отменить её нельзя.',
  pay_entry_reversed: 'Эту запись уже отменили.',
  pay_entry_not_reversible: 'Эту запись нельзя отменить. Начисление по заказу снимается возвратом.',
};
