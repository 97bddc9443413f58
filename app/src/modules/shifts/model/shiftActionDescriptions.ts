import type { Details } from '@domkrat/core/api/envelope';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { formatKopecks } from '../../../common/detailValues';
import { describeFloatDifference } from './shiftLabels';

function describeCashTransfer({ number, amount, comment }: Details): (string | false)[] {
  return [
    `Смена № ${String(number)}: ${formatKopecks(amount)}`,
    Boolean(comment) && String(comment),
  ];
}

function describeCashDifference(difference: number): string {
  if (difference === 0) return 'Без расхождений';
  return `${difference < 0 ? 'Недостача' : 'Излишек'}: ${formatKopecks(Math.abs(difference))}`;
}

export const shiftActionDescriptions: ActionDescriptions = {
  'shift.opened': [
    'Открыта смена',
    ({ number, float, float_difference }) => [
      `Смена № ${String(number)}`,
      `В кассе: ${formatKopecks(float)}`,
      Boolean(float_difference) &&
        `${describeFloatDifference(Number(float_difference))} прошлого остатка`,
    ],
  ],
  'shift.closed': [
    'Закрыта смена',
    ({ number, cash_difference }) => [
      `Смена № ${String(number)}`,
      describeCashDifference(Number(cash_difference)),
    ],
  ],
  'money_write.discarded': [
    'Отменена операция, не дошедшая до сервера',
    ({ description }) => [Boolean(description) && String(description)],
  ],
  'cash.deposited': ['Внесение в кассу', describeCashTransfer],
  'cash.collected': ['Инкассация', describeCashTransfer],
  'cash.deposit_reversed': ['Отмена внесения', describeCashTransfer],
  'cash.collection_reversed': ['Отмена инкассации', describeCashTransfer],
};
