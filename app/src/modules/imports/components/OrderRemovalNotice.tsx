import type { ReactNode } from 'react';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Notice } from '../../../ui';
import { formatRecordCount } from '../model/importLabels';

interface Props {
  /** The number of the file's orders that are already imported. */
  orderCount: number;
  removeOrders: () => Promise<unknown>;
}

/** Offers to undo an earlier import of the same file. */
export function OrderRemovalNotice({ orderCount, removeOrders }: Props): ReactNode {
  const canRemove = useHasPermission('balances.adjust');
  const countText = formatRecordCount('orders', orderCount);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Убрать ${countText} из истории?`,
      message: 'Клиенты и автомобили останутся. Заказы можно будет загрузить заново.',
      confirmLabel: 'Да, убрать',
      cancelLabel: 'Оставить',
      isDestructive: true,
    });
    if (isConfirmed) await removeOrders();
  }

  if (!canRemove || orderCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      title={`Уже в истории: ${countText}`}
      message="Если файл загрузился с ошибкой, уберите его заказы и загрузите исправленный."
    >
      <Button label="Убрать из истории" variant="outlined" onPress={confirmRemoval} />
    </Notice>
  );
}
