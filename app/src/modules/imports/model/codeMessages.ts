import type { ImportResponseCode } from '@domkrat/core/imports/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const importCodeMessages: CodeMessages<ImportResponseCode> = {
  spreadsheet_unreadable: 'Это не таблица, или файл повреждён. Выберите файл XLSX, XLS или CSV.',
  spreadsheet_encrypted: 'Файл защищён паролем. Сохраните его без пароля и выберите снова.',
  spreadsheet_quote_unclosed: ({ row_number }) =>
    `В строке ${Number(row_number)} не закрыта кавычка. Исправьте файл и выберите его снова.`,
  spreadsheet_empty: 'В файле нет строк с данными. Выберите другой файл.',
  spreadsheet_too_large: 'Файл больше 20 МБ или 100 000 строк. Разделите его на части.',
  column_mapping_required: 'Укажите, в каких столбцах файла лежат данные.',
  import_in_progress: 'Предыдущая загрузка ещё идёт. Повторите через минуту.',
};
