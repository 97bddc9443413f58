import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { PaymentTerms } from '@domkrat/core/payments/requestSchemas';
import { useState } from 'react';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useDebtConfirmation } from '../../orders/hooks/useClientDebt';
import type { PaymentFormOutput } from '../model/paymentFormSchema';
import { usePaymentForm, type PaymentForm } from './usePaymentForm';
import type { PaymentWrite } from './usePaymentWrites';

function getResultTitle(order: WorkOrder, terms: PaymentTerms): string {
  if (terms.hand_over) return order.vehicle_id ? 'Автомобиль выдан' : 'Заказ выдан';
  if (terms.instalment_plan) return 'Рассрочка оформлена';
  return terms.tenders.length > 0 ? 'Оплата принята' : 'Баллы списаны';
}

export interface PaymentResult {
  title: string;
  /** The response, which is shown until the sync delivers its revision. */
  savedOrder?: WorkOrder;
  /** The order's receipts before this index belong to earlier writes. */
  firstReceiptIndex: number;
  moneyAmount?: number;
  changeAmount?: number;
}

interface Options {
  latestOrder: WorkOrder;
  isHandover: boolean;
  moneyWrite: PaymentWrite;
  onSaved: (result: PaymentResult) => void;
}

interface Checkout {
  /** The order that the form opened with while `isAmountOutdated`, and otherwise the latest. */
  order: WorkOrder;
  isAmountOutdated: boolean;
  form: PaymentForm;
  submitForm: () => Promise<void>;
}

export function useCheckout({ latestOrder, isHandover, moneyWrite, onSaved }: Options): Checkout {
  // The cashier may have charged a card already, so the amount changes only with their consent.
  const [initialOrder] = useState(latestOrder);
  const isAmountOutdated = initialOrder.amount_due !== latestOrder.amount_due;
  const order = isAmountOutdated ? initialOrder : latestOrder;

  const form = usePaymentForm(order, { hand_over: isHandover });
  const confirmDebt = useDebtConfirmation('handover');

  async function savePayment({
    payment: { cash_received, is_first_amount_typed, ...terms },
  }: {
    payment: PaymentFormOutput;
  }): Promise<PaymentResult | null> {
    if (terms.hand_over && !(await confirmDebt(order.client_id))) {
      return null;
    }

    const { moneyAmount, changeAmount } = form.preview;
    const response = await moneyWrite.sendWrite({ order, terms, changeAmount });

    return (
      response && {
        title: getResultTitle(order, terms),
        savedOrder: response.data,
        firstReceiptIndex: order.receipts.length,
        moneyAmount,
        changeAmount,
      }
    );
  }

  const submitForm = useFormSubmit(form.handleSubmit, savePayment, onSaved);

  return { order, isAmountOutdated, form, submitForm };
}
