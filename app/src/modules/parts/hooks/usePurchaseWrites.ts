import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { useMoneyWrite, type MoneyWrite } from '../../../api/useMoneyWrite';
import { useOnlineWrite, type OnlineWrite } from '../../../api/useOnlineWrite';
import type { AsyncActionOptions } from '../../../common/useAsyncAction';
import { buildCreateSupplierOrderRequest } from '../../suppliers/services/supplierOrderRequests';
import { formatPurchaseTotal, listSelectedLines, type PurchaseValues } from '../model/purchaseForm';
import { buildCashPurchaseRequest } from '../services/partRequests';

export function useOrderPartsWrite(): OnlineWrite<PurchaseValues, SupplierOrder> {
  return useOnlineWrite(({ supplier_id, expected_at, lines }) =>
    buildCreateSupplierOrderRequest({
      supplier_id,
      expected_at,
      status: 'sent',
      lines: listSelectedLines(lines),
    }),
  );
}

export function useCashPurchaseWrite(options?: AsyncActionOptions): MoneyWrite<PurchaseValues> {
  return useMoneyWrite(
    {
      scope: 'cash-purchase',
      buildRequest: ({ supplier_id, payment_source, lines }) =>
        buildCashPurchaseRequest({
          supplier_id,
          payment_source,
          lines: listSelectedLines(lines),
          comment: 'Покупка с оплатой на месте',
        }),
      describeWrite: ({ lines }) => `Покупка запчастей на ${formatPurchaseTotal(lines)}`,
    },
    options,
  );
}
