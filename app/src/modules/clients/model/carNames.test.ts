import { splitCarName, suggestCarNames } from './carNames';

describe('suggestCarNames', () => {
  it.each(['рио', 'киа рио', 'kia ri'])('suggests Kia Rio for %s', (query) => {
    expect(suggestCarNames(query)).toContain('Kia Rio');
  });

  it('suggests nothing for a complete name', () => {
    expect(suggestCarNames('Kia Rio')).toEqual([]);
  });
});

describe('splitCarName', () => {
  it('keeps a known make of two words together', () => {
    expect(splitCarName('land rover Defender')).toEqual({ make: 'Land Rover', model: 'Defender' });
  });

  it('takes the first word as an unknown make', () => {
    expect(splitCarName('Zeekr 001 FR')).toEqual({ make: 'Zeekr', model: '001 FR' });
  });
});
