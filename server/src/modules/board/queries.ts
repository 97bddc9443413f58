import type { TenantContext } from '../../context';
import { matchRows } from '../../database/conditions';
import { boardColumns, type BoardColumnRow } from './tables';

export function listColumnsByIds(context: TenantContext, ids: string[]): Promise<BoardColumnRow[]> {
  return context.database
    .select()
    .from(boardColumns)
    .where(matchRows(context, boardColumns, ids));
}
