import { describe, expect, it } from 'vitest';
import {
  formatMoney,
  formatSignedMoney,
  formatSignedNumber,
  parseDecimal,
  selectPluralForm,
} from './numberFormat';

describe('formatMoney', () => {
  it.each([
    [200_000, '2\u00A0000\u00A0₽'],
    [678_349, '6\u00A0783,49\u00A0₽'],
    [89_990, '899,90\u00A0₽'],
    [-5, '−0,05\u00A0₽'],
  ])('formats %i kopecks', (amount, expected) => {
    expect(formatMoney(amount)).toBe(expected);
  });
});

describe('parseDecimal', () => {
  it.each(['1 234,5', '1234.5', '1\u00A0234,50'])('parses %s', (text) => {
    expect(parseDecimal(text)).toBe(1234.5);
  });

  it.each(['', '12a', '1,2,3', '1e3'])('returns null for "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('selectPluralForm', () => {
  it.each([
    [0, 'заказов'],
    [1, 'заказ'],
    [3, 'заказа'],
    [11, 'заказов'],
    [21, 'заказ'],
    [112, 'заказов'],
  ])('selects the form for %i', (count, expected) => {
    expect(selectPluralForm(count, ['заказ', 'заказа', 'заказов'])).toBe(expected);
  });
});

describe('formatSignedNumber', () => {
  it.each([
    [12, '+12'],
    [-3.5, '−3,5'],
    [0, '0'],
  ])('formats %d as %s', (value, expectedText) => {
    expect(formatSignedNumber(value)).toBe(expectedText);
  });
});

describe('formatSignedMoney', () => {
  it.each([
    [85_000, '+850\u00A0₽'],
    [-85_000, '−850\u00A0₽'],
    [0, '0\u00A0₽'],
  ])('formats %d kopecks as %s', (amount, expectedText) => {
    expect(formatSignedMoney(amount)).toBe(expectedText);
  });
});
