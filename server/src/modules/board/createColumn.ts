import { randomUUID } from 'node:crypto';
import { MAX_COLUMN_COUNT } from '@domkrat/core/board/columnOrder';
import type { CreateColumnInput } from '@domkrat/core/board/schemas';
import type { TenantWriteContext } from '../../context';
import { boardColumns } from '../../database/schema/board';
import { ConflictError } from '../../errors';
import { assertUniqueTitle } from './assertUniqueTitle';
import { listBoardColumns } from './queries';
import { saveColumnOrder } from './saveColumnOrder';

/** Inserts a custom column before the ready column. */
export async function createColumn(
  context: TenantWriteContext,
  { id = randomUUID(), title }: CreateColumnInput,
): Promise<string> {
  const columns = await listBoardColumns(context);

  if (columns.length >= MAX_COLUMN_COUNT) {
    throw new ConflictError('column_limit_reached', `The board has ${MAX_COLUMN_COUNT} columns`);
  }
  assertUniqueTitle(columns, title);

  const position = columns.findIndex((column) => column.system_status === 'ready');
  await context.database
    .insert(boardColumns)
    .values({ org_id: context.organisation.id, id, title, position, system_status: 'custom' });
  await saveColumnOrder(context, columns.map((column) => column.id).toSpliced(position, 0, id));

  context.auditEvents.push({ action: 'board_column.created', entity_id: id, details: { title } });
  return id;
}
