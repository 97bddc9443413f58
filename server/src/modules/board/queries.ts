import { and, eq } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { boardColumns, type BoardColumnRow } from '../../database/schema/board';

/** Returns the columns in board order. */
export function listBoardColumns(context: TenantContext): Promise<BoardColumnRow[]> {
  return context.database
    .select()
    .from(boardColumns)
    .where(matchTenant(context, boardColumns))
    .orderBy(boardColumns.position);
}

export function getBoardColumn(context: TenantContext, id: string): Promise<BoardColumnRow> {
  return getRowById(context, boardColumns, id);
}

export async function getSystemColumnId(
  context: TenantContext,
  status: Exclude<BoardColumnRow['system_status'], 'custom'>,
): Promise<string> {
  const [column] = await context.database
    .select({ id: boardColumns.id })
    .from(boardColumns)
    .where(and(matchTenant(context, boardColumns), eq(boardColumns.system_status, status)));

  if (!column) {
    throw new Error(`Organisation ${context.organisation.id} has no ${status} column`);
  }
  return column.id;
}
