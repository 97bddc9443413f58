import type {
  DeliveryNoteResponseCode,
  UnsupportedReason,
} from '@domkrat/core/deliveryNotes/contract';
import type { CodeMessages } from '../../../api/codeMessage';
import { getEnumEntry } from '../../../common/getEnumEntry';

const UNSUPPORTED_MESSAGES: Record<UnsupportedReason, string> = {
  pdf_or_image: 'Это PDF или фотография. Попросите у поставщика накладную в Excel или XML из ЭДО.',
  archive: 'Это архив или повреждённая таблица. Если архив, распакуйте его и выберите накладную.',
  malformed_xml: 'Файл XML повреждён. Скачайте его из ЭДО заново.',
  other_xml: 'Этот XML — не УПД. Имя нужного файла начинается с ON_NSCHFDOPPR.',
  buyer_reply: 'Это ответ покупателя. Выберите файл продавца: его имя начинается с ON_NSCHFDOPPR.',
  adjustment: 'Это корректировка. Откройте принятую накладную и нажмите «Исправить».',
  foreign_currency: 'Накладная выписана не в рублях. Внесите приход вручную.',
  discount_without_total:
    'В накладной есть скидка, но нет итога после неё, поэтому неясно, учтена ли она в ценах. Допишите под ней строку «К оплате» с суммой и выберите файл снова.',
  no_lines: 'В файле нет строк с количеством и ценой. Выберите другой файл.',
};

const FIELD_LABELS: Record<string, string> = { qty: 'количество', total: 'сумма', sku: 'артикул' };

function quoteCellText(text: string): string {
  return text ? `«${text}»` : 'пусто';
}

export const deliveryNoteCodeMessages: CodeMessages<DeliveryNoteResponseCode> = {
  delivery_note_unsupported: ({ reason }) =>
    getEnumEntry(UNSUPPORTED_MESSAGES, String(reason), 'Это не накладная. Выберите другой файл.'),
  delivery_note_line_invalid: ({ row_number, field, value = '', reason }) =>
    `Строка ${Number(row_number)}, ${getEnumEntry(FIELD_LABELS, String(field), 'значение')}: ${quoteCellText(String(value))}. ${String(reason)}. Исправьте файл и выберите его снова.`,
  delivery_note_number_ambiguous: ({ row_number, value }) =>
    `В строке ${Number(row_number)} число «${String(value)}»: это дробь или тысячи? Укажите, чем в файле отделена дробная часть.`,
  delivery_note_too_long: ({ max_line_count, max_row_count }) =>
    `В накладной больше ${Number(max_line_count)} позиций или в файле больше ${Number(max_row_count)} строк. Разделите файл на части.`,
};
