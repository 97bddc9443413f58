import { idSchema } from '@domkrat/core/common/fieldSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { correctPaymentSchema } from '@domkrat/core/payments/requestSchemas';
import { TENDER_METHODS, type Payment } from '@domkrat/core/payments/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import type { MoneyWrite } from '../../../../api/legacy/useMoneyWrite';
import { useFormSubmit } from '../../../../common/useFormSubmit';
import { showToast } from '../../../../stores/toastStore';
import { FieldFrame, FormChipField } from '../../../../ui';
import { MoneyFormSheet } from '../../../../ui/MoneyFormSheet';
import { formatOrderNumber } from '../../../orders/model/orderLabels';
import { formatTender } from '../../model/paymentLabels';
import { buildCorrectionRequest } from '../../services/paymentRequests';
import { MethodTiles } from '../checkout/MethodTiles';

const formSchema = correctPaymentSchema.extend({ payment_id: idSchema });

interface Props {
  order: WorkOrder;
  /** The payments that can be corrected. */
  payments: Payment[];
  moneyWrite: MoneyWrite<unknown>;
  onClose: () => void;
}

export function CorrectionSheet({ order, payments, moneyWrite, onClose }: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { payment_id: payments.at(-1)?.id },
  });
  const { field: methodField, fieldState } = useController({ control, name: 'method' });
  const paymentId = useWatch({ control, name: 'payment_id' });
  const recordedMethod = payments.find(({ id }) => id === paymentId)?.method;

  const submitForm = useFormSubmit(
    handleSubmit,
    ({ payment_id, method }) =>
      moneyWrite.sendWrite(
        buildCorrectionRequest(order.id, payment_id, { method }),
        `Исправление способа оплаты, заказ ${formatOrderNumber(order)}`,
      ),
    () => {
      showToast('success', 'Способ оплаты исправлен');
      onClose();
    },
  );

  return (
    <MoneyFormSheet
      title="Исправление способа оплаты"
      submitLabel="Исправить"
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormChipField
        control={control}
        name="payment_id"
        label="Проведено по ошибке"
        options={payments.map((payment) => ({ value: payment.id, label: formatTender(payment) }))}
      />
      <FieldFrame
        label="Как клиент заплатил на самом деле"
        hint="Касса пробьёт чек возврата и новый чек. Выручка и баллы не изменятся."
        error={fieldState.error?.message}
      >
        <MethodTiles
          methods={TENDER_METHODS.filter((method) => method !== recordedMethod)}
          value={methodField.value}
          onChange={methodField.onChange}
        />
      </FieldFrame>
    </MoneyFormSheet>
  );
}
