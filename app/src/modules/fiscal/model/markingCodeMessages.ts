import type { MarkingResponseCode } from '@domkrat/core/marking/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const markingCodeMessages: CodeMessages<MarkingResponseCode> = {
  marking_code_malformed:
    'Это не код маркировки или он считан не полностью. Отсканируйте квадратный код «Честного знака».',
  marking_code_repeated: 'Этот код уже отсканирован. У каждой штуки свой код.',
  marking_code_item_mismatch: ({ name }) =>
    typeof name === 'string'
      ? `Это код другого товара: «${name}». Проверьте упаковку.`
      : 'Это код другого товара. Если товар тот же, исправьте штрихкод в его карточке.',
  marking_code_in_use: ({ order_number }) =>
    `Этот код уже в заказе № ${Number(order_number)}. Уберите его оттуда или возьмите другую штуку.`,
  marking_code_sold: ({ order_number }) =>
    `Товар с этим кодом уже продан в заказе № ${Number(order_number)}. Возьмите другую штуку.`,
  marking_not_applicable: 'Работе и запчасти клиента код маркировки не нужен.',
  marking_codes_missing: ({ name, missing_count }) =>
    `Отсканируйте коды маркировки: «${String(name)}», осталось ${Number(missing_count)}.`,
  marking_codes_exceed_qty: ({ name }) =>
    `У позиции «${String(name)}» кодов больше, чем товара. Уберите лишние.`,
  item_not_measured: 'Открытая тара бывает только у товара в литрах, килограммах или метрах.',
};
