import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { ShiftResponseCode } from '@domkrat/core/shifts/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const shiftCodeMessages: CodeMessages<ShiftResponseCode> = {
  shift_not_open: 'Смена закрыта. Откройте смену и повторите.',
  shift_already_open: 'Смену уже открыли на другом устройстве.',
  shift_closed: 'Эту смену уже закрыли на другом устройстве.',
  insufficient_cash: ({ available_amount }) =>
    available_amount === undefined
      ? 'В кассе не хватает наличных. Уменьшите сумму или сделайте внесение.'
      : `В кассе только ${formatMoney(Number(available_amount))}. Уменьшите сумму или сделайте внесение.`,
  cash_transfer_not_reversible: 'Эту операцию уже отменили.',
  receipts_unresolved: 'Смену нельзя закрыть, пока в ней есть непробитые чеки.',
  writes_not_received: ({ employee_names }) =>
    `${[employee_names].flat().join(', ')}: на телефоне есть денежная операция, которая не дошла до сервера. Попросите отправить или отменить её, иначе она попадёт в следующую смену.`,
};
