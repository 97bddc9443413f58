import { eq, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { definePreparedQuery } from '../../database/connection';
import { defineRowsByIdQuery } from '../../database/defineRowsByIdQuery';
import { boardColumns, type BoardColumnRow } from '../../database/schema/board';
import { NotFoundError } from '../../errors';

const prepareColumnsSelect = definePreparedQuery((database) =>
  database
    .select()
    .from(boardColumns)
    .where(eq(boardColumns.org_id, sql.placeholder('orgId')))
    .orderBy(boardColumns.position)
    .prepare('select_board_columns'),
);

/** Returns the columns in board order. */
export function listBoardColumns(context: TenantContext): Promise<BoardColumnRow[]> {
  return prepareColumnsSelect(context.database).execute({ orgId: context.organisation.id });
}

export const listColumnsByIds = defineRowsByIdQuery(boardColumns);

export async function getBoardColumn(context: TenantContext, id: string): Promise<BoardColumnRow> {
  const [column] = await listColumnsByIds(context, [id]);

  if (!column) {
    throw new NotFoundError('BoardColumn', id);
  }
  return column;
}
