import Big from 'big.js';
import { convertToKopecks } from '../../common/money';
import type { Unit } from '../../common/quantity';
import { RowRejection } from '../RowRejection';
import { DECIMAL_SEPARATORS, type DecimalSeparator } from '../schemas';
import { findUnit, parseTextCell, removeTextMarker, type Cell } from './textCells';

/** What a comma and a point mean in a number such as `1,500`. A missing role is unknown. */
export type SeparatorRoles = Partial<Record<string, 'decimal' | 'grouping'>>;

const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const PLAIN_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]\d{1,2})?$/;
const GROUPED_PATTERN = /^([+-]?\d{1,3}([ '’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const ROUBLE_SIGN_PATTERN = /^(₽|руб\.?|rub) ?| ?(₽|р|руб|рубл(ь|я|ей)|rub|rur)\.?( ?\/ ?\D+)?$/g;
const UNIT_SUFFIX_PATTERN = / ?\p{L}[\p{L} ./-]{0,15}$/u;
const INEXACT_QUANTITY_PATTERN =
  /^([<>≤≥~]|бол(ее|ьше)|мен(ее|ьше)|свыше|около|от |до |много|мало|достаточно|есть|да$|нет|в наличии|под заказ|ожида|[+*]+$)|\d ?\+$/i;
// Fewer digits than a double holds, which removes the rounding error of `0.1 + 0.2`.
const SIGNIFICANT_DIGIT_COUNT = 13;

/** Without `requestedSeparator`, a separator is decimal when no other one is used so in `cells`. */
export function resolveSeparatorRoles(
  cells: readonly Cell[],
  requestedSeparator?: DecimalSeparator,
): SeparatorRoles {
  if (requestedSeparator) {
    return { ',': 'grouping', '.': 'grouping', [requestedSeparator]: 'decimal' };
  }

  const [separator, otherSeparator] = DECIMAL_SEPARATORS.filter((candidate) => {
    const fractionPattern = new RegExp(`\\d[${candidate}]\\d{1,2}\\D*$`);
    return cells.some((cell) => typeof cell === 'string' && fractionPattern.test(cell));
  });
  return separator && !otherSeparator ? { [separator]: 'decimal' } : {};
}

function normalizeNumberText(cell: Cell): string {
  return removeTextMarker(parseTextCell(cell)).toLowerCase().replace(/[−–]/g, '-');
}

function convertToDecimalText(text: string, roles: SeparatorRoles): string {
  const separator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  if (separator) {
    if (!roles[separator]) {
      throw new RowRejection(
        'Непонятно, дробь это или тысячи. Укажите разделитель дробной части',
        'ambiguous_number',
      );
    }
    return text.replace(separator, roles[separator] === 'decimal' ? '.' : '');
  }
  if (PLAIN_PATTERN.test(text)) {
    return text.replace(',', '.');
  }

  const [, integerPart, groupSeparator, fractionPart = '0'] = GROUPED_PATTERN.exec(text) ?? [];
  if (!integerPart || !groupSeparator) {
    throw new RowRejection('Нужно одно число');
  }
  return `${integerPart.replaceAll(groupSeparator, '')}.${fractionPart}`;
}

function parseNumberText(text: string, roles: SeparatorRoles): number {
  const value = Number(convertToDecimalText(text, roles));
  if (!Number.isFinite(value)) {
    throw new RowRejection('Слишком большое число');
  }
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Returns kopecks. A numeric cell, often the result of a formula, is rounded as Excel shows it. */
export function parseAmountCell(cell: Cell, roles: SeparatorRoles): number {
  if (typeof cell === 'number') {
    return convertToKopecks(new Big(cell).round(2).toNumber());
  }

  const text = normalizeNumberText(cell);
  if (/[$€£¥₸]|usd|eur|у\. ?е/.test(text)) {
    throw new RowRejection('Укажите сумму в рублях');
  }
  const numberText = text
    .replace(/ ?р(?:уб)?\.? ?(\d\d) ?к(?:оп)?\.?$/, ',$1')
    .replace(ROUBLE_SIGN_PATTERN, '')
    .replace(/(\d)([-=]00|[.,]-)$/, '$1');
  return convertToKopecks(parseNumberText(numberText, roles));
}

/** Returns the unit of a cell such as `4 л`. */
export function findQuantityUnit(cell: Cell): Unit | undefined {
  const suffix = UNIT_SUFFIX_PATTERN.exec(normalizeNumberText(cell))?.[0];
  return suffix ? findUnit(suffix) : undefined;
}

export function parseQuantityCell(cell: Cell, roles: SeparatorRoles): number {
  if (typeof cell === 'number') {
    return new Big(cell).round(3).toNumber();
  }

  const text = normalizeNumberText(cell).replace(UNIT_SUFFIX_PATTERN, (suffix) =>
    findUnit(suffix) ? '' : suffix,
  );
  return parseNumberText(text, roles);
}

/** Parses a mileage or a year, such as `120 000 км`, `120 тыс. км` or `2019 г.`. */
export function parseIntegerCell(cell: Cell, roles: SeparatorRoles): number {
  if (typeof cell === 'number') {
    return cell;
  }

  const text = normalizeNumberText(cell).replace(/ ?(км|km|г|год|г\. ?в)\.?$/, '');
  const thousandsText = /^(.+?) ?тыс\.?$/.exec(text)?.[1];
  return thousandsText
    ? Math.round(parseNumberText(thousandsText, roles) * 1000)
    : parseNumberText(text, roles);
}

/** True for a quantity such as `больше 30`, `>40`, `10+` or `много`. */
export function isInexactQuantity(text: string): boolean {
  return INEXACT_QUANTITY_PATTERN.test(text);
}

/** Parses a number with an optional `suffixPattern`. `нет` is 0. */
function parseSuffixedCell(cell: Cell, roles: SeparatorRoles, suffixPattern: RegExp): number {
  const text = normalizeNumberText(cell);
  return text === 'нет' ? 0 : parseNumberText(text.replace(suffixPattern, ''), roles);
}

export function parsePercentCell(cell: Cell, roles: SeparatorRoles): number {
  return parseSuffixedCell(cell, roles, / ?%$/);
}

/** Returns null for a term of 0 days. */
export function parseDayCountCell(cell: Cell, roles: SeparatorRoles): number | null {
  return parseSuffixedCell(cell, roles, / ?(д|дн|день|дня|дней)\.?$/) || null;
}

/** Drops a fraction of a point. */
export function parsePointsCell(cell: Cell, roles: SeparatorRoles): number {
  return Math.floor(parseSuffixedCell(cell, roles, / ?(б\.?|балл(а|ов)?|₽|руб\.?)$/));
}
