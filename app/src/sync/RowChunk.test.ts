import { range } from 'es-toolkit';
import { RowChunk } from './RowChunk';

const ROWS = [
  { id: 'orlova', merged_ids: ['duplicate'], cached_until: '2027-03-02T00:00:00.000Z' },
  { id: 'fedorov', merged_ids: [], cached_until: '2027-03-01T00:00:00.000Z' },
  { id: 'lebedev', merged_ids: [] },
];

function serializeRows(rows: object[] = ROWS) {
  const chunk = new RowChunk();
  rows.forEach((row) => chunk.setRow(row));
  return chunk.serializeChunk(true);
}

describe('a stored RowChunk', () => {
  it('has its rows', () => {
    expect(RowChunk.parseChunk(serializeRows()).listRows()).toEqual(ROWS);
  });

  it('has its rows when there are enough to be packed', () => {
    const rows = range(100).map((index) => ({ id: String(index), archived: index === 7 }));

    expect(RowChunk.parseChunk(serializeRows(rows)).listRows()).toEqual(rows);
  });

  it('has the summary of its rows', () => {
    expect(RowChunk.parseChunk(serializeRows()).getSummary()).toMatchObject({
      rowCount: 3,
      earliestExpiry: '2027-03-01T00:00:00.000Z',
      merges: [['duplicate', 'orlova']],
    });
  });

  it('is refused when its text is truncated', () => {
    expect(() => RowChunk.parseChunk(serializeRows().slice(0, -1))).toThrow('characters');
  });
});
