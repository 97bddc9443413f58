import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { getCorrectableAmount } from '@domkrat/core/payments/refunds/corrections';
import type { Payment } from '@domkrat/core/payments/schemas';
import type { ReactNode } from 'react';
import { FieldFrame, FormChipField } from '../../../../ui';
import { MoneyFormSheet } from '../../../../ui/MoneyFormSheet';
import { useCorrectionForm } from '../../hooks/useCorrectionForm';
import type { CorrectionWrite } from '../../hooks/usePaymentWrites';
import { formatTender } from '../../model/paymentLabels';
import { MethodTiles } from '../checkout/MethodTiles';

interface Props {
  order: WorkOrder;
  /** The payments that can be corrected. */
  payments: Payment[];
  moneyWrite: CorrectionWrite;
  onClose: () => void;
}

export function CorrectionSheet({ order, payments, moneyWrite, onClose }: Props): ReactNode {
  const { control, methods, selectedMethod, selectMethod, methodError, isDirty, submitForm } =
    useCorrectionForm(order, payments, moneyWrite, onClose);

  return (
    <MoneyFormSheet
      title="Исправление способа оплаты"
      submitLabel="Исправить"
      moneyWrite={moneyWrite}
      hasUnsavedInput={isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormChipField
        control={control}
        name="payment_id"
        label="Проведено по ошибке"
        options={payments.map((payment) => ({
          value: payment.id,
          label: formatTender({
            ...payment,
            amount: getCorrectableAmount(order.payments, payment),
          }),
        }))}
      />
      <FieldFrame
        label="Как клиент заплатил на самом деле"
        hint="Касса отменит неверный чек и пробьёт исправленный. Выручка и баллы не изменятся."
        error={methodError}
      >
        <MethodTiles methods={methods} value={selectedMethod} onChange={selectMethod} />
      </FieldFrame>
    </MoneyFormSheet>
  );
}
