import { findPhoneNumbersInText } from 'libphonenumber-js';
import { normalizePhone } from '../../common/phone';
import { RowRejection } from '../RowRejection';
import { omitPlaceholder, parseDigitsCell, parseTextCell, type Cell } from './textCells';

const MAX_PHONE_DIGIT_COUNT = 11;

function findPhones(text: string): string[] {
  const phones = findPhoneNumbersInText(
    text.replace(/(\d{10}) /g, '$1 | ').replace(/[,;/]/g, ' | '),
    'RU',
  );
  const unreadDigitCount = text.replace(/\D/g, '').length - phones.length * MAX_PHONE_DIGIT_COUNT;

  // Five more digits than the found numbers hold belong to another number, which is invalid.
  if (phones.length === 0 || unreadDigitCount >= 5) {
    throw new RowRejection('Проверьте номер, например +7 900 123-45-67');
  }
  return phones.map((phone) => phone.number.number);
}

/** Returns each phone of a cell such as `8 900 123-45-67, 89007654321 (жена)` in E.164. */
export function parsePhonesCell(cell: Cell): string[] {
  const text = omitPlaceholder(parseDigitsCell(cell));
  if (!text) {
    return [];
  }

  const phone = normalizePhone(text);
  // A comma or a semicolon would otherwise start the extension of the first number.
  return phone && !/[,;]/.test(text)
    ? [phone]
    : findPhones(parseTextCell(String(cell).replaceAll('\n', ';')));
}

/** Restores the leading zero that a numeric cell drops from a code of one of `lengths`. */
function parseTaxCode(text: string, lengths: number[]): string | undefined {
  const code = omitPlaceholder(parseDigitsCell(text));
  return code && lengths.includes(code.length + 1) ? `0${code}` : code;
}

/** Also reads the first half of `ИНН/КПП`. */
export function parseTaxIdCell(cell: Cell): string | undefined {
  return parseTaxCode(String(cell).replace(/(?<=\d) ?\/.*/, ''), [10, 12]);
}

export function parseKppCell(cell: Cell): string | undefined {
  return parseTaxCode(String(cell), [9]);
}

/** Returns the second half of `ИНН/КПП`. */
export function findKppInTaxIdCell(cell: Cell): string | undefined {
  return /\d ?\/ ?(\w+)/.exec(String(cell))?.[1];
}
