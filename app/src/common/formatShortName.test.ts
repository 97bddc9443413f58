import { formatShortName } from './formatShortName';

describe('formatShortName', () => {
  it('returns a unique first name', () => {
    expect(formatShortName('Сергей Козлов', ['Сергей Козлов', 'Денис Котов'])).toBe('Сергей');
  });

  it('returns the surname when the first name is ambiguous', () => {
    expect(formatShortName('Сергей Козлов', ['Сергей Козлов', 'Сергей Котов'])).toBe('Козлов');
  });
});
