import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { useState, type ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { Button, Row, Sheet, Text } from '../../../ui';
import { DeadlineChips } from '../../../ui/fields/DeadlineChips';
import { useUpdateSupplierOrderWrite } from '../hooks/useSupplierWrites';

interface Props {
  order: SupplierOrder;
}

function ExpectedTimeSheet({ order, onClose }: Props & { onClose: () => void }): ReactNode {
  const [expectedAt, setExpectedAt] = useState(order.expected_at);
  const { sendWrite, isSending } = useUpdateSupplierOrderWrite(order.id);

  async function saveTime(): Promise<void> {
    if (await sendWrite({ expected_at: expectedAt })) onClose();
  }

  return (
    <Sheet
      title="Срок поставки"
      hasUnsavedInput={expectedAt !== order.expected_at}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={saveTime} />}
      onClose={onClose}
    >
      <DeadlineChips label="Когда привезут" value={expectedAt} onChange={setExpectedAt} />
    </Sheet>
  );
}

export function ExpectedTimeRow({ order }: Props): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Row>
      <Text fill>
        {order.expected_at
          ? `Привезут ${formatDateTime(order.expected_at)}`
          : 'Срок поставки не указан'}
      </Text>
      <Button
        label="Изменить"
        accessibilityLabel="Изменить срок поставки"
        variant="text"
        size="small"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ExpectedTimeSheet order={order} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}
