import type { Conflict } from '@domkrat/core/api/envelope';
import isMatch from 'es-toolkit/compat/isMatch';
import type { TenantWriteContext } from '../context';

export interface ConflictingRow {
  order_id?: string | null;
  name?: string;
}

/**
 * Stores `conflict` for both authors. The fields of a row that have the same outcome share one
 * record, so values that belong together, such as a plate and its format, are restored together.
 */
export function recordEditConflict(
  context: TenantWriteContext,
  row: ConflictingRow,
  conflict: Conflict,
  previousAuthorId: string | null,
): void {
  const authorId = context.employee?.id ?? null;
  const key = {
    table_name: conflict.table,
    row_id: conflict.id,
    winner_id: conflict.is_applied ? authorId : previousAuthorId,
    loser_id: conflict.is_applied ? previousAuthorId : authorId,
  };

  let record = context.editConflicts.find((candidate) => isMatch(candidate, key));
  if (!record) {
    record = {
      ...key,
      row_name: row.name,
      order_id: row.order_id,
      winning_values: {},
      losing_values: {},
      created_at: context.now,
    };
    context.editConflicts.push(record);
  }

  record.winning_values[conflict.field] = conflict.winning_value;
  record.losing_values[conflict.field] = conflict.losing_value;
}
