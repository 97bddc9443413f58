import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { PaymentTerms } from '@domkrat/core/payments/requestSchemas';
import { sumMoney } from '@domkrat/core/payments/tenders';
import { useMoneyWrite, type MoneyWrite } from '../../../api/useMoneyWrite';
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
  return useMoneyWrite({
    scope: 'counter-sale',
    buildRequest: ({ sale, terms }) => buildCounterSaleRequest(sale, terms),
    describeWrite: ({ terms }) => `Продажа на ${formatMoney(sumMoney(terms.tenders))}`,
    getChangeAmount: ({ changeAmount }) => changeAmount,
  });
}
