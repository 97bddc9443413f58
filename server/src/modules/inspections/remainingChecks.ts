// A bulk pass leaves no entry in `field_edits`, so a status set by hand wins whenever it arrives.
import type { Inspection } from '@domkrat/core/inspections/schemas';
import { and, eq, sql } from 'drizzle-orm';
import type { WriteContext } from '../../context';
import { matchRows } from '../../database/conditions';
import { inspectionChecks } from '../../database/schema/inspections';
import { NotFoundError } from '../../errors';
import { auditInspection, saveInspectionChange } from './inspectionEffects';
import { getInspection } from './queries';

function assertOwnChecks({ checks }: Inspection, checkIds: string[]): void {
  const unknownId = checkIds.find((id) => !checks.some((check) => check.id === id));
  if (unknownId) {
    throw new NotFoundError('Inspection check', unknownId);
  }
}

/** Passes those of `checkIds` that are still unchecked. */
export async function passRemainingChecks(
  context: WriteContext,
  id: string,
  checkIds: string[],
): Promise<string> {
  const inspection = await getInspection(context, id);
  assertOwnChecks(inspection, checkIds);

  const { rowCount } = await context.database
    .update(inspectionChecks)
    .set({ status: 'passed', field_edits: sql`${inspectionChecks.field_edits} - 'status'` })
    .where(
      and(matchRows(context, inspectionChecks, checkIds), eq(inspectionChecks.status, 'unchecked')),
    );

  if (rowCount) {
    await saveInspectionChange(context, inspection);
    auditInspection(context, 'remaining_passed', inspection, { check_count: rowCount });
  }
  return id;
}

/** Unchecks those of `checkIds` that only a bulk pass has marked. */
export async function undoRemainingPass(
  context: WriteContext,
  id: string,
  checkIds: string[],
): Promise<string> {
  const inspection = await getInspection(context, id);
  assertOwnChecks(inspection, checkIds);

  const { rowCount } = await context.database
    .update(inspectionChecks)
    .set({ status: 'unchecked' })
    .where(
      and(
        matchRows(context, inspectionChecks, checkIds),
        eq(inspectionChecks.status, 'passed'),
        sql`${inspectionChecks.field_edits} -> 'status' is null`,
      ),
    );

  if (rowCount) {
    await saveInspectionChange(context, inspection);
    auditInspection(context, 'pass_undone', inspection, { check_count: rowCount });
  }
  return id;
}
