import { describe, expect, it } from 'vitest';
import { sanitizeText } from './sanitizeText';

describe('sanitizeText', () => {
  it.each([
    ['Ремень «Gates» — 2 × 500 ₽', 'Ремень "Gates" - 2 x 500 руб.'],
    ['Задний щёткодержатель Škoda № 2', 'Задний щёткодержатель Skoda № 2'],
    ['Мойка 🚗\nкузова', 'Мойка кузова'],
  ])('converts %j to CP866 characters', (text, expectedText) => {
    expect(sanitizeText(text, 128)).toBe(expectedText);
  });

  it('applies maxLength after the replacements', () => {
    expect(sanitizeText('5 ₽', 5)).toBe('5 руб');
  });
});
