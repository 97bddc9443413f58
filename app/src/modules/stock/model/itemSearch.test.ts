import { range } from 'es-toolkit';
import { searchItems } from './itemSearch';

const oil = { id: 'oil', name: 'Масло', sku: '5W30', alternative_skus: [] };
const filter = { id: 'filter', name: 'Фильтр', sku: 'W712', alternative_skus: [] };

/** Indexes the oil and the filter, then searches in `changedItems`. */
function searchAfterChange(changedItems, query = '') {
  searchItems([oil, filter], '');
  return searchItems(changedItems, query).map(({ id }) => id);
}

describe('searchItems after a change', () => {
  it('moves a renamed item to its sorted position', () => {
    expect(searchAfterChange([{ ...oil, name: 'Щётка' }, filter])).toEqual(['filter', 'oil']);
  });

  it('finds an item by its new SKU', () => {
    expect(searchAfterChange([oil, { ...filter, sku: 'OC90' }], 'OC90')).toEqual(['filter']);
  });

  it('does not find an item by its old SKU', () => {
    expect(searchAfterChange([oil, { ...filter, sku: 'OC90' }], 'W712')).toEqual([]);
  });

  it('drops an archived item', () => {
    expect(searchAfterChange([{ ...oil, archived: true }, filter])).toEqual(['filter']);
  });

  it('drops a deleted item', () => {
    expect(searchAfterChange([filter])).toEqual(['filter']);
  });

  it('includes every item of a bulk change', () => {
    const importedItems = range(500).map((index) => ({
      id: `belt-${index}`,
      name: 'Ремень',
      alternative_skus: [],
    }));

    expect(searchAfterChange([oil, filter, ...importedItems])).toHaveLength(502);
  });
});

describe('searchItems', () => {
  it('finds an item by an alternative SKU', () => {
    expect(searchAfterChange([oil, { ...filter, alternative_skus: ['OC 90'] }], 'oc90')).toEqual([
      'filter',
    ]);
  });
});
