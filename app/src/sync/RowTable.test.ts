import { range } from 'es-toolkit';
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
    table.copyTable().setRow({ id: 'oil', qty: 5 });

    expect(table.get('oil')).toEqual({ id: 'oil', qty: 1 });
  });

  it('keeps a row that its copy deletes', () => {
    const table = createTable();
    table.copyTable().deleteRow('oil');

    expect(table.get('oil')).toEqual({ id: 'oil', qty: 1 });
  });

  it('does not have a row that its copy adds', () => {
    const table = createTable();
    table.copyTable().setRow({ id: 'belt', qty: 3 });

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

describe('a RowTable of 2,000 rows', () => {
  const rows = range(2000).map((index) => ({ id: index.toString(16).padStart(3, '0'), qty: 1 }));
  const table = new RowTable();
  rows.forEach((row) => table.setRow(row));

  it('finds each row', () => {
    expect(rows.map(({ id }) => table.get(id))).toEqual(rows);
  });

  it('lists each row once', () => {
    expect(table.listRows()).toHaveLength(2000);
  });

  it('shares every chunk except the edited one with its copy', () => {
    const copy = table.copyTable();
    copy.setRow({ id: '1ff', qty: 2 });

    const copiedChunks = [...copy.chunks].filter(
      ([suffix, chunk]) => chunk !== table.chunks.get(suffix),
    );
    expect(copiedChunks.map(([suffix]) => suffix)).toEqual(['ff']);
  });
});
