// The indexed loops run for every value of the cache. Without a JIT compiler, an iterator or a
// callback in their place costs several times more.
import { z } from 'zod';

type Row = Record<string, unknown>;

type PackedValues =
  | unknown[]
  /** Repeated strings, as indexes of `dictionary`. */
  | { dictionary: unknown[]; indexes: number[] }
  /** Objects, or with `list_lengths` lists of objects, such as the lines of all orders. */
  | { objects: PackedRows; list_lengths?: number[] };

/** Rows stored by column: each field name once, and only the values that differ from a default. */
export interface PackedRows {
  row_count: number;
  defaults: Row;
  /** Each value follows a gap, which is a count of rows that have the default. */
  columns: [field: string, gaps: number[], values: PackedValues][];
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

/** False for objects keyed by id, whose columns would take time quadratic in their count. */
function hasCommonField(objects: readonly Row[]): boolean {
  const [field] = Object.keys(objects[0] ?? {});
  return field !== undefined && objects.every((object) => field in object);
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

function omitDefaults(values: unknown[], defaultValue: unknown): [gaps: number[], unknown[]] {
  const isDefaultEmptyList = isEmptyList(defaultValue);
  const gaps: number[] = [];
  const differentValues: unknown[] = [];
  let gap = 0;

  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (isDefaultEmptyList ? isEmptyList(value) : value === defaultValue) {
      gap += 1;
    } else {
      gaps.push(gap);
      differentValues.push(value);
      gap = 0;
    }
  }
  return [gaps, differentValues];
}

/** Returns `values` themselves when more than half of them are distinct. */
function packRepeatedValues(values: unknown[]): PackedValues {
  const indexByValue = new Map<unknown, number>();
  const indexes: number[] = [];

  for (let index = 0; index < values.length; index++) {
    let dictionaryIndex = indexByValue.get(values[index]);
    if (dictionaryIndex === undefined) {
      dictionaryIndex = indexByValue.size;
      indexByValue.set(values[index], dictionaryIndex);
      if (indexByValue.size > values.length / 2) return values;
    }
    indexes.push(dictionaryIndex);
  }
  return { dictionary: [...indexByValue.keys()], indexes };
}

function packValues(values: unknown[]): PackedValues {
  if (typeof values[0] === 'string') {
    return packRepeatedValues(values);
  }
  if (values.every(isObjectList)) {
    return { objects: packRows(values.flat()), list_lengths: values.map((list) => list.length) };
  }
  return values.every(isObject) && hasCommonField(values) ? { objects: packRows(values) } : values;
}

/** As JSON, the result for many rows takes a quarter to a half of their size. */
export function packRows(rows: readonly object[]): PackedRows {
  const packed: PackedRows = { row_count: rows.length, defaults: {}, columns: [] };

  for (const [field, values] of groupValuesByField(rows as Row[])) {
    packed.defaults[field] = selectDefault(values);

    const [gaps, differentValues] = omitDefaults(values, packed.defaults[field]);
    if (differentValues.length > 0) {
      packed.columns.push([field, gaps, packValues(differentValues)]);
    }
  }
  return packed;
}

function unpackValues(packed: PackedValues): unknown[] {
  if (Array.isArray(packed)) {
    return packed;
  }
  if ('dictionary' in packed) {
    return packed.indexes.map((index) => packed.dictionary[index]);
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

  for (const [field, gaps, packedValues] of columns) {
    const values = unpackValues(packedValues);
    let rowIndex = -1;

    for (let index = 0; index < values.length; index++) {
      rowIndex += (gaps[index] as number) + 1;
      (rows[rowIndex] as Row)[field] = values[index];
    }
  }
  return rows;
}
