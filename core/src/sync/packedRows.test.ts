import { describe, expect, it } from 'vitest';
import { packRows, unpackRows } from './packedRows';

function packToJson(rows: object[]) {
  return JSON.stringify(packRows(rows));
}

describe('packed rows', () => {
  it.each([
    ['no rows', []],
    ['equal and different values', [{ qty: 1 }, { qty: 0 }, { qty: 1 }]],
    ['repeated strings', ['', 'oil', '', 'oil', 'oil', 'belt'].map((name) => ({ name }))],
    ['null among other values', [{ vin: '' }, { vin: null }, { vin: 'XTA' }]],
    ['a field that only a later row has', [{ qty: 1 }, { qty: 1, cost: null }]],
    ['a field that only the first row has', [{ cost: 0 }, {}]],
    ['empty and filled lists', [{ photos: [] }, { photos: ['front'] }, { photos: [] }]],
    ['nested objects', [{ plan: { id: 1 } }, { plan: null }, { plan: { id: 2, paid: true } }]],
    [
      'lists of objects',
      [{ lines: [{ qty: 1 }] }, { lines: [] }, { lines: [{ qty: 2 }, { qty: 3 }] }],
    ],
    ['values of mixed types', [{ value: [] }, { value: {} }, { value: [{}, 1] }, { value: '' }]],
  ])('are restored with %s', (_name, rows) => {
    expect(unpackRows(JSON.parse(packToJson(rows)))).toStrictEqual(rows);
  });

  it('hold a repeated value once', () => {
    const json = packToJson([{ unit: 'piece' }, { unit: 'liter' }, { unit: 'piece' }]);

    expect(json.match(/piece/g)).toHaveLength(1);
  });

  it('have no column for each key of objects that are keyed by id', () => {
    const rows = ['line1', 'line2', 'line3'].map((id) => ({ mechanic_names: { [id]: 'Орлов' } }));

    expect(packToJson(rows)).toContain('[{"line2":"Орлов"},{"line3":"Орлов"}]');
  });
});
