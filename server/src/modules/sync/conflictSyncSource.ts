import type { Permission } from '@domkrat/core/employees/permissions';
import type { EditConflict } from '@domkrat/core/sync/conflicts';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import { matchRows } from '../../database/conditions';
import { editConflicts } from '../../database/schema/sync';
import { addRetentionPeriod, type SyncSource } from '../../syncSource';

/** The merged fields that not every employee may read, as `table.field`. */
const FIELD_PERMISSIONS: Partial<Record<string, Permission>> = {
  'clients.address': 'clients.view_contacts',
  'clients.extra_phones': 'clients.view_contacts',
  'clients.phone': 'clients.view_contacts',
  'items.cost': 'cost.view',
  'order_lines.expected_cost': 'cost.view',
};
const TABLE_PERMISSIONS: Partial<Record<string, Permission>> = { suppliers: 'suppliers.manage' };

function matchOwnConflicts({ employee }: EmployeeContext): SQL | undefined {
  return or(eq(editConflicts.winner_id, employee.id), eq(editConflicts.loser_id, employee.id));
}

/** Returns nothing when the employee may read none of the fields. */
function redactConflict(context: EmployeeContext, conflict: EditConflict): EditConflict[] {
  const { table_name, winning_values, losing_values } = conflict;
  const fields = Object.keys(winning_values).filter((field) => {
    const permission = FIELD_PERMISSIONS[`${table_name}.${field}`] ?? TABLE_PERMISSIONS[table_name];
    return !permission || context.permissions.has(permission);
  });
  if (fields.length === 0) {
    return [];
  }

  return [
    {
      ...conflict,
      winning_values: pick(winning_values, fields),
      losing_values: pick(losing_values, fields),
    },
  ];
}

export const conflictSyncSource: SyncSource = {
  name: 'edit_conflicts',
  keyColumns: editConflicts,
  matchCachedRows: matchOwnConflicts,
  selectCacheExpiry: () => addRetentionPeriod(editConflicts.created_at),

  async loadRows(context, ids) {
    const conflicts = await context.database
      .select()
      .from(editConflicts)
      .where(and(matchRows(context, editConflicts, ids), matchOwnConflicts(context)));
    return conflicts.flatMap((conflict) => redactConflict(context, conflict));
  },
};
