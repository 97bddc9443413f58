import type { TyreSetStatus, UpdateTyreSetInput } from '@domkrat/core/tyreStorage/schemas';
import { isEqual, pickBy } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { tyreSets } from '../../database/schema/tyreStorage';
import { mergePatch, resolveEditTime } from '../../writes/mergePatch';

const STATUS_ACTIONS: Record<TyreSetStatus, string> = {
  stored: 'tyre_set.restored',
  released: 'tyre_set.released',
  cancelled: 'tyre_set.cancelled',
};

export async function updateTyreSet(
  context: WriteContext,
  id: string,
  patch: UpdateTyreSetInput,
): Promise<string> {
  const tyreSet = await getRowById(context, tyreSets, id);
  const {
    field_edits,
    status = tyreSet.status,
    ...fields
  } = mergePatch(context, 'tyre_sets', tyreSet, patch);

  const isStatusChanged = status !== tyreSet.status;
  const closed_at = status === 'stored' ? null : resolveEditTime(context, patch.edited_at);
  await context.database
    .update(tyreSets)
    .set({ ...fields, field_edits, ...(isStatusChanged && { status, closed_at }) })
    .where(matchRow(context, tyreSets, id));

  const subject = { entity_id: id, order_id: tyreSet.order_id };
  const set_number = tyreSet.number;
  const after = pickBy(fields, (value, field) => !isEqual(value, tyreSet[field]));
  if (Object.keys(after).length > 0) {
    const before = pickBy(tyreSet, (_value, field) => field in after);
    context.auditEvents.push({
      ...subject,
      action: 'tyre_set.updated',
      details: { set_number, before, after },
    });
  }
  if (isStatusChanged) {
    context.auditEvents.push({
      ...subject,
      action: STATUS_ACTIONS[status],
      details: { set_number },
    });
  }
  return id;
}
