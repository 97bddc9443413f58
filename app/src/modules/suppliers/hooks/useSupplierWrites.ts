import { formatMoney } from '@domkrat/core/common/numberFormat';
import type {
  Supplier,
  SupplierEntry,
  SupplierFields,
  SupplierOpeningDebtInput,
  SupplierOrderChanges,
  SupplierPaymentInput,
  UpdateSupplierInput,
} from '@domkrat/core/suppliers/schemas';
import { type MoneyWrite, useMoneyWrite } from '../../../api/useMoneyWrite';
import { type OnlineWrite, useOnlineWrite } from '../../../api/useOnlineWrite';
import { pickChangedFields } from '../../../common/formValues';
import type { AsyncActionOptions } from '../../../common/useAsyncAction';
import { getSupplierEntryTitle } from '../model/supplierLabels';
import { buildUpdateSupplierOrderRequest } from '../services/supplierOrderRequests';
import {
  buildCreateSupplierRequest,
  buildOpeningDebtRequest,
  buildReverseSupplierEntryRequest,
  buildSupplierPaymentRequest,
  buildUpdateSupplierRequest,
} from '../services/supplierRequests';

/** Updates the changed fields of `supplier`, or creates a supplier when it is undefined. */
export function useSaveSupplierWrite(
  supplier: Supplier | undefined,
): OnlineWrite<SupplierFields, Supplier> {
  return useOnlineWrite((fields) =>
    supplier
      ? buildUpdateSupplierRequest({
          id: supplier.id,
          changed_fields: pickChangedFields(fields, supplier),
          base_revision: supplier.revision,
        })
      : buildCreateSupplierRequest(fields),
  );
}

export function useUpdateSupplierWrite(): OnlineWrite<UpdateSupplierInput & { id: string }> {
  return useOnlineWrite(buildUpdateSupplierRequest);
}

export function useUpdateSupplierOrderWrite(orderId: string): OnlineWrite<SupplierOrderChanges> {
  return useOnlineWrite((changes) => buildUpdateSupplierOrderRequest(orderId, changes));
}

export function useSupplierPaymentWrite(
  { id, name }: Supplier,
  options: AsyncActionOptions,
): MoneyWrite<SupplierPaymentInput> {
  return useMoneyWrite(
    {
      scope: `supplier-payment:${id}`,
      buildRequest: buildSupplierPaymentRequest,
      describeWrite: ({ amount }) => `Оплата поставщику «${name}» ${formatMoney(amount)}`,
    },
    options,
  );
}

export function useOpeningDebtWrite({ id, name }: Supplier): MoneyWrite<SupplierOpeningDebtInput> {
  return useMoneyWrite({
    scope: `supplier-opening-debt:${id}`,
    buildRequest: buildOpeningDebtRequest,
    describeWrite: ({ amount }) =>
      `Долг поставщику «${name}» на начало учёта ${formatMoney(amount)}`,
  });
}

export function useSupplierEntryReversalWrite(entry: SupplierEntry): MoneyWrite {
  return useMoneyWrite({
    scope: `supplier-reversal:${entry.id}`,
    buildRequest: () => buildReverseSupplierEntryRequest(entry.id),
    describeWrite: () =>
      `Отмена записи «${getSupplierEntryTitle(entry)} ${formatMoney(entry.amount)}»`,
  });
}
