import type { UpdateSupplierInput } from '@domkrat/core/suppliers/schemas';
import { describeFields } from '../../../sync/describeFields';
import { commonFieldFormats } from '../../../sync/fieldFormats';
import { definePatchTarget, type OperationDefinition } from '../../../sync/operation';
import { buildUpdateSupplierRequest } from './supplierRequests';

/** Restores the values that lost a conflict. The supplier's form needs a connection. */
export const updateSupplierOperation: OperationDefinition<UpdateSupplierInput & { id: string }> = {
  type: 'supplier.update',
  patchTarget: definePatchTarget('suppliers'),
  buildRequest: buildUpdateSupplierRequest,
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: `Поставщик «${tables.suppliers.get(id)?.name ?? ''}»`,
    values: describeFields(changed_fields, commonFieldFormats, tables),
  }),
  applyEdit: (draft, { id, changed_fields }) => draft.updateRow('suppliers', id, changed_fields),
};
