import { isOpeningDebtCancellable, isPastOrder } from '@domkrat/core/balances/debtRules';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../../ui';
import { ReversalButton } from '../../../../ui/ReversalButton';
import { ReasonSheet } from '../../../fiscal/components/ReasonSheet';
import { useCancelImportedOrderWrite, useWriteOffReversalWrite } from '../../hooks/useDebtWrites';
import { WriteOffSheet } from './WriteOffSheet';

/** Writes an order's debt off, reverses that, or cancels a mistaken opening debt or past order. */
export function DebtActions({ order }: { order: WorkOrder }): ReactNode {
  const reversalWrite = useWriteOffReversalWrite(order);
  const cancellationWrite = useCancelImportedOrderWrite(order.id);
  const [openSheet, setOpenSheet] = useState<'writeOff' | 'cancellation' | 'removal' | null>(null);

  async function cancelOrder(reason: string): Promise<boolean> {
    return (await cancellationWrite.sendWrite(reason)) !== null;
  }

  return (
    <>
      {order.status === 'closed' && order.amount_due > 0 && (
        <Button
          label="Списать долг"
          variant="destructiveText"
          onPress={() => setOpenSheet('writeOff')}
        />
      )}
      {isOpeningDebtCancellable(order) && (
        <Button
          label="Долг внесён по ошибке"
          variant="text"
          onPress={() => setOpenSheet('cancellation')}
        />
      )}
      {isPastOrder(order) && (
        <Button
          label="Убрать из истории"
          variant="destructiveText"
          onPress={() => setOpenSheet('removal')}
        />
      )}
      <ReversalButton
        label="Отменить списание долга"
        confirmationMessage={`Клиент снова будет должен ${formatMoney(order.written_off_amount)} со сроком оплаты сегодня.`}
        moneyWrite={reversalWrite}
        isReversible={order.written_off_amount > 0}
      />

      {openSheet === 'writeOff' && (
        <WriteOffSheet order={order} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'cancellation' && (
        <ReasonSheet
          title="Отмена начального долга"
          message="Долг исчезнет, а прибыль не изменится. Верную сумму можно внести в карточке клиента."
          commonReasons={['Неверная сумма', 'Не тот клиент', 'Внесён дважды']}
          submitLabel="Отменить долг"
          saveReason={cancelOrder}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'removal' && (
        <ReasonSheet
          title="Убрать из истории"
          message="Заказ исчезнет из истории клиента и автомобиля. Исправленный заказ можно загрузить из файла ещё раз."
          commonReasons={['Не тот клиент', 'Ошибка в файле', 'Загружен дважды']}
          submitLabel="Убрать заказ"
          saveReason={cancelOrder}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
