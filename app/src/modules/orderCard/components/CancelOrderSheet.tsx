import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { sumAllocations } from '@domkrat/core/payments/tenders';
import type { ReactNode } from 'react';
import { Button, Chip, FormTextField, Notice, Row, Sheet, Text } from '../../../ui';
import { orderCodeMessages } from '../../orders/model/codeMessages';
import { StartRefundButton } from '../../payments/components/refunds/StartRefundButton';
import { useCancelOrderForm } from '../hooks/useCancelOrderForm';

const COMMON_REASONS = ['Клиент отказался', 'Нет запчастей', 'Создан по ошибке'];

export function CancelOrderSheet({
  order,
  onClose,
}: {
  order: WorkOrder;
  onClose: () => void;
}): ReactNode {
  const { control, isDirty, isSending, selectReason, submitForm } = useCancelOrderForm(
    order.id,
    onClose,
  );

  if (order.paid !== sumAllocations(order.payments)) {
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
      hasUnsavedInput={isDirty}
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
      {order.paid > 0 && (
        <Notice
          tone="neutral"
          message={`Оплата переводом, ${formatMoney(order.paid)}, станет авансом клиента.`}
        />
      )}
      <FormTextField control={control} name="reason" label="Причина" />
      <Row wrap>
        {COMMON_REASONS.map((reason) => (
          <Chip key={reason} label={reason} onPress={() => selectReason(reason)} />
        ))}
      </Row>
    </Sheet>
  );
}
