import { describe, expect, it } from 'vitest';
import { maskTypedPhones, restoreTypedPhones } from './typedPhones';

describe('maskTypedPhones', () => {
  it.each([
    '+79001234567',
    '+7 (900) 123-45-67',
    '8 900 123 45 67',
    '8(4852)12-45-67',
    '79001234567',
    '9001234567',
    '(900) 123-4567',
    '+375 29 123-45-67',
  ])('masks %s', (phone) => {
    expect(maskTypedPhones(`Жена, тел.${phone}, после 18`)).toBe('Жена, тел.•••••••4567, после 18');
  });

  it.each([
    '90915-10003',
    'арт. 9818914980',
    '8200768913',
    '11427566327',
    'XTA89001234567890',
    '98 000 км, 15.01.2027',
  ])('keeps %s', (text) => {
    expect(maskTypedPhones(text)).toBe(text);
  });
});

describe('restoreTypedPhones', () => {
  it('restores the phone that remains after another is deleted', () => {
    expect(restoreTypedPhones('Сын •••••••0011', '89001234567, сын 89005550011')).toBe(
      'Сын 89005550011',
    );
  });

  it.each([
    ['арт. •••••••4567', 'арт. [•••••••4567]'],
    ['•••••••45670', '[•••••••4567]0'],
    ['x•••••••4567', 'x[•••••••4567]'],
  ])('keeps the phone of %s maskable', (editedText, expected) => {
    expect(maskTypedPhones(restoreTypedPhones(editedText, '89001234567'))).toBe(expected);
  });

  it('restores two phones with one suffix in their order', () => {
    expect(restoreTypedPhones('•••••••4567 и •••••••4567', '89001234567, 89121114567')).toBe(
      '89001234567 и 89121114567',
    );
  });
});
