import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { PaymentTerms } from '@domkrat/core/payments/requestSchemas';
import { sumMoney } from '@domkrat/core/payments/tenders';
import { useState, type ReactNode } from 'react';
import type { MoneyWrite } from '../../../../api/legacy/useMoneyWrite';
import { useFormSubmit } from '../../../../common/useFormSubmit';
import { Button, Notice } from '../../../../ui';
import { MoneyFormSheet } from '../../../../ui/MoneyFormSheet';
import { formatOrderNumber } from '../../../orders/model/orderLabels';
import { usePaymentForm } from '../../hooks/usePaymentForm';
import type { PaymentFormOutput } from '../../model/paymentFormSchema';
import { getSubmitLabel, hasEnteredValues } from '../../model/paymentFormValues';
import { getPaymentSheetTitle } from '../../model/paymentLabels';
import { buildPaymentRequest } from '../../services/paymentRequests';
import { AmountHeading } from './AmountHeading';
import { PaymentFields } from './PaymentFields';
import type { PaymentResult } from './PaymentResultSheet';

interface Props {
  order: WorkOrder;
  isHandover: boolean;
  moneyWrite: MoneyWrite<WorkOrder>;
  onSaved: (result: PaymentResult) => void;
  /** The parent mounts a new form for the latest order in response. */
  onReset: () => void;
  onClose: () => void;
}

function describeTerms(terms: PaymentTerms): string {
  if (terms.tenders.length > 0) return `Оплата ${formatMoney(sumMoney(terms.tenders))}`;
  if (terms.hand_over) return 'Выдача автомобиля';
  return terms.instalment_plan ? 'Рассрочка' : 'Списание баллов';
}

function getResultTitle(terms: PaymentTerms): string {
  if (terms.hand_over) return 'Автомобиль выдан';
  if (terms.instalment_plan) return 'Рассрочка оформлена';
  return terms.tenders.length > 0 ? 'Оплата принята' : 'Баллы списаны';
}

export function PaymentFormSheet({
  order: latestOrder,
  isHandover,
  moneyWrite,
  onSaved,
  onReset,
  onClose,
}: Props): ReactNode {
  // The cashier may have charged a card already, so the amount changes only with their consent.
  const [initialOrder] = useState(latestOrder);
  const isAmountOutdated = initialOrder.amount_due !== latestOrder.amount_due;
  const order = isAmountOutdated ? initialOrder : latestOrder;

  const form = usePaymentForm(order, isHandover);
  const { state, values, preview } = form;

  async function savePayment({
    payment: { cash_received, is_first_amount_typed, ...terms },
  }: {
    payment: PaymentFormOutput;
  }): Promise<PaymentResult | null> {
    const response = await moneyWrite.sendWrite(
      buildPaymentRequest(order, terms),
      `${describeTerms(terms)}, заказ ${formatOrderNumber(order)}`,
    );

    return (
      response && {
        title: getResultTitle(terms),
        savedOrder: response.data,
        firstReceiptIndex: order.receipts.length,
        moneyAmount: preview.moneyAmount,
        changeAmount: preview.changeAmount,
      }
    );
  }

  const submitForm = useFormSubmit(form.handleSubmit, savePayment, onSaved);

  return (
    <MoneyFormSheet
      title={getPaymentSheetTitle(order)}
      submitLabel={getSubmitLabel(state, values)}
      moneyWrite={moneyWrite}
      hasUnsavedInput={hasEnteredValues(state, values)}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {isAmountOutdated && !moneyWrite.isSending && (
        <Notice
          tone="warning"
          title="Заказ изменился"
          message={`Теперь к оплате ${formatMoney(latestOrder.amount_due)}.`}
        >
          <Button label="Обновить сумму" variant="outlined" size="small" onPress={onReset} />
        </Notice>
      )}
      {order.amount_due > 0 ? (
        <AmountHeading
          label={state.openPlan ? 'Остаток по рассрочке' : 'К оплате'}
          amount={preview.amountDue}
        />
      ) : (
        <Notice
          tone="success"
          title="Доплата не нужна"
          message="После выдачи заказ будет закрыт, и его состав нельзя будет изменить."
        />
      )}
      <PaymentFields form={form} order={order} />
    </MoneyFormSheet>
  );
}
