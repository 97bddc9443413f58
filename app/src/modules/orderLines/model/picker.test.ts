import { createEmptyTables } from '../../../sync/tables';
import {
  buildPackageEntry,
  getItemEntry,
  getServiceEntry,
} from '../../catalogue/model/pickerEntry';
import {
  countLineUsage,
  listPreviousParts,
  searchPickerEntries,
} from '../../catalogue/model/pickerSearch';
import { addPick, getDefaultMechanicId, removePick } from './linePicks';

const filterEntry = getItemEntry({ id: 'filter', name: 'Фильтр', unit: 'piece', price: 64_950 });
const filterLine = { ...filterEntry.lines[0], id: 'line', mechanic_id: null };
const generateId = () => 'new-line';

function buildService(id, name, fields = {}) {
  return { id, name, unit: 'piece', price: 100_000, labour_hours: 0, archived: false, ...fields };
}

describe('addPick', () => {
  it('adds to the quantity of an existing line', () => {
    expect(addPick([filterLine], filterEntry, null, generateId)).toMatchObject([
      { id: 'line', qty: 2 },
    ]);
  });

  it('adds a separate line when the price differs', () => {
    expect(addPick([{ ...filterLine, price: 50_000 }], filterEntry, null, generateId)).toHaveLength(
      2,
    );
  });

  it('adds a separate line for another mechanic', () => {
    expect(
      addPick([{ ...filterLine, mechanic_id: 'first' }], filterEntry, 'second', generateId),
    ).toHaveLength(2);
  });

  it('uses the labour hours of an hourly service as the quantity', () => {
    const entry = getServiceEntry(
      buildService('oil', 'Замена масла', { unit: 'hour', labour_hours: 1.5 }),
    );

    expect(addPick([], entry, null, generateId)).toMatchObject([{ qty: 1.5 }]);
  });
});

describe('removePick', () => {
  it('removes a line with no quantity left', () => {
    expect(removePick([filterLine], filterEntry, null)).toEqual([]);
  });

  const serviceEntry = getServiceEntry(buildService('oil', 'Замена масла'));
  const ownLine = { ...serviceEntry.lines[0], id: 'own', mechanic_id: 'self' };
  const colleagueLine = { ...ownLine, id: 'colleague', mechanic_id: 'colleague' };

  it("removes the mechanic's own line of a service that two mechanics have", () => {
    expect(removePick([ownLine, colleagueLine], serviceEntry, 'self')).toEqual([colleagueLine]);
  });

  it("keeps a colleague's service when the mechanic has none", () => {
    expect(removePick([colleagueLine], serviceEntry, 'self')).toEqual([colleagueLine]);
  });
});

describe('buildPackageEntry', () => {
  it('skips and names an archived entry', () => {
    const services = [
      buildService('oil', 'Замена масла'),
      buildService('washing', 'Мойка', { archived: true }),
    ];
    const lines = services.map(({ id }) => ({ kind: 'service', service_id: id, qty: 1 }));
    const tables = { services: new Map(services.map((service) => [service.id, service])) };

    expect(buildPackageEntry({ lines }, tables)).toMatchObject({
      lines: [{ service_id: 'oil' }],
      skippedNames: ['Мойка'],
    });
  });
});

describe('listPreviousParts', () => {
  it('returns only the parts that this vehicle had with the service', () => {
    const oilChange = { kind: 'service', service_id: 'oil-change' };
    const orders = [
      { vehicle_id: 'rio', lines: [oilChange, { item_id: 'rio-filter' }] },
      {
        vehicle_id: 'camry',
        lines: [{ kind: 'service', service_id: 'brakes' }, { item_id: 'pads' }],
      },
      { vehicle_id: 'camry', lines: [oilChange, { item_id: 'oil', qty: 4.3 }] },
    ];

    expect(listPreviousParts([oilChange], countLineUsage(orders, 'camry'))).toEqual([
      { item_id: 'oil', qty: 4.3 },
    ]);
  });
});

describe('getDefaultMechanicId', () => {
  it.each([
    ['mechanic', ['first'], 'self'],
    ['admin', ['first', null], 'first'],
    ['admin', ['first', 'second'], null],
  ])('for role %s and line mechanics %j returns %s', (role, mechanicIds, expected) => {
    const lines = mechanicIds.map((mechanic_id) => ({ ...filterLine, mechanic_id }));

    expect(getDefaultMechanicId({ id: 'self', role }, { lines })).toBe(expected);
  });
});

describe('searchPickerEntries', () => {
  const services = [
    buildService('balancing', 'Балансировка'),
    buildService('oil', 'Замена масла'),
    buildService('alignment', 'Развал'),
    buildService('washing', 'Мойка', { archived: true }),
  ];
  const tables = {
    ...createEmptyTables(),
    services: new Map(services.map((service) => [service.id, service])),
  };

  function listEntryNames(usedLines) {
    const orders = usedLines.map(({ vehicle_id, ...line }) => ({
      vehicle_id,
      status: 'closed',
      created_at: '2027-01-15T09:00:00.000Z',
      lines: [{ kind: 'service', ...line }],
    }));
    return searchPickerEntries(tables, countLineUsage(orders, 'camry'), 'service', '').map(
      (entry) => entry.name,
    );
  }

  it("ranks the vehicle's previous services, then the most used, then the rest", () => {
    const usedLines = [
      { vehicle_id: 'rio', service_id: 'oil' },
      { vehicle_id: 'vesta', service_id: 'oil' },
      { vehicle_id: 'camry', service_id: 'alignment' },
    ];

    expect(listEntryNames(usedLines)).toEqual(['Развал', 'Замена масла', 'Балансировка']);
  });

  it('offers a free-text service of an earlier order', () => {
    expect(listEntryNames([{ vehicle_id: 'rio', name: 'Сварка' }])).toContain('Сварка');
  });
});

describe('searchPickerEntries after an item changes', () => {
  const oil = { id: 'oil', name: 'Масло', qty: 5, alternative_skus: [] };
  const filter = { id: 'filter', name: 'Фильтр', qty: 3, alternative_skus: [] };

  function listItemsAfterEdit(changedFields) {
    const usage = new Map([oil, filter].map(({ id }) => [id, { lineCount: 1 }]));
    const searchGoods = (items) =>
      searchPickerEntries(
        { ...createEmptyTables(), items: new Map(items.map((item) => [item.id, item])) },
        usage,
        'goods',
        '',
      );

    searchGoods([oil, filter]);
    return searchGoods([{ ...oil, ...changedFields }, filter]).map(({ item }) => item);
  }

  it('shows the new stock at the same index', () => {
    expect(listItemsAfterEdit({ qty: 4 })).toMatchObject([{ qty: 4 }, { qty: 3 }]);
  });

  it('moves a renamed item', () => {
    expect(listItemsAfterEdit({ name: 'Щётка' })).toMatchObject([{ id: 'filter' }, { id: 'oil' }]);
  });

  it('drops an archived item', () => {
    expect(listItemsAfterEdit({ archived: true })).toMatchObject([{ id: 'filter' }]);
  });
});

describe('searchPickerEntries for goods', () => {
  const names = ['Фильтр', 'Масло', 'Щётка'];
  const items = new Map(names.map((name) => [name, { id: name, name, alternative_skus: [] }]));

  function listNames(usedName, query, limit?) {
    const usage = new Map([[usedName, { lineCount: 1 }]]);
    return searchPickerEntries({ items }, usage, 'goods', query, limit).map(({ name }) => name);
  }

  it('lists a used item before the others', () => {
    expect(listNames('Щётка', '')).toEqual(['Щётка', 'Масло', 'Фильтр']);
  });

  it('omits a used item that does not match the query', () => {
    expect(listNames('Щётка', 'мас')).toEqual(['Масло']);
  });

  it('returns as many entries as the limit', () => {
    expect(listNames('Масло', '', 2)).toEqual(['Масло', 'Фильтр']);
  });
});
