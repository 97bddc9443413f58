import { and, eq, getTableName, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { TenantContext, TenantWriteContext } from './context';
import type { TenantKeyColumns } from './database/columns';
import { matchTenant } from './database/conditions';

export type MergedEntity = 'client' | 'vehicle';

export interface MergeIds {
  /** The duplicate, which is deleted. */
  sourceId: string;
  targetId: string;
}

/** A column that holds the id of a client or a vehicle. The module that owns `table` declares it. */
export interface MergeReference {
  entity: MergedEntity;
  table: PgTable & TenantKeyColumns;
  column: AnyPgColumn;
  /** Replaces the plain update of `column`, for example when it is an array or part of a key. */
  moveRows?: (context: TenantWriteContext, ids: MergeIds) => Promise<void>;
}

function matchReferringRows(
  context: TenantContext,
  { table, column }: MergeReference,
  id: string,
): SQL | undefined {
  const hasId = column.dataType === 'array' ? sql`${id} = any(${column})` : eq(column, id);
  return and(matchTenant(context, table), hasId);
}

/** Returns the number of rows that refer to `id`, by table name. */
export async function countReferringRows(
  context: TenantContext,
  references: readonly MergeReference[],
  id: string,
): Promise<Record<string, number>> {
  const rowCounts: Record<string, number> = {};

  for (const reference of references) {
    const condition = matchReferringRows(context, reference, id);
    rowCounts[getTableName(reference.table)] = await context.database.$count(
      reference.table,
      condition,
    );
  }
  return rowCounts;
}

export async function moveReferringRows(
  context: TenantWriteContext,
  references: readonly MergeReference[],
  ids: MergeIds,
): Promise<void> {
  for (const reference of references) {
    if (reference.moveRows) {
      await reference.moveRows(context, ids);
    } else {
      await context.database
        .update(reference.table)
        .set({ [reference.column.name]: ids.targetId })
        .where(matchReferringRows(context, reference, ids.sourceId));
    }
  }
}
