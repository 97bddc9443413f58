import type { Details } from '@domkrat/core/api/envelope';
import type { ImportResponseCode } from '@domkrat/core/imports/contract';
import type { CodeMessages } from '../../../api/codeMessage';

function describeFileLimit({ limit, max_value }: Details): string {
  switch (limit) {
    case undefined:
      return 'Файл больше 20 МБ или 100 000 строк. Разделите его на части.';
    case 'statement_transfers':
      return `В выписке больше ${Number(max_value)} поступлений. Выгрузите её за период покороче.`;
    case 'sheet_columns':
      return `В таблице больше ${Number(max_value)} столбцов. Удалите лишние столбцы справа.`;
    case 'cell_characters':
      return `В одной из ячеек больше ${Number(max_value)} символов. Сократите её текст.`;
    case 'inflated_megabytes':
      return `После распаковки файл больше ${Number(max_value)} МБ. Разделите его на части.`;
    case 'workbook_cells':
      return 'В файле слишком много ячеек. Удалите лишние листы и столбцы.';
    default:
      return 'Файл слишком большой или сложный для обработки. Разделите данные на части.';
  }
}

export const importCodeMessages: CodeMessages<ImportResponseCode> = {
  spreadsheet_unreadable: 'Это не таблица, или файл повреждён. Выберите файл XLSX, XLS или CSV.',
  spreadsheet_encrypted: 'Файл защищён паролем. Сохраните его без пароля и выберите снова.',
  spreadsheet_quote_unclosed: ({ row_number }) =>
    `В строке ${Number(row_number)} не закрыта кавычка. Исправьте файл и выберите его снова.`,
  spreadsheet_empty: 'В файле нет строк с данными. Выберите другой файл.',
  spreadsheet_too_large: describeFileLimit,
  column_mapping_required: 'Укажите, в каких столбцах файла лежат данные.',
  import_interrupted:
    'Коллеги сейчас добавляют много записей, и загрузка остановилась. Повторите её позже: дублей не будет.',
  import_in_progress: 'Предыдущая загрузка ещё идёт. Повторите через минуту.',
};
