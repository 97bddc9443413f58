import type { WriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { inspections } from '../../database/schema/inspections';
import { auditInspection, saveInspectionChange } from './inspectionEffects';

/** Keeps the checks, because a colleague can still be filling them offline. */
export async function removeInspection(context: WriteContext, id: string): Promise<string> {
  const inspection = await getRowById(context, inspections, id);

  if (!inspection.is_removed) {
    await saveInspectionChange(context, inspection, { is_removed: true });
    auditInspection(context, 'removed', inspection);
  }
  return id;
}
