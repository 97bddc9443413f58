import { SYNCED_TABLE_NAMES, syncedTableSchemas } from '@domkrat/core/sync/syncedTables';
import { z } from 'zod';
import type { EmployeeContext } from '../../context';
import type { OrganisationRow } from '../../database/schema/organisations';
import { areSecretsEqual, hashText, signText } from '../../encryption';

const rowFormatHash = hashText(JSON.stringify(z.toJSONSchema(z.object(syncedTableSchemas))));

export const syncCursorSchema = z.object({
  scope: z.string(),
  /** The phone has every change up to this revision. */
  revision: z.int().min(0),
  /** Proves that the server issued `revision` within `scope`. */
  signature: z.string().optional(),
  /** The organisation's `history_id` and `current_revision` when the last page was read. */
  history: z.object({ id: z.int(), revision: z.int() }).optional(),
  /** During the first sync: the last row sent. */
  snapshotKey: z.object({ table: z.enum(SYNCED_TABLE_NAMES), id: z.uuid() }).optional(),
  /** When a page of changes was full: the last change sent. */
  changeKey: z.object({ revision: z.int(), id: z.uuid(), table: z.string() }).optional(),
});
export type SyncCursor = z.output<typeof syncCursorSchema>;

/** The rows that one batch of `GET /sync` covers. */
export interface RowSelection {
  idsByTable: Partial<Record<string, string[]>>;
  nextCursor: SyncCursor;
  hasMore: boolean;
}

/**
 * Identifies what the phone's cache was built from. It changes with the employee, their effective
 * permissions, a restore from backup and the row schemas, and each change needs a full sync.
 */
export function calculateCursorScope({
  organisation,
  employee,
  permissions,
}: EmployeeContext): string {
  const parts = [organisation.sync_epoch, rowFormatHash, employee.id, ...permissions];
  return hashText(parts.join()).slice(0, 16);
}

export function signCursor({ services }: EmployeeContext, { scope, revision }: SyncCursor): string {
  return signText(`cursor ${scope} ${revision}`, services.settings.secretKey);
}

/** True when the server issued a revision that its database lacks, so the database was restored. */
export function isCursorAhead(context: EmployeeContext, cursor: SyncCursor): boolean {
  return (
    cursor.revision > context.organisation.current_revision &&
    cursor.scope === calculateCursorScope(context) &&
    areSecretsEqual(cursor.signature ?? '', signCursor(context, cursor))
  );
}

/** False when the phone may hold writes that a restore has lost, whatever was written since. */
export function isCursorInHistory(organisation: OrganisationRow, { history }: SyncCursor): boolean {
  return (
    (history?.id === organisation.history_id &&
      history.revision <= organisation.current_revision) ||
    (history?.id === organisation.previous_history_id &&
      history.revision <= organisation.previous_history_revision)
  );
}
