import type { TenderMethod } from '@domkrat/core/payments/schemas';
import { useState } from 'react';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { usePaymentForm, type PaymentForm } from '../../payments/hooks/usePaymentForm';
import type { PaymentFormOutput } from '../../payments/model/paymentFormSchema';
import type { PricedSale } from '../model/pricedSale';
import type { SaleResult, SaleWrite } from './useSaleWrite';

export interface SaleCheckoutOptions {
  latestSale: PricedSale;
  method: TenderMethod;
  moneyWrite: SaleWrite;
  onSold: (result: SaleResult) => void;
}

interface SaleCheckout {
  isTotalOutdated: boolean;
  form: PaymentForm;
  submitForm: () => Promise<void>;
}

export function useSaleCheckout({
  latestSale,
  method,
  moneyWrite,
  onSold,
}: SaleCheckoutOptions): SaleCheckout {
  // The cashier may have charged a card already, so the prices change only with their consent.
  const [sale] = useState(latestSale);
  const { client_id, total } = sale;
  const form = usePaymentForm(
    {
      kind: 'counter_sale',
      status: 'open',
      client_id,
      total,
      paid: 0,
      points_spent: 0,
      returned_amount: 0,
      instalment_plan: null,
    },
    { hand_over: true, tenders: total > 0 ? [{ method, amount: total }] : [] },
  );

  async function saveSale({ payment }: { payment: PaymentFormOutput }): Promise<SaleResult | null> {
    const { changeAmount } = form.preview;
    const response = await moneyWrite.sendWrite({ sale, terms: payment, changeAmount });
    return response && { order: response.data, changeAmount };
  }

  return {
    isTotalOutdated: latestSale.total !== total,
    form,
    submitForm: useFormSubmit(form.handleSubmit, saveSale, onSold),
  };
}
