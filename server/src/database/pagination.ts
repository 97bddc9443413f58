import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { RequestError } from '../errors';

const sortKeySchema = z.tuple([z.string().or(z.number()), z.string().or(z.number())]);

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Value>(cursor: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new RequestError(400, 'malformed_request', 'The cursor was not issued by this route');
  }
}

export interface Pagination {
  condition: SQL | undefined;
  order: SQL[];
  /** One more than the page size, which tells whether another page exists. */
  rowLimit: number;
  /** Each row must hold the two sort columns under their column names. */
  buildPage<Row extends Record<string, unknown>>(rows: Row[]): ListResponse<Row>;
}

/** Keyset pagination in descending order. `uniqueColumn` breaks the ties of `sortColumn`. */
export function createPagination(
  query: PageQuery,
  sortColumn: AnyPgColumn,
  uniqueColumn: AnyPgColumn,
): Pagination {
  const lastKey = query.cursor ? decodeCursor(query.cursor, sortKeySchema) : undefined;

  return {
    condition: lastKey && sql`(${sortColumn}, ${uniqueColumn}) < (${lastKey[0]}, ${lastKey[1]})`,
    order: [desc(sortColumn), desc(uniqueColumn)],
    rowLimit: query.limit + 1,

    buildPage(rows) {
      const data = rows.slice(0, query.limit);
      const lastRow = rows.length > query.limit ? data.at(-1) : undefined;
      const nextKey = lastRow && [lastRow[sortColumn.name], lastRow[uniqueColumn.name]];

      return { data, next_cursor: nextKey ? encodeCursor(nextKey) : null };
    },
  };
}
