import { range } from 'es-toolkit';
import { sortByName } from './sortByName';

describe('sortByName', () => {
  it('ignores case and ё/е', () => {
    const rows = [{ name: 'Жуков' }, { name: 'ершов' }, { name: 'Ёлкин' }];

    expect(sortByName(rows).map(({ name }) => name)).toEqual(['Ёлкин', 'ершов', 'Жуков']);
  });

  it('sorts more rows than fit in one step', () => {
    const rows = range(5000).map((index) => ({ name: String(1000 + ((index * 7) % 5000)) }));

    expect(sortByName(rows).map(({ name }) => Number(name))).toEqual(range(1000, 6000));
  });
});
