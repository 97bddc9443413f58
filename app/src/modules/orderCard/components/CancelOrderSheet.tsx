import { cancelOrderSchema } from '@domkrat/core/orders/inputSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, Chip, FormTextField, Notice, Row, Sheet, Text } from '../../../ui';
import { orderCodeMessages } from '../../orders/model/codeMessages';
import { buildCancelOrderRequest } from '../../orders/services/orderRequests';
import { StartRefundButton } from '../../payments/components/refunds/StartRefundButton';

const COMMON_REASONS = ['Клиент отказался', 'Нет запчастей', 'Создан по ошибке'];

export function CancelOrderSheet({
  order,
  onClose,
}: {
  order: WorkOrder;
  onClose: () => void;
}): ReactNode {
  const { sendWrite, isSending } = useOnlineWrite();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(cancelOrderSchema),
    defaultValues: { reason: '' },
  });
  const submitForm = useFormSubmit(
    handleSubmit,
    ({ reason }) => sendWrite(buildCancelOrderRequest(order.id, reason)),
    onClose,
  );

  if (order.paid !== 0) {
    return (
      <Sheet title="Отмена заказа" onClose={onClose}>
        <Notice
          tone="warning"
          title="Нужен возврат"
          message={orderCodeMessages.order_has_payments}
        />
        <StartRefundButton orderId={order.id} onNavigate={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Отмена заказа"
      hasUnsavedInput={formState.isDirty}
      footer={
        <Button
          label="Отменить заказ"
          variant="destructive"
          size="large"
          isLoading={isSending}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <Text color="secondary">
        Запчасти вернутся на склад, баллы — клиенту, будущие записи отменятся. Восстановить заказ
        будет нельзя.
      </Text>
      <FormTextField control={control} name="reason" label="Причина" />
      <Row wrap>
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
    </Sheet>
  );
}
