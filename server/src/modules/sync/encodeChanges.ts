import { packRows } from '@domkrat/core/sync/packedRows';
import { syncChangesSchema, type RowFormat } from '@domkrat/core/sync/schemas';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { EmployeeContext } from '../../context';
import { redactTypedPhones } from '../../http/redactTypedPhones';

/** By table: its rows, or in the packed format its batches of rows. */
export type Changes = Record<string, object[]>;

const changesSchema = z.compile(syncChangesSchema);

/** Returns the loaded rows as they are sent, without the columns that their schema lacks. */
export function encodeChanges(
  context: EmployeeContext,
  loadedRows: Changes,
  format: RowFormat,
): Changes {
  const changes: Changes = changesSchema.parse(loadedRows);
  redactTypedPhones(context, changes);

  return format === 'packed' ? mapValues(changes, (rows) => [packRows(rows)]) : changes;
}
