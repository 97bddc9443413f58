import { describe, expect, it } from 'vitest';
import { isUnusualPlate, normalizePlate, suggestRussianPlate } from './plates';

describe('normalizePlate', () => {
  it('converts a Russian plate typed in Latin letters to Cyrillic', () => {
    expect(normalizePlate('a 123 bc-77')).toEqual({ plate: 'А123ВС77', plate_format: 'ru' });
  });

  it('keeps the alphabet of a foreign plate', () => {
    expect(normalizePlate('AB 1234 CD')).toEqual({ plate: 'AB1234CD', plate_format: 'foreign' });
  });

  it('treats a letter outside the lookalike set as foreign', () => {
    expect(normalizePlate('Б123ВС77').plate_format).toBe('foreign');
  });

  it('skips detection when the foreign format is requested', () => {
    expect(normalizePlate('A123BC77', 'foreign')).toEqual({
      plate: 'A123BC77',
      plate_format: 'foreign',
    });
  });
});

describe('normalizePlate with other separators', () => {
  it.each([
    ['А123ВС77 RUS', 'А123ВС77'],
    ['а123вс/777', 'А123ВС777'],
    ['a.123.bc|77 rus', 'А123ВС77'],
  ])('converts %s to the ru plate %s', (text, plate) => {
    expect(normalizePlate(text)).toEqual({ plate, plate_format: 'ru' });
  });

  it('keeps RUS in a foreign plate', () => {
    expect(normalizePlate('RUS 123').plate).toBe('RUS123');
  });
});

describe('suggestRussianPlate', () => {
  it.each([
    ['0123ОО77', 'О123ОО77'],
    ['АО01ВС77', 'А001ВС77'],
    ['А123ВС77', null],
    ['AB1234CD', null],
  ])('maps %s to %s', (text, expectedPlate) => {
    expect(suggestRussianPlate(text)).toBe(expectedPlate);
  });
});

describe('isUnusualPlate', () => {
  it.each(['О777О99', '852', '0123OO77'])('is true for %s', (text) => {
    expect(isUnusualPlate(text)).toBe(true);
  });

  it.each(['', 'А123ВС77', 'AB1234CD'])('is false for "%s"', (text) => {
    expect(isUnusualPlate(text)).toBe(false);
  });
});
