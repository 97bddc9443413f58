import type { Details } from '@domkrat/core/api/envelope';
import { formatNumber } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { describeName, formatKopecks } from '../../../common/detailValues';

function describeReason(reason: unknown): string | false {
  return typeof reason === 'string' && `Причина: ${reason}`;
}

function describeReceipt({ amount, document_number, reason }: Details): (string | false)[] {
  const amountText = typeof amount === 'number' ? ` на ${formatKopecks(amount)}` : '';
  return [`Документ № ${String(document_number)}${amountText}`, describeReason(reason)];
}

function describeCode({ name, serial }: Details): string[] {
  return [String(name), `Код ${String(serial)}`];
}

export const fiscalActionDescriptions: ActionDescriptions = {
  'receipt.resolved': ['Учтён чек с другой кассы', describeReceipt],
  'receipt.duplicate_reversed': ['Отменён повторный чек', describeReceipt],
  'receipt.confirmed_new': ['Чек подтверждён как новый', ({ amount }) => [formatKopecks(amount)]],
  'unmatched_receipt.attached': ['Чек с кассы привязан к оплате', describeReceipt],
  'unmatched_receipt.dismissed': ['Чек без оплаты скрыт', describeReceipt],
  'unmatched_receipt.reopened': ['Чек без оплаты возвращён в список', describeReceipt],
  'marking_code.attached': ['Добавлен код маркировки', describeCode],
  'marking_code.removed': ['Убран код маркировки', describeCode],
  'marking_code.replaced': [
    'Заменён код маркировки',
    ({ name, previous_serial, serial }) => [
      String(name),
      `${String(previous_serial)} → ${String(serial)}`,
    ],
  ],
  'marking_exemption.granted': [
    'Разрешён чек без кода маркировки',
    ({ name, qty, unit, reason }) => [
      `${String(name)}: ${formatNumber(Number(qty))} ${getUnitLabel(String(unit))}`,
      describeReason(reason),
    ],
  ],
  'marking_exemption.withdrawn': ['Отменена продажа без кода маркировки', describeName],
  'item.unmarked': ['У товара выключена маркировка', describeName],
};
