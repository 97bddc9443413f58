import { isOpeningDebtCancellable } from '@domkrat/core/balances/debtRules';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../../ui';
import { ReversalButton } from '../../../../ui/ReversalButton';
import { ReasonSheet } from '../../../fiscal/components/ReasonSheet';
import { useCancelOpeningDebtWrite, useWriteOffReversalWrite } from '../../hooks/useDebtWrites';
import { WriteOffSheet } from './WriteOffSheet';

/** Writes an order's debt off, reverses that, or cancels a mistaken opening debt. */
export function DebtActions({ order }: { order: WorkOrder }): ReactNode {
  const reversalWrite = useWriteOffReversalWrite(order);
  const cancellationWrite = useCancelOpeningDebtWrite(order.id);
  const [openSheet, setOpenSheet] = useState<'writeOff' | 'cancellation' | null>(null);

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
          saveReason={async (reason) => (await cancellationWrite.sendWrite(reason)) !== null}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
