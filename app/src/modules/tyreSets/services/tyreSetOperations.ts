import { buildRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import { tyreStorageEndpoints } from '@domkrat/core/tyreStorage/endpoints';
import type { TyreSet, TyreSetFields, UpdateTyreSetInput } from '@domkrat/core/tyreStorage/schemas';
import { describeFields } from '../../../sync/describeFields';
import { definePatchTarget, type OperationDefinition } from '../../../sync/operation';
import { tyreSetFieldFormats } from '../model/fieldFormats';
import { formatSetNumber } from '../model/tyreSetLabels';

export function buildGetTyreSetRequest(id: string): ReadRequest<TyreSet> {
  return buildRequest(tyreStorageEndpoints.getTyreSet, { params: { id } });
}

export const createTyreSetOperation: OperationDefinition<
  TyreSetFields & { id: string; order_id: string }
> = {
  type: 'tyre_set.create',
  form: { getRoute: ({ id }) => ['TyreSetForm', { tyreSetId: id }] },
  buildRequest: (body) => buildRequest(tyreStorageEndpoints.createTyreSet, { body }),
  listCreatedIds: ({ id }) => [id],
  describeEdit: (fields, tables) => ({
    title: 'Приём шин на хранение',
    values: describeFields(fields, tyreSetFieldFormats, tables),
  }),
  applyEdit(draft, fields, { editedAt, employeeId }) {
    const order = draft.tables.work_orders.get(fields.order_id);
    if (!order?.client_id || draft.tables.tyre_sets.has(fields.id)) {
      return;
    }

    draft.setRow('tyre_sets', {
      ...fields,
      number: null,
      client_id: order.client_id,
      vehicle_id: order.vehicle_id,
      status: 'stored',
      accepted_by: employeeId,
      accepted_at: editedAt,
      closed_at: null,
      revision: 0,
    });
  },
};

export const updateTyreSetOperation: OperationDefinition<UpdateTyreSetInput & { id: string }> = {
  type: 'tyre_set.update',
  form: { getRoute: ({ id }) => ['TyreSetForm', { tyreSetId: id }] },
  patchTarget: definePatchTarget('tyre_sets'),
  buildRequest: ({ id, ...body }) =>
    buildRequest(tyreStorageEndpoints.updateTyreSet, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: `Комплект шин ${formatSetNumber(tables.tyre_sets.get(id) ?? { number: null })}`,
    values: describeFields(changed_fields, tyreSetFieldFormats, tables),
  }),
  applyEdit(draft, { id, changed_fields }, { editedAt }) {
    const { status } = changed_fields;

    draft.updateRow('tyre_sets', id, {
      ...changed_fields,
      ...(status && { closed_at: status === 'stored' ? null : editedAt }),
    });
  },
};

export const tyreSetOperations = [createTyreSetOperation, updateTyreSetOperation];
