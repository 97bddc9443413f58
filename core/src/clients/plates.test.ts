import { describe, expect, it } from 'vitest';
import { normalizePlate } from './plates';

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
