// The indexed loops run for every value of the cache. Without a JIT compiler, an iterator or a
// callback in their place costs several times more.
import { z } from 'zod';

type Row = Record<string, unknown>;

/** Objects and lists of objects, such as the lines of all orders of a chunk, are packed in turn. */
type PackedValues = unknown[] | { objects: PackedRows; list_lengths?: number[] };

/** Rows stored by column: each field name once, and only the values that differ from a default. */
export interface PackedRows {
  row_count: number;
  defaults: Row;
  columns: [field: string, rowIndexes: number[], values: PackedValues][];
}

export const packedRowsSchema: z.ZodType<PackedRows> = z
  .object({
    row_count: z.number(),
    defaults: z.record(z.string(), z.unknown()),
    columns: z.array(z.tuple([z.string(), z.array(z.number()), z.any()])),
  })
  .meta({ id: 'PackedRows' });

function isObject(value: unknown): value is Row {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isObjectList(value: unknown): value is Row[] {
  return Array.isArray(value) && value.every(isObject);
}

function isEmptyList(value: unknown): boolean {
  return Array.isArray(value) && value.length === 0;
}

/** Each list has the index of its row, and undefined for a row that lacks the field. */
function groupValuesByField(rows: readonly Row[]): Map<string, unknown[]> {
  const valuesByField = new Map<string, unknown[]>();

  rows.forEach((row, index) => {
    for (const field in row) {
      let values = valuesByField.get(field);
      if (!values) {
        values = Array<unknown>(rows.length).fill(undefined);
        valuesByField.set(field, values);
      }
      values[index] = row[field];
    }
  });
  return valuesByField;
}

/** A JSON array cannot hold undefined, and objects are packed only when no null is among them. */
function selectDefault(values: unknown[]): unknown {
  if (values.includes(undefined)) return undefined;
  return values.includes(null) ? null : values[0];
}

function listDifferentIndexes(values: unknown[], defaultValue: unknown): number[] {
  const isDefaultEmptyList = isEmptyList(defaultValue);
  const indexes: number[] = [];

  for (let index = 0; index < values.length; index++) {
    const isDefault = isDefaultEmptyList
      ? isEmptyList(values[index])
      : values[index] === defaultValue;
    if (!isDefault) indexes.push(index);
  }
  return indexes;
}

function packValues(values: unknown[]): PackedValues {
  if (values.every(isObjectList)) {
    return { objects: packRows(values.flat()), list_lengths: values.map((list) => list.length) };
  }
  return values.every(isObject) ? { objects: packRows(values) } : values;
}

/** As JSON, the result for many rows takes a third to a half of their size. */
export function packRows(rows: readonly object[]): PackedRows {
  const packed: PackedRows = { row_count: rows.length, defaults: {}, columns: [] };

  for (const [field, values] of groupValuesByField(rows as Row[])) {
    packed.defaults[field] = selectDefault(values);

    const rowIndexes = listDifferentIndexes(values, packed.defaults[field]);
    if (rowIndexes.length > 0) {
      const differentValues = rowIndexes.map((index) => values[index]);
      packed.columns.push([field, rowIndexes, packValues(differentValues)]);
    }
  }
  return packed;
}

function unpackValues(packed: PackedValues): unknown[] {
  if (Array.isArray(packed)) {
    return packed;
  }

  const objects = unpackRows(packed.objects);
  if (!packed.list_lengths) {
    return objects;
  }

  let end = 0;
  return packed.list_lengths.map((length) => {
    end += length;
    return objects.slice(end - length, end);
  });
}

export function unpackRows({ row_count, defaults, columns }: PackedRows): object[] {
  const rows: Row[] = [];
  for (let index = 0; index < row_count; index++) {
    rows.push({ ...defaults });
  }

  for (const [field, rowIndexes, packedValues] of columns) {
    const values = unpackValues(packedValues);
    for (let index = 0; index < values.length; index++) {
      const row = rows[rowIndexes[index] as number] as Row;
      row[field] = values[index];
    }
  }
  return rows;
}
