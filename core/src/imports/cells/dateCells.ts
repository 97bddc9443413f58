import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { parse } from 'date-fns/parse';
import { uniq } from 'es-toolkit';
import { addDays, type LocalDate } from '../../common/localTime';
import { RowRejection } from '../RowRejection';
import { parseTextCell, type Cell } from './textCells';

/** The formats to try for each shape of text. With slashes both day-first and month-first occur. */
const DATE_FORMATS: [shape: RegExp, formats: string[]][] = [
  [/^\d{8}$/, ['yyyyMMdd']],
  [/^\d{4}\D/, ['yyyy M d']],
  [/^\d+\/\d+\/\d+$/, ['d M yy', 'd M yyyy', 'M d yy', 'M d yyyy']],
  [/^[\d. -]+$/, ['d M yy', 'd M yyyy']],
  [/\p{L}/u, ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy']],
];
const MIN_YEAR = 1990;
// A date cell that lost its format holds the number of days since this date.
const EXCEL_EPOCH = '1899-12-30';

function listCandidateDates(text: string, today: LocalDate): LocalDate[] {
  if (/^[4-9]\d{4}$/.test(text)) {
    return [addDays(EXCEL_EPOCH, Number(text))];
  }

  const formats = DATE_FORMATS.find(([shape]) => shape.test(text))?.[1] ?? [];
  const locale = /[a-z]/i.test(text) ? enUS : ru;
  const spacedText = text.replace(/[ .,/-]+/g, ' ').trim();

  const dates = formats
    .map((format) => parse(spacedText, format, new Date(today), { locale }))
    .filter((date) => isValid(date) && date.getFullYear() >= MIN_YEAR);
  return uniq(dates.map((date) => formatISO(date, { representation: 'date' })));
}

export function removeTimeOfDay(text: string): string {
  return text.replace(/(T|,? )\d{1,2}:\d\d.*$/, '');
}

/** `today` resolves a two-digit year. A time of day is ignored. */
export function parseDateCell(cell: Cell, today: LocalDate): LocalDate {
  const text = removeTimeOfDay(parseTextCell(cell)).replace(/(\d) ?(г\.?|года)$/i, '$1');

  const [date, otherDate] = listCandidateDates(text, today);
  if (!date) {
    throw new RowRejection('Нужна дата, например 15.01.2026');
  }
  if (otherDate) {
    throw new RowRejection(
      'Непонятно, где день, а где месяц. Запишите дату через точки: 15.01.2026',
    );
  }
  return date;
}

/** Parses a date that is not after `today`. */
export function parsePastDateCell(cell: Cell, today: LocalDate): LocalDate {
  const date = parseDateCell(cell, today);
  if (date > today) {
    throw new RowRejection('Эта дата ещё не наступила');
  }
  return date;
}
