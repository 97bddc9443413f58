import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { PaymentTerms } from '@domkrat/core/payments/requestSchemas';
import { sumMoney } from '@domkrat/core/payments/tenders';
import { useMoneyWrite, type MoneyWrite } from '../../../api/useMoneyWrite';
import { useCurrentEmployee } from '../../../sync/useCache';
import { getDefaultMechanicId } from '../../orderLines/model/linePicks';
import type { PricedSale } from '../model/pricedSale';
import { buildCounterSaleRequest } from '../services/counterSaleRequests';

export type SaleWrite = MoneyWrite<
  { sale: PricedSale; terms: PaymentTerms; changeAmount: number },
  WorkOrder
>;

export interface SaleResult {
  order: WorkOrder;
  changeAmount?: number;
}

export function useSaleWrite(): SaleWrite {
  const mechanicId = getDefaultMechanicId(useCurrentEmployee(), { lines: [] });

  return useMoneyWrite({
    scope: 'counter-sale',
    buildRequest: ({ sale, terms }) => buildCounterSaleRequest(sale, terms, mechanicId),
    describeWrite: ({ terms }) => `Продажа на ${formatMoney(sumMoney(terms.tenders))}`,
    getChangeAmount: ({ changeAmount }) => changeAmount,
  });
}
