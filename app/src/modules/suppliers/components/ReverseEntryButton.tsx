import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { SupplierEntry } from '@domkrat/core/suppliers/schemas';
import { isReversible } from '@domkrat/core/suppliers/supplierRules';
import type { ReactNode } from 'react';
import { UnconfirmedWriteNotice } from '../../../api/UnconfirmedWriteNotice';
import { useMoneyWrite } from '../../../api/useMoneyWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { Button } from '../../../ui';
import { buildReverseEntryRequest } from '../services/supplierRequests';
import { getEntryTitle } from '../supplierLabels';

function describeReversal({ type, payment_source }: SupplierEntry): string {
  if (type === 'goods_receipt') return 'Товары спишутся со склада, долг уменьшится.';
  if (type === 'return') return 'Товары вернутся на склад, долг увеличится.';
  return payment_source === 'till'
    ? 'Долг увеличится. Верните наличные в кассу: сумма добавится в открытую смену.'
    : 'Долг увеличится на сумму оплаты.';
}

export function ReverseEntryButton({ entry }: { entry: SupplierEntry }): ReactNode {
  const { sendWrite, isSending, unconfirmedWrite } = useMoneyWrite(`supplier-reversal:${entry.id}`);

  async function reverseEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Отменить запись?',
      message: describeReversal(entry),
      confirmLabel: 'Да, отменить',
      cancelLabel: 'Оставить',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendWrite(
        buildReverseEntryRequest(entry.id),
        `Отмена записи «${getEntryTitle(entry)} ${formatMoney(entry.amount)}»`,
      );
    }
  }

  if (unconfirmedWrite) {
    return <UnconfirmedWriteNotice write={unconfirmedWrite} />;
  }
  return (
    isReversible(entry) && (
      <Button
        label="Отменить запись"
        variant="destructiveText"
        isLoading={isSending}
        onPress={reverseEntry}
      />
    )
  );
}
