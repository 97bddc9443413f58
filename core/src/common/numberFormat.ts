import { KOPECKS_PER_ROUBLE } from './money';
import { getUnitLabel, type Unit } from './quantity';

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '−';

function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** Formats as `1 234,5`. */
export function formatNumber(value: number): string {
  const [integerPart = '0', fractionPart] = String(Math.abs(value)).split('.');
  const sign = value < 0 ? MINUS_SIGN : '';

  return sign + groupDigits(integerPart) + (fractionPart ? `,${fractionPart}` : '');
}

/** Formats as `+12`, `−3,5` or `0`. */
export function formatSignedNumber(value: number): string {
  return (value > 0 ? '+' : '') + formatNumber(value);
}

/** Formats kopecks as `2 000,00`, for columns of printed documents. */
export function formatFixedAmount(amount: number): string {
  const roubles = Math.floor(Math.abs(amount) / KOPECKS_PER_ROUBLE);
  const kopecks = Math.abs(amount) % KOPECKS_PER_ROUBLE;
  const sign = amount < 0 ? MINUS_SIGN : '';

  return `${sign}${groupDigits(String(roubles))},${String(kopecks).padStart(2, '0')}`;
}

/** Formats kopecks as `2 000` or `6 783,49`. */
export function formatAmount(amount: number): string {
  return formatFixedAmount(amount).replace(/,00$/, '');
}

/** Formats kopecks as `2 000 ₽` or `6 783,49 ₽`. */
export function formatMoney(amount: number): string {
  return `${formatAmount(amount)}${NO_BREAK_SPACE}₽`;
}

/** Formats kopecks as `+2 000 ₽`, `−850 ₽` or `0 ₽`. */
export function formatSignedMoney(amount: number): string {
  return (amount > 0 ? '+' : '') + formatMoney(amount);
}

/** Formats as `4,3 л`. */
export function formatQuantity(qty: number, unit: Unit): string {
  return `${formatNumber(qty)}${NO_BREAK_SPACE}${getUnitLabel(unit)}`;
}

/** Parses `1 234,5` and `1234.5`. Returns null when `text` is not a finite number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.replace(/\s/g, '').replace(',', '.').replace(MINUS_SIGN, '-');
  const value = Number(normalizedText);

  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) && Number.isFinite(value) ? value : null;
}

/** The Russian noun forms for 1, 2 and 5. */
export type PluralForms = readonly [one: string, few: string, many: string];

export function selectPluralForm(count: number, [one, few, many]: PluralForms): string {
  const lastDigit = Math.abs(count) % 10;
  const lastTwoDigits = Math.abs(count) % 100;

  if (!Number.isInteger(count)) return few;
  if (lastTwoDigits >= 11 && lastTwoDigits <= 14) return many;
  if (lastDigit === 1) return one;
  return lastDigit >= 2 && lastDigit <= 4 ? few : many;
}

/** Formats as `21 заказ`. */
export function formatCount(count: number, forms: PluralForms): string {
  return `${formatNumber(count)} ${selectPluralForm(count, forms)}`;
}
