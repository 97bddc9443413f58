import { RowTable } from './RowTable';

function createTable() {
  const table = new RowTable<{ id: string; qty: number }>();
  table.setRow({ id: 'oil', qty: 1 });
  table.setRow({ id: 'filter', qty: 2 });
  return table;
}

describe('RowTable', () => {
  it('keeps a row that its copy replaces', () => {
    const table = createTable();
    RowTable.copyTable(table).setRow({ id: 'oil', qty: 5 });

    expect(table.get('oil')).toEqual({ id: 'oil', qty: 1 });
  });

  it('keeps a row that its copy deletes', () => {
    const table = createTable();
    RowTable.copyTable(table).deleteRow('oil');

    expect(table.get('oil')).toEqual({ id: 'oil', qty: 1 });
  });

  it('does not have a row that its copy adds', () => {
    const table = createTable();
    RowTable.copyTable(table).setRow({ id: 'belt', qty: 3 });

    expect(table.has('belt')).toBe(false);
  });

  it('finds the last row after an earlier one is deleted', () => {
    const table = createTable();
    table.deleteRow('oil');

    expect(table.get('filter')).toEqual({ id: 'filter', qty: 2 });
  });

  it('deletes the last row', () => {
    const table = createTable();
    table.deleteRow('filter');

    expect([...table]).toEqual([['oil', { id: 'oil', qty: 1 }]]);
  });
});
