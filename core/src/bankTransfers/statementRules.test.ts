import { describe, expect, it } from 'vitest';
import { listInvoiceNumbers } from './statementRules';

describe('listInvoiceNumbers', () => {
  it.each([
    ['Оплата по счету № 31 от 21.12.2026', [31]],
    ['ОПЛАТА ПО СЧЁТУ N31', [31]],
    ['По сч.24 и сч. 31, без НДС', [24, 31]],
    ['Счет на оплату № 0031', [31]],
    ['По счет-фактуре № 31', []],
    ['Перевод на счет 40702810138250123017', []],
    ['Окончательный расчет 31 декабря', []],
  ])('reads %s as %j', (purpose, expected) => {
    expect(listInvoiceNumbers(purpose)).toEqual(expected);
  });
});
